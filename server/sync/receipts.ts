import type { Session } from '../auth/sessions';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Position } from './cursor';

export const RECEIPTS_PER_QUERY = 200;
const END_OF_TIME = '9999';

/** A reader gets others' receipts that are shared beyond this time. The holder of a link gets none. */
export const sharedBeyond = (now: string, roundIds?: string[]): string => (roundIds ? END_OF_TIME : now);

const changesBetween = (db: Db, scopeId: string, after: number, upTo: number) =>
  db
    .selectFrom('journal')
    .where('scope_id', '=', scopeId)
    .where('version', '>', after)
    .where('version', '<=', upTo);

export const selectReceipts = prepared(
  (db, scopeId: string, after: number, upTo: number, beyond: string, authorId: string) =>
    changesBetween(db, scopeId, after, upTo)
      .select(['id', 'version', 'sealed'])
      .where((row) => row('shared_until', '>', beyond).or('author_id', '=', authorId))
      .orderBy('version')
      .limit(RECEIPTS_PER_QUERY),
);

const selectAuthors = prepared((db, scopeId: string, after: number, upTo: number, beyond: string) =>
  changesBetween(db, scopeId, after, upTo).select('author_id').where('shared_until', '<=', beyond),
);

/** Those who, between two positions, get a receipt that readers like this one do not. */
export async function authorsOfOwnReceipts(
  db: Db,
  from: Position,
  to: Position,
  now: string,
  { roundIds }: Session,
): Promise<Set<string>> {
  const rows = await selectAuthors(db, to.scopeId, from.version, to.version, sharedBeyond(now, roundIds));
  return new Set(rows.flatMap(({ author_id }) => author_id ?? []));
}
