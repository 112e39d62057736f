import type { Course } from './courses';
import type { Entry } from './entries';
import type { Group, Profile } from './people';
import type { Round } from './rounds';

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
