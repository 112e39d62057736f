import { mdiDeleteOutline, mdiLogout } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, confirm, Notice, Row } from '@/components/common';
import { counted } from '@/golf/words';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { sessions } from '@/services/session';
import { countChanges } from '@/services/store/backlog';

/** Signing out, and deleting the account. */
export function LeaveAccount(): ReactElement {
  const { store } = useSession();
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

  async function deleteAccount(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Your profile, your own rounds and anything not yet sent are deleted for good. Your groups keep their results, with you as “Former player”.',
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (agreed) await run(() => sessions.deleteAccount());
  }

  const row = { trailing: null, disabled: busy };
  return (
    <>
      {problem && <Notice tone="error" message={problem} />}
      <Card flush>
        <Row {...row} icon={mdiLogout} title="Sign out" onPress={signOut} />
        <Row {...row} danger icon={mdiDeleteOutline} title="Delete account" onPress={deleteAccount} />
      </Card>
    </>
  );
}
