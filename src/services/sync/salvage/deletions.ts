import type { LocalStore } from '../../store/LocalStore';

const DELETIONS_KEPT = 50;

/** The rounds lately deleted, which a restored server may bring back. */
export function deletedRounds(store: LocalStore): string[] {
  return (store.state.getState().notes.deletedRounds as string[] | undefined) ?? [];
}

export function rememberDeletions(store: LocalStore, ids: string[]): void {
  if (ids.length === 0) return;
  store.setNote('deletedRounds', [...new Set([...deletedRounds(store), ...ids])].slice(-DELETIONS_KEPT));
}
