import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useHasOpenLayer = (): boolean => useOpenLayers(({ ids }) => ids.length > 0);

/** Counts the caller as an open layer, and tells whether a later one covers it. */
export function useIsCovered(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpenLayers(({ ids }) => ids.slice(0, -1).includes(id));
}
