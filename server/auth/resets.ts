import { millisecondsInHour } from 'date-fns/constants';
import type { InferOutput } from 'valibot';
import { Refusal } from '@/contract/refusal';
import type { passwordResetSchema } from '@/contract/schemas/account';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import { userByEmail } from '../store/users';
import { countAttempt, LOCK_MINUTES } from './attempts';
import { hashPassword, setPasswordHash, signInOnDevice } from './passwords';
import { newToken, sha256, type SignedIn } from './sessions';

/** Keeps strangers from filling an inbox. Asking again withdraws no link, so these all still work. */
export const LINKS_PER_ACCOUNT = 3;
export const REQUESTS_PER_ADDRESS = 30;

/** `publicUrl` is the operator's setting and never a request's Host, which a stranger could choose. */
export async function newResetLink(
  { db, now }: Context,
  publicUrl: string,
  userId: string,
  hours: number,
): Promise<string> {
  const token = newToken();
  const expires_at = iso(now() + hours * millisecondsInHour);
  await db
    .insertInto('password_resets')
    .values({ token_hash: sha256(token), user_id: userId, expires_at })
    .execute();
  return `${publicUrl}/account/reset/${token}`;
}

/** Answers alike whether or not the address has an account. */
export async function mailResetLink(context: Context, email: string, address: string): Promise<void> {
  const { db, now, mailer, publicUrl, operatorContact = 'whoever runs it' } = context;
  if (!mailer || !publicUrl) {
    throw new Refusal('wrong_state', `This server sends no e-mail. Ask ${operatorContact} for a reset link.`);
  }
  if ((await countAttempt(context, sha256(`reset ${address}`))) > REQUESTS_PER_ADDRESS) {
    throw new Refusal('too_many', `Too many requests for a link. Try again in ${LOCK_MINUTES} minutes.`);
  }
  await mailer.check();
  const user = await userByEmail(db, email);
  if (!user) return;
  const link = await db.transaction().execute(async (trx) => {
    // Locks the account, so that requests sent together are counted in turn.
    await trx.updateTable('users').set({ email }).where('id', '=', user.id).execute();
    const working = await trx
      .selectFrom('password_resets')
      .select('token_hash')
      .where('user_id', '=', user.id)
      .where('expires_at', '>', iso(now()))
      .execute();
    return working.length < LINKS_PER_ACCOUNT && newResetLink({ db: trx, now }, publicUrl, user.id, 1);
  });
  if (!link) return;
  mailer.send(
    email,
    'Reset your Golf Tournament Tracker password',
    `Open this link to choose a new password. It works once, within an hour.\n\n${link}\n\n` +
      'If you did not ask for it, do nothing: your password stays as it is.\n',
  );
}

/** Uses up the link, signs the account out everywhere, and signs this device in. */
export async function resetPassword(
  context: Context,
  { token, newPassword, deviceKey }: InferOutput<typeof passwordResetSchema>,
): Promise<SignedIn> {
  const { db, now } = context;
  const passwordHash = await hashPassword(newPassword);
  const profile = await db.transaction().execute(async (trx) => {
    const link = await trx
      .deleteFrom('password_resets')
      .where('token_hash', '=', sha256(token))
      .where('expires_at', '>', iso(now()))
      .returning('user_id')
      .executeTakeFirst();
    if (!link) throw new Refusal('not_found', 'This link has been used, or is too old. Ask for a new one.');
    return setPasswordHash({ db: trx, now }, link.user_id, passwordHash);
  });
  return signInOnDevice(context, profile, deviceKey);
}
