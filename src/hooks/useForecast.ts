import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { type Forecast, isTooFarOff, type Round } from '@/contract/records';
import {
  type CachedForecast,
  FORECASTS_KEY,
  isSameOccasion,
  withForecast,
} from '@/presenters/agenda/forecasts';
import { useDeviceValue, useIsOffline, useLocal, useSession } from './session';
import { useIsPainted } from './useIsPainted';
import { useNow } from './useNow';

const REFRESH_MS = 15 * millisecondsInMinute;

/** The weather at a round's tee time. With no connection it is the last that was fetched, if any. */
export function useForecast(round: Round): Forecast | undefined {
  const { id, courseId, teeTime } = round;
  const { api, store } = useSession();
  const [cache] = useDeviceValue<CachedForecast[]>(FORECASTS_KEY);
  const tooFarOff = isTooFarOff(teeTime, useNow());
  const isPainted = useIsPainted();
  const connected = !useIsOffline();
  // Until a new or moved round has been sent, the server would answer for another time.
  const sent = useLocal(() => {
    const known: Round | undefined = store.snapshot.records.rounds[id];
    return known !== undefined && isSameOccasion(known, round);
  });

  useFocusEffect(
    useCallback(() => {
      if (!isPainted || tooFarOff || !connected || !sent) return;
      const request = new AbortController();
      const refresh = (): unknown =>
        api.get<Forecast>(`/rounds/${id}/forecast`, { signal: request.signal }).then(
          (forecast) => {
            const stored = store.deviceValue<CachedForecast[]>(FORECASTS_KEY);
            store.setDeviceValue(
              FORECASTS_KEY,
              withForecast(stored, { courseId, teeTime, forecast, fetchedAt: store.now() }),
            );
          },
          // The cached forecast stands.
          () => undefined,
        );
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      const waking = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => {
        request.abort();
        clearInterval(timer);
        waking.remove();
      };
    }, [api, store, id, courseId, teeTime, isPainted, tooFarOff, connected, sent]),
  );

  if (tooFarOff) return { status: 'not_available_yet' };
  return cache?.find((each) => isSameOccasion(each, round))?.forecast;
}
