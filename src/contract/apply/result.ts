import { type Ball, ballHandicap, ballsIn, hasScored } from '@/golf/balls';
import { gamesOf, holesOf, playedCardOf } from '@/golf/contest';
import { netDoubleBogey } from '@/golf/handicap';
import { isFullyScored } from '@/golf/progress';
import { resultOf } from '@/golf/scoreGame';
import type { Scores } from '@/golf/types';
import { isSame } from '../isSame';
import type { Round } from '../records';
import { iso } from '../stamps';

/** A picked-up ball's number follows its handicap, which may have changed since. */
function finalCard(round: Round, { strokes, pickedUp }: Scores, ball: Ball): number[] {
  return strokes[ball.playerKey].map((entered, nth) =>
    pickedUp?.[ball.playerKey]?.includes(nth + 1)
      ? netDoubleBogey(ballHandicap(round, ball), playedCardOf(round, ball), nth + 1)
      : entered,
  );
}

/** Without what was entered and then cleared, so that the same cards are always stored alike. */
function finalCards(round: Round, scores: Scores): Scores {
  const balls = ballsIn(round).filter(({ playerKey }) => hasScored(scores, playerKey));
  const pickedUp = Object.entries(scores.pickedUp ?? {}).filter(([, holes]) => holes.length > 0);
  return {
    strokes: Object.fromEntries(balls.map((ball) => [ball.playerKey, finalCard(round, scores, ball)])),
    ...(pickedUp.length > 0 && { pickedUp: Object.fromEntries(pickedUp) }),
    picks: scores.picks,
    ...(Object.keys(scores.awards ?? {}).length > 0 && { awards: scores.awards }),
  };
}

export function completed({ reopenedWith, ...round }: Round, scores: Scores, now: number): Round {
  const ended: Round = { ...round, state: 'completed', openCards: {}, endedAt: round.endedAt ?? iso(now) };
  return { ...ended, result: resultOf(ended, finalCards(ended, scores)) };
}

/** Completes a live round once everything is in and no card is open. */
export function completedIfDone(round: Round, scores: Scores, now: number): Round {
  const isDone =
    round.state === 'live' && Object.keys(round.openCards).length === 0 && isFullyScored(round, scores);
  return isDone ? completed(round, scores, now) : round;
}

/** All that a result depends on besides the scores. */
function termsOf(round: Round): unknown {
  const { houseRules, awards, shortened } = round;
  const games = gamesOf(round).map(({ stake, ...game }) => game);
  const foursomes = round.foursomes.map(({ id, startHole, playerRefs }) => [
    id,
    startHole,
    playerRefs.map((ref) => [
      ref.playerKey,
      ref.indexUsed,
      ref.courseHandicap,
      ref.out,
      ref.satOut,
      playedCardOf(round, ref),
    ]),
  ]);
  return [holesOf(round), games, houseRules, awards, shortened, foursomes];
}

export const bearsOnResult = (before: Round, round: Round): boolean =>
  !isSame(termsOf(before), termsOf(round));

/**
 * `round` after a change to anything but its scores. A stored result stands unless the change bears on it, and a live
 * round completes only if this change is what it was waiting for, so that one just reopened stays open.
 */
export function settled(before: Round, round: Round, scores: Scores, now: number): Round {
  if (round.result) return bearsOnResult(before, round) ? completed(round, scores, now) : round;
  return isFullyScored(before, scores) ? round : completedIfDone(round, scores, now);
}
