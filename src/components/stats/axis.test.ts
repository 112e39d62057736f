import { axisTicks } from './axis';

test.each([
  [[0], [0, 1]],
  [
    [3, 13],
    [0, 5, 10, 15],
  ],
  [
    [-12, 6],
    [-15, -10, -5, 0, 5, 10],
  ],
  [[-0.5], [-1, 0]],
  [[731.5], [0, 200, 400, 600, 800]],
])('%j is marked at %j', (values, ticks) => {
  expect(axisTicks(values)).toEqual(ticks);
});
