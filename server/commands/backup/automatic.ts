import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { millisecondsInDay } from 'date-fns/constants';
import { iso } from '@/contract/stamps';
import type { Context } from '../../context';
import { type DatabaseLocation, sqliteFile } from '../../db/open';
import { ensureRoom } from '../../health';
import { copyPostgres, copySqlite, DRAFT_PREFIX, fileTime } from './files';

/** How many of each kind are kept. */
const KEPT = { daily: 7, 'before-upgrade': 3 };

type Kind = keyof typeof KEPT;

export const backupFolder = ({ dataDir }: DatabaseLocation): string => join(dataDir, 'backups');

/** Oldest first. A file that the operator named is never among them. */
function backupsIn(folder: string, kind: Kind): string[] {
  const names = readdirSync(folder).filter((name) => new RegExp(`^${kind}-[\\d.TZ-]+\\.sqlite$`).test(name));
  return names.sort().map((name) => join(folder, name));
}

/** Left by a process that was killed in the middle of a backup. */
function abandonedDrafts(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.startsWith(DRAFT_PREFIX))
    .map((name) => join(folder, name))
    .filter(
      (draft) =>
        Date.now() - (statSync(draft, { throwIfNoEntry: false })?.mtimeMs ?? Infinity) > millisecondsInDay,
    );
}

async function backUpAs(
  kind: Kind,
  time: string,
  location: DatabaseLocation,
  { db }: Context,
): Promise<void> {
  const folder = backupFolder(location);
  const file = join(folder, `${kind}-${time}.sqlite`);
  if (existsSync(file)) return;
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  for (const draft of abandonedDrafts(folder)) await rm(draft, { recursive: true, force: true });

  // A backup must not take the room that scores need.
  const alike = location.databaseUrl ? backupsIn(folder, 'daily').at(-1) : sqliteFile(location.dataDir);
  await ensureRoom(folder, alike ? 2 * statSync(alike).size : 0);
  await (location.databaseUrl ? copyPostgres(db, file) : copySqlite(sqliteFile(location.dataDir), file));
  for (const old of backupsIn(folder, kind).slice(0, -KEPT[kind])) await rm(old, { force: true });
}

/** Does nothing if today, in UTC, already has its backup. */
export function backUpDaily(location: DatabaseLocation, context: Context): Promise<void> {
  return backUpAs('daily', iso(context.now()).slice(0, 10), location, context);
}

export function backUpBeforeUpgrade(location: DatabaseLocation, context: Context): Promise<void> {
  return backUpAs('before-upgrade', fileTime(context.now()), location, context).catch((cause: Error) => {
    throw new Error(`it needs upgrading, and could not first be backed up in DATA_DIR. ${cause.message}`, {
      cause,
    });
  });
}
