import { type DrawPlayer, hasScorer } from './fill';

/** Outweighs any unevenness or repeat. */
const NO_SCORER_COST = 1e6;
/** A swap must gain this much, which ends the search once the gains are too small to notice. */
const LEAST_GAIN = 0.001;

export const scorerCost = (foursome: readonly DrawPlayer[]): number =>
  hasScorer(foursome) ? 0 : NO_SCORER_COST;

/** Swaps items, within and between rows, until no one swap lowers the total cost. */
export function swappedToCheapest<Item>(start: Item[][], costOf: (row: Item[]) => number): Item[][] {
  const draw = start.map((row) => [...row]);
  const cost = (nth: number): number => costOf(draw[nth]);
  const costs = draw.map((_, nth) => cost(nth));

  const swapIfBetter = (a: number, i: number, b: number, j: number): boolean => {
    const one = draw[a][i];
    const other = draw[b][j];
    draw[a][i] = other;
    draw[b][j] = one;
    const costA = cost(a);
    const costB = cost(b);
    if (costA + costB < costs[a] + costs[b] - LEAST_GAIN) {
      costs[a] = costA;
      costs[b] = costB;
      return true;
    }
    draw[a][i] = one;
    draw[b][j] = other;
    return false;
  };

  const places = draw.flatMap((row, nth) => row.map((_, position) => ({ nth, position })));
  for (let improved = true; improved;) {
    improved = false;
    for (let first = 0; first < places.length; first++) {
      for (let second = first + 1; second < places.length; second++) {
        const a = places[first];
        const b = places[second];
        // No swap gives a scorer to two foursomes that have none between them.
        const least = Math.min(costs[a.nth], costs[b.nth]) >= NO_SCORER_COST ? 2 * NO_SCORER_COST : 0;
        if (costs[a.nth] + costs[b.nth] - least <= LEAST_GAIN) continue;
        if (swapIfBetter(a.nth, a.position, b.nth, b.position)) improved = true;
      }
    }
  }
  return draw;
}
