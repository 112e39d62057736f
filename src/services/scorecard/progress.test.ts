import { times } from '@/golf/testing/contests';
import { endsCard, gapsIn } from './progress';
import { seatIn } from './seat';
import { dataOf, entriesOf } from './testing/rounds';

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
  const seat = seatIn(data, undefined);
  expect(endsCard(data.round, seat, gapsIn(data.round, seat, data.scores), hole)).toBe(ends);
});

test('gaps are those of the players whom this phone scores, and the Wolf’s missing picks', () => {
  const entries = entriesOf({ a: times(18, 4), b: [0, ...times(17, 4)] });
  const data = dataOf('a', entries, { format: 'wolf', foursomes: ['abc'] });
  const gaps = gapsIn(data.round, seatIn(data, { roundId: 'r', leftOut: ['c'] }), data.scores);
  expect(gaps.slice(0, 2)).toMatchObject([
    { hole: 1, players: [{ name: 'Ben' }], lacksPick: true },
    { hole: 2, players: [], lacksPick: true },
  ]);
});
