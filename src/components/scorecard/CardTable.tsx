import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackedName, Tap, Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { cardSums } from '@/golf/card';
import { strokesReceived } from '@/golf/handicap';
import type { LeaderboardRow } from '@/golf/leaderboard';
import { oneTo } from '@/golf/numbers';
import { useIsPainted } from '@/hooks/useIsPainted';
import type { Scoring } from '@/hooks/useScoring';
import type { CellState } from '@/presenters/scorecard/cellStates';
import { rowsOf } from '@/presenters/scorecard/standing';
import { confined, sharedStyle, space, touchSize, useAppTheme } from '@/theme';
import { ScoreMark } from './ScoreMark';
import type { ScoreCell } from './StrokePad';

interface CellProps extends ScoreCell {
  name: string;
  par: number;
  strokes: number;
  filled: number | null;
  received: number;
  state: CellState | undefined;
  onOpen: (cell: ScoreCell) => void;
}

/** As many as a phone shows. The rest are drawn a moment later. */
const FIRST_HOLES = 12;
const HOLE_HEIGHT = touchSize + 1;

/** How far down the table the Out line is, with the back nine beneath it. */
export const BACK_NINE_TOP = 9 * HOLE_HEIGHT;

const STATE_WORDS = { unsaved: 'not saved', kept: 'not counting yet', pending: 'pending' };

const Cell = memo(function Cell(props: CellProps): ReactElement {
  const { playerKey, hole, name, par, strokes, filled, received, state, onOpen } = props;
  const { colors } = useAppTheme();
  const value = strokes || (filled ? `${filled}, filled in` : 'no score');
  return (
    <Tap
      aria-label={`${name}, hole ${hole}: ${value}${state ? `, ${STATE_WORDS[state]}` : ''}`}
      onPress={() => onOpen({ playerKey, hole })}
      style={[
        styles.cell,
        state && { backgroundColor: state === 'unsaved' ? colors.errorContainer : colors.pending },
      ]}
    >
      <ScoreMark
        strokes={strokes || filled}
        par={par}
        size={32}
        provisional={strokes ? !!state && state !== 'pending' : !!filled}
      />
      {oneTo(Math.max(0, received)).map((nth) => (
        <View
          key={nth}
          style={[styles.dot, sharedStyle({ top: nth * 6, backgroundColor: colors.fairway })]}
        />
      ))}
    </Tap>
  );
});

interface LineProps {
  label: string;
  par: number | string | null;
  children: ReactNode;
}

function TextLine({ label, par, children }: LineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.line, styles.textLine, { backgroundColor: colors.surfaceVariant }]}
    >
      <Text {...confined} variant="label" centred numberOfLines={1} style={styles.hole}>
        {label}
      </Text>
      <Text {...confined} variant="detail" centred tabular style={styles.par}>
        {par}
      </Text>
      {children}
    </View>
  );
}

const figure = (value: number | null, position: number): ReactElement => (
  <Text key={position} {...confined} variant="label" centred tabular style={styles.value}>
    {value ?? '–'}
  </Text>
);

export function CardNames({ scoring: { data, seat } }: { scoring: Scoring }): ReactElement {
  return (
    <TextLine label="Hole" par="Par">
      {seat.foursome.playerRefs.map(({ playerKey, name }) => (
        <View key={playerKey} style={styles.value}>
          <StackedName name={playerKey === data.me?.playerKey ? 'You' : name} centred />
        </View>
      ))}
    </TextLine>
  );
}

interface Props extends Pick<CellProps, 'onOpen'> {
  scoring: Scoring;
  opensAtBackNine: boolean;
}

/** Holes run down the page, since nine cells across would be too small for a thumb. */
export function CardTable({ scoring, opensAtBackNine, onOpen }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { data, seat, scores, states } = scoring;
  const { holes, par, strokeIndex } = data.round.card;
  const rows = rowsOf(data, seat);
  const isPainted = useIsPainted();
  const drawn = oneTo(holes).filter(
    (hole) => isPainted || (opensAtBackNine ? hole > 9 : hole <= FIRST_HOLES),
  );
  const sumLine = (label: string, part: keyof ReturnType<typeof cardSums>): ReactElement => (
    <TextLine label={label} par={cardSums(par)[part]}>
      {rows.map((row) => cardSums(row.holeStrokes)[part] || null).map(figure)}
    </TextLine>
  );
  const cell = (
    { playerKey, name, playingHandicap, filledHoles, holeStrokes }: LeaderboardRow,
    hole: number,
  ): ReactElement => (
    <Cell
      key={playerKey}
      {...{ playerKey, hole, name, onOpen }}
      par={par[hole - 1]}
      strokes={scores.strokes[playerKey]?.[hole - 1] ?? 0}
      filled={filledHoles.includes(hole) ? holeStrokes[hole - 1] : null}
      received={strokesReceived(playingHandicap, strokeIndex[hole - 1], holes)}
      state={states.get(cellKey({ playerKey, hole }))}
    />
  );
  return (
    <>
      {drawn[0] > 1 && <View style={styles.frontNine} />}
      {drawn.map((hole) => (
        <Fragment key={hole}>
          {hole === 10 && sumLine('Out', 'out')}
          <View style={[styles.line, styles.ruled, sharedStyle({ borderColor: colors.divider })]}>
            <Text variant="strong" centred tabular style={styles.hole}>
              {hole}
            </Text>
            <Text {...confined} variant="detail" centred tabular style={styles.par}>
              {par[hole - 1]}
            </Text>
            {rows.map((row) => cell(row, hole))}
          </View>
          {hole === 18 && sumLine('In', 'in')}
        </Fragment>
      ))}
      {sumLine('Total', 'total')}
      <TextLine label="Net" par={null}>
        {rows.map((row) => row.net).map(figure)}
      </TextLine>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  ruled: { height: HOLE_HEIGHT, borderTopWidth: 1 },
  frontNine: { height: BACK_NINE_TOP },
  textLine: { minHeight: 34 },
  hole: { width: 52 },
  par: { width: 32 },
  value: { flex: 1, paddingHorizontal: 3 },
  cell: { flex: 1, height: touchSize, alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
  dot: {
    position: 'absolute',
    left: '50%',
    marginLeft: 20,
    width: space.xs,
    height: space.xs,
    borderRadius: 2,
  },
});
