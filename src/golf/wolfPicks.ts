import { hasScore } from './balls';
import { type Contest, holesOf, usesPicks } from './contest';
import { type WolfTurn, wolfTurns } from './formats/wolfTurns';
import { playingOrder } from './order';
import type { Foursome, Golfer, Scores } from './types';

/** By hole. A hole with fewer than two players in it has no Wolf. */
export function wolfTurnsOf<Player extends Golfer>(
  contest: Contest,
  scores: Scores,
  { id, startHole, playerRefs }: Foursome<Player>,
): Map<number, WolfTurn<Player>> {
  const order = playingOrder(holesOf(contest), startHole);
  const turns = wolfTurns(order, playerRefs, scores.picks[id], ({ playerKey }, hole) =>
    hasScore(scores, playerKey, hole),
  );
  return new Map(turns.map((turn) => [turn.hole, turn]));
}

/** The holes on which a foursome's Wolf has yet to pick, in card order. Empty where no game takes picks. */
export function missingPicks(contest: Contest, scores: Scores, foursome: Foursome): number[] {
  if (!usesPicks(contest)) return [];
  const turns = wolfTurnsOf(contest, scores, foursome);
  return holesOf(contest).filter((hole) => {
    const turn = turns.get(hole);
    if (!turn || turn.partner !== undefined) return false;
    return !turn.wolf.out || hasScore(scores, turn.wolf.playerKey, hole);
  });
}
