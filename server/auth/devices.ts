import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { sha256 } from './sessions';

const DEVICES_KEPT = 20;

const devicesOf = (db: Db, userId: string) =>
  db.selectFrom('known_devices').select('key_hash').where('user_id', '=', userId);

export async function isKnownDevice(db: Db, userId = '', deviceKey = ''): Promise<boolean> {
  return !!(await devicesOf(db, userId).where('key_hash', '=', sha256(deviceKey)).executeTakeFirst());
}

/** For a device that has just shown that it may use the account. */
export async function rememberDevice({ db, now }: Context, userId: string, deviceKey: string): Promise<void> {
  const signed_in_at = iso(now());
  await db
    .insertInto('known_devices')
    .values({ user_id: userId, key_hash: sha256(deviceKey), signed_in_at })
    .onConflict((conflict) => conflict.columns(['user_id', 'key_hash']).doUpdateSet({ signed_in_at }))
    .execute();
  const latest = devicesOf(db, userId).orderBy('signed_in_at', 'desc').limit(DEVICES_KEPT);
  await db
    .deleteFrom('known_devices')
    .where('user_id', '=', userId)
    .where('key_hash', 'not in', latest)
    .execute();
}
