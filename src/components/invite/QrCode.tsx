import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { lightTheme } from '@/theme';

const SIZE = 232;
/** The blank margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Dark on light in both themes, since some cameras cannot read the reverse. */
export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={lightTheme.colors.surface} />
        <Path d={modules.join('')} fill={lightTheme.colors.onSurface} />
      </Svg>
    </View>
  );
});
