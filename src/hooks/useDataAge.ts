import { useEffect, useState } from 'react';
import { ageText } from '@/services/results/age';
import { useSession, useSyncStatus } from './session';

const TICK_MS = 5000;

/** How old this phone's copy of other people's scores is, such as "5 min ago". Null if it is not known. */
export function useDataAge(): { age: string | null; offline: boolean } {
  const { store } = useSession();
  const [now, setNow] = useState(() => store.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(store.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [store]);
  return {
    age: useSyncStatus(({ syncedAt }) => (syncedAt === null ? null : ageText(now - syncedAt))),
    offline: useSyncStatus(({ problem }) => problem !== null),
  };
}
