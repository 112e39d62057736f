import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { indexCourses, indexRounds, upgradeRecords } from './backfills';
import { type Db, isPostgres } from './tables';

type Step = string | ((db: Db) => Promise<void>);

/** Each list runs once, on SQLite and PostgreSQL alike. Add to the end, and never change a released one. */
const MIGRATIONS: Step[][] = [
  [
    'create table scopes (id text primary key, version integer not null, tag text not null)',
    `create table commits (
      scope_id text not null, version integer not null, tag text not null, primary key (scope_id, version))`,
    `create table users (
      id text primary key, email text unique, password_hash text, apple_id text unique,
      version integer not null, record text not null)`,
    `create table sessions (
      token_hash text primary key, user_id text not null references users on delete cascade,
      created_at text not null)`,
    'create index sessions_by_user on sessions (user_id)',
    'create table sign_in_attempts (key text primary key, count integer not null, expires_at text not null)',
    'create index sign_in_attempts_by_expiry on sign_in_attempts (expires_at)',
    `create table memberships (
      user_id text not null references users on delete cascade, scope_id text not null,
      active integer not null, primary key (user_id, scope_id))`,
    `create table applied_changes (
      user_id text not null references users on delete cascade, key text not null,
      primary key (user_id, key))`,
    'create table "groups" (id text primary key, version integer not null, record text not null)',
    'create table invites (code text primary key, group_id text not null unique)',
    'create table courses (id text primary key, record text not null)',
    'create table course_names (id text primary key, words text not null, letters text not null)',
    `create table rounds (
      id text primary key, scope_id text not null, version integer not null,
      entries_until text not null, record text)`,
    'create index rounds_by_version on rounds (scope_id, version)',
    'create index rounds_by_activity on rounds (scope_id, entries_until, id)',
    `create table entries (
      round_id text not null, id text not null, version integer not null, record text not null,
      primary key (round_id, id))`,
    'create index entries_by_version on entries (round_id, version)',
    `create table forecasts (
      course_id text not null, time text not null, temp_c double precision not null,
      precip_prob double precision, symbol text not null, primary key (course_id, time))`,
  ],
  [
    'alter table users add column password_set_at text',
    'alter table sessions add column used_at text',
    'alter table sign_in_attempts add column account text',
    'create index sign_in_attempts_by_account on sign_in_attempts (account)',
    `create table known_devices (
      user_id text not null references users on delete cascade, key_hash text not null,
      signed_in_at text not null, primary key (user_id, key_hash))`,
    `create table password_resets (
      token_hash text primary key, user_id text not null references users on delete cascade,
      expires_at text not null)`,
    'alter table applied_changes add column applied_at text',
    'create index applied_changes_by_age on applied_changes (applied_at)',
    'create table disk_probes (filler text not null)',
    'alter table courses add column created_by text',
    indexCourses,
    'create index courses_by_author on courses (created_by)',
    'create index course_names_by_length on course_names (length(letters), id, letters, words)',
    'create index course_names_by_initial on course_names (substr(letters, 1, 1), length(letters), id, letters)',
    `create table played_courses (
      scope_id text not null, course_id text not null, letters text not null,
      primary key (scope_id, course_id))`,
    'create index played_courses_by_course on played_courses (course_id)',
    'alter table rounds add column owner_id text',
    'alter table rounds add column tee_time text',
    indexRounds,
    upgradeRecords,
    'alter table rounds add column cards_lapse_at text',
    'create index rounds_with_open_cards on rounds (cards_lapse_at) where cards_lapse_at is not null',
    'create index rounds_by_owner on rounds (owner_id)',
    'create index rounds_by_tee_time on rounds (scope_id, tee_time, id)',
    `create table journal (
      id text primary key, scope_id text not null, follows integer not null, version integer not null,
      place double precision not null, author_id text, shared_until text not null, sealed text not null, undo text)`,
    'create index journal_by_version on journal (scope_id, version)',
    'create index journal_by_age on journal (place)',
    `create table links (
      token_hash text primary key, token text not null, scope_id text not null, target_id text not null,
      foursome_id text, created_at text not null, withdrawn integer not null)`,
    'create index links_by_target on links (target_id)',
    'alter table forecasts add column loaded_at text',
    'create table seal_keys (key text primary key)',
    `create table player_updates (
      round_id text not null, player_key text not null, scope_id text not null, version integer not null,
      primary key (round_id, player_key))`,
    'create index player_updates_by_version on player_updates (scope_id, version)',
  ],
];

const MIGRATION_LOCK = 0x601f;

export function newEpoch(): string {
  return randomBytes(4).toString('hex');
}

export interface MigrationOptions {
  /** The schema version to stop at. */
  version?: number;
  /** Sees the database as an older release left it, before anything is changed. */
  beforeUpgrade?: (trx: Db) => Promise<void>;
}

export async function migrate(
  db: Db,
  { version = MIGRATIONS.length, beforeUpgrade }: MigrationOptions = {},
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Processes that start together take turns. On SQLite the transaction itself sees to that.
    if (isPostgres(trx)) {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    }
    await sql`create table if not exists meta (schema_version integer not null, epoch text not null)`.execute(
      trx,
    );
    const meta = await trx.selectFrom('meta').select('schema_version').executeTakeFirst();
    if (!meta) await trx.insertInto('meta').values({ schema_version: 0, epoch: newEpoch() }).execute();
    const applied = meta?.schema_version ?? 0;
    if (applied > MIGRATIONS.length) {
      throw new Error(
        `This database was written by a newer release (its schema is version ${applied}, and this release ` +
          `knows ${MIGRATIONS.length}). Install the newer release, or restore an older backup.`,
      );
    }
    if (applied >= version) return;
    if (applied > 0) await beforeUpgrade?.(trx);
    for (const step of MIGRATIONS.slice(applied, version).flat()) {
      await (typeof step === 'string' ? sql.raw(step).execute(trx) : step(trx));
    }
    await trx.updateTable('meta').set({ schema_version: version }).execute();
  });
}
