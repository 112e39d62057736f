import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { buildServer } from '../../scripts/build/server';
import { openDatabase } from '../../server/db/open';
import { clusterUrl, createPostgresDatabase } from '../../server/testing/database';
import { clientOf, PASSWORD } from '../../server/testing/server';

export { PASSWORD };

/** A database and the real command, whose server is reached over loopback as the test server is in memory. */
class Installation {
  url: string;
  child;
  exited: Promise<unknown[]>;
  log = '';
  /** More settings, for the next start or command. */
  env = {};
  app = { inject: (request) => this.request(request) };

  constructor(
    public command: string[],
    public folder: string,
    public location,
    private children: Set<unknown>,
  ) {}

  /** Another process on the same database. */
  sibling() {
    return new Installation(this.command, this.folder, this.location, this.children);
  }

  spawn(args, command = this.command) {
    const { dataDir, databaseUrl } = this.location;
    const env = {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      ...this.env,
    };
    const child = spawn(command[0], [...command.slice(1), ...args], { cwd: this.folder, env });
    this.children.add(child);
    return child;
  }

  async run(...args) {
    const child = this.spawn(args);
    const [output, errors, [code]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'exit'),
    ]);
    return { code, output: output.trim(), errors: errors.trim() };
  }

  async start(command = this.command) {
    this.child = this.spawn([], command);
    this.exited = once(this.child, 'close');
    this.child.stderr.on('data', (chunk) => (this.log += chunk));
    const failed = this.exited.then(() => Promise.reject(new Error(`The server stopped: ${this.log}`)));
    const [ready] = await Promise.race([once(this.child.stdout, 'data'), failed]);
    [this.url] = /http:\S+/.exec(String(ready));
    return this;
  }

  /** Gives the exit code. */
  async stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return (await this.exited)[0];
  }

  async request({ method, url, headers, payload }) {
    const isJson = typeof payload === 'object' && !Buffer.isBuffer(payload);
    const reply = await fetch(this.url + url, {
      method,
      headers,
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const body = await reply.text();
    return {
      statusCode: reply.status,
      headers: Object.fromEntries(reply.headers),
      body,
      json: () => JSON.parse(body),
    };
  }

  client(token?: string) {
    return clientOf(this.app, token);
  }

  async signUp(displayName: string, email = `${randomUUID()}@example.com`) {
    const { token, profile } = await this.client().send('/auth/register', {
      email,
      password: PASSWORD,
      displayName,
    });
    return { id: profile.id, profile, token, ...this.client(token) };
  }

  async withDb(work) {
    const db = await openDatabase(this.location);
    return work(db).finally(() => db.destroy());
  }
}

/**
 * Bundles the command once for a test file. The function that it gives makes an installation on an empty
 * database: PostgreSQL in the jest project for it, unless `cluster` says otherwise.
 */
export function installations() {
  const root = mkdtempSync(join(tmpdir(), 'golf-command-'));
  const children = new Set();
  beforeAll(() => {
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
    return buildServer(join(root, 'dist', 'server'));
  });
  afterEach(async () => {
    const running = [...children].filter((child) => child.exitCode === null && child.signalCode === null);
    await Promise.all(running.map((child) => child.kill('SIGKILL') && once(child, 'exit')));
  });
  afterAll(() => rmSync(root, { recursive: true }));

  return async ({ cluster = clusterUrl } = {}) => {
    const folder = mkdtempSync(join(root, 'site-'));
    const databaseUrl = cluster ? await createPostgresDatabase(cluster) : undefined;
    const command = [process.execPath, join(root, 'dist', 'server', 'cli.mjs')];
    return new Installation(command, folder, { dataDir: join(folder, 'data'), databaseUrl }, children);
  };
}

export async function everyRow(db) {
  const tables = (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => name !== 'meta');
  const rowsOf = async (table) =>
    (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row));
  return Object.fromEntries(
    await Promise.all(tables.map(async (table) => [table, (await rowsOf(table)).sort()])),
  );
}
