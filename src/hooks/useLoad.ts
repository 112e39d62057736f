import { useEffect, useState } from 'react';

interface Load<Value> {
  value?: Value;
  error?: Error;
  retry: () => void;
}

/** Runs `load` when a screen opens and whenever it changes, so it must be memoised and safe to repeat. */
export function useLoad<Value>(load: () => Promise<Value>): Load<Value> {
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ load: unknown; tries: number; value?: Value; error?: Error }>();
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setOutcome({ load, tries, value }),
      (error: Error) => wanted && setOutcome({ load, tries, error }),
    );
    return () => void (wanted = false);
  }, [load, tries]);
  const latest = outcome?.load === load && outcome.tries === tries ? outcome : undefined;
  return { value: latest?.value, error: latest?.error, retry: () => setTries(tries + 1) };
}
