import * as v from 'valibot';
import { MAX_STROKES } from '@/golf/types';
import { LIMITS } from '../limits';
import { time, uuid, wholeNumber } from './fields';

const stamped = { id: uuid, hole: wholeNumber('The hole', 1, 18), updatedAt: time };

export const scoreItemSchema = v.object({
  ...stamped,
  playerKey: uuid,
  strokes: v.nullable(wholeNumber('A score', 1, MAX_STROKES)),
  filledAt: v.optional(time),
});

export const pickItemSchema = v.object({ ...stamped, foursomeId: uuid, partnerKey: v.nullable(uuid) });

/** Items are checked one by one when applied, so that a bad one is rejected alone. */
export const batchSchema = v.pipe(
  v.object({
    scores: v.optional(v.array(v.unknown())),
    wolfPicks: v.optional(v.array(v.unknown())),
    deviceId: v.optional(v.pipe(v.string(), v.regex(/^[\w-]{1,36}$/))),
  }),
  v.check((batch) => !!(batch.scores ?? batch.wolfPicks), '“scores” is missing.'),
);

export const reviewSchema = v.object({
  entryId: uuid,
  /** Accepts the held value as a new entry with this id. Null dismisses it. */
  acceptAs: v.nullable(uuid),
  /** When it was accepted, if not now. */
  updatedAt: v.optional(time),
});

export const reviewsSchema = v.object({
  reviews: v.pipe(
    v.array(reviewSchema),
    v.maxLength(LIMITS.batchItems, `Settle at most ${LIMITS.batchItems} scores at a time.`),
  ),
});

export type ScoreItem = v.InferOutput<typeof scoreItemSchema>;
export type PickItem = v.InferOutput<typeof pickItemSchema>;
export type EntryItem = ScoreItem | PickItem;

export interface EntryResult {
  id: string;
  status: 'applied' | 'superseded' | 'held' | 'rejected';
  message?: string;
}
