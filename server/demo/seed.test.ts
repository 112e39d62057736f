import { groupSeason } from '@/contract/season';
import { playersOf } from '@/contract/players';
import { startTestServer } from '../testing/server';
import { seedDemo } from './seed';
import { DEMO_PASSWORD } from './Stage';

test.each(['2027-01-04T12:00:00Z', '2027-08-21T03:00:00Z'])('the demo is whole on %s', async (day) => {
  const today = Date.parse(day);
  const server = await startTestServer({ now: () => today });
  const { league: demo, trip, outing } = await seedDemo(server.db, today);
  const signIn = { email: demo.players[0].email, password: DEMO_PASSWORD };
  const admin = server.client((await server.client().send('/auth/login', signIn)).token);
  const { rounds } = await admin.read('/rounds');
  const inState = (state) => rounds.filter((round) => round.state === state);

  expect(inState('completed')).toHaveLength(14);
  expect(new Set(rounds.map((round) => round.format)).size).toBeGreaterThan(4);
  for (const round of inState('completed')) {
    expect(Date.parse(round.endedAt)).toBeLessThan(today);
    for (const { net } of round.result.rows) expect(Math.abs(net - 73)).toBeLessThan(15);
  }
  expect(groupSeason(await admin.read(`/groups/${demo.groupId}`), rounds).rows).toHaveLength(12);

  const live = await admin.read(`/rounds/${demo.liveRoundId}/leaderboard`);
  expect(new Set(live.rows.map((row) => row.thru))).toEqual(new Set([10, 11, 12]));

  const unconfirmed = playersOf(inState('upcoming')[0]).filter((ref) => !ref.confirmed);
  expect(unconfirmed.map((ref) => ref.name)).toEqual(['Maya Okafor']);
  expect(await admin.read(`/rounds/${demo.upcomingRoundId}/forecast`)).toMatchObject({
    status: 'available',
    tempC: 18,
    precipProb: 0.3,
    symbol: 'cloud',
  });

  const watch = ({ watchPath }, url) => server.client(watchPath.split('#')[1]).read(`${url}/leaderboard`);
  const { teams } = await watch(trip, `/trips/${trip.id}`);
  expect(teams[0].projected + teams[1].projected).toBe(8);
  for (const { needed } of teams) expect(needed).toBeGreaterThan(0);
  const { rows } = await watch(outing, `/rounds/${outing.roundId}`);
  expect(rows.filter(({ thru }) => thru >= 8)).toHaveLength(72);
  await server.close();
});
