import type { Group, Round } from './records';

// Times are stored in UTC and at one length, so they sort as text.
const placeInTime = ({ teeTime, endedAt, id }: Round): string => `${teeTime} ${endedAt} ${id}`;

/** Of any rounds, the group's that are completed and not void, oldest first. */
export function countingRounds(group: Pick<Group, 'id'>, rounds: readonly Round[]): Round[] {
  return rounds
    .filter((round) => round.groupId === group.id && round.result && !round.void)
    .map((round) => ({ round, place: placeInTime(round) }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ round }) => round);
}
