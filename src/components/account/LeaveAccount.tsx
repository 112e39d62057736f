import { mdiDeleteOutline, mdiDevices, mdiLogout } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Card, confirm, Notice, Row, toast } from '@/components/common';
import { counted } from '@/golf/words';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { countChanges } from '@/presenters/backlog';
import { sessions } from '@/services/session';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Signing out, and deleting the account. */
export function LeaveAccount(): ReactElement {
  const { store, api } = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const { run, busy, problem } = useAttempt();

  async function signOut(): Promise<void> {
    const { queue, unsavedIds } = store.state.getState();
    const agreed =
      queue.length === 0 ||
      (await confirm({
        title: `Sign out with ${counted(countChanges(queue), 'change')} not sent?`,
        message:
          unsavedIds.size > 0
            ? 'This phone could not store your changes, so they are lost if the app closes before you sign in again.'
            : 'Your changes stay on this phone, and are sent when you next sign in here. Until then nobody else sees them.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        danger: true,
      }));
    if (agreed) await run(() => sessions.signOut());
  }

  async function signOutOthers(): Promise<void> {
    const agreed = await confirm({
      title: 'Sign out your other devices?',
      message: 'They keep any scores that they have not sent, until you sign in there again.',
      confirmLabel: 'Sign them out',
    });
    if (agreed && (await run(() => api.post('/auth/logout-others'))))
      toast('Your other devices are signed out.');
  }

  const row = { trailing: null, disabled: busy };
  return (
    <>
      {problem && <Notice tone="error" message={problem} />}
      <Card flush>
        <Row {...row} icon={mdiLogout} title="Sign out" onPress={signOut} />
        <Row {...row} icon={mdiDevices} title="Sign out other devices" onPress={signOutOthers} />
        <Row
          {...row}
          danger
          icon={mdiDeleteOutline}
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </Card>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
