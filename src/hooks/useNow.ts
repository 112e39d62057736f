import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const thisMinute = (): number => Date.now() - (Date.now() % millisecondsInMinute);

/** The time to the minute, kept current while the screen is in front. */
export function useNow(): number {
  const [now, setNow] = useState(thisMinute);
  useFocusEffect(
    useCallback(() => {
      const tick = (): void => setNow(thisMinute());
      tick();
      const timer = setInterval(tick, millisecondsInMinute);
      const waking = AppState.addEventListener('change', tick);
      return () => {
        clearInterval(timer);
        waking.remove();
      };
    }, []),
  );
  return now;
}
