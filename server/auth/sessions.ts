import { hash, randomBytes } from 'node:crypto';
import type { Profile } from '@/contract/records';
import { type Context, isoTime } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { signedOut } from '../store/users';
import type { Cursor } from '../sync/cursor';

export interface Session {
  tokenHash: string;
  userId: string;
  /** Where the user's scopes stood when the token was checked. */
  latest: Cursor;
}

export interface SignedIn {
  token: string;
  profile: Profile;
}

export const sha256 = (text: string): string => hash('sha256', text);

export async function startSession({ db, now }: Context, profile: Profile): Promise<SignedIn> {
  const token = randomBytes(24).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: profile.id, created_at: isoTime(now()) })
    .execute();
  return { token, profile };
}

const selectScopes = prepared((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('memberships', 'memberships.user_id', 'sessions.user_id')
    .innerJoin('scopes', 'scopes.id', 'scope_id')
    .select(['sessions.user_id as userId', 'scope_id as scopeId', 'version', 'tag'])
    .select((query) => query.selectFrom('meta').select('epoch').$asScalar().as('epoch'))
    .where('token_hash', '=', tokenHash)
    .where('active', '=', 1),
);

export async function loadSession(db: Db, tokenHash: string): Promise<Session> {
  const positions = await selectScopes(db, tokenHash);
  if (positions.length === 0) throw signedOut();
  const [{ userId, epoch }] = positions;
  return { tokenHash, userId, latest: { epoch, positions } };
}

export function authenticate(db: Db, authorization = ''): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signedOut();
  return loadSession(db, sha256(token));
}

export async function endSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}
