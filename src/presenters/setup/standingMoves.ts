import { scoresOf } from '@/contract/cells';
import type { Entry, Round } from '@/contract/records';
import { gamesOf } from '@/golf/contest';
import { gameName } from '@/golf/gameName';
import { buildLeaderboard, type Leaderboard, type LeaderboardRow } from '@/golf/leaderboard';
import { ordinal } from '@/golf/notation';

/** Before a change, and after it. */
type Both<Value> = [Value, Value];

export interface Move {
  playerKey: string;
  name: string;
  /** "1st" or "T2". */
  places: Both<string>;
  /** "Net +3" or "2 UP". */
  standings: Both<string>;
  /** Negative for places lost. */
  gained: number;
}

export interface GameMoves {
  id: string;
  name: string;
  /** In the new order. */
  moves: Move[];
}

function movesBetween(before: Leaderboard, after: Leaderboard): Move[] {
  const earlier = new Map(before.rows.map((row) => [row.playerKey, row]));
  const placeOf = ({ rank, tied }: LeaderboardRow): string => (tied ? `T${rank}` : ordinal(rank!));
  return after.rows.flatMap((row): Move | [] => {
    const was = earlier.get(row.playerKey);
    if (!was?.rank || !row.rank) return [];
    const places: Both<string> = [placeOf(was), placeOf(row)];
    const standings: Both<string> = [before.rules.status(was, null), after.rules.status(row, null)];
    if (places[0] === places[1] && standings[0] === standings[1]) return [];
    return { playerKey: row.playerKey, name: row.name, places, standings, gained: was.rank - row.rank };
  });
}

/** Whose place or score a change to a round would alter, in each game that it keeps. Empty if nobody's. */
export function standingMoves(before: Round, after: Round, entries: Entry[]): GameMoves[] {
  return gamesOf(after).flatMap((game) => {
    const was = gamesOf(before).find(({ id }) => id === game.id);
    if (!was) return [];
    const moves = movesBetween(
      buildLeaderboard(before, scoresOf(before, entries), was),
      buildLeaderboard(after, scoresOf(after, entries), game),
    );
    return moves.length > 0 ? { id: game.id, name: gameName(game), moves } : [];
  });
}
