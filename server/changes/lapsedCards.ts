import { withCardsClosed } from '@/contract/apply/openCards';
import { scoresOf } from '@/contract/cells';
import { iso } from '@/contract/stamps';
import type { Context } from '../context';
import { journalled } from '../journal/journal';
import { loadEntries } from '../store/entries';
import { loadRound, saveRound } from '../store/rounds';
import { writing } from '../store/scopes';

const LOOK_EVERY_MS = 15_000;

const closeCards = journalled('closeCards', async (write, _scopeId, id: string) => {
  // Read under the lock: a correction, or another process, may have come first.
  const before = await loadRound(write.db, id);
  if (!before) return;
  const round = withCardsClosed(before, scoresOf(before, await loadEntries(write.db, id)), write.now);
  if (round !== before) await saveRound(write, round, before);
});

/** Closes the cards that nobody finished, and so completes their rounds. Any number of processes may run it at once. */
export async function closeLapsedCards(context: Context, report: (error: unknown) => void): Promise<void> {
  const due = await context.db
    .selectFrom('rounds')
    .select(['id', 'scope_id'])
    .where('cards_lapse_at', '<=', iso(context.now()))
    .execute();
  for (const { id, scope_id } of due) {
    await writing(context, [scope_id], (write) => closeCards(write, scope_id, id)).catch(report);
  }
}

/** Starts with the cards that lapsed while the server was down. Gives the function that stops it. */
export function watchOpenCards(context: Context, log: (line: string) => void): () => Promise<void> {
  const report = (error: unknown): void => log(`Closing lapsed cards: ${Object(error).stack}`);
  const look = (): Promise<void> => closeLapsedCards(context, report).catch(report);
  let looking = look();
  const timer = setInterval(() => (looking = looking.then(look)), LOOK_EVERY_MS);
  return () => {
    clearInterval(timer);
    return looking;
  };
}
