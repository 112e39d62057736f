import { holesOf, playedCardOf } from '@/golf/contest';
import type { PlayedRound } from '@/golf/stats';
import { ownRef } from './players';
import type { Round } from './records';

/** A user's part in each completed round that they played: the input of `playerStats`. */
export function playedRounds(rounds: readonly Round[], profileId: string): PlayedRound[] {
  return rounds.flatMap((round) => {
    const { result, teeTime, courseId, courseName } = round;
    const ref = ownRef(round, profileId);
    const row = result?.rows.find((each) => each.playerKey === ref?.playerKey);
    if (!result || round.void || !ref || !row || row.gross === null || row.net === null) return [];
    const { strokes, pickedUp } = result.scores;
    const isWhole = !result.holes && holesOf(round).every((hole) => strokes[row.playerKey]?.[hole - 1]);
    return {
      roundId: round.id,
      teeTime,
      courseId,
      courseName,
      card: playedCardOf(round, ref),
      gross: row.gross,
      net: row.net,
      scoredEveryHole: isWhole && !pickedUp?.[row.playerKey]?.length,
    };
  });
}
