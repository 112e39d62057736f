import { seatIn } from './seat';
import { dataOf } from './testing/rounds';

test.each([
  ['a player scores their whole foursome', 'c', {}, 'live', 'cd', true],
  ['a player leaves someone out', 'c', { leftOut: ['d'] }, 'live', 'c', true],
  ['leaving out all who remain is undone', 'c', { leftOut: ['c', 'd'] }, 'live', 'cd', true],
  ['a player cannot switch foursome', 'c', { foursomeId: 'f1' }, 'live', 'cd', true],
  ['an admin can', 'a', { foursomeId: 'f2' }, 'live', 'cd', true],
  ['a foursome that is gone gives way to one’s own', 'a', { foursomeId: 'f9' }, 'live', 'ab', true],
  ['a spectator only watches', 'e', { foursomeId: 'f2' }, 'live', 'cd', false],
  ['a completed round is closed to a player', 'c', {}, 'completed', 'cd', false],
  ['but not to an admin', 'a', {}, 'completed', 'ab', true],
])('%s', (_, viewer, choice, state, keys, canScore) => {
  const seat = seatIn(dataOf(viewer, [], { foursomes: ['ab', 'cd'], state }), { roundId: 'r', ...choice });
  expect([seat.players.map(({ playerKey }) => playerKey).join(''), seat.canScore]).toEqual([keys, canScore]);
});
