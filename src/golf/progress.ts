import { type Ball, ballsIn, hasScore, hasScored } from './balls';
import { type Contest, holesOf } from './contest';
import type { Scores } from './types';
import { missingPicks } from './wolfPicks';

export const hasFullCard = (contest: Contest, scores: Scores, playerKey: string): boolean =>
  holesOf(contest).every((hole) => hasScore(scores, playerKey, hole));

export function isFullyScored(contest: Contest, scores: Scores): boolean {
  const balls = ballsIn(contest);
  const isFull = ({ playerKey }: Ball): boolean => hasFullCard(contest, scores, playerKey);
  return (
    balls.every((ball) => ball.out || isFull(ball)) &&
    balls.some(isFull) &&
    contest.foursomes.every((foursome) => missingPicks(contest, scores, foursome).length === 0)
  );
}

/** The holes that everyone who played has finished. Someone who went home early does not cut them short. */
export function holesAllFinished(contest: Contest, scores: Scores): number[] {
  const played = ballsIn(contest).filter(({ playerKey }) => hasScored(scores, playerKey));
  const wentHome = ({ playerKey, out, satOut }: Ball): boolean =>
    !!out && !!satOut?.every((hole) => !hasScore(scores, playerKey, hole));
  const stayed = played.every(wentHome) ? played : played.filter((ball) => !wentHome(ball));
  if (stayed.length === 0) return [];
  return holesOf(contest).filter((hole) =>
    stayed.every(({ playerKey }) => hasScore(scores, playerKey, hole)),
  );
}

/**
 * Where these players have got to: the furthest hole begun, or the next once that is done. Neither a skipped
 * hole nor a player who has left holds them back. After the last hole it is the first one with a gap.
 */
export function holeInPlay(
  order: readonly number[],
  balls: readonly Pick<Ball, 'playerKey'>[],
  scores: Scores,
): number {
  const keys = balls.map((ball) => ball.playerKey);
  const scoredOn = (hole: number): string[] => keys.filter((key) => hasScore(scores, key, hole));
  const begun = order.filter((hole) => scoredOn(hole).length > 0);
  if (begun.length === 0) return order[0];

  const furthest = begun[begun.length - 1];
  const expected = begun.length > 1 ? scoredOn(begun[begun.length - 2]) : keys;
  const isOpen = (hole: number): boolean => expected.some((key) => !hasScore(scores, key, hole));
  if (isOpen(furthest)) return furthest;
  if (furthest !== order[order.length - 1]) return order[order.indexOf(furthest) + 1];

  // Players who began part of the way round are at the first hole not begun, or still on the one before it.
  const unbegun = order.findIndex((hole) => !begun.includes(hole));
  if (unbegun >= 0) return order[unbegun > 0 && isOpen(order[unbegun - 1]) ? unbegun - 1 : unbegun];
  return order.find((hole) => scoredOn(hole).length < keys.length) ?? furthest;
}
