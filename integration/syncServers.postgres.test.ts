import { league } from '../server/testing/fixtures';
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
