import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Kysely, sql } from 'kysely';
import pg from 'pg';
import { migrate } from '../db/migrations';
import { connect } from '../db/open';
import { postgresDialect } from '../db/postgres';
import { sqliteDialect } from '../db/sqlite';

/** The throw-away cluster, in the jest project that runs on PostgreSQL. */
export const clusterUrl: string | undefined = globalThis.ON_POSTGRES && process.env.TEST_POSTGRES_URL;

async function onCluster(statement: string, url = clusterUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new, empty PostgreSQL database. */
export async function createPostgresDatabase(url = clusterUrl) {
  const name = `golf_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`, url);
  return new URL(name, url).href;
}

const freshDialect = async () =>
  clusterUrl ? postgresDialect(await createPostgresDatabase()) : sqliteDialect(':memory:');

export async function freshDatabase() {
  return connect(await freshDialect());
}

/** Fills a database that has no tables from one of `db/fixtures`. */
export async function loadDump(db, name: string) {
  const [, ...statements] = readFileSync(`server/db/fixtures/${name}`, 'utf8').trim().split('\n');
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** A released database, brought up to date. */
export async function openDump(name: string) {
  const db = new Kysely({ dialect: await freshDialect() });
  await loadDump(db, name);
  await migrate(db);
  return db;
}
