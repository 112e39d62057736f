import { hasScored } from '@/golf/balls';
import { cached, groupedBy } from '@/golf/maps';
import type { Scores } from '@/golf/types';
import type { Entry, Round } from './records';
import type { EntryItem, EntryList, ScoreItem } from './schemas/entries';

/** On one hole: a ball's score, a foursome's Wolf pick, or whether a player was given an award. */
export type Cell = { hole: number } & (
  { playerKey: string } | { foursomeId: string } | { awardId: string; holderKey: string }
);

export const PICKED_UP = 'pickedUp';

/** Strokes or `PICKED_UP`; the Wolf's partner, or null alone; true for an award. Undefined is an empty cell. */
export type Value = number | string | true | null | undefined;

export function listOf(cell: Cell): EntryList {
  return 'playerKey' in cell ? 'scores' : 'foursomeId' in cell ? 'wolfPicks' : 'awards';
}

export function cellKey(cell: Cell): string {
  if ('playerKey' in cell) return `${cell.playerKey}:${cell.hole}`;
  return 'foursomeId' in cell
    ? `wolf:${cell.foursomeId}:${cell.hole}`
    : `${cell.awardId}:${cell.holderKey}:${cell.hole}`;
}

export function valueOf(entry: EntryItem): Value {
  if ('playerKey' in entry) return entry.pickedUp ? PICKED_UP : (entry.strokes ?? undefined);
  return 'foursomeId' in entry ? entry.partnerKey : entry.given || undefined;
}

export function strokesIn(scores: Scores, cell: { playerKey: string; hole: number }): number | undefined {
  return scores.strokes[cell.playerKey]?.[cell.hole - 1] || undefined;
}

export function valueIn(scores: Scores, cell: Cell): Value {
  if ('playerKey' in cell)
    return scores.pickedUp?.[cell.playerKey]?.includes(cell.hole) ? PICKED_UP : strokesIn(scores, cell);
  return 'foursomeId' in cell
    ? scores.picks[cell.foursomeId]?.[cell.hole]
    : scores.awards?.[cellKey(cell)] && true;
}

type Stamped = Pick<Entry, 'id' | 'updatedAt' | 'filledAt' | 'accepts'>;

/** The latest stamp wins. A tie goes to a number over a filled-in par, and then to the greater id. */
export function byStamp(a: Stamped, b: Stamped): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt < b.updatedAt ? -1 : 1;
  if (!a.filledAt !== !b.filledAt) return a.filledAt ? -1 : 1;
  const [one, other] = [a.accepts ?? a.id, b.accepts ?? b.id];
  return one === other ? Number(!!a.accepts) - Number(!!b.accepts) : one < other ? -1 : 1;
}

export function enteredAt(entry: Pick<Entry, 'updatedAt' | 'filledAt'>): string {
  return entry.filledAt ?? entry.updatedAt;
}

const historyCache = new WeakMap<Entry[], Map<string, Entry[]>>();

/** Each cell's entries, oldest first. */
export function cellHistories(entries: Entry[]): ReadonlyMap<string, Entry[]> {
  return cached(historyCache, entries, () => {
    const histories = groupedBy(entries, cellKey);
    for (const history of histories.values()) if (history.length > 1) history.sort(byStamp);
    return histories;
  });
}

const holeCache = new WeakMap<Entry[], Map<number, Entry[]>>();

/** A hole's list keeps its identity until that hole gains an entry. */
export const entriesByHole = (entries: Entry[]): ReadonlyMap<number, Entry[]> =>
  cached(holeCache, entries, () => groupedBy(entries, ({ hole }) => hole));

/** One cell's entries, oldest first. */
export function historyOf(entries: Entry[], cell: Cell): Entry[] {
  const onHole = entriesByHole(entries).get(cell.hole);
  return (onHole && cellHistories(onHole).get(cellKey(cell))) ?? [];
}

export function standingEntry(history: Entry[]): Entry | undefined {
  return history.findLast((entry) => !entry.held);
}

