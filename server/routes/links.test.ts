import { randomUUID } from 'node:crypto';
import { LINK_ENDED } from '@/contract/links';
import { card, DAY, guest, league, linkHolder, roundBody, score, serverForTests } from '../testing/fixtures';

const server = serverForTests({ publicUrl: 'https://golf.example.org' });

async function outing() {
  const club = await league(server);
  const [sam, tom, uma] = ['Sam', 'Tom', 'Uma'].map((name) => guest(name));
  const round = await club.createRound([
    [club.ben, sam],
    [tom, uma],
  ]);
  const link = (nth?) => linkHolder(server, club.ana, round, nth);
  return { ...club, sam, tom, uma, round, link };
}

test('each foursome has one link, the same each time, with its token only in the fragment', async () => {
  const { ana, round, link } = await outing();
  const links = [await link(0), await link(1), await link()];
  expect(links.map(({ url, token }) => url.replace(token, 'TOKEN').replace(/\w{6}#/, '…#'))).toEqual([
    'https://golf.example.org/score/…#TOKEN',
    'https://golf.example.org/score/…#TOKEN',
    'https://golf.example.org/watch/…#TOKEN',
  ]);
  expect(new Set(links.map(({ token }) => /^[\da-f]{32}$/.exec(token)[0])).size).toBe(3);
  expect([(await link(1)).url, (await link()).url]).toEqual([links[1].url, links[2].url]);
  expect((await ana.post(`${round.url}/links`, { foursomeId: randomUUID() })).body.message).toBe(
    'That foursome is not in this round.',
  );
});

test('a link scores its own foursome, and its entries say so', async () => {
  const { ana, ben, sam, tom, round, link } = await outing();
  const holder = await link(0);
  const scores = [score(ben, 1, 4), score(sam, 1, 5), score(tom, 1, 9)];
  expect(await round.enter(holder, scores)).toEqual(['applied', 'applied', 'rejected']);
  expect((await holder.post(`${round.url}/out`, { playerKey: tom.playerKey, out: true })).status).toBe(403);
  const enteredBy = `link:${round.id}:${round.body.foursomes[0].id}`;
  expect((await ana.read(`${round.url}/entries`)).entries).toMatchObject([{ enteredBy }, { enteredBy }]);
  expect(await holder.read(`${round.url}/leaderboard`)).toEqual(await round.board());
});

test('after a swap, a link scores who has come and who has gone, but not the rest of their foursome', async () => {
  const { ana, sam, tom, uma, round, link } = await outing();
  const holder = await link(0);
  const [first, second] = round.body.foursomes;
  const foursomes = [
    { ...first, playerRefs: [first.playerRefs[0], tom] },
    { ...second, playerRefs: [sam, uma] },
  ];
  await ana.send(round.url, { ...round.body, foursomes });
  const scores = [sam, tom, uma].map((player) => score(player, 1, 4));
  expect(await round.enter(holder, scores)).toEqual(['applied', 'applied', 'rejected']);
});

test('a link reaches no other round, not even one with the same foursome ids', async () => {
  const { ana, ben, group, round, link } = await outing();
  const holder = await link(0);
  const app = { 'golf-protocol': '2' };
  const first = (await holder.call('GET', '/sync', undefined, app)).body;
  expect(first.changes).toMatchObject({ groups: [], courses: [], rounds: [{ id: round.id }] });
  expect(Object.keys(first).sort()).toEqual(['changes', 'cursor', 'hasMore', 'serverTime']);

  const [twin, deleted] = [randomUUID(), randomUUID()];
  for (const id of [twin, deleted]) await ana.send('/rounds', { ...round.body, id });
  const { cursor } = await holder.read(`/sync?since=${first.cursor}`);
  await ana.send(`/rounds/${deleted}/delete`);
  await ana.send(group.url, { name: 'Renamed' });
  const expectNoNews = async () => {
    const { body } = await holder.call('GET', `/sync?since=${cursor}`, undefined, app);
    expect([Object.values(body.changes).flat(), body.receipts, body.playerUpdates]).toEqual([
      [],
      undefined,
      undefined,
    ]);
  };
  await ana.send(`/rounds/${twin}/confirmations`, { entries: [{ playerKey: ben.id }] });
  await expectNoNews();
  await ana.send(`/rounds/${twin}/scores`, { scores: [score(ben, 1, 3)] });
  await expectNoNews();
  expect((await holder.get(`/rounds/${twin}/leaderboard`)).status).toBe(404);
  expect((await holder.post(`/rounds/${twin}/scores`, { scores: [score(ben, 2, 3)] })).status).toBe(404);
});

test('withdrawing ends every link of that round, and a poll that is waiting', async () => {
  const { ana, ben, round, link, createRound } = await outing();
  const [scorer, watcher] = [await link(0), await link()];
  const otherRound = await createRound([[ben]]);
  const other = await linkHolder(server, ana, otherRound, 0);
  const { cursor } = await watcher.read('/sync');
  const poll = watcher.get(`/sync?since=${cursor}&wait=30`);
  await watcher.read(`/sync?since=${cursor}&wait=0.05`);

  expect(await ana.send(`${round.url}/links/withdraw`)).toEqual({});
  for (const reply of [
    await poll,
    await scorer.post(`${round.url}/scores`, { scores: [score(ben, 1, 4)] }),
  ]) {
    expect(reply).toMatchObject({ status: 401, body: { message: LINK_ENDED } });
  }
  expect((await other.get(otherRound.url)).status).toBe(200);
  const replacement = await link(0);
  expect([replacement.id, replacement.token === scorer.token]).toEqual([scorer.id, false]);
});

test('links lapse a week after the end, and work again if the round is reopened', async () => {
  const { ana, ben, sam, tom, uma, round, link } = await outing();
  const holder = await link(0);
  await round.enter(
    ana,
    [ben, sam, tom, uma].flatMap((player) => card(player, 4)),
  );
  server.clock.now += 7 * DAY;
  expect(await round.enter(holder, [score(ben, 1, 2, server.clock.now)])).toEqual(['held']);
  server.clock.now += 1;
  expect([(await holder.get(round.url)).status, (await ana.post(`${round.url}/links`)).status]).toEqual([
    401, 409,
  ]);
  await ana.send(`${round.url}/reopen`);
  expect((await holder.get(round.url)).status).toBe(200);
});

test('a solo round can be watched, and shows nothing else of its owner', async () => {
  const { ana, course } = await league(server);
  const [body, unlinked] = [roundBody(course, null, [[ana]]), roundBody(course, null, [[ana]])];
  for (const each of [body, unlinked]) await ana.send('/rounds', each);
  const watcher = await linkHolder(server, ana, { url: `/rounds/${body.id}`, body });
  const { cursor, changes } = await watcher.read('/sync');
  expect([changes.rounds.length, changes.profile.id]).toEqual([1, `link:${body.id}`]);
  await ana.send(`/rounds/${body.id}/scores`, { scores: [score(ana, 1, 3)] });
  await ana.send('/me', { displayName: 'Ana', handicapIndex: 9 });
  const news = (await watcher.read(`/sync?since=${cursor}`)).changes;
  expect([news.entries.length, news.profile]).toEqual([1, undefined]);
});

test('a link’s held poll does not share the page of the members whom the same news wakes', async () => {
  const { ana, ben, cal, link, createRound } = await outing();
  const other = await createRound([[ben]]);
  const polls = [];
  for (const reader of [ben, await link(), cal]) {
    const { cursor } = await reader.read('/sync');
    polls.push(reader.read(`/sync?since=${cursor}&wait=30`));
    await reader.read(`/sync?since=${cursor}&wait=0.05`);
  }
  await other.enter(ana, [score(ben, 1, 3)]);
  expect((await Promise.all(polls)).map(({ changes }) => changes.entries.length)).toEqual([1, 0, 1]);
});
