import type { PlayerRef, SyncPage } from './records';

/** Raised whenever an older app would misread a record, or work out a result differently. Release 1.0 is 1. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'golf-protocol';

export const OUTDATED = {
  code: 'outdated',
  message: 'This app needs an update. Your scores are safe on this phone, and are sent once it is updated.',
} as const;

/** From this many players, news never stops: phones gather it, and keep only their own scores' receipts. */
export const LARGE_FIELD = 33;

/** For this long a change that a restore has lost can be handed back. */
export const RECEIPT_DAYS = 30;
export const RECEIPTS_PER_CALL = 5000;

/** A change that the server has made, sealed so that a phone cannot alter it. */
export interface Receipt {
  id: string;
  sealed: string;
}

/** Players of a round as they now stand, sent in place of the round when nothing else in it has changed. */
export interface PlayerUpdate {
  roundId: string;
  refs: PlayerRef[];
}

/** A page for a caller who names the protocol. */
export interface AppSyncPage extends SyncPage {
  receipts?: Receipt[];
  playerUpdates?: PlayerUpdate[];
}
