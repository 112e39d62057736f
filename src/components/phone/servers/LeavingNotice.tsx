import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { counted } from '@/golf/words';
import { useLocal, useReadySession } from '@/hooks/session';
import { useServers } from '@/hooks/useServers';
import { countChanges } from '@/presenters/backlog';
import { serverName } from '@/services/api/serverAddress';

function WhatWaits(): ReactElement {
  const name = serverName(useServers().chosen!);
  const unsent = useLocal(({ queue }) => countChanges(queue));
  if (unsent === 0) return <Notice message={`You stay signed in to ${name}. Go back to it in Settings.`} />;
  return (
    <Notice
      tone="warning"
      title={`${counted(unsent, 'change')} not sent`}
      message={`Your changes stay on this phone, and are sent when you go back to ${name} in Settings.`}
    />
  );
}

/** Tells a signed-in user what becomes of the server that they are about to leave. */
export function LeavingNotice(): ReactElement | null {
  return useReadySession() ? <WhatWaits /> : null;
}
