import type { Palette } from './palette';

export { columnWidth, radius, space, swipeDistance, touchSize } from './metrics';
export { sharedStyle } from './sharedStyle';
export { darkTheme, lightTheme, ThemeContext, useAppTheme } from './themes';
export { confined, typeScale, type TypeVariant } from './typeScale';

export type ColorName = keyof Palette;
