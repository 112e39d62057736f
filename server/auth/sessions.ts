import { hash, randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import type { Profile } from '@/contract/records';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { signedOut } from '../store/users';
import type { Cursor } from '../sync/cursor';
import { linkHolder } from './linkHolders';

export interface Session {
  tokenHash: string;
  userId: string;
  usedAt: string | null;
  /** Where the user's scopes stood when the token was checked. */
  latest: Cursor;
  /** `News.count` just before the token was checked. */
  newsCount?: number;
  /** Set for the holder of a link, who reads these rounds and nothing else of their scope. */
  roundIds?: string[];
}

export interface SignedIn {
  token: string;
  profile: Profile;
}

/** A session that is not used for this long ends. */
export const SESSION_DAYS = 180;

export const newToken = (): string => randomBytes(24).toString('base64url');

export const sha256 = (text: string): string => hash('sha256', text);

export async function startSession({ db, now }: Context, profile: Profile): Promise<SignedIn> {
  const [token, time] = [newToken(), iso(now())];
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: profile.id, created_at: time, used_at: time })
    .execute();
  return { token, profile };
}

const TOKENS_PER_QUERY = 50;

const selectSessions = prepared((db, ...tokenHashes: string[]) =>
  db
    .selectFrom('sessions')
    .where('token_hash', 'in', tokenHashes)
    .select((row) => [
      'token_hash as tokenHash',
      'user_id as userId',
      'used_at as usedAt',
      row.selectFrom('meta').select('epoch').$asScalar().as('epoch'),
      // As one text, which is read faster than a row for each, and is smaller to hold through a poll.
      row
        .selectFrom('memberships')
        .innerJoin('scopes', 'scopes.id', 'scope_id')
        .whereRef('memberships.user_id', '=', 'sessions.user_id')
        .where('active', '=', 1)
        .select(sql<string>`string_agg(scope_id || ' ' || version || ' ' || tag, ',')`.as('scopes'))
        .$asScalar()
        .as('scopes'),
    ]),
);

type Sessions = Map<string, Session>;

async function loadSessions(db: Db, tokenHashes: string[]): Promise<Sessions> {
  const sessions: Sessions = new Map();
  for (const { tokenHash, userId, usedAt, epoch, scopes } of await selectSessions(db, ...tokenHashes)) {
    const positions = scopes.split(',').map((scope) => {
      const [scopeId, version, tag] = scope.split(' ');
      return { scopeId, version: Number(version), tag };
    });
    sessions.set(tokenHash, { tokenHash, userId, usedAt, latest: { epoch, positions } });
  }
  return sessions;
}

async function linkSession(db: Db, tokenHash: string, now: number): Promise<Session> {
  return { tokenHash, usedAt: null, ...(await linkHolder(db, tokenHash, now)) };
}

export async function loadSession(db: Db, tokenHash: string, now: number): Promise<Session> {
  return (await loadSessions(db, [tokenHash])).get(tokenHash) ?? linkSession(db, tokenHash, now);
}

/** Notes the use once a day, so that reading does not cost a write. */
async function keptAlive({ db, now }: Context, session: Session): Promise<Session> {
  const idleDays = session.usedAt === null ? 1 : (now() - Date.parse(session.usedAt)) / millisecondsInDay;
  if (idleDays >= SESSION_DAYS) throw signedOut();
  if (idleDays >= 1) {
    const use = db.updateTable('sessions').set({ used_at: iso(now()) });
    // A full disk must not stop reading. The next call tries again.
    await use
      .where('token_hash', '=', session.tokenHash)
      .execute()
      .catch(() => undefined);
  }
  return session;
}

/** Checks Authorization headers. Calls that arrive together share a query, which starts after the last of them. */
export function authenticator(context: Context): (authorization?: string) => Promise<Session> {
  let waiting: { tokenHashes: string[]; sessions: Promise<Sessions> } | undefined;
  return async (authorization = '') => {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    if (!token) throw signedOut();
    if (!waiting || waiting.tokenHashes.length === TOKENS_PER_QUERY) {
      const tokenHashes: string[] = [];
      const sessions = setImmediate().then(() => {
        waiting = undefined;
        return loadSessions(context.db, tokenHashes);
      });
      waiting = { tokenHashes, sessions };
    }
    const tokenHash = sha256(token);
    waiting.tokenHashes.push(tokenHash);
    const newsCount = context.news?.count;
    const found = (await waiting.sessions).get(tokenHash);
    const session = await (found
      ? keptAlive(context, found)
      : linkSession(context.db, tokenHash, context.now()));
    return { ...session, newsCount };
  };
}

export async function endSession(db: Db, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function endOtherSessions(
  db: Db,
  { userId, tokenHash }: Pick<Session, 'userId' | 'tokenHash'>,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', tokenHash)
    .execute();
}