/** Those of `added` that stand once they have joined `entries`. */
export function newlyStanding(entries: Entry[], added: Entry[]): Entry[] {
  return [...cellHistories(added).values()].flatMap((arrivals) => {
    const [arrival, before] = [standingEntry(arrivals), standingEntry(historyOf(entries, arrivals[0]))];
    return arrival && (!before || byStamp(arrival, before) > 0) ? arrival : [];
  });
}

function writeScore(next: Scores, before: Scores, score: ScoreItem, holes: number): void {
  const { playerKey, hole } = score;
  const card = before.strokes[playerKey];
  if (next.strokes[playerKey] === card) next.strokes[playerKey] = card?.slice() ?? Array(holes).fill(0);
  next.strokes[playerKey][hole - 1] = score.strokes ?? 0;
  const pickedUp = next.pickedUp?.[playerKey] ?? [];
  if (pickedUp.includes(hole) === !!score.pickedUp) return;
  const marked = score.pickedUp
    ? [...pickedUp, hole].sort((a, b) => a - b)
    : pickedUp.filter((each) => each !== hole);
  if (next.pickedUp === before.pickedUp) next.pickedUp = { ...before.pickedUp };
  next.pickedUp![playerKey] = marked;
}

/** Writes the values in order, on cards of this many holes. Cards that they do not touch keep their identity. */
export function withValues(scores: Scores, values: EntryItem[], holes: number): Scores {
  const next = { ...scores, strokes: { ...scores.strokes }, picks: { ...scores.picks } };
  for (const value of values) {
    if (value.hole > holes) continue;
    if ('playerKey' in value) {
      writeScore(next, scores, value, holes);
    } else if ('foursomeId' in value) {
      next.picks[value.foursomeId] = { ...next.picks[value.foursomeId], [value.hole]: value.partnerKey };
    } else {
      const { awardId, hole, holderKey, updatedAt } = value;
      if (next.awards === scores.awards) next.awards = { ...scores.awards };
      if (value.given) next.awards![cellKey(value)] = { awardId, hole, holderKey, updatedAt };
      else delete next.awards![cellKey(value)];
    }
  }
  return next;
}

const scoresCache = new WeakMap<Entry[], { holes: number; start?: Scores; scores: Scores }>();

export function scoresOf(round: Round, entries: Entry[]): Scores {
  if (round.result) return round.result.scores;
  const { holes } = round.card;
  const start = round.reopenedWith;
  const earlier = scoresCache.get(entries);
  if (earlier?.holes === holes && earlier.start === start) return earlier.scores;
  const standing = [...entriesByHole(entries).values()]
    .flatMap((onHole) => [...cellHistories(onHole).values()])
    .map(standingEntry)
    .filter((entry) => !!entry);
  const scores = withValues(start ?? { strokes: {}, picks: {} }, standing, holes);
  scoresCache.set(entries, { holes, start, scores });
  return scores;
}

function withHistoriesKept(entries: Entry[], added: Entry[]): Entry[] {
  const all = entries.concat(added);
  const histories = new Map(cellHistories(entries));
  for (const [key, arrivals] of cellHistories(added)) {
    histories.set(key, (histories.get(key) ?? []).concat(arrivals).sort(byStamp));
  }
  historyCache.set(all, histories);
  return all;
}

/** A new list with `added` at its end. What is known of the old list carries over, so a large field slows no tap. */
export function appended(entries: Entry[], added: Entry[]): Entry[] {
  const all = entries.concat(added);
  if (!holeCache.has(entries)) return all;
  const holes = new Map(entriesByHole(entries));
  for (const [hole, arrivals] of entriesByHole(added)) {
    holes.set(hole, withHistoriesKept(holes.get(hole) ?? [], arrivals));
  }
  holeCache.set(all, holes);
  const earlier = scoresCache.get(entries);
  if (earlier)
    scoresCache.set(all, {
      ...earlier,
      scores: withValues(earlier.scores, newlyStanding(entries, added), earlier.holes),
    });
  return all;
}

export function hasAnyScore(scores: Scores): boolean {
  return Object.keys(scores.strokes).some((playerKey) => hasScored(scores, playerKey));
}
