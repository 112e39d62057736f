import { sum } from './numbers';
import { playingOrder } from './order';

export interface BegunHole {
  hole: number;
  /** It was left with one score of several, as a stray tap leaves it. */
  isDoubtful: boolean;
}

/** How much each thing that a start leaves unexplained counts against it. */
const AGAINST = { skipped: 1, stray: 1, outOfTurn: 0.75, unplanned: 0.5, doubtfulStray: 0.25 };
/** The holes after these say nothing more of where play began. */
const TELLING_HOLES = 4;

/**
 * Where play began, given the holes in the order that they were begun. The first can mislead, since forgotten holes
 * are filled in later and a phone in a pocket taps by itself.
 */
export function likelyStart(holes: readonly number[], planned: number, begun: readonly BegunHole[]): number {
  const first = begun.slice(0, TELLING_HOLES);
  function misfit(start: number): number {
    const order = playingOrder(holes, start);
    const turns = first.map(({ hole }) => order.indexOf(hole));
    const ifPlayReached = (last: number): number => {
      const played = turns.filter((turn) => turn <= last);
      const early = played.filter((turn, nth) => played.slice(nth).some((later) => later < turn));
      const strays = first.filter((_, nth) => turns[nth] > last);
      return (
        (last + 1 - played.length) * AGAINST.skipped +
        early.length * AGAINST.outOfTurn +
        sum(strays.map(({ isDoubtful }) => (isDoubtful ? AGAINST.doubtfulStray : AGAINST.stray)))
      );
    };
    return Math.min(...turns.map(ifPlayReached)) + (start === planned ? 0 : AGAINST.unplanned);
  }
  return first.reduce((best, { hole }) => (misfit(hole) < misfit(best) ? hole : best), planned);
}
