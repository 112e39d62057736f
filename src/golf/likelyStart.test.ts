import { likelyStart } from './likelyStart';
import { oneTo } from './numbers';
import { playingOrder } from './order';

/** A negative hole was left with a single score. */
const begun = (holes) => holes.map((hole) => ({ hole: Math.abs(hole), isDoubtful: hole < 0 }));

test.each([
  ['nothing scored', 7, [], 7],
  ['one hole, the 10th', 1, [10], 10],
  ['one hole, the 2nd', 1, [2], 2],
  ['a forgotten 1st filled in', 1, [2, 1], 1],
  ['two forgotten holes filled in, and one skipped', 1, [3, 1, 2, 5, 6], 1],
  ['the 11th, and then a forgotten 10th', 1, [11, 10], 10],
  ['a stray tap on the 18th, and then the 1st', 1, [-18, 1], 1],
  ['a stray tap on the 1st, and then the 10th', 1, [-1, 10], 10],
  ['stray pars on the 10th, and then the 1st', 1, [10, 1], 1],
  ['the 1st, and then a stray tap on the 18th', 1, [1, 18], 1],
  ['one player’s scores from the 1st', 1, [-1, -2, 3], 1],
  ['one player’s scores from the 10th', 1, [-10, 11], 10],
  ['a paper card entered from the 1st', 10, oneTo(18), 1],
])('where play began, after %s', (_, planned, holes, start) => {
  expect(likelyStart(oneTo(18), planned, begun(holes))).toBe(start);
});

test('holes played in order give their start from the first on, whatever the plan', () => {
  for (const holes of [oneTo(18), oneTo(18).slice(9)]) {
    for (const start of holes) {
      const order = playingOrder(holes, start);
      const guesses = holes.flatMap((planned) =>
        oneTo(6).map((count) => likelyStart(holes, planned, begun(order.slice(0, count)))),
      );
      expect(new Set(guesses)).toEqual(new Set([start]));
    }
  }
});
