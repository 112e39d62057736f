import { chmodSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { connect } from '../../db/open';
import { sqliteDialect } from '../../db/sqlite';
import type { Db } from '../../db/tables';
import { copyRows } from './copy';

// A backup is one SQLite file, whichever database it came from.

/** Gives `work` a path for a file that is removed afterwards, unless it has been moved. */
export async function withDraft<T>(folder: string, work: (draft: string) => Promise<T>): Promise<T> {
  const scratch = mkdtempSync(join(folder, '.draft-'));
  return work(join(scratch, 'draft')).finally(() => rmSync(scratch, { recursive: true }));
}

export function withSqlite<T>(file: string, work: (sqlite: Database.Database) => T): T {
  const sqlite = new Database(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Opens a file as the server would, which brings its tables up to date. */
export async function withMigrated<T>(file: string, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await connect(sqliteDialect(file));
  return work(db).finally(() => db.destroy());
}

/** The file appears only once it is whole. It holds password hashes, so only its owner may read it. */
function writeBackup(file: string, write: (draft: string) => Promise<unknown> | unknown): Promise<void> {
  return withDraft(dirname(file), async (draft) => {
    await write(draft);
    withSqlite(draft, (sqlite) => sqlite.pragma('journal_mode = DELETE'));
    chmodSync(draft, 0o600);
    renameSync(draft, file);
  });
}

/** Copies a database as it stands at one moment, while others go on writing to it. */
export function copySqlite(source: string, file: string): Promise<void> {
  return writeBackup(file, (draft) =>
    withSqlite(source, (sqlite) => {
      sqlite.pragma('synchronous = FULL');
      sqlite.prepare('vacuum into ?').run(draft);
    }),
  );
}

export function copyPostgres(snapshot: Db, file: string): Promise<void> {
  return writeBackup(file, (draft) =>
    withMigrated(draft, (db) => db.transaction().execute((target) => copyRows(snapshot, target))),
  );
}
