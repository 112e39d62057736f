import { type Kysely, PostgresAdapter } from 'kysely';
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
    /** Null for the password that the account was made with. */
    password_set_at: string | null;
    apple_id: string | null;
    version: number;
    record: string;
  };
  /** `used_at` is right to within a day. */
  sessions: { token_hash: string; user_id: string; created_at: string; used_at: string | null };
  /** `account` gathers the guesses at one account: strangers' under one value, its own devices' under another. */
  sign_in_attempts: { key: string; account: string | null; count: number; expires_at: string };
  /** The phones that have signed in to an account, which strangers' guesses cannot lock out. */
  known_devices: { user_id: string; key_hash: string; signed_in_at: string };
  password_resets: { token_hash: string; user_id: string; expires_at: string };
  /** The scopes that a user reads, their own included. A group that they left stays, inactive. */
  memberships: { user_id: string; scope_id: string; active: 0 | 1 };
  applied_changes: { user_id: string; key: string; applied_at: string | null };
  /** Written and emptied by the health check. */
  disk_probes: { filler: string };
  groups: { id: string; version: number; record: string };
  invites: { code: string; group_id: string };
  /** Scoring links, and with no foursome watch links. A withdrawn one stays, so that no restore revives it. */
  links: {
    token_hash: string;
    token: string;
    scope_id: string;
    target_id: string;
    foursome_id: string | null;
    created_at: string;
    withdrawn: 0 | 1;
  };
  courses: { id: string; created_by: string | null; record: string };
  /** Folded name and town: `words` keeps the spaces, `letters` has only the one between the two. */
  course_names: { id: string; words: string; letters: string };
  /** The courses of a scope's rounds. `letters` is from the first of them, and outlasts a change of name. */
  played_courses: { scope_id: string; course_id: string; letters: string };
  /** A tombstone has no record or tee time. Sync carries a round's entries until `entries_until`. */
  rounds: {
    id: string;
    scope_id: string;
    owner_id: string | null;
    tee_time: string | null;
    version: number;
    entries_until: string;
    /** When its last open card closes by itself. */
    cards_lapse_at: string | null;
    record: string | null;
  };
  entries: { round_id: string; id: string; version: number; record: string };
  /** Players who have changed since their round's own `version`. */
  player_updates: { round_id: string; player_key: string; scope_id: string; version: number };
  /** Recent changes, each of which took its scope from `follows` to `version`. See `server/journal`. */
  journal: {
    id: string;
    scope_id: string;
    follows: number;
    version: number;
    place: number;
    author_id: string | null;
    shared_until: string;
    sealed: string;
    undo: string | null;
  };
  seal_keys: { key: string };
  forecasts: {
    course_id: string;
    time: string;
    loaded_at?: string | null;
    temp_c: number;
    precip_prob: number | null;
    symbol: WeatherSymbol;
  };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;
