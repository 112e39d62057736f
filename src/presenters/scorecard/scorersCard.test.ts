import { scorersCard } from './scorersCard';
import { dataOf } from './testing/rounds';

test.each([
  ['a player scores their whole foursome', 'c', {}, 'live', 'cd', 'score'],
  ['a player leaves someone out', 'c', { leftOut: ['d'] }, 'live', 'c', 'score'],
  ['leaving out all who remain is undone', 'c', { leftOut: ['c', 'd'] }, 'live', 'cd', 'score'],
  ['a player cannot switch foursome', 'c', { foursomeId: 'f1' }, 'live', 'cd', 'score'],
  ['a choice for another round is ignored', 'a', { roundId: 'q', foursomeId: 'f2' }, 'live', 'ab', 'score'],
  ['an admin can', 'a', { foursomeId: 'f2' }, 'live', 'cd', 'score'],
  ['a foursome that is gone gives way to one’s own', 'a', { foursomeId: 'f9' }, 'live', 'ab', 'score'],
  ['a spectator only watches', 'e', { foursomeId: 'f2' }, 'live', 'cd', 'watch'],
  ['after the end a player can only ask', 'c', {}, 'completed', 'cd', 'ask'],
  ['while an admin still scores', 'a', {}, 'completed', 'ab', 'score'],
])('%s', (_, viewer, choice, state, keys, access) => {
  const card = scorersCard(dataOf(viewer, [], { foursomes: ['ab', 'cd'], state }), {
    roundId: 'r',
    ...choice,
  });
  expect([card.expected.map(({ playerKey }) => playerKey).join(''), card.access]).toEqual([keys, access]);
});
