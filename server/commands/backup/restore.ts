import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { newEpoch } from '../../db/migrations';
import { type DatabaseLocation, sqliteFile } from '../../db/open';
import type { Db, Tables } from '../../db/tables';
import { ensureFile, withDatabase } from '../opening';
import { copyRows, DATA_TABLES } from './copy';
import { copyPostgres, copySqlite, fileTime, withDraft, withMigrated, withSqlite } from './files';
import { revokeAgain } from './revocations';

const UNREADABLE =
  'The database that it replaced was damaged, so some passwords, sign-ins, links, deleted accounts and removed courses may be back as they were in the backup.';

const isDamage = (error: unknown): boolean => /^SQLITE_(NOTADB|CORRUPT)/.test(Object(error).code);

function isWholeBackup(file: string): boolean {
  try {
    return withSqlite(file, (sqlite) => {
      const ours = sqlite.prepare(`select 1 from pragma_table_info('meta') where name = 'epoch'`).get();
      return !!ours && sqlite.pragma('integrity_check(1)', { simple: true }) === 'ok';
    });
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** A new epoch makes every phone pull afresh, and send again what the backup lacks. */
const renewEpoch = (db: Db) => db.updateTable('meta').set({ epoch: newEpoch() }).execute();

/** SQLite leaves WAL mode only when nobody else has the file open, and folds the log in as it does. */
function ensureUnused(file: string): void {
  try {
    withSqlite(file, (sqlite) => sqlite.pragma('journal_mode = DELETE'));
  } catch (cause) {
    if (isDamage(cause)) return;
    if (Object(cause).code !== 'SQLITE_BUSY') throw cause;
    throw new Error('The server is running on this database. Stop it, then restore.', { cause });
  }
}

/** Gives false if the file was too damaged to tell all that it had revoked. */
async function revokeAsIn(file: string, backup: Db): Promise<boolean> {
  const replaced = new Kysely<Tables>({ dialect: new SqliteDialect({ database: new Database(file) }) });
  try {
    await revokeAgain(replaced, backup);
    return true;
  } catch (error) {
    if (isDamage(error) || /no such table/.test(Object(error).message)) return false;
    throw error;
  } finally {
    await replaced.destroy();
  }
}

/** Works on whole files, so that it also replaces a database that is damaged or too new to open. */
async function replaceSqlite(file: string, draft: string, keptFile: string): Promise<string | void> {
  if (existsSync(file)) ensureUnused(file);
  const wasReadable = await withMigrated(draft, async (backup) => {
    await renewEpoch(backup);
    return !existsSync(file) || revokeAsIn(file, backup);
  });
  // A damaged file's log goes with it: left behind, it would be played into the restored file.
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) renameSync(file + suffix, keptFile + suffix);
  }
  renameSync(draft, file);
  if (!wasReadable) return UNREADABLE;
}

/** One transaction: running servers read the old data until it commits, and their writes wait for it. */
function replacePostgres(db: Db, backup: Db, keptFile: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`lock table ${sql.join(DATA_TABLES.map((table) => sql.table(table)))} in exclusive mode`.execute(
      trx,
    );
    if (await trx.selectFrom('scopes').select('id').limit(1).executeTakeFirst())
      await copyPostgres(trx, keptFile);
    await revokeAgain(trx, backup);
    for (const table of DATA_TABLES.toReversed()) await trx.deleteFrom(table).execute();
    await copyRows(backup, trx);
    await renewEpoch(trx);
  });
}

export async function restore(location: DatabaseLocation, file: string): Promise<string> {
  ensureFile(file);
  if (!isWholeBackup(file)) throw new Error(`${file} is not a backup, or is damaged. Nothing was changed.`);
  const { dataDir, databaseUrl } = location;
  const keptFile = join(dataDir, `before-restore-${fileTime(Date.now())}.sqlite`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const warning = await withDraft(dataDir, async (draft) => {
    await copySqlite(file, draft);
    if (!databaseUrl) return replaceSqlite(sqliteFile(dataDir), draft, keptFile);
    return withMigrated(draft, (backup) =>
      withDatabase(location, (db) => replacePostgres(db, backup, keptFile)),
    );
  });
  const kept = existsSync(keptFile) && `What it replaced is kept in ${keptFile}.`;
  return [`Restored ${file}.`, warning, kept].filter(Boolean).join(' ');
}
