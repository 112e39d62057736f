import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { AppFrame, Message } from '@/components/common';
import { SessionContext, useReadySession, useSessionState } from '@/hooks/session';
import { sessions } from '@/services/session';
import { Navigator } from './navigation/Navigator';

// Storage is read while the first frame is drawn.
void sessions.resume();

function Screens(): ReactElement | null {
  const state = useSessionState();
  const ready = useReadySession();
  const [latest, setLatest] = useState(ready);
  if (ready && ready !== latest) setLatest(ready);

  if (state.phase === 'starting') return null;
  if (state.phase === 'failed') {
    const retry = { label: 'Try again', onPress: () => void sessions.resume() };
    return (
      <Message tone="error" title="Saved data cannot be opened" message={state.message} actions={[retry]} />
    );
  }
  return (
    <SessionContext value={ready ?? latest}>
      <Navigator signedIn={ready !== undefined} />
    </SessionContext>
  );
}

export function App(): ReactElement {
  return (
    <AppFrame>
      <StatusBar style="auto" />
      <Screens />
    </AppFrame>
  );
}
