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
