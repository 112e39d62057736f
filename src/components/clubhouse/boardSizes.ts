import { type StyleProp, type TextProps, type TextStyle, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINES_PER_PAGE } from '@/presenters/links/clubhouse';
import { space, touchSize, typeScale, type TypeVariant } from '@/theme';

export interface BoardSizes {
  width: number;
  /** The heights of the top bar, of a line and of the bottom bar. */
  top: number;
  row: number;
  bottom: number;
  /** The size of a line's text. */
  em: number;
  gutter: number;
}

/** A page fills the screen exactly, since nobody is there to scroll it. */
export function useBoardSizes(): BoardSizes {
  const { width, height: whole } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = whole - insets.top - insets.bottom;
  const [top, bottom] = [0.12, 0.06].map((share) => Math.max(touchSize, height * share));
  const row = Math.floor((height - top - bottom) / (LINES_PER_PAGE + 1));
  const em = Math.max(typeScale.label.fontSize, Math.min(row * 0.6, width / 30));
  return { width, top, row, bottom, em, gutter: Math.max(space.md, em / 2) };
}

/** Props for text that is sized by the screen, and not by the phone's setting. */
export function lettering(size: number, style?: StyleProp<TextStyle>): TextProps & { variant: TypeVariant } {
  const fontSize = Math.max(typeScale.caption.fontSize, Math.floor(size));
  return {
    variant: 'strong',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1,
    style: [{ fontSize, lineHeight: Math.round(fontSize * 1.25) }, style],
  };
}
