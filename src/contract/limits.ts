import { millisecondsInWeek } from 'date-fns/constants';

export const LIMITS = {
  batchItems: 3000,
  entriesPerRound: 50_000,
  playersPerRound: 288,
  playersPerGroup: 1000,
  mergesPerGroup: 2000,
  groupsPerUser: 100,
  roundsPerUser: 10_000,
  coursesPerUser: 5000,
  /** From its author; from each other person; and from everyone together. Deleted tees count. */
  teesPerCourse: 20,
  teesOnOthersCourse: 10,
  teesFromEveryone: 200,
  tripsPerGroup: 50,
  roundsPerTrip: 50,
  playersPerTeam: 144,
  teamName: 40,
  sideGames: 8,
  awards: 20,
  awardName: 30,
  stakeCents: 1_000_000,
  paidPlaces: 20,
  soloGuests: 3,
  guestName: 20,
  displayName: 40,
  name: 80,
  email: 254,
  minPassword: 8,
  maxPassword: 200,
  housePoints: 100,
  teeIntervalMinutes: 60,
  handicapCards: 40,
  bestRounds: 999,
  forecastDays: 10,
} as const;

/** For how long after a completed round last changed its entries are still sent to phones. */
export const ENTRIES_SENT_FOR_MS = millisecondsInWeek;
