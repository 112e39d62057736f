import { cellKey } from '@/contract/cells';
import type { Round } from '@/contract/records';
import { type Change, itemOf } from '@/services/store/changes';
import { isScoringBlocked } from '@/services/store/view';

/**
 * `unsaved` is only in memory, `kept` waits on the phone for a handicap to be confirmed, and `pending` for a signal.
 * A cell with no state is on the server.
 */
export type CellState = 'unsaved' | 'kept' | 'pending';

/** By cell key. The latest change to a cell decides. */
export function cellStates(
  queue: Change[],
  unsavedIds: ReadonlySet<string>,
  round: Round,
): ReadonlyMap<string, CellState> {
  const states = new Map<string, CellState>();
  const stored = isScoringBlocked(round) ? 'kept' : 'pending';
  for (const change of queue) {
    const item = change.command.targetId === round.id && !change.refusal && itemOf(change);
    if (item) states.set(cellKey(item), unsavedIds.has(change.id) ? 'unsaved' : stored);
  }
  return states;
}
