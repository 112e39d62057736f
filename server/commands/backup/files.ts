import { chmodSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { iso } from '@/contract/stamps';
import { connect } from '../../db/open';
import { sqliteDialect } from '../../db/sqlite';
import type { Db } from '../../db/tables';
import { reading } from '../../store/scopes';
import { copyRows } from './copy';

// A backup is one SQLite file, whichever database it came from.

export const DRAFT_PREFIX = '.draft-';

export const fileTime = (ms: number): string => iso(ms).replaceAll(':', '');

/** Gives `work` a path for a file that is removed afterwards, unless it has been moved. */
export async function withDraft<T>(folder: string, work: (draft: string) => Promise<T>): Promise<T> {
  const scratch = mkdtempSync(join(folder, DRAFT_PREFIX));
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

/** Opens a file as the server would, which brings its tables up to date, or up to `version`. */
export async function withMigrated<T>(
  file: string,
  work: (db: Db) => Promise<T>,
  version?: number,
): Promise<T> {
  const db = await connect(sqliteDialect(file), { version });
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

const PAGES = { perStep: 100, perFlush: 2000 };

/** SQLite waits for the disk at the end, on the server's only thread. So the copy is flushed as it goes, on another. */
async function copyPages(sqlite: Database.Database, draft: string): Promise<void> {
  const file = await open(draft, 'w');
  let unflushed = 0;
  let failure: unknown;
  function progress(): number {
    if (failure) throw failure;
    if (unflushed >= PAGES.perFlush) return 0;
    unflushed += PAGES.perStep;
    if (unflushed >= PAGES.perFlush) {
      file.datasync().then(
        () => (unflushed = 0),
        (error: unknown) => (failure = error),
      );
    }
    return PAGES.perStep;
  }
  await sqlite.backup(draft, { progress }).finally(() => file.close());
}

/** Copies a database as it stands at one moment, a few pages at a time, while others go on writing to it. */
export function copySqlite(source: string, file: string): Promise<void> {
  return writeBackup(file, async (draft) => {
    const sqlite = new Database(source, { fileMustExist: true });
    try {
      // Outside a transaction, every write by another connection would start the copy again.
      sqlite.exec('begin; select 1 from meta');
      await copyPages(sqlite, draft);
    } finally {
      sqlite.close();
    }
  });
}

/** Copies a database as it stands at one moment, or as its transaction sees it, in the schema that it has. */
export async function copyPostgres(db: Db, file: string): Promise<void> {
  if (!db.isTransaction) return reading({ db, now: Date.now }, (snapshot) => copyPostgres(snapshot, file));
  const meta = await db.selectFrom('meta').select('schema_version').executeTakeFirstOrThrow();
  const fill = (copy: Db): Promise<void> => copy.transaction().execute((target) => copyRows(db, target));
  return writeBackup(file, (draft) => withMigrated(draft, fill, meta.schema_version));
}
