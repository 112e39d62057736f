import type { Card, Contest, Golfer, Lineup, Scores } from '@/golf/types';

export interface Profile {
  id: string;
  displayName: string;
  handicapIndex: number | null;
  createdAt: string;
}

/** Someone a group plays with. A member's key is their profile id. */
export interface UsualPlayer {
  playerKey: string;
  kind: 'member' | 'guest';
  name: string;
  /** The latest known: from the player's profile, or as an admin last set it. */
  handicapIndex: number | null;
}

/** A name-only player whom an account took over, kept so that an admin can undo it. */
export interface Claim {
  guest: UsualPlayer;
  profileId: string;
}

export interface Group {
  id: string;
  name: string;
  adminIds: string[];
  memberIds: string[];
  seasonYear: number;
  /** Past members stay listed, since a round made offline may name them; `memberIds` says who is in. */
  players: UsualPlayer[];
  claims: Claim[];
  /** Of members who deleted their accounts, and whom a round made offline may still name. */
  deletedIds?: string[];
}

export interface Tee {
  id: string;
  courseId: string;
  name: string;
  rating: number;
  slope: number;
}

export interface Course extends Pick<Card, 'holes' | 'par' | 'strokeIndex'> {
  id: string;
  name: string;
  town: string;
  lat: number | null;
  lon: number | null;
  tees: Tee[];
  createdBy: string;
}

/** A claimed guest becomes a member but keeps their key, so that scores on their way still land. */
export interface PlayerRef extends Golfer {
  kind: 'member' | 'guest';
  profileId: string | null;
  guestName: string | null;
  confirmed: boolean;
  /** The player changed their own index, so only an admin can confirm it. */
  awaitsAdmin?: true;
}

export interface Foursome extends Lineup {
  playerRefs: PlayerRef[];
}

export interface ResultRow {
  playerKey: string;
  gross: number | null;
  net: number | null;
  points: number;
  rank: number | null;
}

/** Holds the final cards too, so that a completed round is whole without its entries. */
export interface Result {
  rows: ResultRow[];
  winners: string[];
  scores: Scores;
}

export interface Round extends Contest {
  id: string;
  groupId: string | null;
  ownerId: string;
  name: string;
  teeTime: string;
  teeIntervalMinutes: number;
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  foursomes: Foursome[];
  /** Player keys of foursomes since changed: former mates may still send each other's scores. */
  pastLineups: string[][];
  /** Entries that came after completion and wait for an admin. */
  heldIds: string[];
  endedAt: string | null;
  result: Result | null;
}

interface EntryStamp {
  id: string;
  roundId: string;
  hole: number;
  enteredBy: string;
  /** Tells one account's phones apart. */
  deviceId?: string;
  /** Orders the entries of a cell: the latest stands. */
  updatedAt: string;
  /** The stamp as sent, where it lay in the future and the server lowered it. */
  claimedAt?: string;
  /** When "Par for the rest" filled this in. Its `updatedAt` is early, so that any number beats it. */
  filledAt?: string;
  /** Came after completion and does not count. */
  setAside?: true;
}

export interface ScoreEntry extends EntryStamp {
  playerKey: string;
  /** Null clears the score. */
  strokes: number | null;
}

export interface PickEntry extends EntryStamp {
  foursomeId: string;
  /** Null is a lone Wolf. */
  partnerKey: string | null;
}

/** Entries never change and are never removed: a correction is a later entry for the same cell. */
export type Entry = ScoreEntry | PickEntry;

export interface Weather {
  tempC: number;
  /** From 0 to 1. */
  precipProb: number | null;
  symbol: WeatherSymbol;
}

export const WEATHER_SYMBOLS = [
  'sun',
  'partly-cloudy',
  'cloud',
  'rain',
  'storm',
  'snow',
  'fog',
  'wind',
] as const;
export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number];

export type Forecast =
  ({ status: 'available' } & Weather) | { status: 'not_available_yet' } | { status: 'no_data' };

export interface SyncChanges {
  profile?: Profile;
  groups: Group[];
  /** Those that this page's rounds are played on, and the one just written. */
  courses: Course[];
  rounds: Round[];
  /** May come a page before their round. Left out for a round long completed with nothing held. */
  entries: Entry[];
  deletedRoundIds: string[];
}

export interface SyncPage {
  cursor: string;
  hasMore: boolean;
  serverTime: string;
  changes: SyncChanges;
  /** Every group that the user is in. Sent whenever the cursor moves. */
  groupIds?: string[];
  /** The database was restored: this is the first page of a fresh pull. */
  reset?: true;
  /** With `reset`: the groups, and the user's own id, in which the cursor saw changes that are now lost. */
  lostIds?: string[];
}
