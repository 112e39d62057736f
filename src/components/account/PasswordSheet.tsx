import type { ReactElement } from 'react';
import { Form, Notice, Sheet, toast } from '@/components/common';
import { passwordChangeSchema } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import { useSession } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { PasswordField } from './PasswordField';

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

  return (
    <Sheet title="Change password" onClose={onClose} action={{ label: 'Save', onPress: save, busy }}>
      {problem && <Notice tone="error" message={problem} />}
      <Form>
        <PasswordField label="Current password" {...field('currentPassword')} onSubmitEditing={save} />
        <PasswordField isNew label="New password" {...field('newPassword')} onSubmitEditing={save} />
      </Form>
    </Sheet>
  );
}
