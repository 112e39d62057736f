import { byTeeTime } from '@/golf/inTime';
import type { Group, Round } from './records';

const byEnd = (a: Round, b: Round): number => (`${a.endedAt} ${a.id}` < `${b.endedAt} ${b.id}` ? -1 : 1);

/** Of any rounds, the group's that are completed and not void, oldest first. */
export function countingRounds(group: Pick<Group, 'id'>, rounds: readonly Round[]): Round[] {
  return rounds
    .filter((round) => round.groupId === group.id && round.result && !round.void)
    .sort((a, b) => byTeeTime(a, b) || byEnd(a, b));
}
