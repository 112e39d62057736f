import * as v from 'valibot';
import type { AwardEntry, PickEntry, ScoreEntry } from '@/contract/records';
import type { EntryResult } from '@/contract/schemas/entries';
import { flag, moment, number, numberOrNull, shapeOf, text } from './shape';

const stamp = {
  id: text,
  roundId: text,
  hole: number,
  enteredBy: text,
  deviceId: v.optional(text),
  updatedAt: moment,
  claimedAt: v.optional(moment),
  filledAt: v.optional(moment),
  held: flag,
  accepts: v.optional(text),
};

export const entry = v.union([
  shapeOf<ScoreEntry>()({ ...stamp, playerKey: text, strokes: numberOrNull, pickedUp: flag }),
  shapeOf<PickEntry>()({ ...stamp, foursomeId: text, partnerKey: v.nullable(text) }),
  shapeOf<AwardEntry>()({ ...stamp, awardId: text, holderKey: text, given: v.boolean() }),
]);

export const entryResult = shapeOf<EntryResult>()({
  id: text,
  status: v.picklist(['applied', 'superseded', 'held', 'rejected']),
  message: v.optional(text),
});
