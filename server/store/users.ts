import { randomUUID } from 'node:crypto';
import { holderProfile, linkHeldBy } from '@/contract/links';
import type { Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import { prepared, recordOf } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import { userScope, type Write, writing } from './scopes';

type Credentials = Partial<Pick<Tables['users'], 'email' | 'password_hash' | 'apple_id'>>;

export const signedOut = (): Refusal => new Refusal('signed_out', 'Sign in to carry on.');

const selectUser = prepared((db, id: string) => db.selectFrom('users').select('record').where('id', '=', id));

export const hasAccount = async (db: Db, userId: string): Promise<boolean> =>
  (await selectUser(db, userId)).length > 0;

export async function loadProfile(db: Db, userId: string): Promise<Profile> {
  const profile = recordOf<Profile>(await selectUser(db, userId));
  if (!profile) throw signedOut();
  return profile;
}

/** Whoever gives a command: an account, or the holder of a link. */
export const loadActor = async (db: Db, id: string): Promise<Profile> =>
  linkHeldBy(id) ? holderProfile(id) : loadProfile(db, id);

export function userByEmail(db: Db, email: string): Promise<Tables['users'] | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Undefined when another account has that e-mail address or Apple id. */
export function createUser(
  context: Context,
  credentials: Credentials,
  { displayName, handicapIndex }: Pick<Profile, 'displayName' | 'handicapIndex'>,
): Promise<Profile | undefined> {
  const id = randomUUID();
  return writing(context, [], async ({ db, now, lock, nextVersion }) => {
    const profile: Profile = { id, displayName, handicapIndex, createdAt: iso(now) };
    const created = await db
      .insertInto('users')
      .values({ id, ...credentials, version: 1, record: JSON.stringify(profile) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return undefined;
    await lock(userScope(id));
    nextVersion(userScope(id));
    await db
      .insertInto('memberships')
      .values({ user_id: id, scope_id: userScope(id), active: 1 })
      .execute();
    return profile;
  });
}

export async function saveProfile({ db, nextVersion }: Write, profile: Profile): Promise<void> {
  await db
    .updateTable('users')
    .set({ version: nextVersion(userScope(profile.id)), record: JSON.stringify(profile) })
    .where('id', '=', profile.id)
    .execute();
}
