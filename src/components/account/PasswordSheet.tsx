import type { ReactElement } from 'react';
import { Form, Notice, Sheet, TextField, toast } from '@/components/common';
import { LIMITS } from '@/contract/limits';
import { passwordChangeSchema } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { api } = useSession();
  const { typed, field, passes } = useFields({ currentPassword: '', newPassword: '' });
  const { run, busy, problem } = useAttempt();

  async function save(): Promise<void> {
    if (!passes(fieldProblems(passwordChangeSchema, typed))) return;
    if (!(await run(() => api.post('/me/password', typed)))) return;
    onClose();
    toast('Password changed. Your other devices are signed out.');
  }

  const secret = { secureTextEntry: true, autoCapitalize: 'none', onSubmitEditing: save } as const;
  return (
    <Sheet title="Change password" onClose={onClose} action={{ label: 'Save', onPress: save, busy }}>
      {problem && <Notice tone="error" message={problem} />}
      <Form>
        <TextField
          label="Current password"
          autoComplete="current-password"
          {...secret}
          {...field('currentPassword')}
        />
        <TextField
          label="New password"
          autoComplete="new-password"
          hint={`At least ${LIMITS.minPassword} characters.`}
          {...secret}
          {...field('newPassword')}
        />
      </Form>
    </Sheet>
  );
}
