import { cardSums } from './card';
import { oneTo } from './numbers';
import { playingOrder } from './order';
import { holeInPlay, isFullyScored } from './progress';
import { contestOf, scoresOf, times } from './testing/contests';

test('the playing order wraps round from the starting hole', () => {
  expect(playingOrder(oneTo(9), 7)).toEqual([7, 8, 9, 1, 2, 3, 4, 5, 6]);
});

test('sums leave out unscored holes', () => {
  expect(cardSums([...times(9, 4), 5, null, 3])).toEqual({ out: 36, in: 8, total: 44 });
});

describe('a finished card', () => {
  const full = { a: times(18, 4), b: times(18, 4), c: times(18, 4) };

  test('needs every score', () => {
    const contest = contestOf('stroke', ['ab', 'c']);
    const short = scoresOf({ ...full, c: [0, ...times(16, 4)] });
    expect(isFullyScored(contest, scoresOf(full))).toBe(true);
    expect(isFullyScored(contest, short)).toBe(false);
    expect(isFullyScored(contestOf('stroke', []), scoresOf({}))).toBe(false);
  });

  test('needs every pick in Wolf, and nobody is their own partner', () => {
    const contest = contestOf('wolf', ['abc']);
    const alone = Object.fromEntries(oneTo(18).map((hole) => [hole, null]));
    expect(isFullyScored(contest, scoresOf(full))).toBe(false);
    expect(isFullyScored(contest, scoresOf(full, alone))).toBe(true);
    expect(isFullyScored(contest, scoresOf(full, { ...alone, 1: 'a' }))).toBe(false);
  });
});

test.each([
  ['the starting hole at first', 10, {}, 10],
  ['a hole that is part scored', 1, { a: [4, 4], b: [4] }, 2],
  ['the next once all have scored', 1, { a: [4, 4], b: [4, 4] }, 3],
  ['past a skipped hole', 1, { a: [4, 0, 4], b: [4, 0, 4] }, 4],
  ['on without a player who left', 1, { a: times(6, 4), b: [4] }, 7],
  [
    'the 1st after the 18th',
    10,
    { a: [...times(9, 0), ...times(9, 4)], b: [...times(9, 0), ...times(9, 4)] },
    1,
  ],
  [
    'a part-scored 2nd after a start on the 17th',
    1,
    { a: [4, 4, ...times(14, 0), 4, 4], b: [4, ...times(15, 0), 4, 4] },
    2,
  ],
  ['back to a gap after the last', 1, { a: times(18, 4), b: [4, 0, ...times(16, 4)] }, 2],
  ['the last when all is scored', 1, { a: times(18, 4), b: times(18, 4) }, 18],
])('the hole in play is %s', (_, startHole, strokes, hole) => {
  const { foursomes } = contestOf('stroke', ['ab'], { startHole });
  expect(holeInPlay(playingOrder(oneTo(18), startHole), foursomes[0].playerRefs, scoresOf(strokes))).toBe(
    hole,
  );
});
