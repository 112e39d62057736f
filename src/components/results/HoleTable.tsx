import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/common';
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

/** Nine holes of a card. */
export function HoleTable({ title, holes, par, rows }: Props): ReactElement {
  const { colors } = useAppTheme();
  const heading: HoleRow = {
    label: 'Hole',
    kind: 'points',
    cells: holes.map((hole) => ({ text: String(hole) })),
    total: title,
  };
  return (
    <Card flush>
      <View role="table" aria-label={title}>
        {[heading, ...rows].map((row, place) => {
          const isHeading = row === heading;
          const role = isHeading ? 'columnheader' : 'cell';
          const ground = isHeading ? colors.surfaceVariant : row.kind === 'points' ? colors.chip : undefined;
          const look = {
            variant: row.kind === 'points' ? 'label' : 'detail',
            color: row.kind === 'quiet' ? 'onSurfaceVariant' : 'onSurface',
            ...confined,
          } as const;
          return (
            <View key={place} role="row" style={[styles.row, { backgroundColor: ground }]}>
              <Text {...look} role={isHeading ? role : 'rowheader'} numberOfLines={1} style={styles.label}>
                {row.label}
              </Text>
              {row.cells.map(({ text, strokes }, nth) =>
                strokes ? (
                  <View key={nth} role={role} style={styles.cell}>
                    <ScoreMark strokes={strokes} par={par[holes[nth] - 1]} size={24} />
                  </View>
                ) : (
                  <Text key={nth} {...look} role={role} centred style={styles.cell}>
                    {text}
                  </Text>
                ),
              )}
              <Text {...look} role={role} style={styles.total}>
                {row.total}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 30, paddingHorizontal: space.sm },
  label: { width: 50 },
  cell: { flex: 1, alignItems: 'center' },
  total: { width: 36, textAlign: 'right' },
});
