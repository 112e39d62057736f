import type { InferOutput } from 'valibot';
import type { Scores } from '@/golf/types';
import { administeredRound } from '../access';
import {
  byStamp,
  cellHistories,
  cellKey,
  enteredAt,
  scoresOf,
  standingEntry,
  valueIn,
  valueOf,
  withValues,
} from '../cells';
import type { Entry, Round } from '../records';
import { Refusal } from '../refusal';
import type { reviewSchema, reviewsSchema } from '../schemas/entries';
import { sameAuthor, stampToCorrect } from '../stamps';
import { completed } from './result';
import type { Effects, CommandContext } from './types';

function sameAsStanding(entry: Entry, scores: Scores): boolean {
  const standing = valueIn(scores, entry);
  return standing === undefined ? 'strokes' in entry && entry.strokes === null : standing === valueOf(entry);
}

/** Sorts what a non-admin sends after completion into what counts, what is held and what is only kept. */
export function judgeLateEntries(
  round: Round,
  stored: Entry[],
  arrivals: Entry[],
): { newEntries: Entry[]; heldIds: string[] } {
  const scores = scoresOf(round, stored);
  const held = new Set(round.heldIds);
  const newEntries: Entry[] = [];
  for (const [key, history] of cellHistories(arrivals)) {
    const latest = history[history.length - 1];
    const empty = valueIn(scores, latest) === undefined;
    const before = cellHistories(stored).get(key) ?? [];
    const own = before.filter((entry) => sameAuthor(entry, latest));
    // A filled-in par gives way to anyone's number; a number, only to its author's next.
    const rivals = latest.filledAt && !empty ? before : own;
    const outdated = rivals.some((entry) => byStamp(entry, latest) > 0);
    // One that agrees changes no result, and counts so that an older entry still on its way cannot undo it.
    const harmless = sameAsStanding(latest, scores) || (empty && enteredAt(latest) <= (round.endedAt ?? ''));
    const counts = !outdated && harmless;
    // An author's new word on a cell replaces their held one.
    if (!outdated) for (const entry of own) held.delete(entry.id);
    if (!outdated && !counts) held.add(latest.id);
    newEntries.push(
      ...history.map((entry): Entry => (counts && entry === latest ? entry : { ...entry, setAside: true })),
    );
  }
  const unchanged = held.size === round.heldIds.length && round.heldIds.every((id) => held.has(id));
  return { newEntries, heldIds: unchanged ? round.heldIds : [...held] };
}

/** In order, so that of two accepted for one cell the second stands. */
export function reviewManyHeld(
  context: CommandContext,
  { reviews }: InferOutput<typeof reviewsSchema>,
): Effects {
  const { actor, group, entries, now } = context;
  const before = administeredRound(context.round, group, actor.id);
  const known = new Map(entries.map((entry) => [entry.id, entry]));
  const histories = new Map(cellHistories(entries));
  const heldIds = new Set(before.heldIds);
  const newEntries: Entry[] = [];
  for (const { entryId, acceptAs, updatedAt } of reviews) {
    const held = known.get(entryId);
    if (!held || !heldIds.delete(entryId) || acceptAs === null) continue;
    if (known.has(acceptAs)) throw new Refusal('taken', 'Another entry already has that id.');
    const { setAside, claimedAt, filledAt, ...value } = held;
    const key = cellKey(held);
    const history = histories.get(key)!;
    const latest = stampToCorrect(history, { enteredBy: actor.id }, now);
    const accepted = {
      ...value,
      id: acceptAs,
      updatedAt: updatedAt && updatedAt < latest ? updatedAt : latest,
    };
    known.set(acceptAs, accepted);
    histories.set(key, [...history, accepted].sort(byStamp));
    newEntries.push(accepted);
  }
  if (heldIds.size === before.heldIds.length) return {};
  const round = { ...before, heldIds: [...heldIds] };
  if (newEntries.length === 0) return { round };
  const standing = newEntries.map((entry) => standingEntry(histories.get(cellKey(entry)))!);
  const scores = withValues(scoresOf(round, entries), standing, round.card.holes);
  return { round: completed(round, scores, now), newEntries };
}

export function reviewHeld(context: CommandContext, review: InferOutput<typeof reviewSchema>): Effects {
  return reviewManyHeld(context, { reviews: [review] });
}
