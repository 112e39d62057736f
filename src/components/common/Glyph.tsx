import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export interface GlyphProps {
  path: string;
  size: number;
  fill?: string;
}

export function Glyph({ path, size, fill }: GlyphProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={path} fill={fill} />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
