import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    // A process that hangs while it holds a group's lock must not stop the others for good.
    idle_in_transaction_session_timeout: 30_000,
  });
  // An unheard error event ends the process. The query that a lost connection breaks fails by itself.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
