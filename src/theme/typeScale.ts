import { Platform, type TextStyle } from 'react-native';

const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });

const type = (fontSize: number, lineHeight: number, fontWeight: '400' | '700') =>
  ({ fontFamily, fontSize, lineHeight, fontWeight }) satisfies TextStyle;

export const typeScale = {
  display: type(40, 46, '700'),
  headline: type(22, 28, '700'),
  title: type(18, 23, '700'),
  strong: type(16, 21, '700'),
  body: type(16, 21, '400'),
  label: type(14, 18, '700'),
  detail: type(14, 18, '400'),
  caption: type(12, 16, '400'),
};

export type TypeVariant = keyof typeof typeScale;

/** Props for text in a bar, tile or table, whose room is fixed: it grows less with the phone's text size. */
export const confined = { maxFontSizeMultiplier: 1.15 };
