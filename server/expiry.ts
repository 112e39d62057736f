import { millisecondsInDay } from 'date-fns/constants';
import { RECEIPT_DAYS } from '@/contract/protocol';
import { iso } from '@/contract/stamps';
import { SESSION_DAYS } from './auth/sessions';
import type { Context } from './context';
import type { Db } from './db/tables';

/** Longer than a session, since a phone keeps its queue through a winter and a sign-in. */
export const CHANGE_KEY_DAYS = 365;
export const CHANGE_KEYS_PER_USER = 20_000;

async function trimChangeKeys(db: Db): Promise<void> {
  const keys = db.selectFrom('applied_changes');
  const crowded = keys
    .select('user_id')
    .groupBy('user_id')
    .having(db.fn.countAll(), '>', CHANGE_KEYS_PER_USER);
  for (const { user_id } of await crowded.execute()) {
    const oldestKept = keys
      .select('applied_at')
      .where('user_id', '=', user_id)
      .orderBy('applied_at', 'desc')
      .limit(1)
      .offset(CHANGE_KEYS_PER_USER - 1);
    await db
      .deleteFrom('applied_changes')
      .where('user_id', '=', user_id)
      .where('applied_at', '<', oldestKept)
      .execute();
  }
}

/** Deletes the sessions, reset links, journal and idempotency keys that have had their time. */
export async function deleteExpired({ db, now }: Context): Promise<void> {
  const daysAgo = (days: number): string => iso(now() - days * millisecondsInDay);
  // Rows with no time start theirs here: new keys, which spares every write the work, and the first release's sessions.
  await db
    .updateTable('applied_changes')
    .set({ applied_at: daysAgo(0) })
    .where('applied_at', 'is', null)
    .execute();
  await db
    .updateTable('sessions')
    .set({ used_at: daysAgo(0) })
    .where('used_at', 'is', null)
    .execute();

  await db.deleteFrom('sessions').where('used_at', '<=', daysAgo(SESSION_DAYS)).execute();
  await db.deleteFrom('password_resets').where('expires_at', '<=', daysAgo(0)).execute();
  await db.deleteFrom('applied_changes').where('applied_at', '<=', daysAgo(CHANGE_KEY_DAYS)).execute();
  await trimChangeKeys(db);
  // A day after their receipts have lapsed, so that no clock takes one for lost.
  await db
    .deleteFrom('journal')
    .where('place', '<', Date.parse(daysAgo(RECEIPT_DAYS + 1)) * 1000)
    .execute();
}
