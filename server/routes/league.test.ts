import {
  DAY,
  guest,
  holes,
  iso,
  keyOf,
  league,
  NOW,
  roundBody,
  score,
  serverForTests,
} from '../testing/fixtures';

const server = serverForTests();

/** Every hole is a par 4, and each nine is rated 36.0/113. */
async function weekly(settings = { handicaps: {} }) {
  const club = await league(server);
  const { ana, group, course } = club;
  await ana.send(group.url, settings);
  let week = 0;

  /** A completed nine. A number is a gross, spread evenly over the holes. */
  async function played(cards, { pickedUp, ...overrides } = {}) {
    const spread = (gross) => holes(9).map((hole) => Math.floor((gross + 9 - hole) / 9));
    const { id } = await ana.send('/rounds', {
      ...roundBody(course, group.id, [cards.map(([player]) => player)]),
      nine: 'front',
      teeTime: iso(NOW - (100 - ++week) * DAY),
      cards: cards.map(([player, card]) => ({
        playerKey: keyOf(player),
        strokes: Array.isArray(card) ? card : spread(card),
        pickedUp,
      })),
      ...overrides,
    });
    return `/rounds/${id}`;
  }
  const rowsOf = async (path) => (await ana.read(`${group.url}/${path}`)).rows;
  return {
    ...club,
    played,
    indexOf: async (player) =>
      (await rowsOf('handicaps')).find((row) => row.playerKey === keyOf(player)).index,
    table: async (query = '') =>
      (await rowsOf(`season${query}`)).map((row) => `${row.rank} ${row.name} ${row.points} in ${row.played}`),
  };
}

const refsIn = (round) => round.foursomes.flatMap(({ playerRefs }) => playerRefs);

describe('a group’s own handicaps', () => {
  test('45, 41 and 48 give 14.0, which a new round lists for confirmation', async () => {
    const { ana, ben, cal, group, played, indexOf, createRound } = await weekly();
    await played([[ben, 45]]);
    expect(await indexOf(ben)).toBeNull();
    await played([[ben, 41]]);
    await played([[ben, 48]]);
    expect(await indexOf(ben)).toBe(14);

    const round = await createRound([[ben, cal]], { confirm: false });
    await ben.send('/me', { handicapIndex: 22 });
    expect(refsIn(await round.load())).toMatchObject([
      { indexUsed: 14, confirmed: false },
      { indexUsed: null },
    ]);
    const other = await createRound([[cal]]);
    const joined = await ana.send(`${other.url}/players`, { foursomes: round.body.foursomes });
    expect(refsIn(joined)[1]).toMatchObject({ name: 'Ben', indexUsed: 14 });

    expect(await ana.send(group.url, { name: 'Renamed' })).toMatchObject({
      handicaps: { best: 4, of: 6, minRounds: 2 },
    });
    await ana.send(group.url, { handicaps: null });
    expect(await indexOf(ben)).toBe(22);
  });

  test('correcting or voiding a round changes the next index, and no round already played', async () => {
    const { ana, played, indexOf } = await weekly();
    const sam = guest('Sam', 30);
    const [first, second] = [await played([[sam, 45]]), await played([[sam, 41]])];
    const third = await played([[{ ...sam, indexUsed: undefined }, 48]]);
    const before = await ana.read(third);
    expect(before.result.rows[0].net).toBe(41);

    await ana.send(`${first}/scores`, { scores: [score(sam, 1, 3, NOW)] });
    expect(await indexOf(sam)).toBe(12);
    await ana.send(`${second}/void`, { void: true });
    expect(await indexOf(sam)).toBe(19);
    await ana.send(`${first}/void`, { void: true });
    expect(await indexOf(sam)).toBe(30);
    expect(await ana.read(third)).toEqual(before);
  });

  test('an override holds until it is lifted, and a change at confirmation is for that round alone', async () => {
    const { ana, ben, group, played, indexOf, createRound } = await weekly({ handicaps: { minRounds: 1 } });
    await played([[ben, 45]]);
    const round = await createRound([[ben]]);
    await ana.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id, indexUsed: 5 }] });
    expect(await indexOf(ben)).toBe(18);

    await ana.send(`${group.url}/handicaps`, { playerKey: ben.id, index: 9.5 });
    await played([[ben, 41]]);
    expect(refsIn(await (await createRound([[ben]])).load())[0].indexUsed).toBe(9.5);
    await ana.send(`${group.url}/handicaps`, { playerKey: ben.id, index: null });
    expect(await indexOf(ben)).toBe(14);
  });

  test('cards are found behind many rounds, and follow a name that is taken over', async () => {
    const { ben, cal, group, played, indexOf } = await weekly({
      handicaps: { best: 1, of: 1, minRounds: 1 },
    });
    const sam = guest('Sam');
    await played([[sam, 44]]);
    for (let week = 0; week < 30; week++) await played([[cal, 40 + (week % 2)]]);
    await ben.send(`${group.url}/claims`, { playerKey: sam.playerKey });
    expect([await indexOf(ben), await indexOf(cal)]).toEqual([16, 10]);
  });

  test('an override goes with a name that is taken over, and back when that is undone', async () => {
    const { ana, ben, group, played, indexOf } = await weekly();
    const sam = guest('Sam');
    await played([[sam, 44]]);
    await ana.send(`${group.url}/handicaps`, { playerKey: sam.playerKey, index: 3 });
    await ben.send(`${group.url}/claims`, sam);
    expect(await indexOf(ben)).toBe(3);
    await ana.send(`${group.url}/claims/undo`, sam);
    expect([await indexOf(ben), await indexOf(sam)]).toEqual([null, 3]);
  });

  test.each([
    [{ handicaps: { best: 5, of: 3 } }, 'cannot outnumber'],
    [{ handicaps: { minRounds: 0 } }, 'from 1 to 40'],
    [{ season: { points: 'net' } }, '"places" or "game"'],
    [{ season: { bestOf: 1.5 } }, 'whole number'],
  ])('%j is refused', async (body, message) => {
    const { ana, group } = await league(server);
    expect(await ana.post(group.url, body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(message) },
    });
  });
});

