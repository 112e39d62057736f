import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** No padding, for rows and tables that run to the edge. */
  flush?: boolean;
  /** Dark green; its text takes the colours `onFeature` and `onFeatureVariant`. */
  feature?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, flush, feature, style, ...rest }: Props): ReactElement {
  const { colors } = useAppTheme();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    {
      backgroundColor: feature ? colors.feature : colors.surface,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    style,
  ];
  if (onPress) return <Tap {...rest} onPress={onPress} style={look} />;
  return <Box {...rest} role={rest['aria-label'] ? 'group' : undefined} style={look} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  padded: { padding: 14, gap: space.xs },
  flush: { overflow: 'hidden' },
});
