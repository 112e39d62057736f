import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { keepsBack } from '@/services/store/changes';
import type { LocalState } from '@/services/store/LocalStore';
import { useAppNavigation } from './routes';
import { useSession } from './session';

const isCompleted = ({ view }: LocalState, id: string): boolean => view.rounds[id]?.state === 'completed';

/**
 * Lets the hole that finishes a card go when the screen is left, and opens the recap if letting it go while the
 * screen is in front completes the round. Returns "Finish card".
 */
export function useCardFinish(id: string): () => void {
  const { store } = useSession();
  const navigation = useAppNavigation();

  useFocusEffect(
    useCallback(() => {
      // This runs within the tap, where a browser still allows its share sheet.
      const unsubscribe = store.state.subscribe((state, before) => {
        const released = keepsBack(before.queue, id) && !keepsBack(state.queue, id);
        if (released && isCompleted(state, id) && !isCompleted(before, id)) {
          navigation.replace('Recap', { id, share: true });
        }
      });
      return () => {
        unsubscribe();
        store.release();
      };
    }, [store, navigation, id]),
  );

  return useCallback(() => {
    store.release();
    if (!isCompleted(store.state.getState(), id)) navigation.replace('Leaderboard', { id });
  }, [store, navigation, id]);
}
