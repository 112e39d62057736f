import type { Scores } from '@/golf/types';
import type { Entry, Round } from './records';
import type { EntryItem } from './schemas/entries';

/** A player's score on a hole, or a foursome's Wolf pick on it. */
export type Cell = { hole: number } & ({ playerKey: string } | { foursomeId: string });

export function cellKey(cell: Cell): string {
  return 'playerKey' in cell ? `${cell.playerKey}:${cell.hole}` : `wolf:${cell.foursomeId}:${cell.hole}`;
}

export function valueOf(entry: EntryItem): number | string | null {
  return 'strokes' in entry ? entry.strokes : entry.partnerKey;
}

/** The latest stamp wins. A tie goes to a number over a filled-in par, and then to the greater id. */
export function byStamp(a: EntryItem, b: EntryItem): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt < b.updatedAt ? -1 : 1;
  if ('filledAt' in a !== 'filledAt' in b) return 'filledAt' in a ? -1 : 1;
  return a.id === b.id ? 0 : a.id < b.id ? -1 : 1;
}

export function enteredAt(entry: Pick<Entry, 'updatedAt' | 'filledAt'>): string {
  return entry.filledAt ?? entry.updatedAt;
}

const historyCache = new WeakMap<Entry[], Map<string, Entry[]>>();

/** Each cell's entries, oldest first. */
export function cellHistories(entries: Entry[]): ReadonlyMap<string, Entry[]> {
  let histories = historyCache.get(entries);
  if (histories) return histories;
  histories = new Map();
  for (const entry of entries) {
    const key = cellKey(entry);
    const history = histories.get(key);
    if (history) history.push(entry);
    else histories.set(key, [entry]);
  }
  for (const history of histories.values()) if (history.length > 1) history.sort(byStamp);
  historyCache.set(entries, histories);
  return histories;
}

export function standingEntry(history: Entry[] | undefined): Entry | undefined {
  return history?.findLast((entry) => !entry.setAside);
}

/** Writes the values in order. Cards that they do not touch keep their identity. */
export function withValues(scores: Scores, values: EntryItem[], holes: number): Scores {
  const strokes = { ...scores.strokes };
  const picks = { ...scores.picks };
  for (const value of values) {
    if (value.hole > holes) continue;
    if ('playerKey' in value) {
      const before = scores.strokes[value.playerKey];
      if (strokes[value.playerKey] === before)
        strokes[value.playerKey] = before?.slice() ?? Array(holes).fill(0);
      strokes[value.playerKey][value.hole - 1] = value.strokes ?? 0;
    } else {
      picks[value.foursomeId] = { ...picks[value.foursomeId], [value.hole]: value.partnerKey };
    }
  }
  return { strokes, picks };
}

const scoresCache = new WeakMap<Entry[], { holes: number; scores: Scores }>();

export function scoresOf(round: Round, entries: Entry[]): Scores {
  if (round.result) return round.result.scores;
  const { holes } = round.card;
  const cached = scoresCache.get(entries);
  if (cached?.holes === holes) return cached.scores;
  const standing = [...cellHistories(entries).values()].map(standingEntry).filter((entry) => !!entry);
  const scores = withValues({ strokes: {}, picks: {} }, standing, holes);
  scoresCache.set(entries, { holes, scores });
  return scores;
}

/** A new list with `added` at its end. What is known of the old list carries over, so a large field slows no tap. */
export function appended(entries: Entry[], added: Entry[]): Entry[] {
  const all = entries.concat(added);
  const known = historyCache.get(entries);
  if (!known) return all;
  const histories = new Map(known);
  const standing: Entry[] = [];
  for (const [key, arrivals] of cellHistories(added)) {
    const history = (known.get(key) ?? []).concat(arrivals).sort(byStamp);
    histories.set(key, history);
    const entry = standingEntry(history);
    if (entry) standing.push(entry);
  }
  historyCache.set(all, histories);
  const cached = scoresCache.get(entries);
  if (cached) scoresCache.set(all, { ...cached, scores: withValues(cached.scores, standing, cached.holes) });
  return all;
}

/** Undefined when the cell is empty. */
export function valueIn(scores: Scores, cell: Cell): number | string | null | undefined {
  if ('playerKey' in cell) return scores.strokes[cell.playerKey]?.[cell.hole - 1] || undefined;
  return scores.picks[cell.foursomeId]?.[cell.hole];
}

export function hasScored(scores: Scores, playerKey: string): boolean {
  return !!scores.strokes[playerKey]?.some(Boolean);
}

export function hasAnyScore(scores: Scores): boolean {
  return Object.keys(scores.strokes).some((playerKey) => hasScored(scores, playerKey));
}
