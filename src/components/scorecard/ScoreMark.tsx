import { mdiCloseThick } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { Box, Icon, Text } from '@/components/common';
import type { HoleMark } from '@/golf/formats/format';
import { radius, useAppTheme } from '@/theme';

interface Props {
  /** Null or 0 leaves the place blank. */
  strokes: number | null;
  par: number;
  size?: number;
  /** Faint and dashed: a number that nobody entered, or one that does not count. */
  provisional?: boolean;
  /** A ball picked up is shaded and has a cross, and a missing hole's net double bogey is provisional. */
  mark?: HoleMark | null;
}

/** A score as it is marked on paper: ringed under par, boxed over par, and doubly so from two strokes. */
export const ScoreMark = memo(function ScoreMark(props: Props): ReactElement {
  const { strokes, par, size = 30, mark } = props;
  const provisional = props.provisional || mark === 'missing';
  const pickedUp = mark === 'pickedUp';
  const { colors } = useAppTheme();
  const toPar = strokes && !provisional && !pickedUp ? strokes - par : 0;
  const ink = provisional ? 'faint' : toPar < 0 ? 'underPar' : 'onSurface';
  const line = size < 40 ? 1 : 2;
  const frame = provisional
    ? ({
        borderColor: colors.outline,
        borderRadius: size / 4,
        borderWidth: line,
        borderStyle: 'dashed',
      } as const)
    : { borderColor: colors[ink], borderWidth: line, borderRadius: toPar < 0 ? radius.pill : line * 2 };
  const fontSize = Math.max(13, Math.round(size * (strokes && strokes > 9 ? 0.48 : 0.56)));
  const border = provisional || toPar !== 0 ? frame : { ...frame, borderColor: 'transparent' };
  const number = (
    <Text
      variant={provisional ? 'body' : 'strong'}
      color={ink}
      centred
      tabular
      allowFontScaling={false}
      style={[
        { ...border, width: size, height: size, fontSize, lineHeight: size - 2 * line },
        pickedUp && {
          backgroundColor: colors.surfaceVariant,
          borderRadius: size / 4,
        },
      ]}
    >
      {strokes || ''}
    </Text>
  );
  if (Math.abs(toPar) < 2 && !pickedUp) return number;
  return (
    <Box>
      {number}
      {pickedUp ? (
        <Box style={{ position: 'absolute', top: line, left: line }}>
          <Icon path={mdiCloseThick} size={size / 3} color="onSurface" />
        </Box>
      ) : (
        <Box style={{ ...frame, position: 'absolute', inset: line + 2 }} />
      )}
    </Box>
  );
});
