import { mdiLinkOff } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, confirm, Notice } from '@/components/common';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';

interface Props {
  /** The API's path of the round or trip. */
  of: string;
  label: string;
  /** What withdrawing does. */
  message: string;
  onDone: () => void;
}

export function WithdrawLinks({ of, label, message, onDone }: Props): ReactElement {
  const { api } = useSession();
  const { run, busy, problem } = useAttempt();
  async function withdraw(): Promise<void> {
    const agreed = await confirm({ title: `${label}?`, message, confirmLabel: 'Withdraw', danger: true });
    if (agreed && (await run(() => api.post(`${of}/links/withdraw`)))) onDone();
  }
  return (
    <>
      {problem && <Notice tone="error" message={problem} />}
      <Button variant="text" icon={mdiLinkOff} label={label} busy={busy} onPress={() => void withdraw()} />
    </>
  );
}
