import { existsSync, statSync } from 'node:fs';
import { type DatabaseLocation, openDatabase, sqliteFile } from '../db/open';
import type { Db } from '../db/tables';

export function ensureFile(file: string): void {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${file}.`);
}

/** An older release's database is backed up before it is migrated. */
export function openWithBackup(location: DatabaseLocation): Promise<Db> {
  async function beforeUpgrade(db: Db): Promise<void> {
    const { backUpBeforeUpgrade } = await import('./backup/automatic');
    await backUpBeforeUpgrade(location, { db, now: Date.now });
  }
  return openDatabase(location, { beforeUpgrade });
}

export async function withDatabase<T>(location: DatabaseLocation, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openWithBackup(location);
  return work(db).finally(() => db.destroy());
}

/** A command run from the wrong folder must not make an empty database there and report success. */
export function existingSqliteFile(dataDir: string): string {
  if (existsSync(sqliteFile(dataDir))) return sqliteFile(dataDir);
  throw new Error(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
}

export function withExistingDatabase<T>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  if (!location.databaseUrl) existingSqliteFile(location.dataDir);
  return withDatabase(location, work);
}
