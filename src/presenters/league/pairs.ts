import { regularsDraw } from '@/contract/attendance';
import type { Group } from '@/contract/records';
import type { Season } from '@/contract/season';
import { hasPairs, rotationIn } from '@/golf/draw/rotation';
import { rulesOf } from '@/golf/formats';
import { pairsOf } from '@/golf/formats/sides';
import { inNameOrder } from '@/golf/names';
import { sum } from '@/golf/numbers';
import { type SeasonEntry, seasonRace, type SeasonRow } from '@/golf/stats';

/** A pair's row goes by both its players' keys. */
export const keysOfRow = ({ playerKey }: Pick<SeasonRow, 'playerKey'>): string[] => playerKey.split(' ');

/** By pair: the weeks in which they were drawn as partners, themselves or through a substitute. */
function partnerships({ rounds }: Season, group: Group): Map<string, Set<number>> {
  const found = new Map<string, Set<number>>();
  rounds.forEach((round, week) => {
    if (!hasPairs(round) || (round.rotation && rotationIn(round, round.rotation) !== 'pairs')) return;
    // The two of a singles twosome are opponents.
    const draw = regularsDraw(round, group).filter((keys) => keys.length > 2 || !rulesOf(round).isMatch);
    for (const pair of draw.flatMap(pairsOf).filter((keys) => keys.length === 2)) {
      const key = pair.sort().join(' ');
      found.set(key, (found.get(key) ?? new Set<number>()).add(week));
    }
  });
  return found;
}

/**
 * The table of regular pairs: two who have each had the other as partner more often than not. A pair earns both its
 * players' points, and those won as one side once.
 */
export function pairsRace(season: Season, group: Group): SeasonRow[] {
  const rows = new Map(season.rows.map((row) => [row.playerKey, row]));
  const pairs = [...partnerships(season, group)].map(([playerKey, together]) => ({ playerKey, together }));
  const partnered = new Map<string, number>();
  for (const pair of pairs) {
    for (const key of keysOfRow(pair)) partnered.set(key, (partnered.get(key) ?? 0) + pair.together.size);
  }
  const entries = pairs.flatMap(({ playerKey, together }): SeasonEntry[] => {
    const keys = keysOfRow({ playerKey });
    if (!keys.every((key) => rows.has(key) && together.size * 2 > partnered.get(key)!)) return [];
    const players = inNameOrder(keys.map((key) => rows.get(key)!));
    const weeks = season.rounds.map((round, week) => {
      const earned = players.flatMap((player) => player.weeks[week] ?? []);
      if (earned.length === 0) return null;
      return together.has(week) && rulesOf(round).teams === 'pairs' ? Math.max(...earned) : sum(earned);
    });
    return [{ playerKey, name: players.map(({ name }) => name).join(' & '), weeks }];
  });
  return seasonRace(entries, group.season?.bestOf ?? null);
}
