import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';
import { fontFamily } from './typeScale';

export type AppTheme = MD3Theme & { colors: Palette };

const fonts = configureFonts({ config: { fontFamily, letterSpacing: 0 } });

// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin does not know them.
function dress(palette: Palette, dark: boolean): AppTheme {
  const { surface } = palette;
  return {
    ...DefaultTheme,
    dark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.divider,
      onSurfaceDisabled: palette.faint,
      primaryContainer: palette.chip,
      onPrimaryContainer: palette.onChip,
      secondary: palette.fairway,
      onSecondary: palette.onFairway,
      secondaryContainer: palette.chip,
      onSecondaryContainer: palette.onChip,
      tertiary: palette.onPending,
      onTertiary: palette.pending,
      tertiaryContainer: palette.winner,
      onTertiaryContainer: palette.onWinner,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = dress(lightPalette, false);
export const darkTheme = dress(darkPalette, true);

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
