import { mdiServerOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Message, Notice, Page } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useReadySession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useServers } from '@/hooks/useServers';
import { parseServer, serverName } from '@/services/api/serverAddress';
import { sessions } from '@/services/session';
import { LeavingNotice } from './LeavingNotice';

interface Props {
  /** As the link gives it. A link that names none is for the chosen server. */
  server: string | undefined;
  /** The link needs no account, so the chosen server stays as it is. */
  onlyVisits?: boolean;
  children: ReactNode;
}

/** Holds back a shared link's screen until its server is the chosen one. No call goes there before the user agrees. */
export function ServerGate({ server, onlyVisits, children }: Props): ReactNode {
  const navigation = useAppNavigation();
  const start = useReadySession() ? 'Home' : 'SignIn';
  const { chosen, known } = useServers();
  const { run, busy, problem } = useAttempt();
  const link = server ? parseServer(server) : { problem: 'It does not say which server it is for.' };
  const agreed = onlyVisits ? known : [chosen];
  const isAgreed = server ? 'server' in link && agreed.includes(link.server) : chosen !== undefined;
  // While the switch is under way, the session is still the last server's.
  if (isAgreed && !busy) return children;

  const agree = (to: string) => (onlyVisits ? sessions.servers.add(to) : sessions.chooseServer(to));
  const cancel = { label: 'Cancel', onPress: () => navigation.reset({ routes: [{ name: start }] }) };
  return (
    <Page title="Open a link" back={false} shortcuts={false}>
      {'problem' in link ? (
        <Message tone="error" title="This link cannot be opened" message={link.problem} actions={[cancel]} />
      ) : (
        <>
          {!onlyVisits && <LeavingNotice />}
          {problem && <Notice tone="error" message={problem} />}
          <Message
            icon={mdiServerOutline}
            title={`This link is for ${serverName(link.server)}`}
            message={`${onlyVisits ? 'It needs no account' : 'Each server has its own accounts'}. Continue only if you trust whoever sent the link.`}
            actions={[
              { label: 'Continue', busy, onPress: () => void run(() => agree(link.server)) },
              { ...cancel, disabled: busy },
            ]}
          />
        </>
      )}
    </Page>
  );
}
