import type { Contest } from '@/golf/contest';
import type * as golf from '@/golf/types';
import type { PointsTo, RoundSettings } from '../schemas/round';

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
  /** The draw's starting hole, once one is set or guessed on the course. The next round starts from it. */
  drawnStart?: number;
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
