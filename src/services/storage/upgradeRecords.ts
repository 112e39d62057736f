import type { Entry, Round } from '@/contract/records';
import { upgradedEntry, upgradedRound } from '@/contract/upgrade';
import { decodeList, encodeList } from './recordKeys';
import type { KeyValueStore } from './types';
import { upgradedDrafts } from './upgradeDrafts';

function upgraded(kind: string, stored: string): string {
  if (kind === 'note/drafts') return upgradedDrafts(stored);
  const list = decodeList(kind, stored);
  return encodeList(
    kind,
    kind === 'entries' ? (list as Entry[]).map(upgradedEntry) : (list as Round[]).map(upgradedRound),
  );
}

/** Brings every user's rounds, entries and drafts up to date. */
export async function upgradeRecords(store: KeyValueStore): Promise<void> {
  for (const key of await store.keys()) {
    const kind = /^user\/[^/]+\/(round|history|entries|note\/drafts)(\/|$)/.exec(key)?.[1];
    const stored = kind && (await store.get(key));
    if (kind && stored) await store.set(key, upgraded(kind, stored));
  }
}
