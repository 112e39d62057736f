import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good that calls the latest `handler`, so that passing it down redraws nothing. */
export function useSteadyCallback<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => void latest.current(...args), []);
}
