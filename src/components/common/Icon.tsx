import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme, type ColorName } from '@/theme';

interface Props {
  /** Any name imported from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ path, size = 24, color = 'onSurface' }: Props) {
  return <Glyph path={path} size={size} fill={useAppTheme().colors[color]} />;
});

export const Glyph = memo(function Glyph(props: { path: string; size: number; fill?: string }) {
  return (
    <Svg aria-hidden width={props.size} height={props.size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={props.path} fill={props.fill} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
