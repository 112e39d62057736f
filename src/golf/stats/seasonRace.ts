import { compareRanks, type Place, places } from '../ranking';

export const SEASON_POINTS = ['places', 'game'] as const;

export interface SeasonRules {
  points: (typeof SEASON_POINTS)[number];
  /** Null counts every round. */
  bestOf: number | null;
}

export const USUAL_SEASON_RULES: SeasonRules = { points: 'places', bestOf: null };

/** What a player or a pair has earned. */
export interface SeasonEntry {
  playerKey: string;
  name: string;
  /** For each of the season's rounds, oldest first. Null where they earned nothing, by not playing. */
  weeks: (number | null)[];
  /** Left out for a pair. */
  wins?: number;
}

export interface SeasonRow extends SeasonEntry, Place {
  points: number;
  played: number;
  /** For each week: it lies outside their best. */
  dropped: boolean[];
}

/** By rank, what it earns in a round: 1, plus 1 for each player behind and ½ for each tied. */
export function placePoints(round: readonly Pick<Place, 'rank'>[]): number[] {
  const counts = Array<number>(round.length + 1).fill(0);
  for (const { rank } of round) counts[rank ?? 0]++;
  let behind = round.length;
  return counts.map((count) => 1 + (behind -= count) + (count - 1) / 2);
}

/** Of equal weeks, the earliest is dropped first. */
function droppedFrom(weeks: SeasonEntry['weeks'], earned: number[], bestOf: number): boolean[] {
  if (earned.length <= bestOf) return weeks.map(() => false);
  const lowest = new Float64Array(earned).sort().subarray(0, earned.length - bestOf);
  const cut = lowest[lowest.length - 1];
  let atCut = lowest.length - lowest.indexOf(cut);
  return weeks.map((points) => points !== null && (points < cut || (points === cut && atCut-- > 0)));
}

/** Thirds add up with an error, which must not part equal totals. */
const toParts = (points: number, parts: number): number => Math.round(points * parts) / parts || 0;

/** The table, in rank order. */
export function seasonRace<Entry extends SeasonEntry>(
  entries: readonly Entry[],
  bestOf: number | null,
): (Entry & SeasonRow)[] {
  const rows = entries.map((entry) => {
    const earned = entry.weeks.filter((points) => points !== null);
    const dropped = droppedFrom(entry.weeks, earned, bestOf ?? Infinity);
    const total = entry.weeks.reduce<number>(
      (soFar, points, nth) => (dropped[nth] ? soFar : soFar + (points ?? 0)),
      0,
    );
    return { ...entry, dropped, played: earned.length, points: toParts(total, 1e9) };
  });
  const placed = places(rows.map((row) => toParts(-row.points, 1e5)));
  return rows
    .map((row, i) => ({ ...row, ...placed[i] }))
    .sort((a, b) => compareRanks(a.rank, b.rank) || a.name.localeCompare(b.name));
}
