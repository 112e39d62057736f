import { cellKey } from '@/contract/cells';
import { groupedBy, oncePer } from '@/golf/maps';
import { type Change, itemOf } from '@/services/store/changes';

const subjectOf = oncePer((change: Change): string => {
  const item = itemOf(change);
  return item ? `${change.command.targetId}:${cellKey(item)}` : change.id;
});

/** Changes as a golfer counts them: three taps on one score are one, and the last tap says what it is. */
function latestChanges(changes: Change[]): Change[] {
  return [...new Map(changes.map((change) => [subjectOf(change), change])).values()];
}

export function countChanges(changes: Change[]): number {
  return new Set(changes.map(subjectOf)).size;
}

/** The first few by name, and how many more there are. */
export function describeChanges(changes: Change[], limit: number): string[] {
  const labels = latestChanges(changes).map(({ label }) => label);
  return labels.length > limit ? [...labels.slice(0, limit), `and ${labels.length - limit} more`] : labels;
}

export function pendingChanges(queue: Change[]): Change[] {
  return queue.filter(({ refusal }) => !refusal);
}

export function refusedChanges(queue: Change[]): Change[] {
  return queue.filter(({ refusal }) => refusal);
}

/** Refused changes, together where they concern one record and were refused in the same words. */
export function refusalsIn(queue: Change[]): Change[][] {
  const reasonFor = ({ command, refusal }: Change): string => `${command.targetId}:${refusal?.message}`;
  return [...groupedBy(refusedChanges(queue), reasonFor).values()];
}
