import * as v from 'valibot';
import { MAX_STROKES } from '@/golf/types';
import { LIMITS } from '../limits';
import { holeNumber, uuid, wholeNumber } from './fields';
import { newRoundSchema, TOO_MANY_PLAYERS } from './round';

const sheetCardSchema = v.object({
  playerKey: uuid,
  /** One for each hole played, in card order. Null where there is no score. */
  strokes: v.pipe(
    v.array(v.nullable(wholeNumber('A score', 1, MAX_STROKES))),
    v.maxLength(18, 'A card has at most 18 holes.'),
  ),
  pickedUp: v.optional(v.pipe(v.array(holeNumber), v.maxLength(18)), []),
});

/** With `cards`, the round is one already played. */
export const roundToCreateSchema = v.object({
  ...newRoundSchema.entries,
  cards: v.optional(v.pipe(v.array(sheetCardSchema), v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS))),
});

export type SheetCard = v.InferOutput<typeof sheetCardSchema>;
