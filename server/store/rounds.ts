import { cardsLapseAt } from '@/contract/apply/openCards';
import { ENTRIES_SENT_FOR_MS, LIMITS } from '@/contract/limits';
import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { iso } from '@/contract/stamps';
import { prepared, recordOf, recordsOf } from '../db/prepared';
import type { Db } from '../db/tables';
import { roundScope, type Write } from './scopes';

const ALWAYS = '9999';
const NEVER = '';

/** A completed round is whole through its result, so phones need its entries only for a while. */
function entriesUntil(round: Round, now: number): string {
  return round.state !== 'completed' || round.heldIds.length > 0 ? ALWAYS : iso(now + ENTRIES_SENT_FOR_MS);
}

const selectScope = prepared((db, id: string) =>
  db.selectFrom('rounds').select('scope_id').where('id', '=', id),
);

/** A round's scope outlives it, and changes only when a solo round moves into a group. */
export async function scopeOfRound(db: Db, id: string): Promise<string | undefined> {
  return (await selectScope(db, id))[0]?.scope_id;
}

const selectRound = prepared((db, id: string) =>
  db.selectFrom('rounds').select('record').where('id', '=', id),
);

export async function loadRound(db: Db, id: string | undefined): Promise<Round | undefined> {
  return id ? recordOf(await selectRound(db, id)) : undefined;
}

export async function hasTombstone(db: Db, id: string): Promise<boolean> {
  return (await selectRound(db, id))[0]?.record === null;
}

/** Those that name a player's key or a user's id. The database passes over the rest, which saves parsing them. */
export async function roundsNaming(db: Db, scopeId: string, id: string): Promise<Round[]> {
  const rounds = db.selectFrom('rounds').select('record').where('scope_id', '=', scopeId);
  return recordsOf(await rounds.where('record', 'like', `%${id}%`).execute());
}

export async function unfinishedRoundsIn(db: Db, scopeId: string): Promise<Round[]> {
  const rows = await db
    .selectFrom('rounds')
    .select('record')
    .where('scope_id', '=', scopeId)
    .where('entries_until', '=', ALWAYS)
    .execute();
  return recordsOf<Round>(rows).filter((round) => round.state !== 'completed');
}

const selectLastAllowed = prepared((db, ownerId: string) =>
  db
    .selectFrom('rounds')
    .select('owner_id')
    .where('owner_id', '=', ownerId)
    .limit(1)
    .offset(LIMITS.roundsPerUser - 1),
);

const insertRound = prepared(
  (
    db,
    id: string,
    scope_id: string,
    owner_id: string,
    tee_time: string,
    version: number,
    entries_until: string,
    record: string,
  ) => db.insertInto('rounds').values({ id, scope_id, owner_id, tee_time, version, entries_until, record }),
);

/** Fails, and overwrites nothing, if another scope has just taken the id. */
export async function addRound({ db, now, nextVersion, noteSaved }: Write, round: Round): Promise<void> {
  noteSaved?.('rounds', round.id, undefined, round);
  const scope = roundScope(round);
  if ((await selectLastAllowed(db, round.ownerId)).length > 0) {
    throw new Refusal('too_large', `One account can create at most ${LIMITS.roundsPerUser} rounds.`);
  }
  await insertRound(
    db,
    round.id,
    scope,
    round.ownerId,
    round.teeTime,
    nextVersion(scope),
    entriesUntil(round, now),
    JSON.stringify(round),
  );
}

const updateRound = prepared(
  (
    db,
    id: string,
    tee_time: string | null,
    version: number,
    entries_until: string,
    cards_lapse_at: string | null,
    record: string | null,
  ) =>
    db
      .updateTable('rounds')
      .set({ tee_time, version, entries_until, cards_lapse_at, record })
      .where('id', '=', id),
);

/** `before` is the round as it is stored. */
export async function saveRound(
  { db, now, nextVersion, noteSaved }: Write,
  round: Round,
  before: Round | undefined,
): Promise<void> {
  noteSaved?.('rounds', round.id, before, round);
  const version = nextVersion(roundScope(round));
  await updateRound(
    db,
    round.id,
    round.teeTime,
    version,
    entriesUntil(round, now),
    cardsLapseAt(round),
    JSON.stringify(round),
  );
}

export async function buryRound({ db, nextVersion, noteSaved }: Write, round: Round): Promise<void> {
  noteSaved?.('rounds', round.id, round, undefined);
  await updateRound(db, round.id, null, nextVersion(roundScope(round)), NEVER, null, null);
  await db.deleteFrom('entries').where('round_id', '=', round.id).execute();
}
