import type { InferOutput } from 'valibot';
import { derivedId } from '@/golf/derivedId';
import { cellKey, historyOf, newlyStanding, scoresOf, withValues } from '../cells';
import type { Entry, HeldMark, Round } from '../records';
import { Refusal } from '../refusal';
import { dismissalsSchema, reviewSchema, reviewsSchema } from '../schemas/entries';
import { noLaterThan, stampToCorrect } from '../stamps';
import { command } from './command';
import { waitingMarks, withGuessesRevised, withMark } from './marks';
import { bearsOnResult, completed } from './result';
import type { Effects } from './types';
import { roundAdmin, type RoundContext } from './who';

type Review = InferOutput<typeof reviewSchema>;

/** Accepts each as of when it was made, so the latest stands whichever phone reconnected first. */
export const accepting = (held: (Entry | HeldMark)[]): Review[] =>
  held.map(({ id, updatedAt }) => ({ entryId: id, acceptAs: derivedId(id, 1), updatedAt }));

export function acceptingAll(round: Round, entries: Entry[]): Review[] {
  const waiting = new Set(round.heldIds);
  return accepting([...waitingMarks(round), ...entries.filter(({ id }) => waiting.has(id))]);
}

function acceptance({ held, claimedAt, filledAt, ...value }: Entry, id: string, updatedAt: string): Entry {
  const isStillFilledIn = filledAt && updatedAt === value.updatedAt;
  return { ...value, id, updatedAt, accepts: value.id, ...(isStillFilledIn && { filledAt }) };
}

/** In order, so that of two accepted now for one cell the second stands. */
export function reviewed(context: RoundContext, reviews: Review[]): Effects {
  const { round: before, actor, entries, now } = context;
  const known = new Map(entries.map((entry) => [entry.id, entry]));
  const [waiting, dismissed] = [new Set(before.heldIds), new Set(before.dismissedIds)];
  const nextStamps = new Map<string, number>();
  const newEntries: Entry[] = [];
  for (const { entryId, acceptAs, updatedAt } of reviews) {
    const wasWaiting = waiting.delete(entryId);
    if (wasWaiting && acceptAs === null) dismissed.add(entryId);
    const held = known.get(entryId);
    if (!held?.held || acceptAs === null) continue;
    // A stamped acceptance stands even if a newer word from the entry's author reached the server first.
    if (!wasWaiting && (!updatedAt || dismissed.has(entryId) || known.has(acceptAs))) continue;
    if (known.has(acceptAs)) throw new Refusal('taken', 'Another entry already has that id.');
    const key = cellKey(held);
    const next =
      nextStamps.get(key) ??
      Date.parse(stampToCorrect(historyOf(entries, held), { enteredBy: actor.id }, now));
    const accepted = acceptance(held, acceptAs, noLaterThan(next, updatedAt));
    nextStamps.set(key, Math.max(next, Date.parse(accepted.updatedAt) + 1));
    known.set(acceptAs, accepted);
    newEntries.push(accepted);
  }
  if (newEntries.length === 0 && waiting.size === before.heldIds.length) return {};
  const marked = waitingMarks(before)
    .filter(({ id }) => !waiting.has(id) && !dismissed.has(id))
    .reduce<Round>((round, mark) => withMark(round, entries, mark), {
      ...before,
      heldIds: [...waiting],
      dismissedIds: [...dismissed],
    });
  const round = withGuessesRevised({ ...context, round: marked }, newEntries);
  if (!round.result || (newEntries.length === 0 && !bearsOnResult(before, round)))
    return { round, newEntries };
  const scores = withValues(scoresOf(round, entries), newlyStanding(entries, newEntries), round.card.holes);
  return { round: completed(round, scores, now), newEntries };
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
