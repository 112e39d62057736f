import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/contract/limits';
import { card, createGroup, guest, holes, league, score, serverForTests } from '../testing/fixtures';
import { startTestServer } from '../testing/server';

const server = serverForTests();
const namesIn = (group) => group.players.map(({ name }) => name);

test('whoever creates a group is its admin', async () => {
  const ana = await server.signUp('Ana', 12.4);
  const id = randomUUID();
  const group = await ana.send('/groups', { id, name: 'Dawn Patrol' });
  expect(group).toEqual({
    id,
    name: 'Dawn Patrol',
    adminIds: [ana.id],
    memberIds: [ana.id],
    seasonYear: 2027,
    players: [{ playerKey: ana.id, kind: 'member', name: 'Ana', handicapIndex: 12.4 }],
    claims: [],
  });
  expect(await ana.read('/groups')).toEqual({ groups: [group] });
  expect(await ana.send(`/groups/${id}`, { seasonYear: 2028 })).toMatchObject({ ...group, seasonYear: 2028 });
});

describe('invites', () => {
  test('one link serves many people, however often and however close together they accept', async () => {
    const ana = await server.signUp('Ana');
    const group = await createGroup(ana);
    expect(await ana.send(`${group.url}/invites`)).toEqual({
      code: expect.stringMatching(/^[\da-f]{32}$/),
      url: `http://localhost:80/join/${group.code}`,
    });
    expect(await server.client().read(`/invites/${group.code}`)).toEqual({ groupName: 'Saturday Swingers' });
    const joiners = await Promise.all(holes(8).map((nth) => server.signUp(`Player ${nth}`)));
    await Promise.all([...joiners, ...joiners].map((user) => user.send(`/invites/${group.code}/accept`)));
    expect((await ana.read(group.url)).memberIds.sort()).toEqual(
      [ana, ...joiners].map(({ id }) => id).sort(),
    );
  });

  test('a withdrawn link stops working, and the next is another', async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    const group = await createGroup(ana);
    await ana.send(`${group.url}/invites/withdraw`);
    expect((await ana.send(`${group.url}/invites`)).code).not.toBe(group.code);
    expect((await ben.get(`/invites/${group.code}`)).status).toBe(404);
    expect((await ben.post(`/invites/${group.code}/accept`)).status).toBe(404);
  });

  test('the link of a group that everyone has left stops working', async () => {
    const ana = await server.signUp('Ana');
    const group = await createGroup(ana);
    expect(await ana.send(`${group.url}/removals`, { playerKey: ana.id })).toEqual({});
    expect((await ana.post(`/invites/${group.code}/accept`)).status).toBe(404);
  });

  test('links point to the public address where there is one', async () => {
    const hosted = await startTestServer({ publicUrl: 'https://golf.example.com' });
    const ana = await hosted.signUp('Ana');
    const { url, code } = await createGroup(ana);
    expect((await ana.send(`${url}/invites`)).url).toBe(`https://golf.example.com/join/${code}`);
    await hosted.close();
  });
});

test('a member can leave, but a group always keeps an admin', async () => {
  const { ana, ben, cal, group } = await league(server);
  await cal.send(`${group.url}/removals`, { playerKey: cal.id });
  expect(await cal.read('/groups')).toEqual({ groups: [] });
  expect((await ana.post(`${group.url}/removals`, { playerKey: ana.id })).status).toBe(409);
  expect((await ana.post(`${group.url}/admins`, { playerKey: cal.id })).status).toBe(400);
  await ana.send(`${group.url}/admins`, { playerKey: ben.id });
  await ana.send(`${group.url}/removals`, { playerKey: ana.id });
  expect((await ben.read(group.url)).adminIds).toEqual([ben.id]);
});

test('a user is in at most 100 groups, by creating or by joining', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const create = () => ana.post('/groups', { id: randomUUID(), name: 'One more' });
  const replies = await Promise.all(Array.from({ length: LIMITS.groupsPerUser + 2 }, create));
  expect(replies.filter(({ status }) => status === 413)).toHaveLength(2);
  const { code } = await createGroup(ben);
  expect((await ana.post(`/invites/${code}/accept`)).body.message).toMatch(/at most 100 groups/);

  const { cursor, changes } = await ana.read('/sync');
  await ana.send(`/groups/${changes.groups[0].id}/removals?since=${cursor}`, { playerKey: ana.id });
  expect((await ana.post(`/invites/${code}/accept`)).status).toBe(200);
});

describe('taking over a name', () => {
  test('the account gets the guest’s rounds, queued scores still land, and an admin can undo it', async () => {
    const { ana, ben, cal, group, createRound } = await league(server);
    const sam = guest('Sam', 14);
    const [past, live] = [await createRound([[ana, sam]]), await createRound([[cal, sam]])];
    await past.enter(ana, [...card(ana, 5), ...card(sam, 4)]);

    const claimed = await ben.send(`${group.url}/claims`, { playerKey: sam.playerKey });
    expect(namesIn(claimed)).toEqual(['Ana', 'Ben', 'Cal', 'Dee']);
    expect(await past.row(sam)).toMatchObject({ name: 'Ben', gross: 72, playingHandicap: 14 });
    expect((await ben.read('/me/stats')).rounds).toBe(1);
    expect(await live.enter(cal, [score(sam, 1, 4)])).toEqual(['applied']);
    expect(await live.enter(ben, [score(ben, 2, 5), score(cal, 1, 3)])).toEqual(['applied', 'applied']);
    expect(await live.row(sam)).toMatchObject({ thru: 2, gross: 9 });

    expect(namesIn(await ana.send(`${group.url}/claims/undo`, { playerKey: sam.playerKey }))).toContain(
      'Sam',
    );
    expect(await past.row(sam)).toMatchObject({ name: 'Sam', gross: 72 });
    expect((await ben.read('/me/stats')).rounds).toBe(0);
  });

  test('a name goes to one account, an account takes one name, and never a fellow player’s', async () => {
    const { ana, ben, cal, dee, group, createRound } = await league(server);
    const [sam, tom] = [guest('Sam'), guest('Tom')];
    await createRound([[dee, sam, tom]]);
    const claim = async (user, { playerKey }) =>
      (await user.post(`${group.url}/claims`, { playerKey })).status;
    expect(await claim(dee, sam)).toBe(409);
    expect(await claim(ben, { playerKey: ana.id })).toBe(409);
    expect([await claim(ben, sam), await claim(ben, sam)]).toEqual([200, 200]);
    expect([await claim(cal, sam), await claim(ben, tom)]).toEqual([409, 409]);
  });

  test('a round made offline with the guest is made with the account', async () => {
    const { ana, ben, group, createRound } = await league(server);
    const sam = guest('Sam');
    await ana.send(`${group.url}/guests`, { guests: [{ playerKey: sam.playerKey, name: 'Sam' }] });
    await ben.send(`${group.url}/claims`, { playerKey: sam.playerKey });
    const round = await (await createRound([[sam]])).load();
    expect(round.foursomes[0].playerRefs[0]).toMatchObject({ kind: 'member', profileId: ben.id });
  });
});
