import type { Entry, Round } from '@/contract/records';
import { upgradedCommand, upgradedEntry, upgradedRound } from '@/contract/upgrade';
import type { Change } from '../store/changes';
import { decodeList, encodeList } from './recordKeys';
import type { KeyValueStore } from './types';
import { upgradedDrafts } from './upgradeDrafts';

function upgraded(kind: string, stored: string): string {
  if (kind === 'note/drafts') return upgradedDrafts(stored);
  if (kind === 'queue') {
    const change = JSON.parse(stored) as Change;
    return JSON.stringify({ ...change, command: upgradedCommand(change.command) });
  }
  const list = decodeList(kind, stored);
  return encodeList(
    kind,
    kind === 'entries' ? (list as Entry[]).map(upgradedEntry) : (list as Round[]).map(upgradedRound),
  );
}

/** Brings every user's rounds, entries, queue and drafts up to date. */
export async function upgradeRecords(store: KeyValueStore): Promise<void> {
  for (const key of await store.keys()) {
    const kind = /^user\/[^/]+\/(round|history|entries|queue|note\/drafts)(\/|$)/.exec(key)?.[1];
    const stored = kind && (await store.get(key));
    if (kind && stored) await store.set(key, upgraded(kind, stored));
  }
}
