import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import type { DatabaseLocation } from '../../db/open';
import { existingSqliteFile, withDatabase } from '../opening';
import { copyPostgres, copySqlite } from './files';

export async function backUp(location: DatabaseLocation, file: string): Promise<string> {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (location.databaseUrl) {
    await withDatabase(location, (db) => copyPostgres(db, file));
  } else {
    await copySqlite(existingSqliteFile(location.dataDir), file);
  }
  return `Backed up to ${file}.`;
}
