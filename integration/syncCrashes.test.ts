import { once } from 'node:events';
import { request } from 'node:http';
import { league, score } from '../server/testing/fixtures';
import { installations } from './testing/installation';
import { expectNothingLost, scoreSteadily, storedIds } from './testing/load';
import { Phone } from './testing/Phone';

const install = installations();

async function playing() {
  const server = await (await install()).start();
  const { ana, ben, cal, dee, createRound } = await league(server);
  const four = [ana, ben, cal, dee];
  return { server, ana, four, round: await createRound([four]) };
}

test('nothing acknowledged is lost to kill -9 under load, 20 times over', async () => {
  const { server, ana, four, round } = await playing();
  const phone = await Phone.signedIn(server, ana);
  for (let kill = 0; kill < 20; kill++) {
    const load = scoreSteadily(four, round);
    await load.reach(6 + kill);
    await server.stop('SIGKILL');
    await load.ended;
    await server.start();
    expectNothingLost(load, await storedIds(ana, round));
    await phone.sync();
  }
  const held = phone.store.view.entries[round.id].map(({ id }) => id);
  expect(new Set(held)).toEqual(await storedIds(ana, round));
}, 180_000);

test('SIGTERM lets a call under way finish, then exits cleanly', async () => {
  const { server, ana, four, round } = await playing();
  const headers = { authorization: `Bearer ${ana.token}`, expect: '100-continue', connection: 'close' };
  const slowCall = request(`${server.url}${round.url}/scores`, { method: 'POST', headers });
  await once(slowCall, 'continue');
  const load = scoreSteadily(four, round);
  await load.reach(10);

  const exit = server.stop('SIGTERM');
  // The writers end only once the server has stopped taking calls.
  expect((await load.ended).filter(Boolean)).toEqual([]);
  const last = score(ana, 18, 4, Date.now());
  const [reply] = await once(slowCall.end(JSON.stringify({ scores: [last] })), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect([await exit, server.log]).toEqual([0, '']);

  await server.start();
  const stored = await storedIds(ana, round);
  expectNothingLost(load, stored);
  expect(stored).toContain(last.id);
});

test('processes that start together on an empty database migrate it once', async () => {
  const server = await install();
  const started = await Promise.all([server, server.sibling(), server.sibling()].map((each) => each.start()));
  const ana = await server.signUp('Ana');
  for (const each of started) expect(await each.client(ana.token).read('/me')).toEqual(ana.profile);
  expect(await server.withDb((db) => db.selectFrom('meta').selectAll().execute())).toHaveLength(1);
});

test('the server refuses a newer database in one line', async () => {
  const server = await install();
  await server.withDb((db) => db.updateTable('meta').set({ schema_version: 999 }).execute());
  expect(await server.run('serve')).toEqual({
    code: 1,
    output: '',
    errors: expect.stringMatching(/^Cannot open the database: .*newer release.*$/),
  });
});
