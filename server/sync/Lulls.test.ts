import { setImmediate } from 'node:timers/promises';
import { oneTo } from '@/golf/numbers';
import { Lulls } from './Lulls';

afterEach(() => jest.restoreAllMocks());

/** How many of 500 polls go in 100 turns that each take this long. */
async function pollsLetGo(turnMs) {
  let [now, gone] = [0, 0];
  jest.spyOn(performance, 'now').mockImplementation(() => (now += turnMs));
  const lulls = new Lulls();
  const polls = oneTo(500).map(() => lulls.next().then(() => gone++));
  for (let turn = 0; turn < 100; turn++) await setImmediate();
  const soFar = gone;
  await Promise.all(polls);
  return soFar;
}

test('an idle server answers every poll', async () => {
  expect(await pollsLetGo(0)).toBe(500);
});

test.each([1, 100])('with turns of %i ms, most are left to writes and yet polls move', async (turnMs) => {
  expect(await pollsLetGo(turnMs)).toBe(30);
});
