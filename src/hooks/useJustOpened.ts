import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True while the second half of a double tap on the last screen could still land on this one. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true);
  // Coming back counts too: "Save course" leads back to "Create".
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setJustOpened(true);
      };
    }, []),
  );
  return justOpened;
}
