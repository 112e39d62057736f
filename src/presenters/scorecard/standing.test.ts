import { linesOf } from './lines';
import { scorersCard } from './scorersCard';
import { gameLine, holeEarnings, totalsLine } from './standing';
import { dataOf, entriesOf } from './testing/rounds';

test.each([
  ['stroke', 'abc', [null, null, null], '3 · −1'],
  ['niners', 'abc', ['5 pts', '2 pts', '2 pts'], '3 · −1 · 5 pts'],
  ['skins', 'abc', ['1 skin', null, null], '3 · −1 · 1 skin'],
  ['bestBall', 'abcd', ['Won', 'Won', 'Lost', 'Lost'], '3 · −1'],
])('%s shows what a hole gave each player, and their totals', (format, keys, awards, totals) => {
  const data = dataOf('b', entriesOf({ a: [3], b: [5], c: [5], d: [5] }), { format, foursomes: [keys] });
  const rows = linesOf(data, scorersCard(data)).lines.map(({ row }) => row);
  expect(rows.map((row) => holeEarnings(data.round, row, 1))).toEqual(awards);
  expect(holeEarnings(data.round, rows[0], 2)).toBeNull();
  expect(totalsLine(data.round, rows[0])).toBe(totals);
});

test.each([
  ['b', 'Best Ball · 1 UP'],
  ['c', 'Best Ball · 1 DN'],
  ['e', 'Best Ball · Ana: 1 UP'],
])('to %s the match is “%s”', (viewer, line) => {
  const data = dataOf(viewer, entriesOf({ a: [3], b: [5], c: [5], d: [5] }), { format: 'bestBall' });
  const { board, lines } = linesOf(data, scorersCard(data));
  expect(gameLine(board, lines)).toBe(line);
});

test('a narrow line keeps the points', () => {
  const data = dataOf('a', entriesOf({ a: [3], b: [5], c: [5] }), { format: 'niners', foursomes: ['abc'] });
  const [{ row }] = linesOf(data, scorersCard(data)).lines;
  expect(totalsLine(data.round, row, true)).toBe('3 · 5 pts');
});
