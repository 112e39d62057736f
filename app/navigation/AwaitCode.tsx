import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Message, Page, Progress } from '@/components/common';
import { fetchLaterScreens, useLaterScreens } from './screenCode';

function Fetching(): ReactElement {
  const failed = useLaterScreens((state) => state.failed);
  useEffect(() => {
    void fetchLaterScreens();
    addEventListener('online', fetchLaterScreens);
    return () => removeEventListener('online', fetchLaterScreens);
  }, []);

  if (!failed) return <Progress label="Opening" />;
  return (
    <Page title="No connection">
      <Message
        tone="error"
        title="This screen is not on this phone yet"
        message="It needs a connection once. Until then you can still score, and your scores are safe."
        actions={[{ label: 'Try again', onPress: () => void fetchLaterScreens() }]}
      />
    </Page>
  );
}

/** Stands in for a screen whose code a browser has still to fetch. */
export function AwaitCode({ hasCode, children }: { hasCode: () => boolean; children: ReactNode }): ReactNode {
  const isAtHand = useLaterScreens(({ later }) => later !== undefined || hasCode());
  return isAtHand ? children : <Fetching />;
}
