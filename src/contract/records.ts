import type { Contest } from '@/golf/contest';
import type { TripRules } from '@/golf/trip/types';
import type { HandicapRules } from '@/golf/league/groupIndex';
import type { SeasonRules } from '@/golf/stats/seasonRace';
import type * as golf from '@/golf/types';
import type { PointsTo, RoundSettings } from './schemas/round';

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
  /** An admin's figure, which stands in for the group's own index until it is lifted. */
  fixedIndex?: number;
  /** The tees that they last played from, where these were not the round's. */
  teeName?: string;
}

/** A name-only player whom an account took over, kept so that an admin can undo it. */
export interface Claim {
  guest: UsualPlayer;
  profileId: string;
  at?: string;
  /** By round id: the name's index in each round that was unfinished. */
  indexes?: Record<string, number | null>;
  /** So the member took the name's. */
  hadNoIndex?: true;
}

/** Some of a group's rounds, added up. */
export interface Trip extends TripRules {
  id: string;
  groupId: string;
  name: string;
  /** One that is deleted, void or not yet on the server stays listed, and counts for nothing. */
  roundIds: string[];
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
  /** Of those whom an admin removed. No invite admits them until an admin lets them back. */
  removedIds?: string[];
  /** By the key of each name-only player who was merged into another: that other's. */
  merges?: Record<string, string>;
  /** Those of its latest round that had any. */
  awards?: golf.Award[];
  trips?: Trip[];
  /** Set while it keeps its own handicaps, and null once an admin has turned them down. */
  handicaps?: HandicapRules | null;
  season?: SeasonRules | null;
}

/** Unrated tees have no rating or slope. Tees with no pars or stroke indexes of their own have the course's. */
export interface Tee extends Partial<Omit<golf.Card, 'holes' | 'unrated'>> {
  id: string;
  courseId: string;
  name: string;
  /** Where that is not the course's author. */
  addedBy?: string;
}

export interface Course extends Pick<golf.Card, 'holes' | 'par' | 'strokeIndex'> {
  id: string;
  name: string;
  town: string;
  lat: number | null;
  lon: number | null;
  tees: Tee[];
  createdBy: string;
  /** What is deleted is no longer offered, but stays playable: a group may play it, or have chosen it offline. */
  deleted?: true;
  deletedTees?: Tee[];
}

/** A claimed guest becomes a member but keeps their key, so that scores on their way still land. */
export interface PlayerRef extends golf.Golfer {
  kind: 'member' | 'guest';
  profileId: string | null;
  guestName: string | null;
  confirmed: boolean;
  /** The player changed their own index, so only an admin can confirm it. */
  awaitsAdmin?: true;
  /** A new index of theirs, which came after this one was confirmed. An admin may take it. */
  offeredIndex?: number;
  /** The name-only player whom they now are, after a merge or the deletion of an account. */
  usualKey?: string;
  /** When they were last marked out or back in. The latest mark stands. */
  markedAt?: string;
  /** The admin who added them, if they joined after the round was made. */
  addedBy?: string;
  /** Further keys that they answer to, as when two admins each added them. */
  otherKeys?: string[];
  /** The group's own index for them, if it had one when they were listed. */
  groupIndex?: number;
  /** Whose place they have, and whose season their points go to. */
  substitute?: { forKey: string; pointsTo: PointsTo };
}

/** In or Out. */
export interface Answer {
  playing: boolean;
  at: string;
}

export interface Foursome extends golf.Foursome<PlayerRef> {
  /** When the starting hole was last changed. The latest change stands. */
  startSetAt?: string;
  /** The starting hole that was set, once `startHole` is read from the scores. */
  plannedStart?: number;
}

/**
 * Someone whom a removal from the group took out of an upcoming round, or an edit out of one that had begun. A score
 * for them gives them their place again.
 */
export interface Leaver {
  ref: PlayerRef;
  foursomeId: string;
  startHole: number;
  /** The foursome's player keys, as they were. */
  order: string[];
  /** Those of their team and their foursome, if these went with them. */
  lostKeys?: string[];
}

export interface OutMark {
  playerKey: string;
  out: boolean;
  satOut: number[];
  updatedAt: string;
}

export interface StartMark {
  foursomeId: string;
  startHole: number;
  /** Read from the scores. It gives way to a start that someone sets during play. */
  guessed?: true;
  updatedAt: string;
}

/** What a scorer says of a foursome besides its entries: who is out, and where it began. */
export type Mark = OutMark | StartMark;

/** One that came too long after the end to count by itself. */
export type HeldMark = Mark & { id: string; enteredBy: string };

export interface Round extends RoundSettings, Omit<Contest, keyof RoundSettings> {
  id: string;
  groupId: string | null;
  ownerId: string;
  courseName: string;
  foursomes: Foursome[];
  /** The player keys and id of each foursome since changed: its players and its link may still send their scores. */
  pastFoursomes: string[][];
  leavers?: Leaver[];
  /** By scorer: when they last entered anything on a card that is full and that they have not finished. */
  openCards: Record<string, string>;
  /** The held entries and marks that wait for an admin. */
  heldIds: string[];
  /** Those that an admin turned down. */
  dismissedIds: string[];
  /** Every mark that was held, whatever became of it. */
  heldMarks?: HeldMark[];
  endedAt: string | null;
  /** The final cards of a round that was reopened, since phones may have let its entries go. */
  reopenedWith?: golf.Scores;
  /** By person, of those who were not in the draw. */
  answers?: Record<string, Answer>;
  /** The foursomes by person, before anyone left them for being out. The next round starts from these. */
  firstDraw?: string[][];
  /** By person: the strokes that had been typed for those who have left the draw, for when they are back. */
  strokesOfAbsent?: Record<string, number>;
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
  /** Came after completion and does not count. Accepting it makes another entry, which does. */
  held?: true;
  /** The id of the held entry that this one accepts. */
  accepts?: string;
}

export interface ScoreEntry extends EntryStamp {
  /** The ball's key: the player's, or in a one-ball game the team's. */
  playerKey: string;
  /** Null clears the score. */
  strokes: number | null;
  pickedUp?: true;
}

export interface PickEntry extends EntryStamp {
  foursomeId: string;
  /** Null is a lone Wolf. */
  partnerKey: string | null;
}

export interface AwardEntry extends EntryStamp {
  awardId: string;
  holderKey: string;
  /** False takes it back. */
  given: boolean;
}

/** What a game needs to know of a hole besides its scores. */
export type GameEntry = PickEntry | AwardEntry;

/** Entries never change and are never removed: a correction is a later entry for the same cell. */
export type Entry = ScoreEntry | GameEntry;

export interface Weather {
  tempC: number;
  /** From 0 to 1. */
  precipProb: number | null;
  symbol: WeatherSymbol;
  /** When the server was given it. Release 1.0 did not note that. */
  loadedAt?: string;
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
