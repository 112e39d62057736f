import { setImmediate } from 'node:timers/promises';
import { type Db, isPostgres } from './tables';

const WRITES_PER_COMMIT = 20;

type Work<T = unknown> = (trx: Db) => Promise<T>;

interface Batch {
  works: Work[];
  outcomes: Promise<unknown[]>;
}

const gathering = new WeakMap<Db, Batch>();

/** Gathers for as long as each turn of the event loop brings another write, so a lone one is not kept waiting. */
async function commitTogether(db: Db, works: Work[]): Promise<unknown[]> {
  for (let seen = 0; seen < works.length && works.length < WRITES_PER_COMMIT; await setImmediate()) {
    seen = works.length;
  }
  gathering.delete(db);
  return db.transaction().execute(async (trx) => {
    const outcomes = [];
    for (const work of works) outcomes.push(await work(trx));
    return outcomes;
  });
}

/**
 * Runs `work`, perhaps twice, all or nothing, and resolves once it is on the disk. SQLite waits for the disk on the
 * server's only thread, so writes that arrive together share a commit. If one fails, each is run again alone.
 */
export async function committed<T>(db: Db, work: Work<T>): Promise<T> {
  const alone = (): Promise<T> => db.transaction().execute(work);
  if (isPostgres(db)) return alone();
  const works = gathering.get(db)?.works ?? [];
  const nth = works.push(work) - 1;
  if (nth === 0) gathering.set(db, { works, outcomes: commitTogether(db, works) });
  try {
    return (await gathering.get(db)!.outcomes)[nth] as T;
  } catch (error) {
    if (works.length === 1) throw error;
    return alone();
  }
}
