import { useMemo } from 'react';
import type { Attendee } from '@/contract/attendance';
import { groupIndexes } from '@/contract/groupHandicaps';
import type { Group, Round } from '@/contract/records';
import { stampAfter } from '@/services/store/onCourse';
import { roundList } from '@/services/store/records';
import { useLocal, useSession } from './session';
import { useSubmit } from './useSubmit';
import { useViewInFront } from './useViewInFront';

/** Oldest first. */
export const useRoundList = (): Round[] => useViewInFront((view) => roundList(view.rounds));

/** By person: the group's own indexes. A phone that lacks past rounds knows none. */
export function useGroupIndexes(group: Group | undefined): Map<string, number> {
  const rounds = useRoundList();
  const trimmed = useLocal((state) => state.trimmed);
  return useMemo(() => groupIndexes(trimmed ? undefined : group, rounds), [group, rounds, trimmed]);
}

export function useAnswer(roundId: string): (attendee: Attendee, playing: boolean) => void {
  const { store } = useSession();
  const submit = useSubmit();
  return ({ playerKey, answeredAt }, playing) =>
    submit('answerRound', roundId, { playerKey, playing, updatedAt: stampAfter(store, answeredAt) });
}
