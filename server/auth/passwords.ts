import { hash, verify } from '@node-rs/argon2';
import type { InferOutput } from 'valibot';
import type { Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { passwordChangeSchema, registrationSchema, signInSchema } from '@/contract/schemas/account';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import { createUser, userByEmail } from '../store/users';
import { checkAdmission } from './admission';
import { forgetAttempts, limitGuesses } from './attempts';
import { isKnownDevice, rememberDevice } from './devices';
import { endOtherSessions, type Session, type SignedIn, startSession } from './sessions';

// Keyboards differ in how they spell an accented letter.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long for an unknown account as for a wrong password. */
async function isPassword(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export async function signInOnDevice(
  context: Context,
  profile: Profile,
  deviceKey?: string,
): Promise<SignedIn> {
  if (deviceKey) await rememberDevice(context, profile.id, deviceKey);
  return startSession(context, profile);
}

export async function register(
  context: Context,
  { email, password, deviceKey, inviteCode, ...details }: InferOutput<typeof registrationSchema>,
): Promise<SignedIn> {
  await checkAdmission(context, inviteCode);
  const profile = await createUser(context, { email, password_hash: await hashPassword(password) }, details);
  if (!profile) throw new Refusal('taken', 'That e-mail address already has an account. Sign in instead.');
  return signInOnDevice(context, profile, deviceKey);
}

export async function signIn(
  context: Context,
  { email, password, deviceKey }: InferOutput<typeof signInSchema>,
  address: string,
): Promise<SignedIn> {
  const user = await userByEmail(context.db, email);
  const ownDevice = (await isKnownDevice(context.db, user?.id, deviceKey)) ? deviceKey : undefined;
  const right = await limitGuesses(context, { email, address, ownDevice }, () =>
    isPassword(password, user?.password_hash),
  );
  if (!user || !right) throw new Refusal('signed_out', 'The e-mail address or password is wrong.');
  return signInOnDevice(context, JSON.parse(user.record), deviceKey);
}

/**
 * Within a transaction. Whatever the old password or a reset link gave ends with it, except the session with
 * `tokenHash`.
 */
export async function setPasswordHash(
  { db, now }: Context,
  userId: string,
  password_hash: string,
  tokenHash = '',
): Promise<Profile> {
  const { email, record } = await db
    .updateTable('users')
    .set({ password_hash, password_set_at: iso(now()) })
    .where('id', '=', userId)
    .returning(['email', 'record'])
    .executeTakeFirstOrThrow();
  await endOtherSessions(db, { userId, tokenHash });
  await db.deleteFrom('password_resets').where('user_id', '=', userId).execute();
  if (email) await forgetAttempts(db, email);
  return JSON.parse(record);
}

export async function setPassword(
  { db, now }: Context,
  userId: string,
  password: string,
  keptTokenHash?: string,
): Promise<void> {
  const hashed = await hashPassword(password);
  await db.transaction().execute((trx) => setPasswordHash({ db: trx, now }, userId, hashed, keptTokenHash));
}

/** For what a borrowed or stolen phone must not be able to do. */
export async function confirmPassword(
  context: Context,
  { userId, tokenHash }: Session,
  password: string,
  address: string,
): Promise<void> {
  const user = await context.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user?.email) throw new Refusal('wrong_state', 'You sign in with Apple, so you have no password here.');
  const right = await limitGuesses(context, { email: user.email, address, ownDevice: tokenHash }, () =>
    isPassword(password, user.password_hash),
  );
  // Not a 401, which would send the user to Sign in.
  if (!right) throw new Refusal('not_allowed', 'That is not your current password.');
}

export async function changePassword(
  context: Context,
  session: Session,
  { currentPassword, newPassword }: InferOutput<typeof passwordChangeSchema>,
  address: string,
): Promise<void> {
  await confirmPassword(context, session, currentPassword, address);
  await setPassword(context, session.userId, newPassword, session.tokenHash);
}
