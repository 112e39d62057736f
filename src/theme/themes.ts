import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';

type AppTheme = MD3Theme & { colors: Palette };

// Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper: its Babel plugin does not know them.
const dress = (palette: Palette, dark: boolean): AppTheme => ({
  ...DefaultTheme,
  dark,
  colors: { ...DefaultTheme.colors, ...palette },
});

export const lightTheme = dress(lightPalette, false);
export const darkTheme = dress(darkPalette, true);

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();
