import type { Course, Entry, Group, Profile, Round } from '../records';
import type { EntryResult } from '../schemas/entries';

/** The records that a command is applied to. One that does not exist is undefined. */
export interface CommandContext {
  actor: Profile;
  /** Milliseconds, on the server's clock or the phone's best guess of it. */
  now: number;
  course?: Course;
  group?: Group;
  round?: Round;
  entries: Entry[];
  /** Any rounds, among them all that the group's indexes of `keysToLookUp` rest on. */
  history?: () => readonly Round[];
}

/** The records that a command changed, and nothing else. */
export interface Effects {
  profile?: Profile;
  course?: Course;
  group?: Group;
  round?: Round;
  deletedRoundId?: string;
  newEntries?: Entry[];
  results?: EntryResult[];
}
