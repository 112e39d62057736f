import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Message, Page, Progress } from '@/components/common';
import { counted } from '@/golf/words';
import { sessions } from '@/services/session';
import type { Session } from '@/services/session/Sessions';

export function FirstPull({ session: { sync } }: { session: Session }): ReactElement {
  const { problem, pulledRounds } = useStore(sync.status);
  return (
    <Page title="Signing in" back={false} shortcuts={false}>
      {problem ? (
        <Message
          tone="error"
          title="Your rounds could not be fetched"
          message={problem}
          actions={[
            { label: 'Try again', onPress: () => void sync.syncNow() },
            { label: 'Sign out', onPress: () => void sessions.signOut() },
          ]}
        />
      ) : (
        <Progress
          label="Fetching your groups and rounds"
          detail={pulledRounds > 0 ? `${counted(pulledRounds, 'round')} so far` : undefined}
        />
      )}
    </Page>
  );
}
