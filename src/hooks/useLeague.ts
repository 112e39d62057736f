import { useEffect, useMemo } from 'react';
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

const AFTER_START_UP_MS = 1000;

/** A large group's indexes take a moment to work out, so that is done before a tap needs them. */
export function useIndexesAhead(): void {
  const groups = useViewInFront((view) => view.groups);
  const rounds = useRoundList();
  useEffect(() => {
    const workOut = (): void => Object.values(groups).forEach((group) => groupIndexes(group, rounds));
    const timer = setTimeout(workOut, AFTER_START_UP_MS);
    return () => clearTimeout(timer);
  }, [groups, rounds]);
}

export function useAnswer(roundId: string): (attendee: Attendee, playing: boolean) => void {
  const { store } = useSession();
  const submit = useSubmit();
  return ({ playerKey, answeredAt }, playing) =>
    submit('answerRound', roundId, { playerKey, playing, updatedAt: stampAfter(store, answeredAt) });
}
