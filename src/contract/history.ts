import { holesOf, playedCardOf } from '@/golf/contest';
import { type PlayedRound, seasonPoints, seasonRace, type SeasonRow } from '@/golf/stats';
import { oldestFirst } from '@/golf/stats/playedRound';
import { ownRef, personKey, playersOf } from './players';
import type { Group, Round } from './records';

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
      seasonPoints: round.groupId === null ? null : seasonPoints(result.rows, row.rank),
    };
  });
}

/** The race of the group's season year, from any rounds. Rows go by `personKey`, and by today's names. */
export function groupSeasonRace(group: Group, rounds: readonly Round[]): SeasonRow[] {
  const names = new Map(group.players.map(({ playerKey, name }) => [playerKey, name]));
  const season = rounds.filter(
    (round) =>
      round.groupId === group.id &&
      round.result &&
      !round.void &&
      new Date(round.teeTime).getFullYear() === group.seasonYear,
  );
  return seasonRace(
    oldestFirst(season).map((round) => {
      const ranks = new Map(round.result?.rows.map(({ playerKey, rank }) => [playerKey, rank]));
      return playersOf(round).map((ref) => ({
        playerKey: personKey(ref),
        name: names.get(personKey(ref)) ?? ref.name,
        rank: ranks.get(ref.playerKey) ?? null,
      }));
    }),
  );
}
