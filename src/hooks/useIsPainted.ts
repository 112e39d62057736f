import { useDeferredValue } from 'react';

/** False for a screen's first paint, so that what lies below the fold does not hold it up. */
export const useIsPainted = (): boolean => useDeferredValue(true, false);
