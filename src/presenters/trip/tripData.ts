import type { Group, Round, Trip } from '@/contract/records';
import { tripRoundsAmong, tripIn, tripPlayers } from '@/contract/trips';
import { buildTripBoard, type TripBoard } from '@/golf/trip';
import type { TripRound } from '@/golf/trip/types';
import type { View } from '@/services/store/view';
import { leaderboardOf, roundData } from '../roundData';

export interface TripData {
  trip: Trip;
  /** Those that count, oldest first. */
  rounds: TripRound<Round>[];
  board: TripBoard;
}

export const groupWithTrip = (groups: View['groups'], tripId: string | undefined): Group | undefined =>
  Object.values(groups).find((group) => tripIn(group, tripId));

export const roundsOfTrip = (rounds: View['rounds'], trip: Trip): Round[] =>
  tripRoundsAmong(
    trip,
    trip.roundIds.map((id) => rounds[id]),
  );

/** A new score works out only its own round again. */
export function tripData(view: View, trip: Trip): TripData {
  const rounds = roundsOfTrip(view.rounds, trip).map((round): TripRound<Round> => {
    const data = roundData(view, round.id)!;
    return { round, boardOf: (game) => leaderboardOf(data, game), players: tripPlayers(trip, round) };
  });
  return { trip, rounds, board: buildTripBoard(trip, rounds) };
}
