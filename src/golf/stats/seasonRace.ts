import { compareRanks, type Place, places } from '../ranking';

/** A player's finish in one round. A leaderboard row is one. */
export interface Finish {
  playerKey: string;
  name: string;
  rank: number | null;
}

export interface SeasonRow extends Place {
  playerKey: string;
  name: string;
  points: number;
  rounds: number;
  wins: number;
}

/** What a rank earns in a round: 1, plus 1 for each player behind and ½ for each tied. */
export function seasonPoints(round: readonly Pick<Finish, 'rank'>[], rank: number | null): number {
  if (rank === null) return 0;
  let behind = 0;
  let tied = -1;
  for (const other of round) {
    if (other.rank === rank) tied++;
    else if (other.rank !== null && other.rank > rank) behind++;
  }
  return 1 + behind + tied / 2;
}

/** The table after these completed rounds. Give them oldest first: a player's latest name is the one shown. */
export function seasonRace(rounds: readonly (readonly Finish[])[]): SeasonRow[] {
  const totals = new Map<string, Omit<SeasonRow, keyof Place>>();
  for (const round of rounds) {
    for (const { playerKey, name, rank } of round) {
      if (rank === null) continue;
      const before = totals.get(playerKey) ?? { points: 0, rounds: 0, wins: 0 };
      totals.set(playerKey, {
        playerKey,
        name,
        points: before.points + seasonPoints(round, rank),
        rounds: before.rounds + 1,
        wins: before.wins + (rank === 1 ? 1 : 0),
      });
    }
  }
  const rows = [...totals.values()];
  const placed = places(rows.map((row) => -row.points));
  return rows
    .map((row, i) => ({ ...row, ...placed[i] }))
    .sort((a, b) => compareRanks(a.rank, b.rank) || a.name.localeCompare(b.name));
}
