import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/theme';
import { Path, Svg } from './shapes';

const farHill = 'M0 14C40 2 84-3 130 3S230 30 286 19 356 2 390 7V74H0Z';
const nearHill = 'M0 29C44 17 92 17 150 23S262 25 310 19 366 17 390 21V74H0Z';

export const hillsHeight = 72;

/** Two rolling hills, stretched to any width. */
export const Hills = memo(function Hills() {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={hillsHeight}
      viewBox="0 0 390 72"
      preserveAspectRatio="none"
      style={styles.hills}
    >
      <Path d={farHill} fill={colors.farHill} />
      <Path d={nearHill} fill={colors.nearHill} />
    </Svg>
  );
});

const styles = StyleSheet.create({ hills: { position: 'absolute', left: 0, bottom: 0 } });
