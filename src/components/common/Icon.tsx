import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme, type ColorName } from '@/theme';
import { Path, Svg } from './shapes';

interface Props {
  /** Any name imported from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ path, size = 24, color = 'onSurface' }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={path} fill={useAppTheme().colors[color]} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
