import type { Contest } from './contest';
import { sidesOf } from './formats/sides';
import type { Leaderboard, LeaderboardRow } from './leaderboard';
import { compareRanks, places, type Place } from './ranking';

export interface Side extends Place {
  players: LeaderboardRow[];
  /** The row with the side's figures, which that of a partner who did not play lacks. */
  lead: LeaderboardRow;
  /** Its foursome's place in the draw, from 1. */
  foursome: number;
  /** False until a hole has counted for it. */
  hasBegun: boolean;
}

/** The sides of a game. Matches stay together in tee order, unranked; other sides rank against the field. */
export function sidesBy(contest: Contest, { rows, rules }: Leaderboard): Side[] {
  const rowByKey = new Map(rows.map((row) => [row.playerKey, row]));
  // A player alone against the field is ranked from their first score.
  const countsByHole =
    !!rules.pointsLabel && (rules.isMatch || (rules.teams !== 'none' && !rules.teamWeights));
  const sides = contest.foursomes.flatMap(({ playerRefs }, nth) =>
    sidesOf(rules, playerRefs).map((side): Side => {
      const players = side.map(({ playerKey }) => rowByKey.get(playerKey)!);
      const lead = players.find(({ rank }) => rank !== null) ?? players[0];
      const isCounted =
        contest.state === 'completed' || !countsByHole || lead.holePoints.some((points) => points !== null);
      return {
        players,
        lead,
        foursome: nth + 1,
        hasBegun: lead.rank !== null && isCounted,
        rank: null,
        tied: false,
      };
    }),
  );
  if (rules.isMatch) return sides;
  const placed = places(sides.map(({ lead, hasBegun }) => (hasBegun ? lead.rank : null)));
  return sides.map((side, i) => ({ ...side, ...placed[i] })).sort((a, b) => compareRanks(a.rank, b.rank));
}
