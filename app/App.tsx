import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from '@/theme';

export function App(): ReactElement {
  return (
    <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <StatusBar style="auto" />
    </PaperProvider>
  );
}
