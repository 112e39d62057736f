import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { PlayedRound } from '@/golf/stats';
import { PAST_CARDS_KEY, withCardsLeft } from '@/services/store/pastCards';
import { useDeviceValue, useIsOffline, useSession } from './session';
import { useViewInFront } from './useViewInFront';

/** The user's own part in the rounds of groups that they have left. With no connection, those last known. */
export function usePastCards(): PlayedRound[] {
  const { api, store } = useSession();
  const [kept, keep] = useDeviceValue<PlayedRound[]>(PAST_CARDS_KEY);
  const rounds = useViewInFront((view) => view.rounds);
  const connected = !useIsOffline();

  useFocusEffect(
    useCallback(() => {
      if (!connected) return;
      const request = new AbortController();
      api.get<{ cards: PlayedRound[] }>('/me/past-cards', { signal: request.signal }).then(
        ({ cards }) => keep(cards.length > 0 ? cards : undefined),
        () => undefined,
      );
      return () => request.abort();
    }, [api, connected, keep]),
  );

  // A group whose leaving is still queued is out of the view, but not yet out of the records.
  return useMemo(
    () =>
      withCardsLeft(kept ?? [], store.snapshot.records, store.view).filter(({ roundId }) => !rounds[roundId]),
    [kept, store, rounds],
  );
}
