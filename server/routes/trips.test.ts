import { randomUUID } from 'node:crypto';
import { card, DAY, guest, holes, keyOf, league, serverForTests } from '../testing/fixtures';

const server = serverForTests();

const teamsOf = (...sides) =>
  sides.map((players, nth) => ({
    id: 'ab'[nth],
    name: ['Red', 'Blue'][nth],
    playerKeys: players.map(keyOf),
  }));

async function tripOf({ ana, group }, rounds, details = {}) {
  const body = {
    id: randomUUID(),
    groupId: group.id,
    name: 'Algarve',
    roundIds: rounds.map(({ id }) => id),
    standing: 'net',
    ...details,
  };
  const url = `/trips/${body.id}`;
  return {
    made: await ana.send('/trips', body),
    body,
    url,
    board: () => ana.read(`${url}/leaderboard`),
    edit: (changes) => ana.send(`${group.url}/trips/edit`, { id: body.id, ...changes }),
    watcher: async () => server.client((await ana.send(`${url}/links`)).token),
  };
}

test('a trip is made once, adds up completed and live rounds, and drops void and deleted ones', async () => {
  const club = await league(server);
  const { ana, ben, group, createRound } = club;
  const [first, second, third] = [
    await createRound([[ana, ben]]),
    await createRound([[ana, ben]]),
    await createRound([[ana]]),
  ];
  await first.enter(ana, [...card(ana, 5), ...card(ben, 4)]);
  await second.enter(ana, [...card(ana, 3, holes(10)), ...card(ben, 5, holes(9))]);
  const trip = await tripOf(club, [first, second, third, { id: randomUUID() }]);
  expect(trip.made).toEqual({ ...trip.body, bestOf: null, plannedRounds: null, teams: [] });
  expect(await ana.send('/trips', trip.body)).toEqual(trip.made);
  expect((await ben.read(group.url)).trips).toHaveLength(1);
  expect(await trip.board()).toMatchObject({
    rows: [
      { name: 'Ana', gross: 120, net: 120, points: 0, rank: 1 },
      { name: 'Ben', net: 117, rank: 2 },
    ],
    teams: [],
    winners: [],
  });

  await ana.send(`${second.url}/void`, { void: true });
  await ana.send(`${third.url}/delete`);
  expect(await trip.board()).toMatchObject({ roundIds: [first.id], winners: [ben.id] });

  await ana.send(`${group.url}/trips/delete`, { id: trip.body.id });
  expect([(await ana.get(trip.url)).status, (await ana.get(first.url)).status]).toEqual([404, 200]);
});

test('a name that an account takes over is one row, and keeps its team, also once that is undone', async () => {
  const club = await league(server);
  const { ana, ben, group, createRound } = club;
  const benny = guest('Benny');
  const first = await createRound([[ana, benny]], { format: 'singles' });
  await first.enter(ana, [...card(ana, 5), ...card(benny, 4)]);
  const trip = await tripOf(club, [first], { teams: teamsOf([ana], [benny]) });
  await ben.send(`${group.url}/claims`, { playerKey: benny.playerKey });
  const second = await createRound([[ben, ana]], { format: 'singles' });
  await second.enter(ana, [...card(ana, 5), ...card(ben, 4)]);
  const base = await ana.read(trip.url);
  await trip.edit({ ...base, roundIds: [first.id, second.id], base });
  expect(await trip.board()).toMatchObject({
    rows: [{ playerKey: ben.id, name: 'Ben', net: 144 }, { name: 'Ana' }],
    teams: [{ points: 0 }, { id: 'b', name: 'Blue', points: 2 }],
    winningTeamId: 'b',
  });

  await ana.send(`${group.url}/claims/undo`, { playerKey: benny.playerKey });
  expect((await trip.board()).rows).toContainEqual(expect.objectContaining({ name: 'Benny', teamId: 'b' }));
});

test('two edits of the same trip each keep what they changed', async () => {
  const club = await league(server);
  const { ana, ben, cal, dee } = club;
  const [old, hers, his] = [randomUUID(), randomUUID(), randomUUID()];
  const { made: base, edit, url } = await tripOf(club, [{ id: old }], { teams: teamsOf([ana, cal], [ben]) });
  await edit({ ...base, name: 'Spain', roundIds: [hers], teams: teamsOf([ana], [ben, cal]), base });
  await edit({ ...base, bestOf: 2, roundIds: [old, his], teams: teamsOf([ana, cal, dee], [ben]), base });
  expect(await ana.read(url)).toEqual({
    ...base,
    name: 'Spain',
    bestOf: 2,
    roundIds: [hers, his],
    teams: teamsOf([ana, dee], [ben, cal]),
  });
});

test('a mistaken trip is refused with its cause', async () => {
  const [{ ana, ben, group }, other] = [await league(server), await league(server)];
  const body = { id: randomUUID(), groupId: group.id, name: 'Algarve', roundIds: [], standing: 'net' };
  for (const [mistake, cause] of [
    [{ standing: 'gross' }, /standing/],
    [{ bestOf: 0 }, /rounds that count/],
    [{ teams: teamsOf([ana]) }, /two “teams”/],
    [{ teams: teamsOf([ana, ben], [ben]) }, /only one team/],
    [{ roundIds: [(await other.createRound([[other.ana]])).id] }, /own group/],
  ]) {
    expect(await ana.post('/trips', { ...body, ...mistake })).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(cause) },
    });
  }
});

test('a watch link follows the trip’s rounds and sees nothing else of the group', async () => {
  const club = await league(server);
  const { ana, ben, cal, dee, createRound } = club;
  const [first, second, home] = [
    await createRound([[ben]]),
    await createRound([[cal]]),
    await createRound([[dee]]),
  ];
  const [trip, another] = [await tripOf(club, [first]), await tripOf(club, [home], { name: 'Secret' })];
  const watcher = await trip.watcher();
  const page = await watcher.read('/sync');
  expect(page.changes).toMatchObject({ groups: [{ trips: [trip.made] }], rounds: [{ id: first.id }] });
  expect(JSON.stringify(page)).not.toMatch(/Secret|Swingers|"(Ana|Cal|Dee)"/);
  for (const url of [home.url, second.url, another.url]) expect((await watcher.get(url)).status).toBe(404);

  await trip.edit({ roundIds: [first.id, second.id] });
  expect((await watcher.read(`/sync?since=${page.cursor}`)).changes.rounds).toHaveLength(2);

  await ana.send(`${trip.url}/links/withdraw`);
  expect((await watcher.get(trip.url)).status).toBe(401);
  const next = await trip.watcher();
  await first.enter(ana, card(ben, 4));
  server.clock.now += 8 * DAY;
  expect((await next.get(trip.url)).status).toBe(200);
  await ana.send(`${second.url}/delete`);
  expect((await next.get(trip.url)).status).toBe(401);
});

test('naming another group’s round, as a trip’s round or as its id, opens nothing of it', async () => {
  const [club, other] = [await league(server), await league(server)];
  const [ours, theirs] = [await club.createRound([[club.ana]]), await other.createRound([[other.ben]])];
  const trip = await tripOf(club, [ours], { id: theirs.id });
  await trip.edit({ roundIds: [ours.id, theirs.id] });
  const watcher = await trip.watcher();
  expect((await trip.board()).rows).toMatchObject([{ name: 'Ana' }]);
  expect((await watcher.read('/sync')).changes.rounds).toMatchObject([{ id: ours.id }]);
  expect((await watcher.get(theirs.url)).status).toBe(404);
});
