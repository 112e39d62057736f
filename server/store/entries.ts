import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { appended, scoresOf } from '@/contract/cells';
import type { Entry, Round } from '@/contract/records';
import type { Scores } from '@/golf/types';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { roundScope, type Write } from './scopes';

const ENTRIES_PER_INSERT = 100;
/** Six hundred rounds of twenty players, part played. */
const ENTRIES_KEPT = 150_000;

/** A round's entries as of one commit to its scope. */
interface Kept {
  version: number;
  tag: string;
  entries: Entry[];
}

const keptByRound = new LRUCache<string, Kept>({
  maxSize: ENTRIES_KEPT,
  sizeCalculation: ({ entries }) => entries.length + 1,
  ttl: millisecondsInHour,
  ttlAutopurge: true,
});

/** As one text, since a large round has thousands and a row costs more than its parsing. */
function recordsSince(db: Db, roundId: string, version: number) {
  const entries = db.selectFrom('entries').select('record').where('round_id', '=', roundId);
  return db
    .selectFrom(entries.where('version', '>', version).orderBy('version').as('added'))
    .select(sql<string>`'[' || coalesce(string_agg(record, ','), '') || ']'`.as('records'));
}

const selectRecords = prepared(recordsSince);

export async function entriesAsJson(db: Db, roundId: string): Promise<string> {
  return (await selectRecords(db, roundId, 0))[0].records;
}

/** One statement, so that its parts agree even outside a transaction. */
const selectSince = prepared((db, roundId: string, version: number) => {
  const entries = db.selectFrom('entries').where('round_id', '=', roundId);
  return db
    .selectFrom('rounds')
    .innerJoin('scopes', 'scopes.id', 'rounds.scope_id')
    .where('rounds.id', '=', roundId)
    .select((row) => [
      'scopes.version',
      'scopes.tag',
      row
        .selectFrom('commits')
        .select('commits.tag')
        .whereRef('commits.scope_id', '=', 'scopes.id')
        .where('commits.version', '=', version)
        .as('tagThen'),
      entries.select(sql<number>`cast(count(*) as integer)`.as('count')).as('count'),
      entries.select(({ fn }) => fn.max('version').as('last')).as('lastVersion'),
      recordsSince(db, roundId, version).$asScalar().as('records'),
    ]);
});

/**
 * Reads only what is new to this process. What it kept still holds if the commit that it was read at does, and the
 * count agrees, whatever another process, a rollback or a restore has done since. Callers must not alter the list.
 */
export async function loadEntries(db: Db, roundId: string): Promise<Entry[]> {
  const kept = keptByRound.get(roundId);
  const [found] = await selectSince(db, roundId, kept?.version ?? 0);
  if (!found) return [];
  const { version, tag, tagThen, count, lastVersion, records } = found;
  const added: Entry[] = JSON.parse(records);
  if (kept && (kept.tag !== tagThen || kept.entries.length + added.length !== count)) {
    keptByRound.delete(roundId);
    return loadEntries(db, roundId);
  }
  const entries = kept && added.length === 0 ? kept.entries : appended(kept?.entries ?? [], added);
  const areCommitted = (lastVersion ?? 0) <= version;
  if (areCommitted) keptByRound.set(roundId, { version, tag, entries });
  return entries;
}

/** A completed round's are in its result. */
export async function loadScores(db: Db, round: Round): Promise<Scores> {
  return scoresOf(round, round.result ? [] : await loadEntries(db, round.id));
}

/** Each entry gives three fields in turn. */
const insertEntries = prepared((db, round_id: string, ...fields: (string | number)[]) =>
  db.insertInto('entries').values(
    Array.from({ length: fields.length / 3 }, (_, nth) => {
      const [id, version, record] = fields.slice(nth * 3) as [string, number, string];
      return { round_id, id, version, record };
    }),
  ),
);

export async function addEntries(write: Write, round: Round, entries: Entry[]): Promise<void> {
  const scope = roundScope(round);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_INSERT) {
    const some = entries.slice(start, start + ENTRIES_PER_INSERT);
    const fields = some.flatMap((entry) => [entry.id, write.nextVersion(scope), JSON.stringify(entry)]);
    await insertEntries(write.db, round.id, ...fields);
  }
}
