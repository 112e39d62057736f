import { recordsNamed } from '@/contract/commands';
import type { AppSyncPage } from '@/contract/protocol';
import { isPulled } from '../storage/UserDisk';
import { type Change, targetsOf, unrefused } from '../store/changes';
import { keepOwnCards } from '../store/pastCards';
import { type Records, withOldEntriesDropped, withPage } from '../store/records';
import { withoutUnknownRounds } from '../store/trimming';
import { fetchPage, type Line } from './line';
import { recover } from './restore';

/** What the server said of the changes in one request. */
export interface Answer {
  answeredIds: string[];
  refused: Change[];
}

const NO_ANSWER: Answer = { answeredIds: [], refused: [] };

/** Changes refused for want of a record that has since turned up. */
function worthRetrying(queue: Change[], before: Records, after: Records): Change[] {
  return queue
    .filter(({ refusal, command }) => {
      if (refusal?.code !== 'not_found') return false;
      const { roundId = '', groupId = '' } = recordsNamed(command);
      return (
        (!before.rounds[roundId] && after.rounds[roundId]) ||
        (!before.groups[groupId] && after.groups[groupId])
      );
    })
    .map(unrefused);
}

/** Stores a page and those after it. The answer is stored with the last, once the records show its effect. */
export async function takeIn(
  line: Line,
  page: AppSyncPage,
  since: string | null,
  answer = NO_ANSWER,
): Promise<void> {
  if (page.reset) return recover(line);
  const { answeredIds, refused } = page.hasMore ? NO_ANSWER : answer;
  if (page.cursor === since && answer === NO_ANSWER && !line.store.snapshot.trimmed) return;
  const stored = await line.store.update((snapshot, queue) => {
    const { records: before, cursor, trimmed } = snapshot;
    // Another tab got there first. Whatever was sent is sent again, which changes nothing.
    if (cursor !== since) return undefined;
    let merged = withPage(before, page);
    keepOwnCards(line.store, before, merged);
    if (trimmed) merged = withoutUnknownRounds(merged, before, queue);
    const records = withOldEntriesDropped(merged, targetsOf(queue));
    const changes = [...worthRetrying(queue, before, records), ...refused];
    const partial = page.hasMore && !isPulled(snapshot);
    if (partial) line.onProgress?.(Object.keys(records.rounds).length);
    return {
      snapshot: { records, cursor: page.cursor, trimmed, ...(partial && { partial }) },
      answeredIds,
      changes,
      receipts: page.receipts,
    };
  });
  if (stored && page.hasMore) await takeIn(line, await fetchPage(line, page.cursor), page.cursor, answer);
  // Pulls the rounds that were left out. The reply to a change does not, so that the queue goes first.
  else if (line.store.snapshot.trimmed && answer === NO_ANSWER) await recover(line);
}

export async function pull(line: Line): Promise<void> {
  const since = line.store.snapshot.cursor;
  await takeIn(line, await fetchPage(line, since), since);
}
