import * as v from 'valibot';
import { FOURSOME_SIZE, NINES, ROTATIONS } from '@/golf/types';
import { LIMITS } from '../limits';
import { courseHandicap, handicapIndex, holeNumber, line, time, uuid, wholeNumber } from './fields';
import { awardsSchema, gameSchema, houseRulesSchema, sideGamesSchema } from './game';
import { guestName } from './group';

export const DEFAULT_TEE_INTERVAL = 10;
export const TOO_MANY_PLAYERS = `A round has at most ${LIMITS.playersPerRound} players.`;

const handicapSchema = v.object({
  indexUsed: v.optional(handicapIndex),
  courseHandicap: v.optional(courseHandicap),
});

/** What an admin sets for each player. */
export const playerSettingsSchema = v.object({ ...handicapSchema.entries, teeId: v.nullish(uuid) });

/** Says that the index given is the group's own. */
const groupIndex = v.optional(v.unwrap(handicapIndex));

const refBasics = { playerKey: uuid, groupIndex, ...playerSettingsSchema.entries };

const playerRefSchema = v.variant('kind', [
  v.object({ kind: v.literal('member'), ...refBasics, profileId: uuid }),
  v.object({ kind: v.literal('guest'), ...refBasics, guestName }),
]);

const startHole = wholeNumber('The starting hole', 1, 18);

const foursomeSchema = v.object({
  id: uuid,
  startHole: v.nullish(startHole, 1),
  playerRefs: v.pipe(
    v.array(playerRefSchema),
    v.nonEmpty('A foursome needs at least one player.'),
    v.maxLength(FOURSOME_SIZE, `A foursome holds at most ${FOURSOME_SIZE} players.`),
  ),
});

/** What an admin sets for a round, apart from its draw. A field added here is stored, edited and merged. */
export const roundSettingsSchema = v.object({
  name: line('a name for the round', LIMITS.name),
  courseId: uuid,
  teeId: uuid,
  nine: v.nullish(v.picklist(NINES, '“nine” is "front", "back" or null.'), null),
  teeTime: time,
  teeIntervalMinutes: v.optional(
    wholeNumber('The minutes between foursomes', 0, LIMITS.teeIntervalMinutes),
    DEFAULT_TEE_INTERVAL,
  ),
  ...gameSchema.entries,
  sideGames: v.nullish(sideGamesSchema, []),
  houseRules: v.nullish(houseRulesSchema, null),
  awards: v.nullish(awardsSchema, []),
  rotation: v.nullish(v.picklist(ROTATIONS, '“rotation” is "company", "opponents", "pairs" or null.'), null),
});

export const SETTINGS = Object.keys(roundSettingsSchema.entries) as (keyof RoundSettings)[];

/** The settings alone, out of a round or anything else that has them. */
export const settingsIn = (source: RoundSettings): RoundSettings =>
  Object.fromEntries(SETTINGS.map((setting) => [setting, source[setting]])) as RoundSettings;

export const arrivalsSchema = v.object({
  foursomes: v.pipe(
    v.array(foursomeSchema),
    v.nonEmpty('Add at least one player.'),
    v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS),
  ),
});

export const roundDetailsSchema = v.object({ ...roundSettingsSchema.entries, ...arrivalsSchema.entries });

export const newRoundSchema = v.object({
  id: uuid,
  groupId: v.nullish(uuid, null),
  ...roundDetailsSchema.entries,
});

/** A client that does not know of these must not wipe them, so an edit that leaves one out keeps it. */
const keptUnlessGiven = v.partial(
  v.pick(roundSettingsSchema, ['nine', 'options', 'stake', 'sideGames', 'awards', 'rotation']),
);

export const roundEditSchema = v.object({
  ...roundDetailsSchema.entries,
  ...keptUnlessGiven.entries,
  /** The round as its editor saw it. Only what differs from this is changed. */
  base: v.optional(roundDetailsSchema),
  /** Takes the course's card as it is now, in place of the one that the round was made with. */
  refreshCard: v.optional(v.boolean()),
});

export const confirmationsSchema = v.object({
  entries: v.pipe(
    // `seen` is the figure that was on screen.
    v.array(
      v.object({ playerKey: uuid, ...handicapSchema.entries, groupIndex, seen: v.optional(handicapSchema) }),
    ),
    v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS),
  ),
});

export const substitutionSchema = v.object({
  playerKey: uuid,
  /** Null says that nobody stood in: whoever was named plays for themselves. */
  substitute: v.nullable(playerRefSchema),
  pointsTo: v.optional(
    v.picklist(['regular', 'substitute'], '“pointsTo” is "regular" or "substitute".'),
    'regular',
  ),
});

export const outSchema = v.object({
  playerKey: uuid,
  out: v.boolean(),
  /** The holes that they miss, if not all those still to play when this arrives. */
  satOut: v.optional(v.pipe(v.array(holeNumber), v.maxLength(18))),
  updatedAt: v.optional(time),
});

export const startHoleSchema = v.object({
  foursomeId: uuid,
  startHole,
  updatedAt: v.optional(time),
  /** From now on the start is read from the scores, unless someone sets it during play. */
  guessed: v.optional(v.boolean()),
});

export const endingSchema = v.object({
  noShows: v.optional(v.pipe(v.array(uuid), v.maxLength(LIMITS.playersPerRound, TOO_MANY_PLAYERS)), []),
  shorten: v.optional(v.boolean()),
  /** With no hole that all have finished, every hole counts instead of the call being refused. */
  orWhole: v.optional(v.boolean()),
});

export const voidSchema = v.object({ void: v.boolean() });

export const nothingSchema = v.object({});

export type RoundSettings = v.InferOutput<typeof roundSettingsSchema>;
export type PlayerSettings = v.InferOutput<typeof playerSettingsSchema>;
export type RoundDetails = v.InferOutput<typeof roundDetailsSchema>;
export type RoundDetailsInput = v.InferInput<typeof roundDetailsSchema>;
export type RoundEdit = v.InferOutput<typeof roundEditSchema>;
export type PointsTo = v.InferOutput<typeof substitutionSchema>['pointsTo'];
export type PlayerRefInput = v.InferOutput<typeof playerRefSchema>;
