import { oldestFirst } from '@/golf/inTime';
import { oncePer } from '@/golf/maps';
import type { TripPlayer, TripRules } from '@/golf/trip/types';
import { keysOf, keyToday, personKey, playersOf } from './players';
import type { Group, Round, Trip } from './records';
import { Refusal } from './refusal';

export const noSuchTrip = (): Refusal =>
  new Refusal('not_found', 'That trip was deleted, or you are not in its group.');

/** One of a group's trips, with its teams under the keys that their players go by today. */
export function tripIn(group: Group | undefined, id: string | undefined): Trip | undefined {
  const trip = group?.trips?.find((each) => each.id === id);
  if (!group || !trip) return undefined;
  const today = keyToday(group);
  // Two names that turn out to be one person may have been in both teams.
  const teamIds = new Map(
    trip.teams.flatMap((team) => team.playerKeys.map((key) => [today(key), team.id] as const)),
  );
  const keys = [...teamIds.keys()];
  return {
    ...trip,
    teams: trip.teams.map((team) => ({
      ...team,
      playerKeys: keys.filter((key) => teamIds.get(key) === team.id),
    })),
  };
}

/** Of the rounds found under a trip's `roundIds`, those that count, oldest first. It may name any id at all. */
export const tripRoundsAmong = (trip: Trip, found: (Round | undefined)[]): Round[] =>
  oldestFirst(found.filter((round): round is Round => round?.groupId === trip.groupId && !round.void));

const teamIdsByKey = oncePer(
  (teams: TripRules['teams']) =>
    new Map(teams.flatMap((team) => team.playerKeys.map((key) => [key, team.id] as const)).reverse()),
);

/** The team of the first of these keys that has one. */
export function teamIdOf({ teams }: Pick<TripRules, 'teams'>, ...keys: string[]): string | null {
  const teamIds = teamIdsByKey(teams);
  return teamIds.get(keys.find((key) => teamIds.has(key)) ?? '') ?? null;
}

/** Who a round's players are on the trip, by their keys in the round. A substitute with no team has that of the player they replace. */
export function tripPlayers(trip: Trip, round: Round): Map<string, TripPlayer> {
  return new Map(
    playersOf(round).map((ref) => [
      ref.playerKey,
      {
        playerKey: personKey(ref),
        name: ref.name,
        teamId: teamIdOf(trip, ...keysOf(ref), ref.substitute?.forKey ?? ''),
      },
    ]),
  );
}

/** All that the holder of a trip's watch link learns of its group. */
export function groupWithOnly(trip: Trip): Group {
  const nobody = { adminIds: [], memberIds: [], players: [], claims: [] };
  return { id: trip.groupId, name: trip.name, seasonYear: 0, ...nobody, trips: [trip] };
}
