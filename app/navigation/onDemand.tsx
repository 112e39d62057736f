import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Message, Progress } from '@/components/common';

/**
 * Puts a heavy screen in a web chunk of its own: `Stats: onDemand(async () => (await import('…')).StatsScreen)`.
 * React's own `lazy` would hold the spinner for 300 ms, and never try again after a failure.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): () => ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;

  function Screen(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(Loaded ? 'loaded' : 'loading');
    useEffect(() => {
      if (status !== 'loading') return;
      load().then(
        (component) => {
          Loaded = component;
          setStatus('loaded');
        },
        () => setStatus('failed'),
      );
    }, [status]);

    if (Loaded) return <Loaded {...props} />;
    if (status === 'loading') return <Progress label="Opening…" />;
    const retry = { label: 'Try again', onPress: () => setStatus('loading') };
    return <Message tone="error" title="This screen needs a connection the first time" actions={[retry]} />;
  }

  return () => Screen;
}
