import type { AxiosRequestConfig } from 'axios';
import { recordsNamed } from '@/contract/commands';
import type { SyncPage } from '@/contract/records';
import { type Api, Unreachable } from '../api/client';
import { isPulled } from '../storage/UserDisk';
import type { Change } from '../store/changes';
import type { LocalStore } from '../store/LocalStore';
import { emptyRecords, type Records, withOldEntriesDropped, withPage } from '../store/records';

export interface Link {
  store: LocalStore;
  api: Api;
  /** Told how many rounds a first pull has brought so far. */
  onProgress?: (rounds: number) => void;
}

/** What the server said of the changes in one request. */
export interface Answer {
  answeredIds: string[];
  refused: Change[];
}

const NO_ANSWER: Answer = { answeredIds: [], refused: [] };
const CLOCK_DRIFT_WORTH_STORING_MS = 2000;

/** Checks that a page is one, and sets the clock by it. */
export function received(store: LocalStore, page: SyncPage | undefined): SyncPage {
  if (typeof page?.cursor !== 'string' || !Array.isArray(page.changes?.entries)) throw new Unreachable();
  store.clockOffset = Date.parse(page.serverTime) - store.device.now();
  const stored = (store.state.getState().deviceValues.clockOffset as number | undefined) ?? 0;
  if (Math.abs(store.clockOffset - stored) > CLOCK_DRIFT_WORTH_STORING_MS)
    store.setDeviceValue('clockOffset', store.clockOffset);
  return page;
}

export async function fetchPage(
  { store, api }: Link,
  since: string | null,
  options?: AxiosRequestConfig,
): Promise<SyncPage> {
  return received(
    store,
    await api.get<SyncPage>('/sync', { ...options, params: { since, ...options?.params } }),
  );
}

const targetsOf = (queue: Change[]): Set<string> => new Set(queue.map(({ command }) => command.targetId));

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
    .map(({ refusal, ...change }) => change);
}

/** Replaces the records in one step, so that a pull cut short leaves the old ones whole. */
async function pullAfresh(link: Link): Promise<void> {
  const { store } = link;
  const startedAt = store.snapshot.cursor;
  let fresh = emptyRecords(store.snapshot.records.profile);
  let page: SyncPage | undefined;
  do {
    page = await fetchPage(link, page?.cursor ?? null);
    if (page.reset) throw new Unreachable();
    fresh = withPage(fresh, page);
  } while (page.hasMore);

  const { cursor } = page;
  await store.update(({ records: old, cursor: current }, queue) => {
    if (current !== startedAt) return undefined;
    const retried = queue.filter(({ refusal }) => refusal).map(({ refusal, ...change }) => change);
    const records = { ...fresh, courses: { ...old.courses, ...fresh.courses } };
    return {
      snapshot: { cursor, records: withOldEntriesDropped(records, targetsOf(queue)) },
      answeredIds: [],
      changes: retried,
    };
  });
}

/** Stores a page and those after it. The answer is stored with the last, once the records show its effect. */
export async function takeIn(
  link: Link,
  page: SyncPage,
  since: string | null,
  answer = NO_ANSWER,
): Promise<void> {
  if (page.reset) return pullAfresh(link);
  const { answeredIds, refused } = page.hasMore ? NO_ANSWER : answer;
  if (page.cursor === since && answer === NO_ANSWER) return;
  const stored = await link.store.update((snapshot, queue) => {
    const { records: before, cursor } = snapshot;
    // Another tab got there first. Whatever was sent is sent again, which changes nothing.
    if (cursor !== since) return undefined;
    const merged = withPage(before, page);
    const records = page.hasMore ? merged : withOldEntriesDropped(merged, targetsOf(queue));
    const changes = [...worthRetrying(queue, before, records), ...refused];
    const partial = page.hasMore && !isPulled(snapshot);
    if (partial) link.onProgress?.(Object.keys(records.rounds).length);
    return { snapshot: { records, cursor: page.cursor, ...(partial && { partial }) }, answeredIds, changes };
  });
  if (stored && page.hasMore) await takeIn(link, await fetchPage(link, page.cursor), page.cursor, answer);
}

export async function pull(link: Link): Promise<void> {
  const since = link.store.snapshot.cursor;
  await takeIn(link, await fetchPage(link, since), since);
}
