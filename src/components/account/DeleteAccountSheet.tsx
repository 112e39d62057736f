import type { ReactElement } from 'react';
import { Button, Form, Notice, Sheet, Text } from '@/components/common';
import { passwordProofSchema } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { proveWithApple } from '@/services/device/appleSignIn';
import { sessions } from '@/services/session';
import { PasswordField } from './PasswordField';

async function deleteWithApple(): Promise<void> {
  const proof = await proveWithApple(sessions.servers.chosen!);
  if (proof) await sessions.deleteAccount(proof);
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { hasPassword } = useSession();
  const { typed, field, passes } = useFields({ password: '' });
  const { run, busy, problem } = useAttempt();

  function remove(): void {
    if (!hasPassword) void run(deleteWithApple);
    else if (passes(fieldProblems(passwordProofSchema, typed))) void run(() => sessions.deleteAccount(typed));
  }

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text>
        Your profile, your own rounds and anything not yet sent are deleted for good. Your groups keep their
        results, with you as “Former player”.
      </Text>
      {problem && <Notice tone="error" message={problem} />}
      {hasPassword ? (
        <Form>
          <PasswordField label="Password" {...field('password')} />
        </Form>
      ) : (
        <Text>Apple will ask you to sign in once more.</Text>
      )}
      <Button variant="danger" label="Delete for good" onPress={remove} busy={busy} />
    </Sheet>
  );
}
