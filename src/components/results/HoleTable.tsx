import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Text, useIsNarrow } from '@/components/common';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import type { HoleRow } from '@/presenters/results/holeByHole';
import { confined, space, useAppTheme } from '@/theme';

interface Props {
  /** "Out" or "In". */
  title: string;
  holes: number[];
  par: number[];
  rows: HoleRow[];
}

/** A longer label, as most names are, takes a line of its own. */
const LONGEST_BESIDE = 6;

/** Nine holes of a card. */
export function HoleTable({ title, holes, par, rows }: Props): ReactElement {
  const { colors } = useAppTheme();
  const markSize = useIsNarrow() ? 20 : 24;
  const heading: HoleRow = {
    label: 'Hole',
    kind: 'points',
    cells: holes.map((hole) => ({ text: String(hole) })),
    total: title,
  };
  return (
    <Card flush>
      <Box role="table" aria-label={title}>
        {[heading, ...rows].map((row, place) => {
          const isHeading = row === heading;
          const isLong = row.label.length > LONGEST_BESIDE;
          const role = isHeading ? 'columnheader' : 'cell';
          const ground = isHeading ? colors.surfaceVariant : row.kind === 'points' ? colors.chip : undefined;
          const look = {
            variant: row.kind === 'points' ? 'label' : 'detail',
            color: row.kind === 'quiet' ? 'onSurfaceVariant' : 'onSurface',
            ...confined,
          } as const;
          return (
            <Box
              key={place}
              role="row"
              style={[styles.row, isLong && styles.twoLines, { backgroundColor: ground }]}
            >
              <Text
                {...look}
                role={isHeading ? role : 'rowheader'}
                style={isLong ? styles.longLabel : styles.label}
              >
                {row.label}
              </Text>
              {isLong && <Box style={styles.label} />}
              {row.cells.map(({ text, strokes, mark }, nth) =>
                strokes ? (
                  <Box key={nth} role={role} style={styles.cell}>
                    <ScoreMark strokes={strokes} par={par[holes[nth] - 1]} size={markSize} mark={mark} />
                  </Box>
                ) : (
                  <Text key={nth} {...look} role={role} centred style={styles.cell}>
                    {text}
                  </Text>
                ),
              )}
              <Text {...look} role={role} style={styles.total}>
                {row.total}
              </Text>
            </Box>
          );
        })}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 30,
    paddingHorizontal: space.sm,
  },
  label: { width: 54 },
  longLabel: { width: '100%' },
  twoLines: { paddingVertical: space.xs },
  cell: { flex: 1, alignItems: 'center' },
  total: { width: 32, textAlign: 'right' },
});
