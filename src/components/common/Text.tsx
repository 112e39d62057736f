import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { typeScale, useAppTheme, type ColorName, type TypeVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  /** By default the small regular variants are quiet, and the rest full strength. */
  color?: ColorName;
  centred?: boolean;
  /** Gives every digit one width, so that scores line up. */
  tabular?: boolean;
}

const inks: Record<string, TextStyle> = {};

/** On the web a registered style is a class, worked out once; any other is worked out on every drawing. */
const inkStyle = (color: string): TextStyle => (inks[color] ??= StyleSheet.create({ ink: { color } }).ink);

export const Text = memo(function Text(props: Props): ReactElement {
  const { variant = 'body', color, centred, tabular, style, ...rest } = props;
  const { colors } = useAppTheme();
  const quiet = variant === 'detail' || variant === 'caption';
  const ink = colors[color ?? (quiet ? 'onSurfaceVariant' : 'onSurface')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        styles.box,
        styles[variant],
        centred && styles.centred,
        tabular && styles.tabular,
        inkStyle(ink),
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  // As on phones. The web would let a long word push its neighbours out of a row.
  box: { minWidth: 0, flexShrink: 0 },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
