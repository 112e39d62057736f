import { flatCard, times } from '@/golf/testing/contests';
import { cellOn, linesOf, printedHole } from './lines';
import { scorersCard } from './scorersCard';
import { dataOf, entryBy } from './testing/rounds';

function cardOf(entries, changes) {
  const data = dataOf('a', entries, { foursomes: ['ab'], ...changes });
  const { lines } = linesOf(data, scorersCard(data));
  return { data, lines, on: (hole) => lines.map((line) => cellOn(line, data.scores, hole)) };
}

test('on a back nine from mixed tees, each has their own par, stroke index and strokes', () => {
  const red = flatCard(18, { par: times(18, 5), strokeIndex: flatCard().strokeIndex.reverse() });
  const { data, lines, on } = cardOf([], {
    nine: 'back',
    startHole: 10,
    otherTees: { red: { card: red } },
    players: { a: { courseHandicap: 1 }, b: { courseHandicap: 1, teeId: 'red' } },
  });
  expect(on(10)).toMatchObject([
    { par: 4, received: 1 },
    { par: 5, received: 0 },
  ]);
  expect(on(18)).toMatchObject([{ received: 0 }, { received: 1 }]);
  expect(lines.map((line) => printedHole(data.round, line, 18).strokeIndex)).toEqual([18, 1]);
});

test('singles off 4 and 6 shows strokes on the two hardest holes only', () => {
  const { on } = cardOf([], { format: 'singles', indexes: { a: 4, b: 6 } });
  expect(
    [1, 2, 3].map((hole) =>
      on(hole)
        .map(({ received }) => received)
        .join(),
    ),
  ).toEqual(['0,1', '0,1', '0,0']);
});

test('a pick-up follows a corrected handicap, and a hole missing at the end is marked as filled', () => {
  const pickUp = entryBy('a', { playerKey: 'a', hole: 1, strokes: 6, pickedUp: true });
  const { on } = cardOf([pickUp], { indexes: { a: 1 }, state: 'completed' });
  expect(on(1)).toMatchObject([
    { strokes: 7, mark: 'pickedUp' },
    { strokes: null, mark: null },
  ]);
  expect(on(2)[0]).toMatchObject({ strokes: 6, mark: 'missing' });
});
