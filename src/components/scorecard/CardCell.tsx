import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Tap, Text } from '@/components/common';
import { oneTo } from '@/golf/numbers';
import type { CellState } from '@/presenters/scorecard/cellStates';
import type { LineCell } from '@/presenters/scorecard/lines';
import { MARK_WORDS } from '@/presenters/scorecard/wording';
import { space, touchSize, useAppTheme } from '@/theme';
import { ScoreMark } from './ScoreMark';
import type { ScoreCell } from './StrokePad';

interface Props extends ScoreCell, LineCell {
  name: string;
  /** Its par is not the one at the head of its line. */
  hasOwnPar: boolean;
  state: CellState | undefined;
  onOpen: (cell: ScoreCell) => void;
}

const STATE_WORDS = { unsaved: 'not saved', kept: 'not counting yet', pending: 'pending' };

/** One ball's hole on the Card tab. */
export const CardCell = memo(function CardCell(props: Props): ReactElement {
  const { playerKey, hole, name, par, hasOwnPar, strokes, mark, received, state, onOpen } = props;
  const { colors } = useAppTheme();
  const spoken = [
    strokes ?? 'no score',
    mark && MARK_WORDS[mark],
    hasOwnPar && `par ${par}`,
    state && STATE_WORDS[state],
  ];
  return (
    <Tap
      aria-label={`${name}, hole ${hole}: ${spoken.filter(Boolean).join(', ')}`}
      onPress={() => onOpen({ playerKey, hole })}
      style={[
        styles.cell,
        state && { backgroundColor: state === 'unsaved' ? colors.errorContainer : colors.pending },
      ]}
    >
      {(!!strokes || mark) && (
        <ScoreMark
          {...{ strokes, par, mark }}
          size={32}
          provisional={!!strokes && !!state && state !== 'pending'}
        />
      )}
      {hasOwnPar && (
        <Text variant="caption" allowFontScaling={false} style={styles.par}>
          {par}
        </Text>
      )}
      {oneTo(Math.max(0, received)).map((nth) => (
        <Box key={nth} style={[styles.dot, { top: nth * 6, backgroundColor: colors.fairway }]} />
      ))}
    </Tap>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, height: touchSize, alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
  par: { position: 'absolute', right: '50%', bottom: 2, marginRight: 18 },
  dot: {
    position: 'absolute',
    left: '50%',
    marginLeft: 20,
    width: space.xs,
    height: space.xs,
    borderRadius: 2,
  },
});
