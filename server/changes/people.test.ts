import { randomUUID } from 'node:crypto';
import { playersOf } from '@/contract/players';
import {
  card,
  guest,
  keyOf,
  league,
  MINUTE,
  NOW,
  roundBody,
  score,
  serverForTests,
} from '../testing/fixtures';
import { PASSWORD } from '../testing/server';

const server = serverForTests();

async function club() {
  const made = await league(server);
  const { ana, group, createRound } = made;
  const about = (user, path, player, rest) =>
    user.post(`${group.url}/${path}`, { playerKey: keyOf(player), ...rest });
  return {
    ...made,
    about,
    /** A completed round, in which the players finish in this order. */
    async play(...players) {
      const round = await createRound([players], { allowancePct: 0 });
      await round.enter(
        ana,
        players.flatMap((player, nth) => card(player, 4 + nth)),
      );
      return { ...round, result: (await round.load()).result };
    },
    async season() {
      const { rows } = await ana.read(`${group.url}/season`);
      return rows.map(({ name, points }) => [name, points]);
    },
  };
}

const deleteAccount = (user) => user.send('/me/delete', { password: PASSWORD });
const refIn = async (round, player) =>
  playersOf(await round.load()).find((ref) => ref.playerKey === keyOf(player));

async function expectResultsKept(...rounds) {
  for (const round of rounds) {
    expect((await round.load()).result).toEqual(round.result);
    expect((await round.board()).rows).toMatchObject(round.result.rows);
  }
}

describe('a claim', () => {
  test.each(['stroke', 'niners'])(
    'can be undone after its claimer has deleted their account, with %s upcoming',
    async (format) => {
      const { ana, ben, cal, about, play, season, createRound } = await club();
      const sam = guest('Sam', 9);
      const [sams, bens] = [await play(sam, ana, cal), await play(ana, ben)];
      const next = await createRound([[sam, ana, cal]], { format });
      const before = [await sams.load(), (await next.load()).foursomes];
      await about(ben, 'claims', sam);
      await deleteAccount(ben);

      await about(ana, 'claims/undo', sam);
      expect([await sams.load(), (await next.load()).foursomes]).toEqual(before);
      expect(await season()).toEqual([
        ['Ana', 4],
        ['Sam', 3],
        ['Cal', 1],
        ['Former player', 1],
      ]);
      await expectResultsKept(sams, bens);
    },
  );

  test('and then a deletion leave one row of the season, which an admin can rename and a new account claim', async () => {
    const { ana, ben, dee, group, about, play, season } = await club();
    const benny = guest('Benny');
    const first = await play(benny, ana);
    await about(ben, 'claims', benny);
    const rounds = [first, await play(ben, ana), await play(ana, ben)];
    expect(await season()).toEqual([
      ['Ben', 5],
      ['Ana', 4],
    ]);

    await deleteAccount(ben);
    expect(await season()).toEqual([
      ['Former player', 5],
      ['Ana', 4],
    ]);
    await ana.send(`${group.url}/guests`, { guests: [{ playerKey: ben.id, name: 'Old Ben' }] });
    expect(await season()).toEqual([
      ['Old Ben', 5],
      ['Ana', 4],
    ]);
    await about(dee, 'claims', ben);
    expect(await season()).toEqual([
      ['Dee', 5],
      ['Ana', 4],
    ]);
    await expectResultsKept(...rounds);
  });

  test('puts a different index up for confirmation, and undoing it restores the name’s own', async () => {
    const { ana, ben, about, play, createRound } = await club();
    await ben.send('/me', { handicapIndex: 20 });
    const sam = guest('Sam', 9);
    const [past, live] = [await play(sam, ana), await createRound([[sam]])];
    await ana.send(`${live.url}/start`);
    const next = await createRound([[{ ...sam, indexUsed: 8 }]]);
    await createRound([[sam]]);

    await about(ben, 'claims', sam);
    expect(await refIn(next, sam)).toMatchObject({ indexUsed: 20, confirmed: false });
    expect(await refIn(live, sam)).toMatchObject({ indexUsed: 9, confirmed: true });
    const blocked = await ben.post(`${next.url}/scores`, { scores: [score(ben, 1, 4, NOW)] });
    expect(blocked.body.code).toBe('unconfirmed');
    await next.confirmAll();

    await about(ana, 'claims/undo', sam);
    expect(await refIn(next, sam)).toMatchObject({ name: 'Sam', indexUsed: 8, confirmed: true });
    await expectResultsKept(past);
  });

  test('lends its index to a member with none, until it is undone', async () => {
    const { ana, ben, about, createRound } = await club();
    const sam = guest('Sam', 9);
    const next = await createRound([[sam]]);
    const indexOfBen = ({ body }) => body.players.find(({ name }) => name === 'Ben').handicapIndex;
    expect(indexOfBen(await about(ben, 'claims', sam))).toBe(9);
    expect(await refIn(next, sam)).toMatchObject({ indexUsed: 9, confirmed: true });
    expect(indexOfBen(await about(ana, 'claims/undo', sam))).toBeNull();
  });

  test('does not block the scores of a round that had begun with no signal', async () => {
    const { ben, cal, about, createRound } = await club();
    await ben.send('/me', { handicapIndex: 20 });
    const sam = guest('Sam', 9);
    const round = await createRound([[cal, sam]]);
    await about(ben, 'claims', sam);
    expect(await round.enter(cal, [score(sam, 1, 5, NOW - MINUTE)])).toEqual(['applied']);
    expect(await refIn(round, sam)).toMatchObject({ name: 'Ben', indexUsed: 9, confirmed: true });
  });
});

