import { commandRules } from '@/contract/commands';
import { type AppSyncPage, OUTDATED } from '@/contract/protocol';
import type { EntryResult } from '@/contract/schemas/entries';
import { ServerRefusal, Unreachable } from '../api/client';
import { isPulled } from '../storage/UserDisk';
import { type Change, commandOf } from '../store/changes';
import { type Line, received } from './line';
import { nextRun } from './nextRun';
import { type Answer, pull, takeIn } from './pages';

export function isSignedOut(error: unknown): boolean {
  return error instanceof ServerRefusal && error.status === 401;
}

/** A "no" that asking again would not change. */
function isFinal(error: unknown): error is ServerRefusal {
  return (
    error instanceof ServerRefusal &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status) &&
    error.code !== 'unconfirmed'
  );
}

function answerFrom(run: Change[], results: EntryResult[] | undefined): Answer {
  if (run[0].command.type !== 'enterScores') return { answeredIds: [run[0].id], refused: [] };
  const byId = new Map(results?.map((result) => [result.id, result]));
  const answer: Answer = { answeredIds: [], refused: [] };
  for (const change of run) {
    const result = byId.get(change.id);
    if (!result) throw new Unreachable();
    if (result.status !== 'rejected') answer.answeredIds.push(change.id);
    else answer.refused.push({ ...change, refusal: { code: 'rejected', message: result.message ?? '' } });
  }
  return answer;
}

/** Resolves to whether the reply also brought the phone up to date. */
async function send(line: Line, run: Change[]): Promise<boolean> {
  const { store, api } = line;
  const { type, targetId, body } = commandOf(run, store.device.id);
  const since = store.snapshot.cursor;
  const path = commandRules[type].path.replace(':id', targetId);
  const headers = type === 'enterScores' ? {} : { 'Idempotency-Key': run[0].id };
  try {
    type Reply = { results?: EntryResult[]; sync?: AppSyncPage };
    const { results, sync } = await api.post<Reply>(path, body, { headers, params: { since } });
    const page = received(store, sync);
    await takeIn(line, page, since, page.reset ? undefined : answerFrom(run, results));
    return !store.snapshot.trimmed;
  } catch (error) {
    if (!isFinal(error)) throw error;
    const { code, message } = error;
    await store.update((snapshot) => ({
      snapshot,
      changes: run.map((change) => ({ ...change, refusal: { code, message } })),
    }));
    return false;
  }
}

/**
 * Sends all that can be sent and takes in what is new. If some request fails, the rest still go, and then the
 * failure is thrown so that the caller tries again.
 */
export async function exchange(line: Line): Promise<void> {
  const { store } = line;
  const stuckIds = new Set<string>();
  const failures: unknown[] = [];
  let upToDate = !isPulled(store.snapshot);
  if (upToDate) await pull(line);

  for (;;) {
    const run = nextRun(store.state.getState().queue, store.snapshot.records, stuckIds);
    if (run) {
      upToDate = await send(line, run).catch((error: unknown) => {
        if (isSignedOut(error)) throw error;
        stuckIds.add(run[0].command.targetId);
        failures.push(error);
        return false;
      });
    } else if (upToDate) {
      break;
    } else {
      // What comes in may unblock more of the queue.
      await pull(line);
      upToDate = true;
    }
  }
  if (failures.length > 0) throw failures[0];
  if (store.holdsNewerChanges) throw new ServerRefusal(503, OUTDATED.code, OUTDATED.message);
}
