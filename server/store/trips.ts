import type { Group, Round, Trip } from '@/contract/records';
import { tripRoundsAmong, tripIn } from '@/contract/trips';
import type { Db } from '../db/tables';
import { groupsOf } from './groups';
import { loadRound } from './rounds';

/** A trip is kept in its group's record, so it is looked for among the user's groups. */
export async function groupOfTrip(db: Db, userId: string, tripId: string): Promise<Group | undefined> {
  return (await groupsOf(db, userId)).find((group) => tripIn(group, tripId));
}

export async function loadTripRounds(db: Db, trip: Trip): Promise<Round[]> {
  const found: (Round | undefined)[] = [];
  for (const id of trip.roundIds) found.push(await loadRound(db, id));
  return tripRoundsAmong(trip, found);
}
