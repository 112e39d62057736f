import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import type { Profile } from '@/contract/records';
import { type AppOptions, buildApp } from '../app';
import { startSession } from '../auth/sessions';
import { createUser } from '../store/users';
import { freshDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Client = ReturnType<TestServer['client']>;
export type User = Awaited<ReturnType<TestServer['signUp']>>;

export const PASSWORD = 'a long enough password';
const CHEAP_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export function clientOf(app, token?: string) {
  async function call(method: 'GET' | 'POST', url: string, payload?: unknown, headers = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const body = /^text\/csv/.test(reply.headers['content-type']) ? reply.body : reply.json();
    return { status: reply.statusCode, body, headers: reply.headers };
  }
  /** Gives the body of a call that must succeed. */
  async function must(method: 'GET' | 'POST', url: string, payload?: unknown) {
    const { status, body } = await call(method, url, payload);
    if (status !== 200) throw new Error(`${method} ${url} gave ${status}: ${body.message}`);
    return body;
  }
  return {
    call,
    get: (url: string) => call('GET', url),
    post: (url: string, payload: unknown = {}, headers = {}) => call('POST', url, payload, headers),
    read: (url: string) => must('GET', url),
    send: (url: string, payload: unknown = {}) => must('POST', url, payload),
  };
}

/**
 * The real app on a fresh database, reached without a socket (`app.listen` gives it one).
 * A `db` that is passed in stays open at `close`.
 */
export async function startTestServer(options: Partial<AppOptions> = {}) {
  const db = options.db ?? (await freshDatabase());
  const now = options.now ?? Date.now;
  const app = await buildApp({ ...options, db, now });

  const client = (token?: string) => clientOf(app, token);

  /** An account with `PASSWORD`, made without the cost of hashing it. */
  async function signUp(displayName: string, handicapIndex: number | null = null) {
    const credentials = { email: `${randomUUID()}@example.com`, password_hash: CHEAP_HASH };
    const profile = (await createUser({ db, now }, credentials, { displayName, handicapIndex })) as Profile;
    const { token } = await startSession({ db, now }, profile);
    return { id: profile.id, email: credentials.email, profile, token, ...client(token) };
  }

  async function close() {
    await app.close();
    if (!options.db) await db.destroy();
  }

  return { app, db, client, signUp, close };
}
