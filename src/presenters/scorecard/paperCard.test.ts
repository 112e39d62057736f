import { oneTo } from '@/golf/numbers';
import { seededRandom } from '@/golf/random';
import { readDigits } from './paperCard';

test.each([
  ['', [], false],
  ['453', [4, 5, 3], true],
  ['10415', [10, 4, 15], true],
  ['41.4', [4, 1, 4], true],
  ['41,4', [4, 1, 4], true],
  ['416', [4, 1, 6], true],
  ['405', [4, 0, 5], true],
  ['441', [4, 4, 1], false],
  ['441.', [4, 4, 1], true],
  ['4\t1\t12\r\n', [4, 1, 12], true],
  ['４５３', [4, 5, 3], true],
])('%j on three holes', (typed, strokes, isFull) => {
  expect(readDigits(typed, 3)).toEqual({ strokes, isFull });
});

test.each([
  ['4x5', '“x” is not a score. Type 0 for a hole that has none.'],
  ['4 16 5', 'A score is at most 15.'],
  ['4455', 'That is 4 scores for 3 holes.'],
])('%j is refused with its cause', (typed, problem) => {
  expect(readDigits(typed, 3)).toMatchObject({ isFull: false, problem });
});

test('any card reads back as typed, and is full only at its last key', () => {
  const random = seededRandom(19);
  for (let tries = 0; tries < 300; tries++) {
    const strokes = oneTo(18).map(() => Math.ceil(random() * 15));
    const typed = strokes.map((score) => (score === 1 ? '1.' : score)).join('');
    expect(readDigits(typed, 18)).toEqual({ strokes, isFull: true });
    expect(oneTo(typed.length - 1).filter((keys) => readDigits(typed.slice(0, keys), 18).isFull)).toEqual([]);
  }
});
