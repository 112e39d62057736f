import { cellKey } from '@/contract/cells';
import { type Change, itemOf } from './changes';

/** Counts changes as a golfer would: three taps on one score are one. */
export function countChanges(changes: Change[]): number {
  const subjects = changes.map((change) => {
    const item = itemOf(change);
    return item ? `${change.command.targetId}:${cellKey(item)}` : change.id;
  });
  return new Set(subjects).size;
}

export function pendingChanges(queue: Change[]): Change[] {
  return queue.filter(({ refusal }) => !refusal);
}

export function refusedChanges(queue: Change[]): Change[] {
  return queue.filter(({ refusal }) => refusal);
}
