import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useContext } from 'react';
import { forgetCard, roundToResume } from '@/services/scorecard/resume';
import type { Routes } from './routes';
import { SessionContext } from './session';

interface Listeners {
  onReady: () => void;
  onStateChange: () => void;
}

/** An app opened at Home goes on to the card that was in play, unless the user had left that card for Home. */
export function useResume(navigation: NavigationContainerRefWithCurrent<Routes>): Listeners {
  const store = useContext(SessionContext)?.store;
  const isHome = (): boolean => navigation.getCurrentRoute()?.name === 'Home';
  return {
    onReady() {
      const id = store && isHome() && roundToResume(store);
      if (id) navigation.navigate('Score', { id });
    },
    onStateChange() {
      if (store && isHome()) forgetCard(store);
    },
  };
}
