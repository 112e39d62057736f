import { sql } from 'kysely';
import { holes, serverForTests } from '../server/testing/fixtures';
import { installations } from './testing/installation';
import { expectNothingLost, scoreSteadily, storedIds } from './testing/load';
import { twoPhones } from './testing/scene';

const install = installations();
const inMemory = serverForTests({ log() {} });

test('a full disk is a 507 in plain words, and a phone keeps its queue until there is room', async () => {
  const { round, ben, four, bens } = await twoPhones(inMemory);
  // SQLite answers a write past this limit as it does one to a full disk.
  const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(inMemory.db);
  await limitPages(1);
  for (const hole of holes(17)) for (const player of four) bens.score(round, player, hole, 5);

  await expect(bens.sync()).rejects.toMatchObject({
    status: 507,
    message: expect.stringContaining('disk is full'),
  });
  expect((await round.row(ben)).thru).toBe(0);
  expect(await inMemory.client().get('/health')).toMatchObject({ status: 507, body: { code: 'disk_full' } });
  await bens.restart();
  expect([bens.queue.length, bens.refusals]).toEqual([68, []]);

  await limitPages(1_000_000);
  await bens.sync();
  expect([bens.queue, (await round.row(ben)).gross]).toEqual([[], 85]);
  expect(await inMemory.client().read('/health')).toEqual({ status: 'ok' });
});

test('a server whose files cannot grow goes on reading, and loses nothing that it acknowledged', async () => {
  const server = await (await install()).start();
  const { round, ana, four } = await twoPhones(server);
  await server.stop();
  await server.start(['sh', '-c', 'ulimit -f 1000 && exec "$@"', 'sh', ...server.command]);

  const load = scoreSteadily(four, round);
  expect(await load.ended).toEqual([503, 503, 503, 503]);
  expect((await server.client().get('/health')).status).toBe(503);
  expect(load.acknowledged.length).toBeGreaterThan(0);
  expectNothingLost(load, await storedIds(ana, round));

  await server.stop('SIGKILL');
  await server.start();
  expectNothingLost(load, await storedIds(ana, round));
});
