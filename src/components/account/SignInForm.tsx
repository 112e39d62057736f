import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppMark, Box, Button, Form, Notice, Page, Text, TextField, useIsNarrow } from '@/components/common';
import { AppleButton } from '@/components/phone/AppleButton';
import { ChooseServer, OpenLinkButton, ServerRow } from '@/components/phone';
import { registrationSchema, signInSchema } from '@/contract/schemas/account';
import { fieldProblems } from '@/contract/schemas/parse';
import { parseIndex } from '@/golf/notation';
import { useSessionState } from '@/hooks/session';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { useServers } from '@/hooks/useServers';
import { defaultServer } from '@/services/api/defaultServer';
import { sessions } from '@/services/session';
import { space } from '@/theme';
import { EmailField } from './EmailField';
import { FirstPull } from './FirstPull';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';
import { IndexField, OPTIONAL_INDEX } from './IndexField';
import { PasswordField } from './PasswordField';
import { PrivacyButton } from './PrivacyButton';

interface Props {
  /** Says why the user is here, such as an invite, and starts on creating an account. */
  invitation?: string;
  /** A server may take new accounts only with one. */
  inviteCode?: string;
  /** Another way in, shown above the fields. */
  children?: ReactNode;
}

export function SignInForm({ invitation, inviteCode, children }: Props): ReactElement {
  const state = useSessionState();
  const server = useServers().chosen;
  const [isNew, setIsNew] = useState(invitation !== undefined);
  const form = useFields({ displayName: '', email: '', password: '', handicapIndex: '' });
  const { typed, passes } = form;
  const attempt = useAttempt();
  const [hasForgotten, setHasForgotten] = useState(false);
  // On a small phone the large mark would push "Create an account" out of sight.
  const isRoomy = !useIsNarrow() && !isNew;

  if (state.phase === 'signedIn') return <FirstPull session={state.session} />;
  if (!server) return <ChooseServer />;
  const showsServer = server !== defaultServer || invitation !== undefined;

  function submit(): void {
    const index = parseIndex(isNew ? typed.handicapIndex : '');
    const body = { ...typed, inviteCode, handicapIndex: 'index' in index ? index.index : null };
    const found = fieldProblems(isNew ? registrationSchema : signInSchema, body);
    if ('problem' in index) found.handicapIndex = index.problem;
    if (passes(found)) void attempt.run(() => sessions.signIn(isNew ? 'register' : 'login', body));
  }

  const field = (name: keyof typeof typed) => ({ ...form.field(name), onSubmitEditing: submit });

  return (
    <Page
      title={isNew ? 'Create your account' : 'Welcome'}
      back={false}
      shortcuts={false}
      action={{ label: isNew ? 'Create account' : 'Sign in', onPress: submit, busy: attempt.busy }}
    >
      <Box style={[isNew ? styles.banner : styles.hero, isRoomy && styles.roomy]}>
        <AppMark size={isRoomy ? 84 : 48} />
        {!isNew && (
          <Text variant="headline" centred>
            Golf Tournament Tracker
          </Text>
        )}
        <Text color="onSurfaceVariant" centred={!isNew} style={styles.pitch}>
          {invitation ?? 'Set up in seconds, score with no signal, and follow the leaderboard live. Free.'}
        </Text>
      </Box>
      {state.phase === 'signedOut' && state.holdsUnsaved && (
        <Notice
          tone="error"
          message="This phone could not store the latest scores. Keep the app open, and sign in again to send them."
        />
      )}
      {state.phase === 'signedOut' && state.expired && !state.holdsUnsaved && (
        <Notice
          tone="warning"
          message="You were signed out. Your scores are safe, and are sent once you are back in."
        />
      )}
      {showsServer && <ServerRow />}
      {attempt.problem && <Notice tone="error" message={attempt.problem} />}
      {children}
      <AppleButton run={attempt.run} inviteCode={inviteCode} />
      <Form>
        {isNew && (
          <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...field('displayName')} />
        )}
        <EmailField {...field('email')} />
        <PasswordField label="Password" isNew={isNew} {...field('password')} />
        {isNew && <IndexField hint={OPTIONAL_INDEX} {...field('handicapIndex')} />}
      </Form>
      <Button
        variant="text"
        label={isNew ? 'I already have an account' : 'New here? Create an account'}
        onPress={() => {
          setIsNew(!isNew);
          passes({});
        }}
      />
      {!isNew && <Button variant="text" label="Forgot password?" onPress={() => setHasForgotten(true)} />}
      {!invitation && <OpenLinkButton />}
      {!showsServer && <ServerRow folded />}
      {isNew && <PrivacyButton />}
      {hasForgotten && <ForgotPasswordSheet email={typed.email} onClose={() => setHasForgotten(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm },
  roomy: { paddingVertical: space.lg },
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pitch: { flexShrink: 1, maxWidth: 320 },
});
