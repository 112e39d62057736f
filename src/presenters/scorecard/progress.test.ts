import { oneTo } from '@/golf/numbers';
import { playingOrder } from '@/golf/order';
import { times } from '@/golf/testing/contests';
import { endsCard, gapsIn, holeAfter, isPlayedOut, isOnBackNine, openingHole } from './progress';
import { scorersCard } from './scorersCard';
import { dataOf, entriesOf, entryBy } from './testing/rounds';

const both = (card) => ({ a: card, b: card });

test.each([
  ['the 17th', both(times(16, 4)), 1, 17, false],
  ['the 18th', both(times(17, 4)), 1, 18, true],
  ['the 18th, with a hole skipped', both([4, 0, ...times(15, 4)]), 1, 18, true],
  ['a skipped hole filled in afterwards', both([4, 0, ...times(16, 4)]), 1, 2, true],
  ['a hole of one player whose partner’s phone is ahead', { a: times(18, 4), b: [4] }, 1, 2, false],
  ['the 18th, after a set start on the 10th', both([...times(9, 0), ...times(8, 4)]), 10, 18, false],
  ['the 9th, after a set start on the 10th', both([...times(8, 4), 0, ...times(9, 4)]), 10, 9, true],
  ['the 18th, after an unplanned start on the 10th', both([...times(9, 0), ...times(8, 4)]), 1, 18, false],
  ['the 9th, after an unplanned start on the 10th', both([...times(8, 4), 0, ...times(9, 4)]), 1, 9, true],
])('whether the card ends on %s', (_, cards, startHole, hole, ends) => {
  const data = dataOf('a', entriesOf(cards), { foursomes: ['ab'], startHole });
  const card = scorersCard(data);
  expect(endsCard(data.round, card, gapsIn(data.round, card, data.scores), hole)).toBe(ends);
});

describe('after a start on the 10th', () => {
  function played(count, skipped) {
    const cells = playingOrder(oneTo(18), 10)
      .slice(0, count)
      .flatMap((hole) => [...'ab'].map((playerKey) => ({ playerKey, hole })));
    const entries = cells
      .filter((cell) => !skipped(cell))
      .map((cell) => entryBy('a', { ...cell, strokes: 4 }));
    const data = dataOf('a', entries, { foursomes: ['ab'], startHole: 10 });
    return [data.round, scorersCard(data), data.scores];
  }

  test('a skipped hole does not pull the card back', () => {
    expect(openingHole(...played(14, ({ hole }) => hole === 2))).toBe(6);
  });

  test('the card ends on the 9th, though a score is missing on the 16th', () => {
    const [round, card, scores] = played(18, ({ playerKey, hole }) => playerKey === 'b' && hole === 16);
    expect(endsCard(round, card, gapsIn(round, card, scores), 9)).toBe(true);
  });
});

test('a card of Wolf that lacks only a pick opens on that hole', () => {
  const picks = oneTo(18)
    .filter((hole) => hole !== 4)
    .map((hole) => entryBy('a', { foursomeId: 'f1', hole, partnerKey: null }));
  const entries = entriesOf({ ...both(times(18, 4)), c: times(18, 4) });
  const data = dataOf('a', [...entries, ...picks], { format: 'wolf', foursomes: ['abc'] });
  expect(openingHole(data.round, scorersCard(data), data.scores)).toBe(4);
});

test('gaps are those of the players whom this phone scores, and the Wolf’s missing picks', () => {
  const entries = entriesOf({ a: times(18, 4), b: [0, ...times(17, 4)] });
  const data = dataOf('a', entries, { format: 'wolf', foursomes: ['abc'] });
  const gaps = gapsIn(data.round, scorersCard(data, { roundId: 'r', leftOut: ['c'] }), data.scores);
  expect(gaps.slice(0, 2)).toMatchObject([
    { hole: 1, balls: [{ name: 'Ben' }], lacksPick: true },
    { hole: 2, balls: [], lacksPick: true },
  ]);
});

test.each([
  [18, 1, 1, false],
  [18, 1, 10, false],
  [18, 1, 11, true],
  [18, 10, 10, true],
  [18, 10, 1, true],
  [18, 10, 2, false],
  [9, 5, 1, false],
])(
  'of %i holes from hole %i, whether hole %i shows the back nine is %s',
  (holes, startHole, hole, isBack) => {
    expect(isOnBackNine({ card: { holes } }, { foursome: { startHole } }, hole)).toBe(isBack);
  },
);

test('someone who is out leaves no gap', () => {
  const entries = entriesOf({ a: times(18, 4), b: [4] });
  const data = dataOf('a', entries, { foursomes: ['ab'], players: { b: { out: true } } });
  expect(gapsIn(data.round, scorersCard(data), data.scores)).toEqual([]);
});

test.each([
  [both([4, 0, ...times(16, 4)]), true],
  [{ a: times(18, 4), b: times(17, 4) }, false],
  [both([...times(17, 0), 4]), false],
])('whether %j is played out', (cards, isOver) => {
  const data = dataOf('a', entriesOf(cards), { foursomes: ['ab'] });
  const card = scorersCard(data);
  expect(isPlayedOut(data.round, card, gapsIn(data.round, card, data.scores))).toBe(isOver);
});

test('a back nine goes round from the 18th to the 10th', () => {
  const back = oneTo(18).slice(9);
  expect([holeAfter(18, 1, back), holeAfter(10, -1, back), holeAfter(12, 1, back)]).toEqual([10, 18, 13]);
});
