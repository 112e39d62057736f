import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Text } from '@/components/common';
import type { Course } from '@/contract/records';
import { oneTo, sum } from '@/golf/numbers';
import { space, useAppTheme } from '@/theme';

/** A course's pars and stroke indexes, a nine at a time. */
export function PrintedCard({ course }: { course: Course }): ReactElement {
  const { colors } = useAppTheme();
  const totals = course.holes === 9 ? ['Total'] : ['Out', 'In'];
  return (
    <Card flush>
      {totals.map((total, nine) => {
        const ofNine = (row: number[]) => row.slice(nine * 9, nine * 9 + 9);
        const lines = [
          ['Hole', ...ofNine(oneTo(course.holes)), total],
          ['Par', ...ofNine(course.par), sum(ofNine(course.par))],
          ['SI', ...ofNine(course.strokeIndex), ''],
        ];
        return (
          <Box key={total} role="table" aria-label={`Holes ${nine * 9 + 1} to ${nine * 9 + 9}`}>
            {lines.map((cells, line) => (
              <Box
                key={line}
                role="row"
                style={[styles.line, line === 0 && { backgroundColor: colors.chip }]}
              >
                {cells.map((cell, place) => (
                  <Text
                    key={place}
                    role={line === 0 ? 'columnheader' : 'cell'}
                    variant={line === 2 ? 'detail' : 'label'}
                    color={line === 0 ? 'onChip' : undefined}
                    centred={place > 0}
                    tabular
                    maxFontSizeMultiplier={1.2}
                    style={place % 10 === 0 ? styles.wide : styles.narrow}
                  >
                    {cell}
                  </Text>
                ))}
              </Box>
            ))}
          </Box>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingLeft: 14, paddingRight: space.xs, paddingVertical: 10 },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