describe('who is in', () => {
  test('members answer for themselves, drawn or not; the latest answer stands; Out blocks nobody', async () => {
    const { ana, ben, cal, dee, createRound } = await league(server);
    const round = await createRound([[ana, ben, cal]], { confirm: false });
    const answer = (by, player, playing, at) =>
      by.post(`${round.url}/answers`, { playerKey: player.id, playing, updatedAt: iso(NOW + at) });
    expect((await answer(dee, ben, false, -9)).status).toBe(403);
    await answer(dee, dee, true, -5);
    await answer(ana, dee, false, -6);
    await answer(ben, ben, false, -5);
    const { body } = await answer(ben, ben, true, -6);
    expect(body.answers).toMatchObject({ [dee.id]: { playing: true } });
    expect(refsIn(body).map(({ name, out }) => [name, !!out])).toEqual([
      ['Ana', false],
      ['Ben', true],
      ['Cal', false],
    ]);

    await ana.send(`${round.url}/confirmations`, {
      entries: [ana, cal].map(({ id }) => ({ playerKey: id })),
    });
    await round.enter(cal, [score(cal, 1, 4)]);
    expect(refsIn((await answer(cal, cal, false, -1)).body)[2].out).toBeUndefined();
  });

  test('a substitute plays off their own handicap, for the season that the admin chooses', async () => {
    const { ana, ben, cal, createRound, table } = await weekly({});
    const round = await createRound([[ana, ben, cal]], { nine: 'front' });
    const [sam, tom] = [guest('Sam', 18), guest('Tom', 2)];
    const name = (substitute, pointsTo) =>
      ana.post(`${round.url}/substitutes`, { playerKey: ben.id, substitute, pointsTo });
    const [, regular, playing] = round.body.foursomes[0].playerRefs;
    expect((await name(playing)).body.message).toBe('Cal is already playing.');
    await name(tom);
    expect(refsIn((await name(regular)).body)[1]).not.toHaveProperty('substitute');
    await name(tom);
    expect(refsIn((await name(sam)).body)).toMatchObject([
      { name: 'Ana' },
      { name: 'Sam', indexUsed: 18, substitute: { forKey: ben.id } },
      { name: 'Cal' },
    ]);

    await round.enter(
      ana,
      holes(9).flatMap((hole) => [score(ana, hole, 5), score(sam, hole, 5), score(cal, hole, 6)]),
    );
    expect(await table()).toEqual(['1 Ben 3 in 1', '2 Ana 2 in 1', '3 Cal 1 in 1']);
    expect((await name(regular)).status).toBe(409);
    await name(sam, 'substitute');
    expect(await table()).toEqual(['1 Sam 3 in 1', '2 Ana 2 in 1', '3 Cal 1 in 1']);
  });

  test('a substitute named by mistake on a played round is undone, and the right one named', async () => {
    const { ana, ben, played, table } = await weekly({});
    const [sam, tom] = [guest('Sam'), guest('Tom')];
    const url = await played([
      [sam, 40],
      [tom, 45],
    ]);
    const { foursomes, result } = await ana.read(url);
    const name = (substitute) => ana.send(`${url}/substitutes`, { playerKey: ben.id, substitute });
    await name(sam);
    expect(await table()).toEqual(['1 Ben 2 in 1', '2 Tom 1 in 1']);
    const undone = await name(null);
    expect([undone.foursomes, undone.result]).toEqual([foursomes, result]);
    expect(await name(null)).toEqual(undone);
    await name(tom);
    expect(await table()).toEqual(['1 Sam 2 in 1', '2 Ben 1 in 1']);
  });
});

