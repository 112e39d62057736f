import { type ReactNode, useContext, useSyncExternalStore } from 'react';
import type { Routes } from '@/hooks/routes';
import { SessionContext } from '@/hooks/session';

interface Props {
  route: { name: keyof Routes; params?: object };
  children: ReactNode;
}

const noStore = () => () => undefined;

/** For a moment after a start, past rounds are unread. Only Home and a scorecard that is at hand can do without. */
export function AwaitHistory({ route, children }: Props): ReactNode {
  const store = useContext(SessionContext)?.store;
  const waits = useSyncExternalStore(store?.state.subscribe ?? noStore, () => {
    if (!store?.state.getState().lacksHistory || route.name === 'Home') return false;
    return route.name !== 'Score' || !store.view.rounds[(route.params as Routes['Score']).id];
  });
  return waits ? null : children;
}