describe('a merge', () => {
  test('gives one player the rounds of both, and scores and rounds made under either key still land', async () => {
    const { ana, ben, group, about, play, season, createRound } = await club();
    const [dave, david] = [guest('Dave', 12), guest('David')];
    const rounds = [await play(dave, ana), await play(david, ana)];
    const next = await createRound([[dave, ana]]);

    const merge = async () => (await about(ana, 'merges', dave, { intoKey: david.playerKey })).status;
    expect([await merge(), await merge()]).toEqual([200, 200]);
    expect(await next.enter(ana, [score(dave, 1, 4), score(david, 2, 4)])).toEqual(['applied', 'applied']);
    expect(await next.row(dave)).toMatchObject({ name: 'David', thru: 2 });
    rounds.push(await play(dave, ana));
    expect(await season()).toEqual([
      ['David', 6],
      ['Ana', 3],
    ]);
    expect((await ana.read(group.url)).players.slice(4)).toMatchObject([
      { name: 'David', handicapIndex: 12 },
    ]);

    await about(ben, 'claims', david);
    expect((await ben.read('/me/stats')).rounds).toBe(3);
    await about(ana, 'claims/undo', david);
    expect(await season()).toEqual([
      ['David', 6],
      ['Ana', 3],
    ]);
    await expectResultsKept(...rounds);
  });

  test('is refused for a member, and for two who have played together', async () => {
    const { ana, ben, about, play } = await club();
    const [dave, david] = [guest('Dave'), guest('David')];
    await play(dave, david);
    expect((await about(ana, 'merges', dave, { intoKey: ben.id })).status).toBe(400);
    expect((await about(ana, 'merges', dave, { intoKey: david.playerKey })).body.message).toBe(
      'Dave and David are both in Saturday Medal, so they cannot be one player.',
    );
  });
});

test('a removed member is refused by the invite until an admin lets them back, and one who left is not', async () => {
  const { ana, ben, cal, group, about } = await club();
  const join = async (user) => (await user.post(`/invites/${group.code}/accept`)).status;
  await about(ana, 'removals', ben);
  await about(cal, 'removals', cal);
  expect([await join(ben), await join(cal)]).toEqual([403, 200]);
  await about(ana, 'removals/undo', ben);
  expect(await join(ben)).toBe(200);
});

