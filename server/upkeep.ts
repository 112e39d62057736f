import { setTimeout as pause } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import type { Context } from './context';
import type { DatabaseLocation } from './db/open';
import { deleteExpired } from './expiry';

/** Lets the phones that were waiting for the server go first. */
const AFTER_START_MS = 2000;

/** The daily backup and the clearing out, tried every hour. Gives a function that stops them. */
export function startUpkeep(location: DatabaseLocation, context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const waited = (ms: number): Promise<boolean> =>
    pause(ms, true, { signal: stopping.signal }).catch(() => false);
  const report = (job: string) => (error: Error) => console.error(`${job} failed: ${error.message}`);

  async function run(): Promise<void> {
    for (let wait = AFTER_START_MS; await waited(wait); wait = millisecondsInHour) {
      await import('./commands/backup/automatic')
        .then(({ backUpDaily }) => backUpDaily(location, context))
        .catch(report('The daily backup'));
      await deleteExpired(context).catch(report('Deleting what has expired'));
    }
  }

  const finished = run();
  return () => {
    stopping.abort();
    return finished;
  };
}
