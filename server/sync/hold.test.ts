import { createGroup, league, score, serverForTests } from '../testing/fixtures';
import { startTestServer } from '../testing/server';

const server = serverForTests();

/** A poll that the server is by now holding, since a short one made after it has run out. */
async function heldPoll(user) {
  const { cursor } = await user.read('/sync');
  const poll = { cursor, answered: false, reply: user.get(`/sync?since=${cursor}&wait=30`) };
  void poll.reply.then(() => (poll.answered = true));
  expect(await user.read(`/sync?since=${cursor}&wait=0.05`)).toMatchObject({ cursor, hasMore: false });
  expect(poll.answered).toBe(false);
  return poll;
}

// Less than the wait, so that only being woken passes.
jest.setTimeout(25_000);

test('a poll is held until something that its user can see changes', async () => {
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ana, ben]]);
  const poll = await heldPoll(ben);
  await league(server);
  expect(poll.answered).toBe(false);
  await round.enter(ana, [score(ana, 1, 3)]);
  expect((await poll.reply).body.changes.entries).toMatchObject([{ strokes: 3 }]);
});

test('more polls than the database has connections are held, and all hear of one score', async () => {
  const { ana, ben, createRound } = await league(server);
  const round = await createRound([[ana, ben]]);
  const polls = await Promise.all(Array.from({ length: 50 }, () => heldPoll(ben)));
  await round.enter(ana, [score(ana, 1, 3)]);
  for (const { reply } of polls) expect((await reply).body.changes.entries).toHaveLength(1);
});

test('members woken by one score each get the page that they would have asked for', async () => {
  const { ana, ben, cal, createRound } = await league(server);
  await createGroup(cal);
  const round = await createRound([[ana, ben]]);
  const polls = new Map([
    [cal, await heldPoll(cal)],
    [ben, await heldPoll(ben)],
  ]);
  await round.enter(ana, [score(ana, 1, 3)]);
  for (const [user, { cursor, reply }] of polls)
    expect((await reply).body).toEqual(await user.read(`/sync?since=${cursor}`));
});

test('a group joined on another device is news', async () => {
  const [ana, eli] = [await server.signUp('Ana'), await server.signUp('Eli')];
  const poll = await heldPoll(eli);
  const { id } = await createGroup(ana, [eli]);
  expect((await poll.reply).body.groupIds).toEqual([id]);
});

test('someone removed or signed out while they wait is given nothing', async () => {
  const { ana, ben, cal, group, createRound } = await league(server);
  const round = await createRound([[ana]]);
  const [bens, cals] = [await heldPoll(ben), await heldPoll(cal)];
  await cal.send('/auth/logout');
  await ana.send(`${group.url}/removals`, { playerKey: ben.id });
  await round.enter(ana, [score(ana, 1, 3)]);
  expect((await bens.reply).body).toMatchObject({
    groupIds: [],
    changes: { groups: [], rounds: [], entries: [] },
  });
  expect((await cals.reply).status).toBe(401);
});

test.each(['-1', 'soon', '1e3', '1&wait=2'])('wait=%s is refused', async (wait) => {
  const { status, body } = await (await server.signUp('Ana')).get(`/sync?wait=${wait}`);
  expect([status, body.message]).toEqual([400, expect.stringContaining('“wait”')]);
});

test('a server that is stopping answers its held polls, and does not wait for their connections', async () => {
  const stopping = await startTestServer();
  const url = await stopping.app.listen({ host: '127.0.0.1', port: 0 });
  const ana = await stopping.signUp('Ana');
  const { cursor } = await ana.read('/sync');
  const poll = (wait) =>
    fetch(`${url}/sync?since=${cursor}&wait=${wait}`, { headers: { authorization: `Bearer ${ana.token}` } });
  const held = poll(3600);
  await (await poll(0.2)).json();
  await stopping.close();
  expect(await (await held).json()).toMatchObject({ cursor });
});