test('a removal that withdraws the invite keeps out a new account too, and spares the next link', async () => {
  const { ana, ben, cal, group, about } = await club();
  const alias = await server.signUp('Not Ben');
  const join = async (code) => (await alias.post(`/invites/${code}/accept`)).status;
  expect((await about(cal, 'removals', cal, { withdrawInvite: true })).status).toBe(403);
  await about(ana, 'removals', ben, { withdrawInvite: true });
  expect(await join(group.code)).toBe(404);

  const { code } = await ana.send(`${group.url}/invites`);
  await about(ana, 'removals', ben, { withdrawInvite: true });
  expect(await join(code)).toBe(200);
});

test('an admin can be made a member again, unless they are the last', async () => {
  const { ana, ben, about } = await club();
  await about(ana, 'admins', ben);
  expect((await about(ben, 'admins/undo', ana)).body).toMatchObject({
    adminIds: [ben.id],
    memberIds: expect.arrayContaining([ana.id]),
  });
  expect((await about(ben, 'admins/undo', ben)).status).toBe(409);
});

test('someone who has left a group keeps their own cards, and sees nobody else’s', async () => {
  const { ana, ben, about, play } = await club();
  const round = await play(ana, ben);
  await play(ana);
  const { trajectory, ...stats } = await ben.read('/me/stats');
  expect(await ben.read('/me/past-cards')).toEqual({ cards: [] });

  await about(ben, 'removals', ben);
  expect(await ben.read('/me/stats')).toMatchObject({ ...stats, trajectory: [{ netToPar: 18 }] });
  const { cards } = await ben.read('/me/past-cards');
  expect(cards).toMatchObject([{ roundId: round.id, gross: 90 }]);
  expect(JSON.stringify([stats, cards])).not.toMatch(new RegExp(`Ana|${ana.id}|"gross":72`));
  expect((await ben.get(round.url)).status).toBe(404);
});

describe('making a group of a solo round', () => {
  async function soloPlayer() {
    const { course } = await league(server);
    const eve = await server.signUp('Eve');
    async function track(bob = guest('Bob', 7)) {
      const { id } = await eve.send('/rounds', roundBody(course, null, [[eve, bob]]));
      await eve.send(`/rounds/${id}/scores`, { scores: [...card(eve, 4), ...card(bob, 5)] });
      return { ...(await eve.read(`/rounds/${id}`)), bob };
    }
    const makeGroup = (roundId, id = randomUUID(), user = eve) =>
      user.post('/groups', { id, name: 'Eve and Bob', roundId });
    return { eve, track, makeGroup };
  }

  test('twice gives one group, which holds the round with its entries, and takes a correction on its way', async () => {
    const { eve, track, makeGroup } = await soloPlayer();
    const { bob, ...solo } = await track();
    const { cursor } = await eve.read('/sync');
    const [{ body: group }, again] = [await makeGroup(solo.id), await makeGroup(solo.id)];
    expect(again.body).toEqual(group);
    expect(group.players).toMatchObject([{ name: 'Eve' }, { name: 'Bob', handicapIndex: 7 }]);

    const { changes } = await eve.read(`/sync?since=${cursor}`);
    expect(changes).toMatchObject({
      groups: [group],
      rounds: [{ ...solo, groupId: group.id }],
      deletedRoundIds: [],
    });
    expect(changes.entries).toHaveLength(36);
    await eve.send(`/rounds/${solo.id}/scores`, { scores: [score(bob, 1, 4, NOW)] });
    expect((await eve.read(`/rounds/${solo.id}`)).result.rows[1].gross).toBe(89);
  });

  test('a later round with the same friends joins that group as the same players', async () => {
    const { eve, track, makeGroup } = await soloPlayer();
    const { id } = (await makeGroup((await track()).id)).body;
    await makeGroup((await track(guest('bob'))).id, id);
    expect((await eve.read(`/groups/${id}/season`)).rows).toMatchObject([
      { name: 'Eve', points: 4 },
      { name: 'Bob', points: 2 },
    ]);
  });

  test('is refused to anyone but its owner', async () => {
    const { track, makeGroup } = await soloPlayer();
    const stranger = await server.signUp('Mal');
    expect((await makeGroup((await track()).id, randomUUID(), stranger)).status).toBe(404);
    expect(await stranger.read('/groups')).toEqual({ groups: [] });
  });
});
