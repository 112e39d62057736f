import { memo } from 'react';
import { Box } from '@/components/common';
import { Path, Rect, Svg } from '@/components/common/shapes';
import { qrShape } from '@/presenters/links/qrShape';
import { lightTheme } from '@/theme';

const SIZE = 232;

/** Dark on light in both themes, since some cameras cannot read the reverse. */
export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = qrShape(text);
  return (
    <Box accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={lightTheme.colors.surface} />
        <Path d={path} fill={lightTheme.colors.onSurface} />
      </Svg>
    </Box>
  );
});
