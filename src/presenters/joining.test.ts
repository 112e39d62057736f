import { claimableGuests, landingRound } from './joining';

const guests = ['Zoe', 'Samantha', 'Abe', 'sam lee', 'Sam Jones', 'Sam L', 'Met'].map((name) => ({
  playerKey: name,
  kind: 'guest',
  name,
}));
const group = (claims = []) =>
  ({ id: 'g', claims, players: [...guests, { playerKey: 'me', kind: 'member', name: 'Sam Lee' }] }) as never;
const roundOf = (...keys) =>
  ({
    groupId: 'g',
    foursomes: [
      { playerRefs: keys.map((playerKey) => ({ playerKey, profileId: playerKey === 'me' ? 'me' : null })) },
    ],
  }) as never;

test('like names come first, and nobody can be a player that they have played with', () => {
  const found = claimableGuests(group(), [roundOf('me', 'Met'), roundOf('Abe', 'Met')], 'me');
  expect(found.map(({ guest, rounds, isLikely }) => [guest.name, rounds, isLikely])).toEqual([
    ['sam lee', 0, true],
    ['Sam L', 0, true],
    ['Samantha', 0, true],
    ['Abe', 1, false],
    ['Sam Jones', 0, false],
    ['Zoe', 0, false],
  ]);
});

test('a member takes over one name at most', () => {
  expect(claimableGuests(group([{ profileId: 'me' }]), [], 'me')).toEqual([]);
});

test('a link lands on its own tournament, or else on the next of its group', () => {
  const rounds = [
    ['later', 'g', 'upcoming', 29],
    ['forgotten', 'g', 'upcoming', 10],
    ['over', 'g', 'completed', 20],
    ['elsewhere', 'h', 'upcoming', 21],
    ['next', 'g', 'upcoming', 22],
  ].map(
    ([id, groupId, state, day]) => ({ id, groupId, state, teeTime: `2027-05-${day}T08:00:00Z` }) as never,
  );
  const landing = (groupId, linked?) =>
    landingRound(groupId, rounds, linked, Date.parse('2027-05-20T12:00:00Z'))?.id;
  expect([landing('g', 'over'), landing('g'), landing('g', 'elsewhere'), landing('x')]).toEqual([
    'over',
    'next',
    'next',
    undefined,
  ]);
});
