import { readScorecard } from '.';
import { renumbered } from '../courseRules';
import cases from './testing/pasted-cards.json';

const { par, strokeIndex } = cases[0];
const holes = par.map((_, i) => i + 1);
const yards = par.map((value, i) => value * 90 + i);
const ladiesPar = par.map((value, i) => (i === 4 ? 5 : value));
const ladiesIndex = [...strokeIndex].reverse();

const rows = (separator, ...table) => table.map((row) => row.flat().join(separator)).join('\n');
const columns = (separator, ...table) =>
  rows(separator, ...table[0].flat().map((_, i) => table.map((column) => column.flat()[i])));
const withTotals = (row, out, back, total) => [...row.slice(0, 9), out, ...row.slice(9), back, total];
const front = (row) => row.slice(0, 9);
const back = (row) => row.slice(9);
const messages = (text) => readScorecard(text).problems.map(({ message }) => message);

test.each(cases.filter((c) => c.par))('$form', (expected) => {
  const card = readScorecard(expected.text);
  expect(card.par).toEqual(expected.par);
  const offer = renumbered(card.strokeIndex);
  expect(offer ?? card.strokeIndex).toEqual(expected.strokeIndex);
  expect(card.problems).toHaveLength(offer ? 1 : 0);
});

test.each([
  [
    'a title, yardages and a byte-order mark',
    `\ufeffHeron Park, par 72\n${rows(' ', ['White 71.2/128', yards], ['Par:', par], ['Stroke Index:', strokeIndex])}`,
  ],
  [
    'totals with empty cells',
    rows(
      '\t',
      ['Hole', withTotals(holes, 'Out', 'In', 'Total')],
      ['HCP', withTotals(strokeIndex, '', '', '')],
      ['Par', withTotals(par, 36, 36, 72)],
    ),
  ],
  [
    'a markdown table',
    `| ${rows(' | ', ['Hole', holes], ['---', holes.map(() => '---')], ['**Par**', par], ['S.I.', strokeIndex]).replace(/\n/g, ' |\n| ')} |`,
  ],
  ['labels before commas', `Par: ${par.join(', ')}\nSI: ${strokeIndex.join(', ')}`],
  ['dashes', `Par ${par.join('-')}\nIndex ${strokeIndex.join('-')}`],
  ['a hole number missing', rows(',', ['Hole', '', holes.slice(1)], ['Par', par], ['SI', strokeIndex])],
  ['no labels', rows(' ', [holes], [yards], [par], [strokeIndex])],
  ['labels above their numbers', rows(' ', ['Par'], [par], ['Handicap'], [strokeIndex])],
  [
    'a cell to a line',
    ['Hole', withTotals(holes, 'Out', 'In', 'Tot'), 'Par', withTotals(par, 36, 36, 72), 'SI', strokeIndex]
      .flat()
      .join('\n'),
  ],
  [
    'the back nine first',
    rows(
      ' ',
      ['Hole', back(holes)],
      ['Par', back(par)],
      ['SI', back(strokeIndex)],
      ['Hole', front(holes)],
      ['Par', front(par)],
      ['SI', front(strokeIndex)],
    ),
  ],
  ['a row of par for each tee', rows(' ', ['Par', par], ['Par', par], ['SI', strokeIndex])],
  ["a player's scores", rows(' ', ['Par', par], ['SI', strokeIndex], ['Ana', ladiesPar])],
  [
    'columns parted by spaces',
    columns(' ', ['Hole', holes], ['White Yards', yards], ['Par', par], ['Stroke Index', strokeIndex]),
  ],
  [
    'columns with hole names and totals',
    columns(
      ',',
      ['No.', withTotals(holes, 'Out', 'In', 'Total')],
      [
        'Name',
        withTotals(
          holes.map(() => 'Long Carry'),
          '',
          '',
          '',
        ),
      ],
      ['Par', withTotals(par, 36, 36, 72)],
      ['SI', withTotals(strokeIndex, '', '', '')],
    ),
  ],
  ['columns with no header', columns('\t', [holes], [yards], [par], [strokeIndex])],
  [
    'the nines side by side',
    columns(
      '\t',
      ['Hole', front(holes)],
      ['Par', front(par)],
      ['SI', front(strokeIndex)],
      ['Hole', back(holes)],
      ['Par', back(par)],
      ['SI', back(strokeIndex)],
    ),
  ],
  [
    'a sentence for each hole',
    holes.map((hole, i) => `Hole ${hole}: Par ${par[i]}, ${yards[i]} yds, S.I. ${strokeIndex[i]}`).join('\n'),
  ],
])('%s', (_, text) => {
  expect(readScorecard(text)).toMatchObject({ holes: 18, par, strokeIndex, problems: [], women: null });
});

test.each([
  [
    'rows',
    rows(
      ' ',
      ["Ladies' Par", ladiesPar],
      ["Women's Hcp", ladiesIndex],
      ["Men's Par", par],
      ["Men's Hcp", strokeIndex],
    ),
  ],
  [
    'columns',
    columns(
      ' ',
      ['Hole', holes],
      ['Par', par],
      ['SI', strokeIndex],
      ['Ladies Par', ladiesPar],
      ['Ladies SI', ladiesIndex],
    ),
  ],
  [
    'shared cells',
    rows(' ', ['Par', par.map((value, i) => `${value}/${ladiesPar[i]}`)], ['SI', strokeIndex]),
  ],
])("men's and ladies' %s: reads both", (form, text) => {
  expect(readScorecard(text)).toMatchObject({
    par,
    strokeIndex,
    problems: [],
    women: { par: ladiesPar, strokeIndex: form === 'shared cells' ? strokeIndex : ladiesIndex },
  });
});

test("a ladies' card alone is read", () => {
  const text = rows(' ', ['Ladies Par', ladiesPar], ['Ladies SI', ladiesIndex]);
  expect(readScorecard(text)).toMatchObject({ par: ladiesPar, strokeIndex: ladiesIndex, women: null });
});

test('a stroke index used twice names both holes and keeps what was pasted', () => {
  expect(readScorecard(cases[4].text)).toMatchObject({
    strokeIndex: [4, 9, 2, 1, 6, 8, 3, 4, 7],
    problems: [
      { holes: [1, 8], message: 'Line 2: Holes 1 and 8 both have stroke index 4, and 5 is missing.' },
    ],
  });
});

test.each([
  ['a hole short', cases[5].text, /^Line 1: .*8 pars for 9 holes/],
  [
    'an empty cell',
    rows('\t', ['Hole', holes], ['Par', par.map((value, i) => (i === 6 ? '' : value))], ['SI', strokeIndex]),
    /^Line 2: Hole 7 needs a par/,
  ],
  [
    'a total that disagrees',
    rows(' ', ['Par', withTotals(ladiesPar, 36, 36, 72)], ['SI', strokeIndex]),
    /^Line 1: The pars add up to 37 out/,
  ],
  [
    'two unnamed rows that differ',
    rows(' ', ['Par', par], ['SI', strokeIndex], ['SI', ladiesIndex]),
    /^Lines 2 and 3: .*twice/,
  ],
  [
    'half of the holes',
    rows(' ', ['Hole', holes], ['Par', front(par)], ['SI', strokeIndex]),
    /9 pars for 18 holes/,
  ],
  ['no stroke indexes', rows(' ', ['Par', par]), /No numbers were found for “Stroke index”/],
  ['too much text', '4 '.repeat(30_000), /too much text/],
])('says what is wrong with %s', (_, text, message) => {
  expect(messages(text)).toEqual([expect.stringMatching(message)]);
});
