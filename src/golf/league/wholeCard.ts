import { type Contest, holesOf } from '../contest';
import { rulesOf } from '../formats';
import type { Golfer } from '../types';

/** A player's gross on each hole, if the round counts and they holed or picked up their own ball on every one. */
export function wholeCardOf(round: Contest, player: Golfer): number[] | undefined {
  const entered = round.result?.scores.strokes[player.playerKey];
  const holes = holesOf(round);
  if (!entered || round.void || rulesOf(round).teamWeights || !holes.every((hole) => entered[hole - 1]))
    return undefined;
  return holes.map((hole) => entered[hole - 1]);
}
