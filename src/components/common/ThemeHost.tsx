import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useAppTheme } from '@/theme';

/** Paper draws the ripples and the portals, and measures the safe area. */
export function ThemeHost({ children }: { children: ReactNode }): ReactElement {
  return <PaperProvider theme={useAppTheme()}>{children}</PaperProvider>;
}
