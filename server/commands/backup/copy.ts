import { sql } from 'kysely';
import { type Db, isPostgres, type Tables } from '../../db/tables';

/** A table follows those that it refers to. The type makes a new table a compile error until it is listed. */
const COPIED: Record<Exclude<keyof Tables, 'meta' | 'disk_probes'>, true> = {
  scopes: true,
  commits: true,
  users: true,
  sessions: true,
  sign_in_attempts: true,
  known_devices: true,
  password_resets: true,
  memberships: true,
  applied_changes: true,
  groups: true,
  invites: true,
  links: true,
  courses: true,
  course_names: true,
  played_courses: true,
  rounds: true,
  entries: true,
  player_updates: true,
  journal: true,
  seal_keys: true,
  forecasts: true,
};

export const DATA_TABLES = Object.keys(COPIED) as (keyof typeof COPIED)[];

const ROWS_AT_A_TIME = 500;

async function* postgresBatches(trx: Db, table: keyof Tables): AsyncGenerator<object[]> {
  await sql`declare batches cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<object>`fetch ${sql.lit(ROWS_AT_A_TIME)} from batches`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close batches`.execute(trx);
}

async function* sqliteBatches(db: Db, table: keyof Tables): AsyncGenerator<object[]> {
  const rows: object[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_A_TIME) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

/** Copies every row into empty tables, a batch at a time. A PostgreSQL source must be a transaction. */
export async function copyRows(source: Db, target: Db): Promise<void> {
  const batches = isPostgres(source) ? postgresBatches : sqliteBatches;
  // An older release's schema lacks some.
  const present = (await target.introspection.getTables()).map(({ name }) => name);
  for (const table of DATA_TABLES.filter((name) => present.includes(name))) {
    for await (const rows of batches(source, table)) await target.insertInto(table).values(rows).execute();
  }
}
