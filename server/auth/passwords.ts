import { hash, verify } from '@node-rs/argon2';
import type { InferOutput } from 'valibot';
import { Refusal } from '@/contract/refusal';
import type { passwordChangeSchema, registrationSchema, signInSchema } from '@/contract/schemas/account';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { createUser } from '../store/users';
import { limitGuesses } from './attempts';
import { type Session, type SignedIn, startSession } from './sessions';

// Keyboards differ in how they spell an accented letter.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long for an unknown account as for a wrong password. */
async function isPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export async function register(
  context: Context,
  { email, password, ...details }: InferOutput<typeof registrationSchema>,
): Promise<SignedIn> {
  const profile = await createUser(context, { email, password_hash: await hashPassword(password) }, details);
  if (!profile) throw new Refusal('taken', 'That e-mail address already has an account. Sign in instead.');
  return startSession(context, profile);
}

export async function signIn(
  context: Context,
  { email, password }: InferOutput<typeof signInSchema>,
  address: string,
): Promise<SignedIn> {
  const user = await context.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  const right = await limitGuesses(context, { email, address }, () =>
    isPassword(password, user?.password_hash),
  );
  if (!user || !right) throw new Refusal('signed_out', 'The e-mail address or password is wrong.');
  return startSession(context, JSON.parse(user.record));
}

/** Signs the user out everywhere, except in the session with `keptTokenHash`. */
export async function setPassword(
  db: Db,
  userId: string,
  password: string,
  keptTokenHash = '',
): Promise<void> {
  const password_hash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ password_hash }).where('id', '=', userId).execute();
    await trx
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .where('token_hash', '!=', keptTokenHash)
      .execute();
  });
}

export async function changePassword(
  context: Context,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: InferOutput<typeof passwordChangeSchema>,
  address: string,
): Promise<void> {
  const user = await context.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user?.email) throw new Refusal('wrong_state', 'You sign in with Apple, so you have no password here.');
  const right = await limitGuesses(context, { email: user.email, address }, () =>
    isPassword(currentPassword, user.password_hash),
  );
  // Not a 401, which would send the user to Sign in.
  if (!right) throw new Refusal('not_allowed', 'That is not your current password.');
  await setPassword(context.db, userId, newPassword, tokenHash);
}
