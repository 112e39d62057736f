import { ageText } from '@/presenters/results/age';
import { useIsOffline, useSession, useSyncStatus } from './session';
import { useNow } from './useNow';

/** How old this phone's copy of other people's scores is, such as "5 min ago". Null if it is not known. */
export function useDataAge(): { age: string | null; offline: boolean } {
  const { store } = useSession();
  // Only to redraw as time passes: the age itself is measured on the server's clock.
  useNow();
  return {
    age: useSyncStatus(({ syncedAt }) => (syncedAt === null ? null : ageText(store.now() - syncedAt))),
    offline: useIsOffline(),
  };
}
