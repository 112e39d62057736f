import { formats } from '@/golf/formats';
import { clubhousePages } from '../links/clubhouse';
import { dataOf, entriesOf } from '../scorecard/testing/rounds';
import { printedResults, printedTeeSheet } from './lists';
import { printedScorecards } from './scorecards';

jest.mock('@/services/device/clock', () => ({ uses24HourClock: () => false }));

const DETAILS = {
  name: 'Open',
  courseName: 'Links',
  teeTime: '2027-05-22T08:00:00Z',
  teeIntervalMinutes: 10,
};
const sceneOf = (changes, cards = {}) => dataOf('a', entriesOf(cards), { ...DETAILS, ...changes });

/** The cells of the row that `heading` leads. */
const rowOf = (page, heading) =>
  [
    ...page
      .split('<tr>')
      .find((row) => row.startsWith(`<th>${heading}`))
      .matchAll(/<td[^>]*>(?:<b>)?([^<]*)/g),
  ].map(([, text]) => text);

test('names stay text on every sheet', () => {
  const name = '<img src=x onerror="go()">';
  const awards = [{ id: 'w', name, points: 0, holders: 'any', holes: [] }];
  const data = sceneOf({ name, courseName: name, teeName: name, awards });
  data.round.foursomes[0].playerRefs[0].name = name;
  for (const page of [printedTeeSheet(data), printedScorecards(data.round), printedResults(data)]) {
    expect(page).toContain('&#60;img src=x onerror=&#34;go()&#34;&#62;');
    expect(page).not.toContain('<img');
  }
});

test.each([
  ['stroke', { Ana: '•• •• • • • • • • • _ _', Ben: '_ _ _ _ _ _ _ _ + _ _' }],
  ['singles', { Ana: '•• •• •• • • • • • • _ _', Ben: '_ _ _ _ _ _ _ _ _ _ _' }],
])('a card for %s on the back nine has the dots of that game', (format, dots) => {
  const { round } = sceneOf({
    format,
    foursomes: ['ab'],
    nine: 'back',
    options: format === 'singles' ? { strokes: 'low' } : {},
  });
  round.foursomes[0].playerRefs.forEach((ref, nth) => (ref.courseHandicap = [11, -1][nth]));
  const page = printedScorecards(round);
  expect(rowOf(page, 'Hole').join(' ')).toBe('10 11 12 13 14 15 16 17 18 Tot Net');
  for (const name of ['Ana', 'Ben'])
    expect(
      rowOf(page, name)
        .map((cell) => cell || '_')
        .join(' '),
    ).toBe(dots[name]);
});

test.each(Object.keys(formats))('every player of %s is on each sheet and on the board', (format) => {
  const foursomes = [['niners', 'sixes'].includes(format) ? 'abc' : 'abcd'];
  const data = sceneOf(
    { format, foursomes, houseRules: { holeWinPts: 1, birdiePts: 1 } },
    { a: [3], b: [4], c: [5] },
  );
  const pages = [
    printedTeeSheet(data),
    printedScorecards(data.round),
    printedResults(data),
    JSON.stringify(clubhousePages(data)),
  ];
  for (const page of pages) {
    expect(new Set(page.match(/Ana|Ben|Cal|Dee/g)).size).toBe(foursomes[0].length);
    expect(page).not.toMatch(/undefined|NaN|null|\[object/);
  }
});

test('the board pages through the field of each game', () => {
  const sideGames = [{ id: 's', format: 'skins', allowancePct: 0, options: {} }];
  const pages = clubhousePages(sceneOf({ foursomes: ['abcd', 'efgh', 'ijkl'], sideGames }, { b: [3] }));
  expect(pages.map(({ title, lines }) => `${title} ${lines.length}`)).toEqual([
    'Stroke play 10',
    'Stroke play 2',
    'Gross Skins 10',
    'Gross Skins 2',
  ]);
  expect(pages[0].lines[0]).toMatchObject({ rank: '1', names: 'Ben', figures: ['1', '3', '−1'] });
});
