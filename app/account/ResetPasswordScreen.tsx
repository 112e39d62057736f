import { useEffect, useState, type ReactElement } from 'react';
import { FirstPull } from '@/components/account/FirstPull';
import { ForgotPasswordSheet } from '@/components/account/ForgotPasswordSheet';
import { PasswordField } from '@/components/account/PasswordField';
import { Button, Form, Notice, Page, Text, toast } from '@/components/common';
import { passwordResetSchema } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import type { ScreenProps } from '@/hooks/routes';
import { useReadySession, useSessionState } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { sessions } from '@/services/session';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactElement {
  const state = useSessionState();
  const isSignedIn = useReadySession() !== undefined;
  const { typed, field, passes } = useFields({ newPassword: '' });
  const { run, busy, problem } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  // Kept in the route, since signing in may draw this screen afresh.
  const { token, saved } = route.params;

  useEffect(() => {
    if (!saved || !isSignedIn) return;
    navigation.reset({ routes: [{ name: 'Home' }] });
    toast('Password changed. Your other devices are signed out.');
  }, [saved, isSignedIn, navigation]);

  async function save(): Promise<void> {
    const body = { ...typed, token };
    if (!passes(fieldProblems(passwordResetSchema, body))) return;
    if (await run(() => sessions.signIn('reset', body))) navigation.setParams({ saved: true });
  }

  if (saved && state.phase === 'signedIn') return <FirstPull session={state.session} />;
  return (
    <Page
      title="New password"
      back={false}
      shortcuts={false}
      action={{ label: 'Save and sign in', onPress: save, busy }}
    >
      <Text>Your other devices will be signed out. They keep any scores that they have not sent.</Text>
      {problem && <Notice tone="error" message={problem} />}
      <Form>
        <PasswordField isNew label="New password" {...field('newPassword')} onSubmitEditing={save} />
      </Form>
      {problem && <Button variant="text" label="Ask for a new link" onPress={() => setIsAsking(true)} />}
      <Button
        variant="text"
        label="Keep my password"
        onPress={() => navigation.reset({ routes: [{ name: isSignedIn ? 'Home' : 'SignIn' }] })}
      />
      {isAsking && <ForgotPasswordSheet email="" onClose={() => setIsAsking(false)} />}
    </Page>
  );
}
