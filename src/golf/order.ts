import { oneTo } from './numbers';
import type { Scores } from './types';

/** Hole numbers in the order played: from the 10th, 10 … 18 and then 1 … 9. */
export const playingOrder = (holes: number, startHole: number): number[] =>
  oneTo(holes).map((nth) => ((startHole + nth - 2) % holes) + 1);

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