test('the season counts places or game points, all or the best, and a player’s stats agree', async () => {
  const { ana, ben, group, played, table } = await weekly({});
  const stableford = { format: 'stableford' };
  await played(
    [
      [ana, 36],
      [ben, 45],
    ],
    { teeTime: '2026-06-01T08:00:00Z' },
  );
  expect(await table()).toEqual(['1 Ana 2 in 1', '2 Ben 1 in 1']);
  await played(
    [
      [ana, 36],
      [ben, 45],
    ],
    stableford,
  );
  await played(
    [
      [ana, 41],
      [ben, 40],
    ],
    stableford,
  );
  const sam = guest('Sam');
  const covered = await played(
    [
      [ana, 44],
      [sam, 43],
    ],
    stableford,
  );
  await ana.send(`${covered}/substitutes`, { playerKey: ben.id, substitute: sam });
  await ana.send(`${await played([[ana, 36]], stableford)}/void`, { void: true });

  expect(await table()).toEqual(['1 Ben 5 in 3', '2 Ana 4 in 3']);
  await ana.send(group.url, { season: { points: 'game' } });
  expect(await table()).toEqual(['1 Ana 41 in 3', '2 Ben 34 in 3']);
  await ana.send(group.url, { season: { points: 'game', bestOf: 2 } });
  expect(await table('?year=2027')).toEqual(['1 Ana 31 in 3', '2 Ben 25 in 3']);
  expect((await ben.read('/me/stats')).trajectory.map(({ total }) => total)).toEqual([0, 14, 25]);

  await ana.send(group.url, { season: { points: 'places', bestOf: null } });
  expect(await table('?year=2026')).toEqual(['1 Ana 2 in 1', '2 Ben 1 in 1']);
  expect(await table('?year=2020')).toEqual([]);
  expect((await ana.get(`${group.url}/season?year=soon`)).status).toBe(400);
});

test('a user downloads their own data, and no round that they had no part in', async () => {
  const { ana, ben, cal, group, course, createRound } = await league(server);
  const round = await createRound([[ben]]);
  await createRound([[cal]]);
  await round.enter(ben, [score(ben, 1, 5)]);
  expect(await ben.read('/me/export')).toMatchObject({
    email: ben.email,
    profile: ben.profile,
    groups: [{ id: group.id }],
    courses: [],
    rounds: [{ id: round.id, entries: [{ hole: 1, strokes: 5 }] }],
  });
  expect((await ana.read('/me/export')).courses).toEqual([course]);
});
