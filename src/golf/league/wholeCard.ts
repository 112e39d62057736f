import { type Contest, holesOf, playedCardOf } from '../contest';
import { rulesOf } from '../formats';
import { netDoubleBogey, playingHandicap } from '../handicap';
import type { Golfer } from '../types';

/** A player's gross on each hole, if the round counts and they holed or picked up their own ball on every one. */
export function wholeCardOf(round: Contest, player: Golfer): number[] | undefined {
  const scores = round.result?.scores;
  const entered = scores?.strokes[player.playerKey];
  const holes = holesOf(round);
  if (!entered || round.void || rulesOf(round).teamWeights || !holes.every((hole) => entered[hole - 1]))
    return undefined;
  const pickedUp = scores.pickedUp?.[player.playerKey] ?? [];
  const card = playedCardOf(round, player);
  return holes.map((hole) =>
    pickedUp.includes(hole)
      ? netDoubleBogey(playingHandicap(player, card, round.allowancePct), card, hole)
      : entered[hole - 1],
  );
}
