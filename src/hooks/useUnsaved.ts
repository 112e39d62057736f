import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from './routes';
import { confirm } from './useQuestion';

interface Unsaved {
  /** Runs `close` at once if there is nothing to lose, else once the user agrees. */
  askThen: (close: () => void) => void;
  /** Lets the screen go without a question, since its input is saved. */
  markSaved: () => void;
}

/** Asks before input is lost by leaving its screen, or by closing or reloading a browser's tab. */
export function useUnsaved(hasInput: boolean, title: string): Unsaved {
  const navigation = useAppNavigation();
  const isSaved = useRef(false);

  function askThen(close: () => void): void {
    if (!hasInput || isSaved.current) return close();
    const question = { title, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true };
    void confirm(question).then((agreed) => agreed && close());
  }

  usePreventRemove(hasInput, ({ data }) => askThen(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (!hasInput || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [hasInput]);

  return { askThen, markSaved: () => void (isSaved.current = true) };
}
