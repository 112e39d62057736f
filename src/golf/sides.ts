import { formats, sidesOf } from './formats';
import type { Leaderboard, LeaderboardRow } from './leaderboard';
import { compareRanks, places, type Place } from './ranking';
import type { Contest } from './types';

export interface Side extends Place {
  players: LeaderboardRow[];
  /** Its foursome's place in the draw, from 1. */
  foursome: number;
  /** False until a hole has counted for it. */
  hasBegun: boolean;
}

/** The sides of a pairs format. Matches stay together in tee order, unranked; other pairs rank against the field. */
export function sidesBy(contest: Contest, board: Leaderboard): Side[] {
  const rows = new Map(board.rows.map((row) => [row.playerKey, row]));
  const sides = contest.foursomes.flatMap(({ playerRefs }, nth) =>
    sidesOf(playerRefs.map(({ playerKey }) => rows.get(playerKey)!)).map((players) => ({
      players,
      foursome: nth + 1,
      hasBegun: players[0].holePoints.some((points) => points !== null),
      rank: null,
      tied: false,
    })),
  );
  if (formats[contest.format].isMatch) return sides;
  const placed = places(sides.map(({ players, hasBegun }) => (hasBegun ? -players[0].points : null)));
  return sides.map((side, i) => ({ ...side, ...placed[i] })).sort((a, b) => compareRanks(a.rank, b.rank));
}
