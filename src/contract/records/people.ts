import type { HandicapRules } from '@/golf/league/groupIndex';
import type { SeasonRules } from '@/golf/stats/seasonRace';
import type { TripRules } from '@/golf/trip/types';
import type * as golf from '@/golf/types';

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
