import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { typeScale, useAppTheme, type ColorName, type TypeVariant } from '@/theme';
import { bareText } from './bareText';

interface Props extends TextProps {
  variant?: TypeVariant;
  /** By default the small regular variants are quiet, and the rest full strength. */
  color?: ColorName;
  centred?: boolean;
  /** Gives every digit one width, so that scores line up. */
  tabular?: boolean;
}

export const Text = memo(function Text(props: Props): ReactElement {
  const { variant = 'body', color, centred, tabular, style, ...rest } = props;
  const { colors } = useAppTheme();
  const quiet = variant === 'detail' || variant === 'caption';
  const ink = colors[color ?? (quiet ? 'onSurfaceVariant' : 'onSurface')];
  return bareText(rest, [
    styles.box,
    styles[variant],
    centred && styles.centred,
    tabular && styles.tabular,
    { color: ink },
    style,
  ]);
});

const styles = StyleSheet.create({
  ...typeScale,
  // As on phones. The web would let a long word push its neighbours out of a row.
  box: { minWidth: 0, flexShrink: 0 },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
