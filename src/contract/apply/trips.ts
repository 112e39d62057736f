import type { CupTeam } from '@/golf/trip/types';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { keyToday } from '../players';
import type { Group, Trip } from '../records';
import { Refusal } from '../refusal';
import { parseOrRefuse } from '../schemas/parse';
import {
  newTripSchema,
  tripChoiceSchema,
  type TripDetails,
  tripDetailsSchema,
  type TripEdit,
  tripEditSchema,
} from '../schemas/trip';
import { noSuchTrip, tripIn } from '../trips';
import { command } from './command';
import { groupAdmin } from './who';

const merged = <Value>(stored: Value, seen: Value, wanted: Value): Value =>
  isSame(seen, wanted) ? stored : wanted;

/** Moves only the players whom the editor moved. The rest keep the keys they were picked under, as a claim may be undone. */
function mergedTeams(group: Group, stored: CupTeam[], seen: CupTeam[], wanted: CupTeam[]): CupTeam[] {
  const idsOf = (teams: CupTeam[]): string => teams.map(({ id }) => id).join();
  if (idsOf(stored) !== idsOf(seen) || idsOf(seen) !== idsOf(wanted)) return merged(stored, seen, wanted);
  const today = keyToday(group);
  const [before, after] = [seen, wanted].map(
    (teams) =>
      new Map(teams.flatMap(({ id, playerKeys }) => playerKeys.map((key) => [today(key), id] as const))),
  );
  const isMoved = (key: string): boolean => before.get(today(key)) !== after.get(today(key));
  return stored.map(({ id, name, playerKeys }, nth) => ({
    id,
    name: merged(name, seen[nth].name, wanted[nth].name),
    playerKeys: [...playerKeys.filter((key) => !isMoved(key)), ...wanted[nth].playerKeys.filter(isMoved)],
  }));
}

/** Two admins with no signal each keep what they changed: the rounds they added, the players they moved. */
function tripAfter(group: Group, trip: Trip, { base, ...given }: TripEdit): Trip {
  const seen: TripDetails = { ...trip, ...base };
  const wanted: TripDetails = { ...seen, ...given };
  const dropped = seen.roundIds.filter((id) => !wanted.roundIds.includes(id));
  const added = wanted.roundIds.filter((id) => !seen.roundIds.includes(id));
  const details = parseOrRefuse(tripDetailsSchema, {
    name: merged(trip.name, seen.name, wanted.name),
    standing: merged(trip.standing, seen.standing, wanted.standing),
    bestOf: merged(trip.bestOf, seen.bestOf, wanted.bestOf),
    plannedRounds: merged(trip.plannedRounds, seen.plannedRounds, wanted.plannedRounds),
    roundIds: [...new Set([...trip.roundIds, ...added])].filter((id) => !dropped.includes(id)),
    teams: mergedTeams(group, trip.teams, seen.teams, wanted.teams),
  });
  return { ...trip, ...details };
}

/** Its rounds are not looked for, since one may still be in a phone's queue. */
export const createTrip = command({
  label: 'Create a trip',
  target: 'group',
  path: '/groups/:id/trips',
  schema: newTripSchema,
  who: groupAdmin,
  apply({ group }, body) {
    const { trips = [] } = group;
    if (tripIn(group, body.id)) return {};
    if (trips.length >= LIMITS.tripsPerGroup) {
      throw new Refusal('too_large', `A group has at most ${LIMITS.tripsPerGroup} trips. Delete one first.`);
    }
    return { group: { ...group, trips: [...trips, { ...body, groupId: group.id }] } };
  },
});

export const editTrip = command({
  label: 'Change a trip',
  target: 'group',
  path: '/groups/:id/trips/edit',
  schema: tripEditSchema,
  who: groupAdmin,
  apply({ group }, edit) {
    if (!tripIn(group, edit.id)) throw noSuchTrip();
    const trips = group.trips?.map((trip) => (trip.id === edit.id ? tripAfter(group, trip, edit) : trip));
    return isSame(trips, group.trips) ? {} : { group: { ...group, trips } };
  },
});

export const deleteTrip = command({
  label: 'Delete a trip',
  target: 'group',
  path: '/groups/:id/trips/delete',
  schema: tripChoiceSchema,
  who: groupAdmin,
  apply: ({ group }, { id }) =>
    tripIn(group, id) ? { group: { ...group, trips: group.trips?.filter((trip) => trip.id !== id) } } : {},
});
