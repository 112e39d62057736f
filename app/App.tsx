import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/common';
import { Navigator } from './navigation/Navigator';

export function App(): ReactElement {
  return (
    <AppFrame>
      <StatusBar style="auto" />
      <Navigator signedIn />
    </AppFrame>
  );
}
