import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useContext, useDeferredValue, useState } from 'react';
import { forgetCard, roundToResume } from '@/presenters/scorecard/resume';
import type { Routes } from './routes';
import { SessionContext } from './session';

interface Resume {
  /** True for the first moment of a resumed card, which is drawn ahead of the Home beneath it. */
  homeWaits: boolean;
  onReady: () => void;
  onStateChange: () => void;
}

/** An app opened at Home goes on to the card that was in play, unless the user had left that card for Home. */
export function useResume(navigation: NavigationContainerRefWithCurrent<Routes>): Resume {
  const store = useContext(SessionContext)?.store;
  const isHome = (): boolean => navigation.getCurrentRoute()?.name === 'Home';
  const [id] = useState(() => store && roundToResume(store));
  return {
    homeWaits: useDeferredValue(false, !!id),
    onReady() {
      if (id && isHome()) navigation.navigate('Score', { id });
    },
    onStateChange() {
      if (store && isHome()) forgetCard(store);
    },
  };
}
