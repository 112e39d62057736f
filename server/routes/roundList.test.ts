import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@/contract/limits';
import { DAY, holes, iso, league, NOW, roundBody, serverForTests } from '../testing/fixtures';

const server = serverForTests();

async function addCopies(round, count) {
  const row = await server.db.selectFrom('rounds').selectAll().where('id', '=', round.id).executeTakeFirst();
  const rows = holes(count).map(() => ({ ...row, id: randomUUID() }));
  while (rows.length > 0) await server.db.insertInto('rounds').values(rows.splice(0, 1000)).execute();
}

test('pages hold every round once, latest first, as rounds are moved and deleted', async () => {
  const { ana, course, createRound } = await league(server);
  const rounds = [];
  for (const nth of holes(30))
    rounds.push(await createRound([[ana]], { confirm: false, teeTime: iso(NOW + (nth % 4) * DAY) }));
  const solo = await ana.send('/rounds', roundBody(course, null, [[ana]], { teeTime: iso(NOW - DAY) }));
  await ana.send(rounds[0].url, { ...rounds[0].body, teeTime: iso(NOW + 9 * DAY) });
  await ana.send(`${rounds[1].url}/delete`);

  const all = await ana.read('/rounds');
  expect([Object.keys(all), all.rounds.length, all.rounds[0].id, all.rounds[29]]).toEqual([
    ['rounds'],
    30,
    rounds[0].id,
    solo,
  ]);
  const pages = [await ana.read('/rounds?limit=10')];
  await ana.send(`/rounds/${pages[0].rounds[9].id}/delete`);
  while (pages.at(-1).next) pages.push(await ana.read(`/rounds?limit=10&after=${pages.at(-1).next}`));
  expect([pages.length, pages.flatMap((page) => page.rounds)]).toEqual([3, all.rounds]);

  for (const query of ['limit=0', 'limit=501', 'limit=ten', 'limit=1&limit=2', 'after=yesterday']) {
    const { status, body } = await ana.get(`/rounds?${query}`);
    expect([status, body.message]).toEqual([400, expect.stringContaining(query.slice(0, 5))]);
  }
});

test('an account stops at 10,000 rounds, and others are answered while it lists them all', async () => {
  const { ana, ben, course, createRound } = await league(server);
  await addCopies(await createRound([[ana]]), LIMITS.roundsPerUser - 2);
  const last = await createRound([[ana]]);
  expect(await ana.post('/rounds', roundBody(course, null, [[ana]]))).toMatchObject({
    status: 413,
    body: { message: 'One account can create at most 10000 rounds.' },
  });
  expect((await ana.post('/rounds', last.body)).status).toBe(200);
  expect((await ben.post('/rounds', roundBody(course, null, [[ben]]))).status).toBe(200);

  let list;
  const headers = { authorization: `Bearer ${ana.token}`, 'accept-encoding': 'gzip' };
  void server.app.inject({ url: '/rounds', headers }).then((reply) => (list = reply));
  let answered = 0;
  for (; !list; answered++) await ben.read('/me');
  expect(answered).toBeGreaterThan(20);
  expect(list.headers['content-type']).toMatch(/^application\/json/);
  expect(JSON.parse(gunzipSync(list.rawPayload)).rounds).toHaveLength(LIMITS.roundsPerUser);
});
