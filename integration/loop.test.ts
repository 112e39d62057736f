import { SyncLoop } from '@/services/sync/SyncLoop';
import { holes, serverForTests } from '../server/testing/fixtures';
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
  const deliveries = [];
  const deliver = bens.line.deliver.bind(bens.line);
  bens.line.deliver = (request) => deliveries[deliveries.push(deliver(request)) - 1];
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  loop = new SyncLoop(bens.store, bens.api, () => {});

  async function pass(ms) {
    for (let passed = 0; passed < ms; passed += 250) {
      jest.advanceTimersByTime(250);
      await settle();
      while (deliveries.length > 0) await Promise.all(deliveries.splice(0)).then(settle);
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

test('polls every 2 s while a round is on screen, and not at all in the background', async () => {
  const { requestsIn } = await running();
  loop.watchRound();
  expect(await requestsIn(10_000)).toBe(5);
  loop.setForeground(false);
  expect(await requestsIn(60_000)).toBe(0);
  loop.setForeground(true);
  expect(await requestsIn(250)).toBe(1);
});

test('quick taps travel in one request, which also brings the news', async () => {
  const { round, ben, bens, requestsIn } = await running();
  for (const strokes of [5, 6, 7]) bens.score(round, ben, 1, strokes);
  expect(await requestsIn(1000)).toBe(1);
  expect(bens.queue).toEqual([]);
});

test('gives up on a request that hangs, says so, and gets through once the network is back', async () => {
  const { round, ben, bens, pass, entries } = await running();
  loop.watchRound();
  await pass(250);
  bens.line.slow = Infinity;
  bens.score(round, ben, 1, 5);
  await pass(15_000);
  expect(loop.status.getState().problem).toBe('The server cannot be reached.');
  expect(bens.queue).toHaveLength(1);

  bens.line.slow = 0;
  await pass(9000);
  expect(loop.status.getState().problem).toBeNull();
  expect(await entries()).toHaveLength(1);
});

test('a server that is slower than the usual time-out is waited for in the end', async () => {
  const { round, ben, bens, pass } = await running();
  bens.line.slow = 12_000;
  bens.score(round, ben, 1, 5);
  await pass(90_000);
  expect(bens.queue).toEqual([]);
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

describe('the hole that finishes a card is sent', () => {
  async function onTheLast() {
    const scene = await running();
    for (const hole of holes()) scene.bens.score(scene.round, scene.ben, hole, 5);
    await scene.pass(8000);
    scene.bens.score(scene.round, scene.ben, 18, 6);
    await scene.pass(9000);
    expect((await scene.round.row(scene.ben)).thru).toBe(17);
    return scene;
  }

  test('10 s after the last tap', async () => {
    const { round, ben, pass } = await onTheLast();
    await pass(1500);
    expect(await round.row(ben)).toMatchObject({ thru: 18, gross: 91 });
  });

  test('on leaving the app', async () => {
    const { round, ben, pass } = await onTheLast();
    loop.setForeground(false);
    await pass(250);
    expect(await round.row(ben)).toMatchObject({ thru: 18, gross: 91 });
  });
});
