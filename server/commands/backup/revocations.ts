import { sql } from 'kysely';
import type { Course } from '@/contract/records';
import { deleteAccount } from '../../changes/account';
import { recordsOf } from '../../db/prepared';
import type { Db, Tables } from '../../db/tables';
import { loadCourse, saveCourse } from '../../store/courses';
import { type LinkRow, saveLinks } from '../../store/links';
import { userScope } from '../../store/scopes';

type Row = Record<string, string>;

/** The secrets that can be withdrawn: each one's table, the column that names it, and the scope that it opens. */
const REVOCABLE: [table: keyof Tables, key: string, scopeOf: (row: Row) => string][] = [
  ['sessions', 'token_hash', (row) => userScope(row.user_id)],
  ['password_resets', 'token_hash', (row) => userScope(row.user_id)],
  ['invites', 'code', (row) => row.group_id],
];

/** A scope outlives its user or group, so it tells what a database has deleted from what it never had. */
async function scopesIn(db: Db): Promise<Set<string>> {
  const rows = await db.selectFrom('scopes').select('id').where('version', '>', 0).execute();
  return new Set(rows.map(({ id }) => id));
}

/** The database may be another release's, which need not have the table. */
async function rowsOf<Each = Row>(db: Db, table: keyof Tables): Promise<Each[]> {
  const exists = (await db.introspection.getTables()).some(({ name }) => name === table);
  return exists ? (await sql<Each>`select * from ${sql.table(table)}`.execute(db)).rows : [];
}

async function withdrawAgain(
  replaced: Db,
  backup: Db,
  [table, key, scopeOf]: (typeof REVOCABLE)[number],
): Promise<void> {
  const known = await scopesIn(replaced);
  const standing = new Set((await rowsOf(replaced, table)).map((row) => row[key]));
  for (const row of await rowsOf(backup, table)) {
    if (standing.has(row[key]) || !known.has(scopeOf(row))) continue;
    await backup.deleteFrom(table).where(sql.ref(key), '=', row[key]).execute();
  }
}

async function keepLaterPasswords(replaced: Db, backup: Db): Promise<void> {
  const users = await replaced.selectFrom('users').selectAll().execute();
  for (const { id, password_hash, password_set_at = null } of users) {
    await backup
      .updateTable('users')
      .set({ password_hash, password_set_at })
      .where('id', '=', id)
      .where(sql`coalesce(password_set_at, '')`, '<=', password_set_at ?? '')
      .execute();
  }
}

/** A backup may be older than the key that sealed the phones' receipts. */
async function keepSealKeys(replaced: Db, backup: Db): Promise<void> {
  for (const { key } of await rowsOf(replaced, 'seal_keys')) {
    await backup
      .insertInto('seal_keys')
      .values({ key })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Codes printed since the backup still work, and withdrawn ones still do not. */
async function keepLinks(replaced: Db, backup: Db): Promise<void> {
  await saveLinks(backup, await rowsOf<LinkRow>(replaced, 'links'));
}

async function deleteAccountsAgain(replaced: Db, backup: Db): Promise<void> {
  const scopes = await scopesIn(replaced);
  for (const { id } of await replaced.selectFrom('users').select('id').execute())
    scopes.delete(userScope(id));
  const prefix = userScope('');
  for (const id of [...scopes].filter((scope) => scope.startsWith(prefix))) {
    // Noted even where the backup is older than the account, in case a later backup is restored next.
    await backup
      .insertInto('scopes')
      .values({ id, version: 1, tag: '' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await deleteAccount({ db: backup, now: Date.now }, id.slice(prefix.length));
  }
}

/** Also where the backup is older than the course, or a phone or a later backup would bring it back. */
async function removeCoursesAgain(replaced: Db, backup: Db): Promise<void> {
  const removed = replaced.selectFrom('courses').select('record').where('record', 'like', '%"deleted":true%');
  for (const course of recordsOf<Course>(await removed.execute())) {
    if (!(await loadCourse(backup, course.id))?.deleted) await saveCourse(backup, course);
  }
}

/**
 * Takes from a copy of a backup what the database it replaces had taken away. Does all that it can
 * before it throws, since a damaged database may still be readable in part.
 */
export async function revokeAgain(replaced: Db, backup: Db): Promise<void> {
  const steps = [
    ...REVOCABLE.map((secrets) => () => withdrawAgain(replaced, backup, secrets)),
    () => keepLaterPasswords(replaced, backup),
    () => keepLinks(replaced, backup),
    () => keepSealKeys(replaced, backup),
    () => deleteAccountsAgain(replaced, backup),
    () => removeCoursesAgain(replaced, backup),
  ];
  const failures: unknown[] = [];
  for (const step of steps) await step().catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
