import * as v from 'valibot';
import { foldName } from '@/golf/names';
import { STANDINGS } from '@/golf/trip/types';
import { LIMITS } from '../limits';
import { line, uuid, wholeNumber } from './fields';

const areDistinct = (items: string[]): boolean => new Set(items).size === items.length;

const ids = (most: number, message: string): v.GenericSchema<string[]> =>
  v.pipe(
    v.array(uuid),
    v.maxLength(most, message),
    v.transform((given) => [...new Set(given)]),
  );

const teamSchema = v.object({
  id: line('an id for the team', LIMITS.name),
  name: line('a name for the team', LIMITS.teamName),
  playerKeys: ids(LIMITS.playersPerTeam, `A team has at most ${LIMITS.playersPerTeam} players.`),
});

const teamsSchema = v.pipe(
  v.array(teamSchema),
  v.check(({ length }) => length === 0 || length === 2, 'A cup has exactly two “teams”.'),
  v.check((teams) => areDistinct(teams.map(({ id }) => id)), 'Give each team its own id.'),
  v.check((teams) => areDistinct(teams.map(({ name }) => foldName(name))), 'Give each team its own name.'),
  v.check(
    (teams) => areDistinct(teams.flatMap(({ playerKeys }) => playerKeys)),
    'A player can be in only one team.',
  ),
);

export const tripDetailsSchema = v.object({
  name: line('a name for the trip', LIMITS.name),
  roundIds: ids(LIMITS.roundsPerTrip, `A trip has at most ${LIMITS.roundsPerTrip} rounds.`),
  standing: v.picklist(STANDINGS, '“standing” is "net" or "points".'),
  bestOf: v.nullable(wholeNumber('The number of rounds that count', 1, LIMITS.roundsPerTrip)),
  plannedRounds: v.nullable(wholeNumber('The number of rounds planned', 1, LIMITS.roundsPerTrip)),
  teams: teamsSchema,
});

export const tripChoiceSchema = v.object({ id: uuid });

export const newTripSchema = v.object({
  id: uuid,
  ...tripDetailsSchema.entries,
  bestOf: v.optional(tripDetailsSchema.entries.bestOf, null),
  plannedRounds: v.optional(tripDetailsSchema.entries.plannedRounds, null),
  teams: v.nullish(teamsSchema, []),
});

const someDetails = v.partial(tripDetailsSchema);

export const tripEditSchema = v.object({
  id: uuid,
  ...someDetails.entries,
  /** The trip as its editor saw it. Only what differs from this is changed. */
  base: v.optional(someDetails),
});

export type TripDetails = v.InferOutput<typeof tripDetailsSchema>;
export type TripEdit = v.InferOutput<typeof tripEditSchema>;
