import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { OpenQuestion } from './confirm';
import { ShownToast } from './toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows the open question and toast. The app has one of these and so has each sheet, and only the topmost draws:
 * in a browser, nothing outside a sheet can cover it or take the focus from it.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!useHosts(({ ids }) => ids.at(-1) === id)) return null;
  return (
    <>
      <ShownToast />
      <OpenQuestion />
    </>
  );
}
