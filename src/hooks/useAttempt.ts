import { useCallback, useRef, useState } from 'react';

interface Attempt {
  busy: boolean;
  /** Why the last try failed, fit to show. */
  problem: string | null;
  /** Resolves to whether it worked. A second call while the first is under way is ignored. */
  run: (work: () => unknown) => Promise<boolean>;
}

/** For a step that may be refused, or that needs the server. */
export function useAttempt(): Attempt {
  const [{ busy, problem }, setState] = useState<Omit<Attempt, 'run'>>({ busy: false, problem: null });
  const underWay = useRef(false);
  const run = useCallback(async (work: () => unknown) => {
    if (underWay.current) return false;
    underWay.current = true;
    setState({ busy: true, problem: null });
    try {
      await work();
      setState({ busy: false, problem: null });
      return true;
    } catch (error) {
      setState({ busy: false, problem: (error as Error).message });
      return false;
    } finally {
      underWay.current = false;
    }
  }, []);
  return { busy, problem, run };
}
