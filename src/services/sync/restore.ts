import type { AppSyncPage, Receipt } from '@/contract/protocol';
import { ServerRefusal, Unreachable } from '../api/client';
import { type Change, targetsOf, unrefused } from '../store/changes';
import { emptyRecords, withOldEntriesDropped, withPage } from '../store/records';
import { leftovers } from './leftovers';
import { fetchPage, type Line } from './line';

const CHARACTERS_PER_CALL = 200_000;
/** A score refused for want of a player or a round may land now that they are back. */
const WORTH_RETRYING = ['rejected', 'not_found', 'not_allowed'];

/** Oldest first, so that the server can mostly add each to the end of its journal. */
async function handBack({ api }: Line, kept: Receipt[]): Promise<void> {
  const byId = new Map(kept.map(({ id, sealed }) => [id, sealed]));
  const { ids } = await api.post<{ ids: string[] }>('/receipts/missing', { ids: [...byId.keys()] });
  let receipts: string[] = [];
  let size = 0;
  for (const id of ids) {
    receipts.push(byId.get(id)!);
    size += byId.get(id)!.length;
    if (size < CHARACTERS_PER_CALL && id !== ids[ids.length - 1]) continue;
    await api.post('/receipts', { receipts });
    [receipts, size] = [[], 0];
  }
}

async function everyPage(line: Line): Promise<AppSyncPage[]> {
  const pages: AppSyncPage[] = [];
  let page: AppSyncPage | undefined;
  do {
    page = await fetchPage(line, page?.cursor ?? null);
    if (page.reset) throw new Unreachable();
    pages.push(page);
  } while (page.hasMore);
  return pages;
}

/**
 * Gives a restored server the changes that it lacks, then replaces the records in one step. Cut short, it leaves
 * the old records and cursor, and so starts again.
 */
export async function recover(line: Line): Promise<void> {
  const { store } = line;
  const lostCursor = store.snapshot.cursor;
  const kept = await store.receipts.all();
  await handBack(line, kept).catch((error: unknown) => {
    // A replay that faults would fault again, and must not keep this phone's scores from the server for good.
    if (!(error instanceof ServerRefusal && error.status === 500)) throw error;
  });
  // Asked only now, since a replay may have put this user out of a group again.
  const { lostIds = [] } = await fetchPage(line, lostCursor);
  const pages = await everyPage(line);
  const fresh = pages.reduce(withPage, emptyRecords(store.snapshot.records.profile));
  const deletedIds = pages.flatMap(({ changes }) => changes.deletedRoundIds);
  const keptIds = new Set(kept.map(({ id }) => id));

  await store.update(({ records: old, cursor }, queue) => {
    if (cursor !== lostCursor) return undefined;
    const unreceipted = leftovers({ old, fresh, lostIds, deletedIds, newId: store.device.newId });
    const first = (queue[0]?.sequence ?? store.device.now()) - unreceipted.length;
    const requeued = unreceipted.map((leftover, nth): Change => ({
      ...store.changeFor(leftover.command),
      ...leftover,
      sequence: first + nth,
    }));
    const retried = queue
      .filter(
        ({ command, refusal }) =>
          command.type === 'enterScores' && WORTH_RETRYING.includes(refusal?.code ?? ''),
      )
      .map(unrefused);
    const records = { ...fresh, courses: { ...old.courses, ...fresh.courses } };
    return {
      snapshot: {
        cursor: pages[pages.length - 1].cursor,
        records: withOldEntriesDropped(records, targetsOf([...queue, ...requeued])),
      },
      receipts: pages.flatMap(({ receipts = [] }) => receipts.filter(({ id }) => !keptIds.has(id))),

      changes: [...requeued, ...retried],
      replacesRecords: true,
    };
  });
}
