import { existsSync } from 'node:fs';
import { type DatabaseLocation, openDatabase, sqliteFile } from '../db/open';
import type { Db } from '../db/tables';

export async function withDatabase<T>(location: DatabaseLocation, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(location).catch((cause) => {
    throw new Error(`Cannot open the database: ${cause.message || cause.code}`, { cause });
  });
  return work(db).finally(() => db.destroy());
}

/** A command run from the wrong folder must not make an empty database there and report success. */
export function withExistingDatabase<T>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<T>,
): Promise<T> {
  if (!location.databaseUrl && !existsSync(sqliteFile(location.dataDir))) {
    throw new Error(
      `There is no database in ${location.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  return withDatabase(location, work);
}
