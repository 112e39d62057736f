import { useCallback } from 'react';
import { useAppNavigation } from './routes';
import { useSession } from './session';

/** "Finish card": opens the recap if the round is complete, and otherwise the leaderboard. */
export function useCardFinish(id: string): () => void {
  const { store } = useSession();
  const navigation = useAppNavigation();

  return useCallback(() => {
    // This runs within the tap, where a browser still allows its share sheet.
    if (store.view.rounds[id]?.state === 'completed') navigation.replace('Recap', { id, share: true });
    else navigation.replace('Leaderboard', { id });
  }, [store, navigation, id]);
}
