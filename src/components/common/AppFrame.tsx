import { mdiCheck, mdiChevronDown, mdiChevronUp, mdiClose, mdiMagnify, mdiMenuDown } from '@mdi/js';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { columnWidth, darkTheme, lightTheme } from '@/theme';
import { CrashGuard } from './CrashGuard';
import { Glyph } from './Icon';
import { Overlays } from './Overlays';

/** The icons that Paper asks for by name. Any other `icon` given to it is a path from `@mdi/js`. */
const paperIcons: Record<string, string> = {
  check: mdiCheck,
  close: mdiClose,
  magnify: mdiMagnify,
  'chevron-down': mdiChevronDown,
  'chevron-up': mdiChevronUp,
  'menu-down': mdiMenuDown,
};

const settings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Glyph path={paperIcons[name] ?? name} size={size} fill={color} />,
};

/** Gives the app its theme, its phone-width column, and a place for dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme} settings={settings}>
      <View style={[styles.window, { backgroundColor: theme.colors.surround }]}>
        <View style={[styles.column, { backgroundColor: theme.colors.background }]}>
          <CrashGuard>{children}</CrashGuard>
          <Overlays />
        </View>
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: columnWidth },
});
