import type { AxiosRequestConfig } from 'axios';
import type { AppSyncPage } from '@/contract/protocol';
import { type Api, Unreachable } from '../api/client';
import type { LocalStore } from '../store/LocalStore';

export interface Line {
  store: LocalStore;
  api: Api;
  /** Told how many rounds a first pull has brought so far. */
  onProgress?: (rounds: number) => void;
}

const CLOCK_DRIFT_WORTH_STORING_MS = 2000;

/** Checks that a page is one, and sets the clock by it. */
export function received(store: LocalStore, page: AppSyncPage | undefined): AppSyncPage {
  if (typeof page?.cursor !== 'string' || !Array.isArray(page.changes?.entries)) throw new Unreachable();
  store.clockOffset = Date.parse(page.serverTime) - store.device.now();
  const stored = store.deviceValue<number>('clockOffset') ?? 0;
  if (Math.abs(store.clockOffset - stored) > CLOCK_DRIFT_WORTH_STORING_MS)
    store.setDeviceValue('clockOffset', store.clockOffset);
  return page;
}

export async function fetchPage(
  { store, api }: Line,
  since: string | null,
  options?: AxiosRequestConfig,
): Promise<AppSyncPage> {
  return received(
    store,
    await api.get<AppSyncPage>('/sync', { ...options, params: { since, ...options?.params } }),
  );
}
