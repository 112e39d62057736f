import type { Kysely } from 'kysely';
import type { WeatherSymbol } from '@/contract/records';

/** A `record` is JSON text in the contract's shape. Times are ISO 8601 in UTC, so they sort as text. */
export interface Tables {
  /** One row. A restore renews the epoch, which makes every phone pull afresh. */
  meta: { schema_version: number; epoch: string };
  /** A counter and lock for each group, user and course. `tag` is that of its latest commit. */
  scopes: { id: string; version: number; tag: string };
  /** A random tag for each write to a scope, by which a cursor from a lost history is known. */
  commits: { scope_id: string; version: number; tag: string };
  users: {
    id: string;
    email: string | null;
    password_hash: string | null;
    apple_id: string | null;
    version: number;
    record: string;
  };
  sessions: { token_hash: string; user_id: string; created_at: string };
  sign_in_attempts: { key: string; count: number; expires_at: string };
  /** The scopes that a user reads, their own included. A group that they left stays, inactive. */
  memberships: { user_id: string; scope_id: string; active: 0 | 1 };
  applied_changes: { user_id: string; key: string };
  groups: { id: string; version: number; record: string };
  invites: { code: string; group_id: string };
  courses: { id: string; record: string };
  /** Folded name and town: `words` keeps the spaces, `letters` has only the one between the two. */
  course_names: { id: string; words: string; letters: string };
  /** A null record is a tombstone. Sync carries a round's entries until `entries_until`. */
  rounds: { id: string; scope_id: string; version: number; entries_until: string; record: string | null };
  entries: { round_id: string; id: string; version: number; record: string };
  forecasts: {
    course_id: string;
    time: string;
    temp_c: number;
    precip_prob: number | null;
    symbol: WeatherSymbol;
  };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
