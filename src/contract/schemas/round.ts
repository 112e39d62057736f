import * as v from 'valibot';
import { FORMAT_IDS } from '@/golf/formats';
import { FOURSOME_SIZE } from '@/golf/types';
import { LIMITS } from '../limits';
import { handicapIndex, line, time, uuid, wholeNumber } from './fields';
import { guestName } from './group';

export const DEFAULT_TEE_INTERVAL = 10;
export const TOO_MANY_PLAYERS = `A round has at most ${LIMITS.playersPerRound} players.`;

const refBasics = { playerKey: uuid, indexUsed: v.optional(handicapIndex) };

const playerRefSchema = v.variant('kind', [
  v.object({ kind: v.literal('member'), ...refBasics, profileId: uuid }),
  v.object({ kind: v.literal('guest'), ...refBasics, guestName }),
]);

const foursomeSchema = v.object({
  id: uuid,
  startHole: v.nullish(wholeNumber('The starting hole', 1, 18), 1),
  playerRefs: v.pipe(
    v.array(playerRefSchema),
    v.nonEmpty('A foursome needs at least one player.'),
    v.maxLength(FOURSOME_SIZE, `A foursome holds at most ${FOURSOME_SIZE} players.`),
  ),
});

export const roundDetailsSchema = v.object({
  name: line('a name for the round', LIMITS.name),
  courseId: uuid,
  teeId: uuid,
  teeTime: time,
  teeIntervalMinutes: v.optional(
    wholeNumber('The minutes between foursomes', 0, LIMITS.teeIntervalMinutes),
    DEFAULT_TEE_INTERVAL,
  ),
  format: v.picklist(FORMAT_IDS, 'Choose one of the listed formats.'),
  allowancePct: v.optional(wholeNumber('The handicap percentage', 0, 100), 100),
  houseRules: v.nullish(
    v.object({
      holeWinPts: wholeNumber('Points for winning a hole', 0, LIMITS.housePoints),
      birdiePts: wholeNumber('Points for a birdie', 0, LIMITS.housePoints),
    }),
    null,
  ),
  foursomes: v.pipe(
    v.array(foursomeSchema),
    v.nonEmpty('Add at least one player.'),
    v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS),
  ),
});

export const newRoundSchema = v.object({
  id: uuid,
  groupId: v.nullish(uuid, null),
  ...roundDetailsSchema.entries,
});

/** `base` is the round as its editor saw it. Without one, the details replace the round's whole. */
export const roundEditSchema = v.object({
  ...roundDetailsSchema.entries,
  base: v.optional(roundDetailsSchema),
});

export const arrivalsSchema = v.pick(roundDetailsSchema, ['foursomes']);

export const confirmationsSchema = v.object({
  entries: v.pipe(v.array(v.object(refBasics)), v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS)),
});

export const endingSchema = v.object({
  noShows: v.optional(v.pipe(v.array(uuid), v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS)), []),
});

export const nothingSchema = v.object({});

export type RoundDetails = v.InferOutput<typeof roundDetailsSchema>;
export type RoundDetailsInput = v.InferInput<typeof roundDetailsSchema>;
export type PlayerRefInput = v.InferOutput<typeof playerRefSchema>;
