import type { LocalStore } from '../../store/LocalStore';

const DELETIONS_KEPT = 50;

/** The rounds lately deleted, which a restored server may bring back. */
export function deletedRounds(store: LocalStore): string[] {
  return (store.state.getState().deviceValues.deletedRounds as string[] | undefined) ?? [];
}

/** When this phone last heard of a deletion. Whatever a deleted round holds from later came after a restore. */
export function lastDeletionTime(store: LocalStore): number {
  return (store.state.getState().deviceValues.deletedAt as number | undefined) ?? Infinity;
}

export function rememberDeletions(store: LocalStore, ids: string[]): void {
  if (ids.length === 0) return;
  store.setDeviceValue('deletedAt', store.now());
  store.setDeviceValue(
    'deletedRounds',
    [...new Set([...deletedRounds(store), ...ids])].slice(-DELETIONS_KEPT),
  );
}
