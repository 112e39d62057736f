import { sum } from './numbers';

/** The holes in the order played: from the 10th, 10 … 18 and then 1 … 9. */
export function playingOrder(holes: readonly number[], startHole: number): number[] {
  const first = Math.max(
    0,
    holes.findIndex((hole) => hole >= startHole),
  );
  return holes.slice(first).concat(holes.slice(0, first));
}

/**
 * Where play began, given the holes in the order that they were first scored: the start that leaves the fewest of them
 * out of turn and the fewest skipped. The first one scored can mislead, since forgotten holes are filled in later.
 */
export function likelyStart(holes: number, planned: number, scored: readonly number[]): number {
  function misfit(start: number): number {
    const turns = scored.map((hole) => (hole - start + holes) % holes);
    const outOfTurn = turns.map((turn, nth) => turns.slice(nth).filter((later) => later < turn).length);
    const skipped = Math.max(...turns) + 1 - turns.length;
    return sum(outOfTurn) + skipped + Number(start !== planned);
  }
  return scored.reduce((best, start) => (misfit(start) < misfit(best) ? start : best), planned);
}
