import { type ReactNode, useContext, useSyncExternalStore } from 'react';
import { Message, Page } from '@/components/common';
import type { Routes } from '@/hooks/routes';
import { SessionContext } from '@/hooks/session';

interface Props {
  route: { name: keyof Routes; params?: object };
  children: ReactNode;
}

/** These total past rounds, so with some missing they would show wrong results. */
const NEED_EVERY_ROUND: (keyof Routes)[] = ['Group', 'Handicaps', 'PastScores', 'Stats', 'Trip'];

const noStore = () => () => undefined;

/** For a moment after a start, past rounds are unread. Only Home and a scorecard that is at hand can do without. */
export function AwaitHistory({ route, children }: Props): ReactNode {
  const store = useContext(SessionContext)?.store;
  const waits = useSyncExternalStore(store?.state.subscribe ?? noStore, () => {
    if (!store?.state.getState().lacksHistory || route.name === 'Home') return false;
    return route.name !== 'Score' || !store.view.rounds[(route.params as Routes['Score']).id];
  });
  const isIncomplete = useSyncExternalStore(
    store?.state.subscribe ?? noStore,
    () => NEED_EVERY_ROUND.includes(route.name) && store?.state.getState().trimmed,
  );
  if (!isIncomplete) return waits ? null : children;
  return (
    <Page title="Past rounds">
      <Message
        title="Waiting for past rounds"
        message="This phone’s storage is full, so they made room for new scores. They come back as soon as you have signal."
      />
    </Page>
  );
}
