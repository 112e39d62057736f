import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';
import { migrate, type MigrationOptions } from './migrations';
import type { Db, Tables } from './tables';

export interface DatabaseLocation {
  dataDir: string;
  /** PostgreSQL, in place of the SQLite file in `dataDir`. */
  databaseUrl?: string;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'golf.sqlite');
}

/** Connects and brings the tables up to date. */
export async function connect(dialect: Dialect, options?: MigrationOptions): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, options);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Loads only the driver that is needed. */
async function dialectFor({ dataDir, databaseUrl }: DatabaseLocation): Promise<Dialect> {
  if (databaseUrl) return (await import('./postgres')).postgresDialect(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // It holds password hashes, and a folder that was already there may be open to all. Its log takes the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return (await import('./sqlite')).sqliteDialect(file);
}

export function openDatabase(location: DatabaseLocation, options?: MigrationOptions): Promise<Db> {
  return dialectFor(location)
    .then((dialect) => connect(dialect, options))
    .catch((cause) => {
      throw new Error(`Cannot open the database: ${cause.message || cause.code}`, { cause });
    });
}
