import { createContext, useContext } from 'react';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface AppTheme {
  dark: boolean;
  colors: Palette;
}

export const lightTheme: AppTheme = { dark: false, colors: lightPalette };
export const darkTheme: AppTheme = { dark: true, colors: darkPalette };

export const ThemeContext = createContext(lightTheme);

export const useAppTheme = (): AppTheme => useContext(ThemeContext);
