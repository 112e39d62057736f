import type { ReactElement, ReactNode } from 'react';
import { type MD3Theme, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** With none, nothing would be drawn until the insets had been measured. */
const initialMetrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

/** Paper's own provider also loads its icons and portals, which a browser never shows. */
export function ThemeHost({ theme, children }: { theme: MD3Theme; children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </SafeAreaProvider>
  );
}
