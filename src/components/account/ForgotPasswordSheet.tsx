import { useState, type ReactElement } from 'react';
import { Form, Notice, Progress, Sheet, Text } from '@/components/common';
import { forgottenPasswordSchema, type PasswordHelp } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { useLoad } from '@/hooks/useLoad';
import { sessions } from '@/services/session';
import { EmailField } from './EmailField';

const loadHelp = (): Promise<PasswordHelp> => sessions.publicApi.get('/auth/forgot');

export function ForgotPasswordSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactElement {
  const { value: help, error, retry } = useLoad(loadHelp);
  const { typed, field, passes } = useFields({ email });
  const { run, busy, problem } = useAttempt();
  const [isSent, setIsSent] = useState(false);

  async function send(): Promise<void> {
    if (!passes(fieldProblems(forgottenPasswordSchema, typed))) return;
    if (await run(() => sessions.publicApi.post('/auth/forgot', typed))) setIsSent(true);
  }

  const sheet = { title: 'Forgot your password?', onClose };
  if (!help) {
    return (
      <Sheet {...sheet} action={error && { label: 'Try again', onPress: retry }}>
        {error ? <Notice tone="error" message={error.message} /> : <Progress label="Asking the server" />}
      </Sheet>
    );
  }
  if (isSent || !help.sendsMail) {
    const ask = `${help.operatorContact ?? 'whoever runs this server'} for a reset link.`;
    return (
      <Sheet {...sheet} action={{ label: 'Back to sign in', onPress: onClose }}>
        <Text role="alert">
          {isSent
            ? `If that address has an account, a link is on its way to it. If none comes, look in your spam folder, or ask ${ask}`
            : `This server sends no e-mail. Ask ${ask}`}
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} action={{ label: 'Send me a link', onPress: send, busy }}>
      {problem && <Notice tone="error" message={problem} />}
      <Form>
        <EmailField {...field('email')} onSubmitEditing={send} />
      </Form>
    </Sheet>
  );
}
