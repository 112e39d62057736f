import * as v from 'valibot';
import { MAX_STROKES } from '@/golf/types';
import { LIMITS } from '../limits';
import { holeNumber, time, uuid, wholeNumber } from './fields';

const stamped = { id: uuid, hole: holeNumber, updatedAt: time };

export const scoreItemSchema = v.pipe(
  v.object({
    ...stamped,
    playerKey: uuid,
    strokes: v.nullish(wholeNumber('A score', 1, MAX_STROKES)),
    pickedUp: v.nullish(v.boolean()),
    filledAt: v.optional(time),
  }),
  v.check(({ strokes, pickedUp }) => strokes !== undefined || !!pickedUp, '“strokes” is missing.'),
);

export const pickItemSchema = v.object({ ...stamped, foursomeId: uuid, partnerKey: v.nullable(uuid) });

export const awardItemSchema = v.object({ ...stamped, awardId: uuid, holderKey: uuid, given: v.boolean() });

/** A batch has one list for each kind of entry. */
export const ENTRY_LISTS = ['scores', 'wolfPicks', 'awards'] as const;
export type EntryList = (typeof ENTRY_LISTS)[number];

export const scorerSchema = v.object({ deviceId: v.optional(v.pipe(v.string(), v.regex(/^[\w-]{1,36}$/))) });

/** Items are checked one by one when applied, so that a bad one is rejected alone. */
export const batchSchema = v.pipe(
  v.object({
    ...v.entriesFromList(ENTRY_LISTS, v.optional(v.array(v.unknown()))),
    ...scorerSchema.entries,
    /** Its scorer may yet correct it, so it does not complete the round. */
    cardOpen: v.optional(v.boolean()),
  }),
  v.check((batch) => ENTRY_LISTS.some((list) => batch[list]), '“scores” is missing.'),
);

export const reviewSchema = v.object({
  entryId: uuid,
  /** Accepts the held value as a new entry with this id. Null dismisses it. */
  acceptAs: v.nullable(uuid),
  /** As of when it is accepted, if not now. */
  updatedAt: v.optional(time),
});

const TOO_MANY_REVIEWS = `Settle at most ${LIMITS.batchItems} scores at a time.`;

export const reviewsSchema = v.object({
  reviews: v.pipe(v.array(reviewSchema), v.maxLength(LIMITS.batchItems, TOO_MANY_REVIEWS)),
});

export const dismissalsSchema = v.object({
  entryIds: v.pipe(v.array(uuid), v.maxLength(LIMITS.batchItems, TOO_MANY_REVIEWS)),
});

export type ScoreItem = v.InferOutput<typeof scoreItemSchema> & { strokes: number | null; pickedUp?: true };
export type PickItem = v.InferOutput<typeof pickItemSchema>;
export type AwardItem = v.InferOutput<typeof awardItemSchema>;
export type EntryItem = ScoreItem | PickItem | AwardItem;

export interface EntryResult {
  id: string;
  status: 'applied' | 'superseded' | 'held' | 'rejected';
  message?: string;
}
