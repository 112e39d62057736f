import { playedRounds } from './history';
import { groupSeason } from './season';

const ref = (playerKey, name, profileId = null) => ({ playerKey, name, profileId });
const [ana, sam, samClaimed, ben] = [
  ref('ana', 'Ana', 'ana'),
  ref('sam', 'Sam'),
  ref('sam', 'Ben', 'ben'),
  ref('ben', 'Ben', 'ben'),
];

/** The players finished in this order, and only the winner scored every hole. */
const round = (id, playerRefs, overrides = {}) => ({
  id,
  groupId: 'club',
  teeTime: '2027-06-15T08:00:00.000Z',
  card: { holes: 9 },
  foursomes: [{ playerRefs }],
  result: {
    rows: playerRefs.map(({ playerKey }, nth) => ({
      playerKey,
      gross: 40 + nth,
      net: 36 + nth,
      rank: nth + 1,
    })),
    scores: { strokes: { [playerRefs[0].playerKey]: Array(9).fill(4) } },
  },
  ...overrides,
});

test('a user’s rounds are the completed ones that they played, under any key', () => {
  const rounds = [
    round('claimed', [samClaimed, ana]),
    round('solo', [sam, ben], { groupId: null }),
    round('watched', [ana]),
    round('live', [ben], { result: null }),
  ];
  expect(playedRounds(rounds, 'ben')).toMatchObject([
    { roundId: 'claimed', gross: 40, net: 36, scoredEveryHole: true },
    { roundId: 'solo', gross: 41, net: 37, scoredEveryHole: false },
  ]);
});

test('the season race takes the group’s completed rounds of its year, by person and by today’s name', () => {
  const group = { id: 'club', seasonYear: 2027, players: [{ playerKey: 'ben', name: 'Benedict' }] };
  const rounds = [
    round('claimed', [samClaimed, ana]),
    round('own', [ben, ana]),
    round('last year', [ana], { teeTime: '2026-06-15T08:00:00.000Z' }),
    round('elsewhere', [ana], { groupId: 'other' }),
    round('live', [ana], { result: null }),
  ];
  expect(groupSeason(group, rounds).rows).toMatchObject([
    { playerKey: 'ben', name: 'Benedict', points: 4, wins: 2 },
    { playerKey: 'ana', name: 'Ana', points: 2, played: 2 },
  ]);
});
