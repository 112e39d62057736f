import fc from 'fast-check';
import { handicapWorking, netDoubleBogey, playingHandicap, strokesReceived } from './handicap';
import { oneTo, sum } from './numbers';
import { flatCard } from './testing/contests';

test('acceptance 2: index 10.0 at 85% on slope 130 plays off 10', () => {
  expect(handicapWorking(10, flatCard(18, { slope: 130 }), 85)).toMatchObject({
    exactCourseHandicap: expect.closeTo(11.504, 3),
    courseHandicap: 12,
    exactPlayingHandicap: 10.2,
    playingHandicap: 10,
  });
});

test.each([
  ['the course handicap is rounded before the allowance', 10, 130, 72, 18, 90, 11],
  ['rating minus par counts', 11.8, 122, 68.3, 18, 100, 9],
  ['a plus index', -2.2, 113, 72, 18, 100, -2],
  ['no index plays off 0 whatever the tees', null, 140, 75, 18, 100, 0],
  ['nine holes take half the index', 8.7, 121, 35.3, 9, 100, 4],
  ['the halved index is rounded to a tenth', 8.9, 113, 36, 9, 100, 5],
  ['45 at 70% is an exact half', 45, 113, 72, 18, 70, 32],
  ['so is 4.2 less 3.7', 4.2, 113, 68.3, 18, 100, 1],
  ['a negative half rounds up', -2.5, 113, 72, 18, 100, -2],
  ['rounding never gives −0', -0.4, 113, 72, 18, 100, 0],
  ['nor does no allowance', -4, 113, 72, 18, 0, 0],
])('%s', (_, index, slope, rating, holes, allowance, expected) => {
  expect(playingHandicap({ indexUsed: index }, flatCard(holes, { slope, rating }), allowance)).toBe(expected);
});

test('stroke index 5 gives 0, 1, 2 and 3 strokes off 3, 20, 23 and 41', () => {
  expect([3, 20, 23, 41].map((handicap) => strokesReceived(handicap, 5, 18))).toEqual([0, 1, 2, 3]);
});

test('a plus player gives strokes back on the easiest holes', () => {
  expect(oneTo(18).map((index) => strokesReceived(-2, index, 18))).toEqual([...Array(16).fill(0), -1, -1]);
});

test('strokes received add up to the playing handicap', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40, max: 100 }), fc.constantFrom(9, 18), (handicap, holes) => {
      expect(sum(oneTo(holes).map((index) => strokesReceived(handicap, index, holes)))).toBe(handicap);
    }),
    { seed: 1 },
  );
});

test('net double bogey is par + 2 + strokes received, within what can be recorded', () => {
  expect([0, 20, -1, 200].map((handicap) => netDoubleBogey(handicap, flatCard(), 18))).toEqual([6, 7, 5, 15]);
});
