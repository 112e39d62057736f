import { randomUUID } from 'node:crypto';
import type { Round } from '@/contract/records';
import type { Context } from '../context';
import { isLostRace } from '../db/failures';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { committed } from '../db/transactions';

// A group's scope is its id. The prefixes keep a group from being given someone else's scope.
export const userScope = (userId: string): string => `user:${userId}`;
export const courseScope = (courseId: string): string => `course:${courseId}`;
export const roundScope = (round: Pick<Round, 'groupId' | 'ownerId'>): string =>
  round.groupId ?? userScope(round.ownerId);

export type RecordTable = 'groups' | 'rounds';

/** A transaction, with the counters of the scopes that it has locked. */
export interface Write {
  db: Db;
  now: number;
  /** Against deadlock, a user's scope is locked before any other, and groups in the order of their ids. */
  lock: (scopeId: string) => Promise<void>;
  /** The version for one written row. */
  nextVersion: (scopeId: string) => number;
  versionOf: (scopeId: string) => number;
  /** Tells the journal of a record as it was stored, and as it now is. */
  noteSaved?: (table: RecordTable, id: string, before: object | undefined, after: object | undefined) => void;
}

const lockCounter = prepared((db, id: string) =>
  db
    .insertInto('scopes')
    .values({ id, version: 0, tag: '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returning('version'),
);
const setCounter = prepared((db, id: string, version: number, tag: string) =>
  db.updateTable('scopes').set({ version, tag }).where('id', '=', id),
);
const addCommit = prepared((db, scope_id: string, version: number, tag: string) =>
  db.insertInto('commits').values({ scope_id, version, tag }),
);

/** Gives the outcome, and the scopes whose readers may have news. */
async function runLocked<T>(db: Db, now: number, scopeIds: string[], work: Work<T>): Promise<[T, string[]]> {
  const locked = new Map<string, number>();
  const raised = new Map<string, number>();
  const write: Write = {
    db,
    now,
    async lock(scopeId) {
      locked.set(scopeId, (await lockCounter(db, scopeId))[0].version);
    },
    versionOf(scopeId) {
      const version = raised.get(scopeId) ?? locked.get(scopeId);
      if (version === undefined) throw new Error(`Scope ${scopeId} was written without its lock.`);
      return version;
    },
    nextVersion(scopeId) {
      raised.set(scopeId, write.versionOf(scopeId) + 1);
      return write.versionOf(scopeId);
    },
  };
  for (const scopeId of scopeIds) await write.lock(scopeId);
  const outcome = await work(write);
  for (const [scopeId, version] of raised) {
    const tag = randomUUID().slice(0, 8);
    await setCounter(db, scopeId, version, tag);
    await addCommit(db, scopeId, version, tag);
  }
  // Joining a group only locks the user's own scope, yet their waiting phones must hear of it.
  return [outcome, raised.size > 0 ? [...locked.keys()] : []];
}

type Work<T> = (write: Write) => Promise<T>;

const TRIES = 3;

/**
 * Runs `work` in one transaction whose first statements lock the scopes' counters. Versions therefore
 * commit in order, and a reader who has seen a counter has missed nothing below it.
 */
export async function writing<T>({ db, now, news }: Context, scopeIds: string[], work: Work<T>): Promise<T> {
  for (let tried = 1; ; tried++) {
    try {
      const [outcome, touched] = await committed(db, (trx) => runLocked(trx, now(), scopeIds, work));
      news?.announce(touched);
      return outcome;
    } catch (error) {
      if (tried === TRIES || !isLostRace(error)) throw error;
    }
  }
}

/** Runs `work` on the database as it stands at one moment. */
export function reading<T>({ db }: Context, work: (db: Db) => Promise<T>): Promise<T> {
  return db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work);
}
