import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';
import { fontFamily } from './typeScale';

export type AppTheme = MD3Theme & { colors: Palette };

const fonts = configureFonts({ config: { fontFamily, letterSpacing: 0 } });

function dress(base: MD3Theme, palette: Palette): AppTheme {
  const { surface } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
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
        ...base.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = dress(MD3LightTheme, lightPalette);
export const darkTheme = dress(MD3DarkTheme, darkPalette);

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
