import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useIsWholeWindow } from '@/hooks/useWholeWindow';
import { columnWidth, darkTheme, lightTheme, ThemeContext } from '@/theme';
import { Box } from './Box';
import { CrashGuard } from './CrashGuard';
import { DoubleTapShield } from './DoubleTapShield';
import { GloveZone } from './GloveZone';
import { Overlays } from './Overlays';
import { ThemeHost } from './ThemeHost';

/** Gives the app its theme, its phone-width column, and a place for dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const isNarrow = !useIsWholeWindow();
  return (
    <ThemeContext value={theme}>
      <ThemeHost>
        <Box style={[styles.window, { backgroundColor: theme.colors.surround }]}>
          <Box
            style={[styles.column, isNarrow && styles.narrow, { backgroundColor: theme.colors.background }]}
          >
            <GloveZone>
              <CrashGuard>{children}</CrashGuard>
              <Overlays />
            </GloveZone>
          </Box>
          <DoubleTapShield />
        </Box>
      </ThemeHost>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: columnWidth },
});
