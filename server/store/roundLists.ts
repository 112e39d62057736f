import { setImmediate } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import type { Round } from '@/contract/records';
import type { Db } from '../db/tables';

/** Where a round stands in the list, which has the latest tee time first. */
export interface Place {
  id: string;
  teeTime: string;
}

const ROUNDS_AT_A_TIME = 25;

export function visiblePlaces(db: Db, userId: string, after?: Place, limit?: number): Promise<Place[]> {
  let places = db
    .selectFrom('memberships')
    .innerJoin('rounds', 'rounds.scope_id', 'memberships.scope_id')
    .select(['id', 'tee_time as teeTime'])
    .where('user_id', '=', userId)
    .where('active', '=', 1)
    .where('tee_time', 'is not', null)
    .orderBy('tee_time', 'desc')
    .orderBy('id')
    .$castTo<Place>();
  if (after) {
    places = places
      .where('tee_time', '<=', after.teeTime)
      .where(sql<SqlBool>`(tee_time < ${after.teeTime} or id > ${after.id})`);
  }
  return (limit ? places.limit(limit) : places).execute();
}

/** These rounds as JSON, a few at a time. Other calls are answered in between. */
export async function* roundTexts(db: Db, places: Pick<Place, 'id'>[]): AsyncGenerator<string[]> {
  for (let start = 0; start < places.length; start += ROUNDS_AT_A_TIME) {
    if (start > 0) await setImmediate();
    const ids = places.slice(start, start + ROUNDS_AT_A_TIME).map(({ id }) => id);
    const rows = await db.selectFrom('rounds').select(['id', 'record']).where('id', 'in', ids).execute();
    const texts = ids.flatMap((id) => rows.find((row) => row.id === id)?.record ?? []);
    if (texts.length > 0) yield texts;
  }
}

async function loadAll(db: Db, places: Pick<Place, 'id'>[]): Promise<Round[]> {
  const rounds: Round[] = [];
  for await (const texts of roundTexts(db, places)) {
    for (const text of texts) rounds.push(JSON.parse(text));
  }
  return rounds;
}

export async function roundsVisibleTo(db: Db, userId: string): Promise<Round[]> {
  return loadAll(db, await visiblePlaces(db, userId));
}

/** Those that name a user in groups that they have left. They may be told only their own part in them. */
export async function roundsLeftBy(db: Db, userId: string): Promise<Round[]> {
  const rounds = db
    .selectFrom('memberships')
    .innerJoin('rounds', 'rounds.scope_id', 'memberships.scope_id')
    .select('id')
    .where('user_id', '=', userId)
    .where('active', '=', 0)
    .where('record', 'like', `%${userId}%`);
  return loadAll(db, await rounds.execute());
}
