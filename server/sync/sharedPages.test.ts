import { gunzipSync } from 'node:zlib';
import { LARGE_FIELD, PROTOCOL, PROTOCOL_HEADER } from '@/contract/protocol';
import { createGroup, guest, holes, league, linkHolder, score, serverForTests } from '../testing/fixtures';

const server = serverForTests();
const AS_THE_APP = { [PROTOCOL_HEADER]: PROTOCOL };

/** Gives the function that reads what is new since now, as the app does. */
async function follow({ token, read }) {
  const { cursor } = await read('/sync');
  return async (encoding = 'gzip') => {
    const headers = { ...AS_THE_APP, authorization: `Bearer ${token}`, 'accept-encoding': encoding };
    const reply = await server.app.inject({ url: `/sync?since=${cursor}`, headers });
    expect(reply.headers['content-type']).toMatch(/^application\/json/);
    const isPacked = encoding === 'gzip' && reply.headers['content-encoding'];
    return JSON.parse(String(isPacked ? gunzipSync(reply.rawPayload) : reply.rawPayload));
  };
}

test('news that is gzipped once reaches each reader with their own cursor and groups', async () => {
  const { ana, ben, cal, group } = await league(server);
  const other = await createGroup(cal);
  const [bens, cals] = [await follow(ben), await follow(cal)];
  await ana.send(group.url, { name: 'Søndagsgolf ⛳' });
  const [first, second] = [await bens(), await cals()];
  expect(first.changes.groups).toMatchObject([{ name: 'Søndagsgolf ⛳' }]);
  const { cursor } = await cal.read('/sync');
  expect(second).toEqual({ ...first, cursor, groupIds: [group.id, other.id].sort() });
  expect(await cals('gzip;q=0')).toEqual(second);
});

test.each([
  ['first', [0, 1, 2]],
  ['last', [2, 1, 0]],
])('in a large field only the scorer, reading %s, gets the receipt', async (_, order) => {
  const { ana, ben, cal, createRound } = await league(server);
  const round = await createRound([[ana], ...holes(LARGE_FIELD).map((nth) => [guest(`Guest ${nth}`)])]);
  const readers = await Promise.all([ana, ben, cal].map(follow));
  await round.enter(ana, [score(ana, 1, 3)]);
  for (const nth of order) {
    const { changes, receipts = [] } = await readers[nth]();
    expect([changes.entries.length, receipts.length]).toEqual([1, nth === 0 ? 1 : 0]);
  }
});

test('the holder of a link shares no reading with members, or with another round’s links', async () => {
  const { ana, ben, createRound } = await league(server);
  const [open, closed] = [await createRound([[ana]]), await createRound([[ana]])];
  const holders = [await linkHolder(server, ana, closed), await linkHolder(server, ana, open)];
  const [members, itsLink, otherLink] = await Promise.all([ben, ...holders].map(follow));
  await closed.enter(ana, [score(ana, 1, 3)]);
  expect(await members()).toMatchObject({ changes: { entries: [{ strokes: 3 }] }, receipts: [{}] });
  for (const page of [await itsLink(), await itsLink()]) {
    expect([page.changes.entries.length, page.receipts, page.groupIds]).toEqual([1, undefined, undefined]);
  }
  expect((await otherLink()).changes).toMatchObject({ rounds: [], entries: [] });
});
