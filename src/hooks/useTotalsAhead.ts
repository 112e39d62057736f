import { useEffect } from 'react';
import { groupIndexes } from '@/contract/groupHandicaps';
import { ownStats } from '@/presenters/ownStats';
import { PAST_CARDS_KEY } from '@/services/store/pastCards';
import { useSession } from './session';
import { useRoundList } from './useLeague';
import { useViewInFront } from './useViewInFront';

const AFTER_START_UP_MS = 1000;

/** A long history's indexes and stats take a moment to work out, so that is done, one at a time, before a tap needs them. */
export function useTotalsAhead(): void {
  const { store } = useSession();
  const groups = useViewInFront((view) => view.groups);
  const rounds = useRoundList();
  useEffect(() => {
    const timers = [
      ...Object.values(groups).map((group) => () => groupIndexes(group, rounds)),
      () => ownStats(store.view, store.deviceValue(PAST_CARDS_KEY)),
    ].map((workOut) => setTimeout(workOut, AFTER_START_UP_MS));
    return () => timers.forEach(clearTimeout);
  }, [store, groups, rounds]);
}
