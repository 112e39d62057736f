import { OUTDATED, PROTOCOL, PROTOCOL_HEADER } from '@/contract/protocol';
import { guest, holes, score, serverForTests } from '../server/testing/fixtures';
import { Phone, settle } from './testing/Phone';
import { twoPhones } from './testing/scene';

const server = serverForTests();
const accept = 'application/json, text/plain, */*';

test.each([
  [PROTOCOL - 1, /app needs an update/],
  [PROTOCOL + 1, /server is older/],
])('an app of protocol %i is told so, changes nothing and keeps its queue', async (protocol, message) => {
  const { round, ben, bens, entries } = await twoPhones(server);
  bens.score(round, ben, 1, 5);
  expect(bens.line.requests.map(({ headers }) => headers[PROTOCOL_HEADER])).toEqual([String(PROTOCOL)]);
  bens.line.intercept = ({ headers }) => void (headers[PROTOCOL_HEADER] = String(protocol));
  await expect(bens.sync()).rejects.toMatchObject({
    code: 'outdated',
    message: expect.stringMatching(message),
  });
  expect([bens.queue, bens.refusals, await entries()]).toMatchObject([[{ protocol: PROTOCOL }], [], []]);
});

test('a change queued by a newer release is left alone, while the rest are sent', async () => {
  const { round, ben, bens, entries } = await twoPhones(server);
  bens.score(round, ben, 1, 5);
  await settle();
  const key = `user/${ben.id}/queue/newer`;
  const command = { type: 'notInventedYet', targetId: round.id, body: {} };
  bens.storage.data.set(
    key,
    JSON.stringify({ ...bens.queue[0], id: 'newer', protocol: PROTOCOL + 1, command }),
  );
  await expect((await bens.restart()).sync()).rejects.toMatchObject(OUTDATED);
  expect([bens.storage.data.has(key), (await entries()).length]).toEqual([true, 1]);
});

test.each([
  ['a browser', { 'user-agent': 'Mozilla/5.0 (iPhone) Safari/604.1', 'accept-language': 'en-GB' }],
  ['Android', { 'user-agent': 'okhttp/4.12.0' }],
  ['iOS', { 'user-agent': 'GolfTournamentTracker/1 CFNetwork/3826.500 Darwin/24.4.0' }],
])('release 1.0 in %s has its scores taken, and is sent no record', async (_, agent) => {
  const { round, ben, entries } = await twoPhones(server);
  const { cursor } = await ben.read('/sync');
  const replies = [
    await ben.post(
      `${round.url}/scores?since=${cursor}`,
      { scores: [score(ben, 1, 5)] },
      { accept, ...agent },
    ),
    await ben.call('GET', `/sync?since=${cursor}`, undefined, { accept, ...agent }),
  ];
  for (const { status, body } of replies) expect([status, body.code]).toEqual([503, 'outdated']);
  expect(await entries()).toHaveLength(1);
});

test.each([
  { accept, 'user-agent': 'axios/1.23.0' },
  { accept: '*/*', 'user-agent': 'okhttp/4.12.0' },
  { accept: '*/*', 'user-agent': 'Mozilla/5.0', 'accept-language': 'en' },
])('an outside client gets new formats, and a whole round for a confirmation: %j', async (headers) => {
  const { ben, four, createRound } = await twoPhones(server);
  const round = await createRound([four], { format: 'stableford', nine: 'back', confirm: false });
  const { cursor } = await ben.read('/sync');
  await ben.send(`${round.url}/confirmations`, { entries: [{ playerKey: ben.id }] });
  const { body } = await ben.call('GET', `/sync?since=${cursor}`, undefined, headers);
  expect(body.changes.rounds).toEqual([await round.load()]);
  expect(Object.keys(body)).toEqual(['cursor', 'hasMore', 'serverTime', 'changes', 'groupIds']);
});

const crowd = (foursomes) =>
  holes(foursomes).map((nth) => holes(4).map((position) => guest(`Guest ${nth}.${position}`)));

test('a confirmation sends the app only that player', async () => {
  const { ben, cal, four, anas, createRound } = await twoPhones(server);
  const round = await createRound([four, ...crowd(35)], { confirm: false });
  await anas.sync();
  for (const user of [ben, cal])
    await user.send(`${round.url}/confirmations`, { entries: [{ playerKey: user.id }] });
  const page = await anas.api.get('/sync', { params: { since: anas.store.snapshot.cursor } });
  expect(page).toMatchObject({
    changes: { rounds: [], groups: [] },
    playerUpdates: [{ refs: { length: 2 } }],
  });
  await anas.sync();
  expect((await anas.restart()).round(round).round).toEqual(await round.load());
});

test('a first sync that is cut short carries on from its last page, and shows nothing until it is whole', async () => {
  const { ben, four, createRound } = await twoPhones(server);
  const field = [four, ...crowd(70)];
  const rounds = [];
  while (rounds.length < 30) rounds.push(await createRound(field, { confirm: false }));
  const phone = await new Phone(server, ben).restart();
  phone.line.beforeReply = () => (phone.line.offline = true);
  expect(await phone.trySync()).toBe(false);
  expect((await phone.restart()).store.state.getState().pulled).toBe(false);

  for (const round of [rounds[0], rounds[29]]) await round.confirmAll();
  const { cursor } = phone.store.snapshot;
  Object.assign(phone.line, { offline: false, requests: [] });
  await phone.sync();
  expect(phone.line.requests[0].url).toBe(`/sync?since=${cursor}`);
  expect((await phone.restart()).store.state.getState().pulled).toBe(true);
  for (const round of rounds) expect(phone.round(round).round).toEqual(await round.load());
});
