import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** With none, nothing would be drawn until the insets had been measured. */
const initialMetrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

/** A browser shows none of Paper's ripples and portals, so it is spared loading them. */
export function ThemeHost({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaProvider initialMetrics={initialMetrics}>{children}</SafeAreaProvider>;
}
