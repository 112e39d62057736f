import { useCallback, useRef, useSyncExternalStore } from 'react';
import type { LocalState } from '@/services/store/LocalStore';
import type { View } from '@/services/store/view';
import { useAppNavigation } from './routes';
import { useSession } from './session';

/** Like `useLocal`, but it rests while another screen is on top, so that a list beneath a scorecard costs a tap nothing. */
export function useLocalInFront<T>(select: (state: LocalState) => T): T {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const seen = useRef(store.state.getState());
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [store.state.subscribe(listener), navigation.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) seen.current = store.state.getState();
    return select(seen.current);
  });
}

export function useViewInFront<T>(select: (view: View) => T): T {
  return useLocalInFront(({ view }) => select(view));
}
