import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True while the second half of a double tap on the last screen could still land on this one. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}
