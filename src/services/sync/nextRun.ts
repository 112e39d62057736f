import { commandRules, isCreate, recordsNamed } from '@/contract/commands';
import { type Change, runsOf } from '../store/changes';
import type { Records } from '../store/records';
import { isBlockedScore } from '../store/view';

/** The next request to send. A record in `stuckIds` holds up only the changes that name it. */
export function nextRun(
  queue: Change[],
  records: Records,
  stuckIds: ReadonlySet<string>,
): Change[] | undefined {
  const waitingIds = new Set(stuckIds);
  const candidates = queue.filter(({ refusal, command }) => !refusal || isCreate(command.type));
  for (const run of runsOf(candidates)) {
    const [{ command, refusal }] = run;
    // Blocked scores let the confirmation behind them go first.
    if (isBlockedScore(command, records)) continue;
    const needed = [command.targetId, ...Object.values(recordsNamed(command))];
    const waits = commandRules[command.type].waitsForAll
      ? waitingIds.size > 0
      : needed.some((id) => waitingIds.has(id));
    if (!refusal && !waits) return run;
    waitingIds.add(command.targetId);
  }
  return undefined;
}
