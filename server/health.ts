import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import type { Db } from './db/tables';

const LEAST_FREE_BYTES = 10 * 2 ** 20;
/** More than a hole's scores take, so that the probe fails no later than they do. */
const PROBE_BYTES = 48_000;
const PROBE_EVERY_MS = 1000;

/** Fails as a write to a full disk does. */
export async function ensureRoom(folder: string, bytes = 0): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize >= bytes + LEAST_FREE_BYTES) return;
  throw Object.assign(new Error(`There is too little room on the disk of ${folder}.`), { code: 'ENOSPC' });
}

async function probe(db: Db, databaseFolder?: string): Promise<void> {
  // SQLite reuses its log, so for a while it still takes writes on a disk that is full.
  if (databaseFolder) await ensureRoom(databaseFolder);
  await db
    .insertInto('disk_probes')
    .values({ filler: randomBytes(PROBE_BYTES).toString('base64') })
    .execute();
  await db.deleteFrom('disk_probes').execute();
}

/** Throws unless a score could be stored. Anyone may ask, so a probe that passes stands for a second. */
export function healthCheck(db: Db, databaseFolder?: string): () => Promise<void> {
  let last: { at: number; outcome: Promise<void> } | undefined;
  return async () => {
    await db.selectFrom('meta').select('epoch').execute();
    const at = performance.now();
    if (!last || at - last.at >= PROBE_EVERY_MS) last = { at, outcome: probe(db, databaseFolder) };
    await last.outcome.catch((error: unknown) => {
      last = undefined;
      throw error;
    });
  };
}
