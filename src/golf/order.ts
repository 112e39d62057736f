import { oneTo, sum } from './numbers';
import type { Scores } from './types';

/** Hole numbers in the order played: from the 10th, 10 … 18 and then 1 … 9. */
export const playingOrder = (holes: number, startHole: number): number[] =>
  oneTo(holes).map((nth) => ((startHole + nth - 2) % holes) + 1);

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

export const wolfOnHole = <Player>(lineup: { playerRefs: Player[] }, hole: number): Player =>
  lineup.playerRefs[(hole - 1) % lineup.playerRefs.length];

/** The Wolf's partner, null for a lone Wolf, or undefined with no pick. Only another of the foursome can be picked. */
export function wolfPick<Player extends { playerKey: string }>(
  lineup: { playerRefs: Player[] },
  picks: Scores['picks'][string] | undefined,
  hole: number,
): Player | null | undefined {
  const partnerKey = picks?.[hole];
  if (partnerKey === null) return null;
  const wolf = wolfOnHole(lineup, hole);
  return lineup.playerRefs.find((player) => player !== wolf && player.playerKey === partnerKey);
}
