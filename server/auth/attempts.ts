import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import { Refusal } from '@/contract/refusal';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { sha256 } from './sessions';

/** Guesses at one account from one address, or from one of its own devices. */
export const WRONG_PER_GUESSER = 20;
/** Once strangers together have made that many, each further address gets only these. */
export const WRONG_WHEN_SLOWED = 3;
/** From all strangers together. Past it, only the account's own devices may try. */
export const WRONG_PER_ACCOUNT = 100;
/** At all accounts together: room for a whole clubhouse to mistype. */
export const WRONG_PER_ADDRESS = 300;
export const LOCK_MINUTES = 15;

export interface Guesser {
  email: string;
  address: string;
  /** A secret that only one of the account's own devices holds. */
  ownDevice?: string;
}

const tooMany = (): Refusal =>
  new Refusal('too_many', `Too many wrong passwords. Try again in ${LOCK_MINUTES} minutes.`);

const strangersKey = (email: string): string => sha256(`strangers ${email}`);
const devicesKey = (email: string): string => sha256(`devices ${email}`);

/** Gives the count of the last `LOCK_MINUTES`. It is kept in the database, so it holds across processes. */
export async function countAttempt(
  { db, now }: Context,
  key: string,
  account: string | null = null,
): Promise<number> {
  await db.deleteFrom('sign_in_attempts').where('expires_at', '<=', iso(now())).execute();
  const { count } = await db
    .insertInto('sign_in_attempts')
    .values({ key, account, count: 1, expires_at: iso(now() + LOCK_MINUTES * millisecondsInMinute) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ count: sql`sign_in_attempts.count + 1` }))
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

const counts = ({ db, now }: Context) =>
  db.selectFrom('sign_in_attempts').select('count').where('expires_at', '>', iso(now()));

export async function forgetAttempts(db: Db, email: string): Promise<void> {
  await db
    .deleteFrom('sign_in_attempts')
    .where('account', 'in', [strangersKey(email), devicesKey(email)])
    .execute();
}

/** Counts a guess, and gives how many more may follow it: below zero if this one is already too many. */
async function takeTry(context: Context, key: string, { email, ownDevice }: Guesser): Promise<number> {
  if (ownDevice) return WRONG_PER_GUESSER - (await countAttempt(context, key, devicesKey(email)));
  const own = await countAttempt(context, key, strangersKey(email));
  const others = await counts(context)
    .where('account', '=', strangersKey(email))
    .where('key', '!=', key)
    .execute();
  // What an address sends past its own limit must not use up everyone else's tries.
  const all = others.reduce((sum, { count }) => sum + Math.min(count, WRONG_PER_GUESSER), own);
  const shared = Math.max(WRONG_PER_GUESSER - all, WRONG_WHEN_SLOWED - own);
  return Math.min(WRONG_PER_GUESSER - own, shared, WRONG_PER_ACCOUNT - all);
}

/** Runs a password check within the limits. Nothing that strangers send counts against an own device. */
export async function limitGuesses(
  context: Context,
  guesser: Guesser,
  check: () => Promise<boolean>,
): Promise<boolean> {
  const { email, address, ownDevice } = guesser;
  const addressKey = sha256(`address ${address}`);
  const fromAddress = await counts(context).where('key', '=', addressKey).executeTakeFirst();
  if (!ownDevice && (fromAddress?.count ?? 0) >= WRONG_PER_ADDRESS) throw tooMany();
  const key = sha256(ownDevice ? `device ${email} ${ownDevice}` : `stranger ${email} ${address}`);
  // Counted before the check, so that guesses sent together get no more tries than guesses sent in turn.
  const triesLeft = await takeTry(context, key, guesser);
  if (triesLeft < 0) throw tooMany();
  if (await check()) {
    await context.db.deleteFrom('sign_in_attempts').where('key', '=', key).execute();
    return true;
  }
  await countAttempt(context, addressKey);
  if (triesLeft === 0) throw tooMany();
  return false;
}
