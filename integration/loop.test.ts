import { SyncLoop } from '@/services/sync/SyncLoop';
import { guest, holes, score, serverForTests } from '../server/testing/fixtures';
import { settle } from './testing/Phone';
import { twoPhones } from './testing/scene';

const server = serverForTests();
let loop;

afterEach(async () => {
  await loop.stop();
  jest.useRealTimers();
});

/** Ben's phone with its loop running on a clock that only the test moves. */
async function running() {
  const scene = await twoPhones(server);
  const { bens } = scene;
  const posts = [];
  const deliver = bens.line.deliver.bind(bens.line);
  // Unzipping a body takes real time.
  bens.line.deliver = (request) =>
    request.method === 'POST' ? posts[posts.push(deliver(request)) - 1] : deliver(request);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  loop = new SyncLoop(bens.store, bens.api, () => {});

  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += 250) {
      jest.advanceTimersByTime(250);
      for (let turn = 0; turn < 30; turn++) await settle();
      await Promise.all(posts.splice(0));
    }
  }
  await pass(250);
  const requestsIn = async (ms) => {
    bens.line.requests = [];
    await pass(ms);
    return bens.line.requests.length;
  };
  return { ...scene, pass, requestsIn };
}

test('a quiet round costs two polls a minute, and none in the background', async () => {
  const { requestsIn } = await running();
  loop.watchRound();
  expect(await requestsIn(300_000)).toBe(11);
  loop.setForeground(false);
  expect(await requestsIn(60_000)).toBe(0);
  loop.setForeground(true);
  expect(await requestsIn(250)).toBe(1);
});

test('news comes at once, time after time, and a held poll does not delay a push', async () => {
  const { round, ana, ben, bens, pass } = await running();
  loop.watchRound();
  await pass(5000);
  for (const hole of holes(4)) {
    await round.enter(ana, [score(ana, hole, 3)]);
    await pass(250);
    expect(bens.strokes(round, ana, hole)).toBe(3);
  }
  await pass(5000);
  bens.score(round, ben, 1, 5);
  await pass(500);
  expect(bens.queue).toEqual([]);
});

test('in a large field, news is gathered into one poll every 2 s', async () => {
  const { ana, bens, createRound, pass } = await running();
  const field = holes(10).map((nth) => holes(4).map((position) => guest(`Guest ${nth}.${position}`)));
  const outing = await createRound(field);
  await ana.send(`${outing.url}/start`);
  loop.watchRound();
  await pass(5000);
  bens.line.requests = [];
  for (const player of field.flat()) {
    await outing.enter(ana, [score(player, 1, 4)]);
    await pass(250);
  }
  expect(bens.line.requests.length).toBeLessThanOrEqual(5);
  await pass(2000);
  expect(bens.round(outing).entries).toHaveLength(40);
});

test('where a proxy cuts held polls it polls every 2 s, with no complaint, and later tries holding again', async () => {
  const { bens, pass, requestsIn } = await running();
  const problems = [];
  loop.status.subscribe(({ problem }) => problem && problems.push(problem));
  bens.line.intercept = ({ url }) => url.includes('wait=') && { status: 504, body: 'Gateway Timeout' };
  loop.watchRound();
  await pass(5000);
  expect(await requestsIn(20_000)).toBe(10);
  expect(problems).toEqual([]);

  bens.line.intercept = null;
  await pass(600_000);
  expect(await requestsIn(56_000)).toBe(2);
});

test('quick taps travel in one request, which also brings the news', async () => {
  const { round, ben, bens, requestsIn } = await running();
  for (const strokes of [5, 6, 7]) bens.score(round, ben, 1, strokes);
  await requestsIn(1000);
  expect(bens.line.requests.map(({ method }) => method)).toEqual(['POST']);
  expect(bens.queue).toEqual([]);
});

test.each([7000, 20_000, 44_000, 46_000, 300_000])(
  'after %i ms of hanging requests it has said so, and gets through within 4 s from any screen',
  async (ms) => {
    const { round, ben, bens, pass, entries } = await running();
    bens.line.slow = Infinity;
    bens.score(round, ben, 1, 5);
    await pass(ms);
    expect(loop.status.getState().problem).toBe('The server cannot be reached.');
    expect(bens.queue).toHaveLength(1);

    bens.line.slow = 0;
    await pass(4000);
    expect(loop.status.getState().problem).toBeNull();
    expect(await entries()).toHaveLength(1);
  },
);

test('a poll that hangs is repeated at a new address, which a browser does not queue behind it', async () => {
  const { bens, requestsIn } = await running();
  bens.line.slow = Infinity;
  void loop.syncNow();
  expect(await requestsIn(7000)).toBe(3);
  expect(new Set(bens.line.requests.map(({ url }) => url)).size).toBe(3);
});

test('a slow line that works gets a full queue through at the first try', async () => {
  const { round, four, bens, pass, entries } = await running();
  bens.line.slow = 20_000;
  for (const hole of holes(17)) bens.parForTheRest(round, four, hole);
  await pass(22_000);
  expect(bens.queue).toEqual([]);
  expect(await entries()).toHaveLength(68);
});

test('backs off while the server fails, and tries at once on reconnecting', async () => {
  const { round, ben, bens, requestsIn } = await running();
  bens.line.intercept = () => ({ status: 503, body: { code: 'unavailable', message: 'Try again soon.' } });
  bens.score(round, ben, 1, 5);
  await requestsIn(60_000);
  expect(await requestsIn(60_000)).toBeLessThanOrEqual(10);
  expect(loop.status.getState().problem).toBe('Try again soon.');

  loop.setConnected(false);
  bens.line.intercept = null;
  loop.setConnected(true);
  await requestsIn(250);
  expect(bens.queue).toEqual([]);
});
