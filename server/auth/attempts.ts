import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import { Refusal } from '@/contract/refusal';
import { type Context, isoTime } from '../context';
import type { Db } from '../db/tables';
import { sha256 } from './sessions';

export const WRONG_PER_ACCOUNT = 20;
/** Room for a whole clubhouse to mistype. */
export const WRONG_PER_ADDRESS = 300;
export const LOCK_MINUTES = 15;

const tooMany = (): Refusal =>
  new Refusal('too_many', `Too many wrong passwords. Try again in ${LOCK_MINUTES} minutes.`);

const accountKey = (email: string): string => sha256(`account ${email}`);

async function countAttempt({ db, now }: Context, key: string): Promise<number> {
  const { count } = await db
    .insertInto('sign_in_attempts')
    .values({ key, count: 1, expires_at: isoTime(now() + LOCK_MINUTES * millisecondsInMinute) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`sign_in_attempts.count + 1` }))
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function forgetAttempts(db: Db, email: string): Promise<void> {
  await db.deleteFrom('sign_in_attempts').where('key', '=', accountKey(email)).execute();
}

/** Runs a password check within the limits. They are counted in the database, so they hold across processes. */
export async function limitGuesses(
  context: Context,
  { email, address }: { email: string; address: string },
  check: () => Promise<boolean>,
): Promise<boolean> {
  const { db, now } = context;
  await db.deleteFrom('sign_in_attempts').where('expires_at', '<=', isoTime(now())).execute();
  const addressKey = sha256(`address ${address}`);
  const fromAddress = await db
    .selectFrom('sign_in_attempts')
    .select('count')
    .where('key', '=', addressKey)
    .executeTakeFirst();
  if ((fromAddress?.count ?? 0) >= WRONG_PER_ADDRESS) throw tooMany();
  // Counted before the check, so that guesses sent together get no more tries than guesses sent in turn.
  const attempt = await countAttempt(context, accountKey(email));
  if (attempt > WRONG_PER_ACCOUNT) throw tooMany();
  if (await check()) {
    await forgetAttempts(db, email);
    return true;
  }
  await countAttempt(context, addressKey);
  if (attempt === WRONG_PER_ACCOUNT) throw tooMany();
  return false;
}
