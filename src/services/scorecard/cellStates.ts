import { cellKey } from '@/contract/cells';
import { type Change, itemOf } from '../store/changes';

/** `unsaved` is only in memory, and `pending` is on the phone. A cell with no state is on the server. */
export type CellState = 'unsaved' | 'pending';

/** By cell key. The latest change to a cell decides. */
export function cellStates(
  queue: Change[],
  unsavedIds: ReadonlySet<string>,
  roundId: string,
): ReadonlyMap<string, CellState> {
  const states = new Map<string, CellState>();
  for (const change of queue) {
    const item = change.command.targetId === roundId && !change.refusal && itemOf(change);
    if (item) states.set(cellKey(item), unsavedIds.has(change.id) ? 'unsaved' : 'pending');
  }
  return states;
}
