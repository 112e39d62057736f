import type { InferOutput } from 'valibot';
import { derivedId } from '@/golf/derivedId';
import { cellHistories, cellKey, newlyStanding, scoresOf, withValues } from '../cells';
import type { Entry, Round } from '../records';
import { Refusal } from '../refusal';
import { dismissalsSchema, reviewSchema, reviewsSchema } from '../schemas/entries';
import { noLaterThan, stampToCorrect } from '../stamps';
import { command } from './command';
import { completed } from './result';
import type { Effects } from './types';
import { roundAdmin, type RoundContext } from './who';

type Review = InferOutput<typeof reviewSchema>;

/** Accepts all that waits as of when each was entered, so the latest stands whichever phone reconnected first. */
export function acceptingAll({ heldIds }: Round, entries: Entry[]): Review[] {
  const waiting = new Set(heldIds);
  return entries
    .filter(({ id }) => waiting.has(id))
    .map(({ id, updatedAt }) => ({ entryId: id, acceptAs: derivedId(id, 1), updatedAt }));
}

function acceptance({ held, claimedAt, filledAt, ...value }: Entry, id: string, updatedAt: string): Entry {
  const isStillFilledIn = filledAt && updatedAt === value.updatedAt;
  return { ...value, id, updatedAt, accepts: value.id, ...(isStillFilledIn && { filledAt }) };
}

/** In order, so that of two accepted now for one cell the second stands. */
export function reviewed({ round: before, actor, entries, now }: RoundContext, reviews: Review[]): Effects {
  const known = new Map(entries.map((entry) => [entry.id, entry]));
  const [waiting, dismissed] = [new Set(before.heldIds), new Set(before.dismissedIds)];
  const nextStamps = new Map<string, number>();
  const newEntries: Entry[] = [];
  for (const { entryId, acceptAs, updatedAt } of reviews) {
    const held = known.get(entryId);
    if (!held || !waiting.delete(entryId)) continue;
    if (acceptAs === null) {
      dismissed.add(entryId);
      continue;
    }
    if (known.has(acceptAs)) throw new Refusal('taken', 'Another entry already has that id.');
    const key = cellKey(held);
    const next =
      nextStamps.get(key) ??
      Date.parse(stampToCorrect(cellHistories(entries).get(key)!, { enteredBy: actor.id }, now));
    const accepted = acceptance(held, acceptAs, noLaterThan(next, updatedAt));
    nextStamps.set(key, Math.max(next, Date.parse(accepted.updatedAt) + 1));
    known.set(acceptAs, accepted);
    newEntries.push(accepted);
  }
  const round = { ...before, heldIds: [...waiting], dismissedIds: [...dismissed] };
  if (newEntries.length === 0) return waiting.size === before.heldIds.length ? {} : { round };
  const scores = withValues(scoresOf(round, entries), newlyStanding(entries, newEntries), round.card.holes);
  return { round: round.result ? completed(round, scores, now) : round, newEntries };
}

export const reviewHeld = command({
  label: 'Settle a held score',
  target: 'round',
  path: '/rounds/:id/held',
  schema: reviewSchema,
  who: roundAdmin,
  readsEntries: true,
  apply: (context, review) => reviewed(context, [review]),
});

export const reviewManyHeld = command({
  label: 'Settle held scores',
  target: 'round',
  path: '/rounds/:id/reviews',
  schema: reviewsSchema,
  who: roundAdmin,
  readsEntries: true,
  apply: (context, { reviews }) => reviewed(context, reviews),
});

export const undoDismissals = command({
  label: 'Hold dismissed scores again',
  target: 'round',
  path: '/rounds/:id/reviews/undo',
  schema: dismissalsSchema,
  who: roundAdmin,
  apply({ round }, { entryIds }) {
    const chosen = new Set(entryIds);
    const undone = round.dismissedIds.filter((id) => chosen.has(id));
    if (undone.length === 0) return {};
    const dismissedIds = round.dismissedIds.filter((id) => !chosen.has(id));
    return { round: { ...round, heldIds: [...round.heldIds, ...undone], dismissedIds } };
  },
});
