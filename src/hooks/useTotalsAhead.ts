import { useEffect } from 'react';
import { groupIndexes } from '@/contract/groupHandicaps';
import { tripIn } from '@/contract/trips';
import { ownStats } from '@/presenters/ownStats';
import { tripData } from '@/presenters/trip/tripData';
import { PAST_CARDS_KEY } from '@/services/store/pastCards';
import { useSession } from './session';
import { useRoundList } from './useLeague';
import { useViewInFront } from './useViewInFront';

const AFTER_START_UP_MS = 2000;
const APART_MS = 300;

/** A long history's indexes, stats and trips take a moment to work out, so that is done, one at a time, before a tap needs them. */
export function useTotalsAhead(): void {
  const { store } = useSession();
  const groups = useViewInFront((view) => view.groups);
  const rounds = useRoundList();
  useEffect(() => {
    const withTrips = Object.values(groups).filter(({ trips }) => trips?.length);
    const timers = [
      ...Object.values(groups).map((group) => () => groupIndexes(group, rounds)),
      () => ownStats(store.view, store.deviceValue(PAST_CARDS_KEY)),
      ...withTrips.map((group) => () => tripData(store.view, tripIn(group, group.trips!.at(-1)!.id)!)),
    ].map((workOut, nth) => setTimeout(workOut, AFTER_START_UP_MS + nth * APART_MS));
    return () => timers.forEach(clearTimeout);
  }, [store, groups, rounds]);
}
