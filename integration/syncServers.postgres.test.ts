import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { league, score } from '../server/testing/fixtures';
import { startCluster } from '../server/testing/postgresCluster';
import { installations } from './testing/installation';
import { expectNothingLost, scoreSteadily, storedIds } from './testing/load';
import { twoPhones } from './testing/scene';

const install = installations();

test('with two processes and eight concurrent writers, a polling client misses no change', async () => {
  const first = await (await install()).start();
  const servers = [first, await first.sibling().start()];
  const { ana, ben, cal, dee, createRound } = await league(first);
  const four = [ana, ben, cal, dee];
  const loads = [];
  for (const server of servers) {
    const writers = four.map(({ id, token }) => ({ id, ...server.client(token) }));
    loads.push(scoreSteadily(writers, await createRound([four])));
  }

  const seen = [];
  let cursor = '';
  let polls = 0;
  async function poll() {
    const page = await servers[polls++ % 2].client(dee.token).read(`/sync?since=${cursor}`);
    expect(page.reset).toBeUndefined();
    seen.push(...page.changes.entries.map(({ id }) => id));
    cursor = page.cursor;
    return page.hasMore;
  }
  while (polls < 50 || seen.length < 600) await poll();
  expect((await Promise.all(loads.map((load) => load.stop()))).flat().filter(Boolean)).toEqual([]);
  while (await poll());

  expect(seen.sort()).toEqual(loads.flatMap((load) => load.acknowledged).sort());
});

test('a poll held by one process hears of a score sent to another, even after they lose their connections', async () => {
  const first = await (await install()).start();
  const second = await first.sibling().start();
  const { ana, ben, createRound } = await league(first);
  const round = await createRound([[ana, ben]]);
  async function expectToHear(hole) {
    const { cursor } = await ben.read('/sync');
    const held = second.client(ben.token).read(`/sync?since=${cursor}&wait=30`);
    await second.client(ben.token).read(`/sync?since=${cursor}&wait=0.2`);
    await round.enter(ana, [score(ana, hole, 4)]);
    const ranOut = setTimeout(20_000, 'ran out', { ref: false });
    expect(await Promise.race([held, ranOut])).toMatchObject({ changes: { entries: [{ hole }] } });
  }

  await expectToHear(1);
  const { rows } = await first.withDb((db) =>
    sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ~ '^(listen|select pg_notify)'`.execute(db),
  );
  expect(rows).toHaveLength(2);
  await expectToHear(2);
});

describe('on a cluster of its own', () => {
  let cluster;
  beforeAll(async () => {
    cluster = await startCluster({ durable: true });
  });
  afterAll(() => cluster.remove());

  test('the server outlives a crash of PostgreSQL, loses nothing, and a phone sends afterwards', async () => {
    const server = await (await install({ cluster: cluster.url })).start();
    const { ana, ben, four, round, bens } = await twoPhones(server);
    const load = scoreSteadily(four, round);
    await load.reach(40);
    cluster.stop();
    expect(await load.ended).toEqual([503, 503, 503, 503]);
    expect((await server.client().get('/health')).status).toBe(503);
    bens.score(round, ben, 18, 3);
    expect([await bens.trySync(), bens.queue.length, bens.refusals]).toEqual([false, 1, []]);

    cluster.start();
    expectNothingLost(load, await storedIds(ana, round));
    await bens.sync();
    expect([bens.queue, bens.strokes(round, ben, 18)]).toEqual([[], 3]);
  });
});
