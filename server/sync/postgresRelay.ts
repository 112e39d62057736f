import pg from 'pg';
import type { News } from './News';

const CHANNEL = 'golf_news';
const RECONNECT_MS = 1000;

/** Joins this process's news to that of the others, on one connection. Resolves to the function that ends it. */
export async function relayNews(news: News, connectionString: string): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let connected = false;
  const unsent = new Set<string>();

  function send(scopeIds: string[]): void {
    const keep = (): void => scopeIds.forEach((id) => unsent.add(id));
    if (!connected) return keep();
    client.query('select pg_notify($1, id) from unnest($2::text[]) id', [CHANNEL, scopeIds]).catch(keep);
  }

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000, keepAlive: true });
    // An unheard error event ends the process.
    client.on('error', () => {});
    client.on('end', () => {
      connected = false;
      if (!news.closed) retry = setTimeout(connect, RECONNECT_MS);
    });
    try {
      await client.connect();
      const [own] = (await client.query('select pg_backend_pid() as id')).rows;
      client.on(
        'notification',
        ({ processId, payload = '' }) => processId === own.id || news.wake([payload]),
      );
      await client.query(`listen ${CHANNEL}`);
    } catch {
      return client.end();
    }
    // News was missed in both directions while there was no connection.
    connected = true;
    news.wake();
    send([...unsent]);
    unsent.clear();
  }

  news.relay = send;
  await connect();
  return () => {
    clearTimeout(retry);
    return client.end();
  };
}
