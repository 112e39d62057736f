import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, StackedName, Text } from '@/components/common';
import { cellKey } from '@/contract/cells';
import { cardSums } from '@/golf/card';
import { holesOf } from '@/golf/contest';
import { parOn } from '@/golf/handicap';
import { useIsPainted } from '@/hooks/useIsPainted';
import type { Scoring } from '@/hooks/useScoring';
import { type CardLine, cellOn, leadingLine } from '@/presenters/scorecard/lines';
import { confined, touchSize, useAppTheme } from '@/theme';
import { CardCell } from './CardCell';
import type { ScoreCell } from './StrokePad';

/** As many as a phone shows. The rest are drawn a moment later. */
const FIRST_HOLES = 12;
const HOLE_HEIGHT = touchSize + 1;

/** How far down the table the Out line is, with the back nine beneath it. */
export const BACK_NINE_TOP = 9 * HOLE_HEIGHT;

interface LineProps {
  label: string;
  par: number | string | null;
  children: ReactNode;
}

function TextLine({ label, par, children }: LineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box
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
    </Box>
  );
}

const figure = (value: number | null, position: number): ReactElement => (
  <Text key={position} {...confined} variant="label" centred tabular style={styles.value}>
    {value ?? '–'}
  </Text>
);

export function CardNames({ lines }: { lines: CardLine[] }): ReactElement {
  return (
    <TextLine label="Hole" par="Par">
      {lines.map(({ ball, isOwn }) => (
        <Box key={ball.playerKey} style={styles.value}>
          {ball.players.length > 1 ? (
            <Text {...confined} variant="label" centred numberOfLines={3}>
              {ball.name}
            </Text>
          ) : (
            <StackedName name={isOwn ? 'You' : ball.name} centred />
          )}
          {ball.out && (
            <Text {...confined} variant="caption" centred>
              out
            </Text>
          )}
        </Box>
      ))}
    </TextLine>
  );
}

interface Props {
  scoring: Scoring;
  opensAtBackNine: boolean;
  onOpen: (cell: ScoreCell) => void;
}

/** Holes run down the page, since nine cells across would be too small for a thumb. */
export function CardTable({ scoring, opensAtBackNine, onOpen }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { data, lines, scores, states } = scoring;
  const holes = holesOf(data.round);
  const hasTwoNines = holes.length > 9;
  const { card } = leadingLine(lines).row;
  const isPainted = useIsPainted();
  const drawn = isPainted ? holes : opensAtBackNine ? holes.slice(9) : holes.slice(0, FIRST_HOLES);
  const sumLine = (label: string, part: keyof ReturnType<typeof cardSums>): ReactElement => (
    <TextLine label={label} par={cardSums(card.par)[part]}>
      {lines.map(({ row }) => cardSums(row.holeStrokes)[part] || null).map(figure)}
    </TextLine>
  );
  const cell = (line: CardLine, hole: number): ReactElement => {
    const { playerKey, name } = line.ball;
    const figures = cellOn(line, scores, hole);
    return (
      <CardCell
        key={playerKey}
        {...{ ...figures, playerKey, hole, name, onOpen }}
        hasOwnPar={figures.par !== parOn(card, hole)}
        state={states.get(cellKey({ playerKey, hole }))}
      />
    );
  };
  return (
    <>
      {drawn[0] !== holes[0] && <Box style={styles.frontNine} />}
      {drawn.map((hole) => (
        <Fragment key={hole}>
          {hasTwoNines && hole === 10 && sumLine('Out', 'out')}
          <Box style={[styles.line, styles.ruled, { borderColor: colors.divider }]}>
            <Text {...confined} variant="strong" centred tabular style={styles.hole}>
              {hole}
            </Text>
            <Text {...confined} variant="detail" centred tabular style={styles.par}>
              {parOn(card, hole)}
            </Text>
            {lines.map((line) => cell(line, hole))}
          </Box>
          {hasTwoNines && hole === 18 && sumLine('In', 'in')}
        </Fragment>
      ))}
      {sumLine('Total', 'total')}
      <TextLine label="Net" par={null}>
        {lines.map(({ row }) => row.net).map(figure)}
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
});
