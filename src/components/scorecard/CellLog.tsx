import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '@/components/common';
import type { Cell } from '@/contract/cells';
import type { Scoring } from '@/hooks/useScoring';
import { clockText } from '@/presenters/agenda/times';
import { logOf } from '@/presenters/scorecard/cellLog';
import { space } from '@/theme';

interface Props {
  scoring: Scoring;
  cell: Cell;
  limit?: number;
}

/** Who entered what in one cell, newest first. */
export function CellLog({ scoring, cell, limit }: Props): ReactElement {
  const lines = logOf(scoring.data, scoring.entries, cell).slice(0, limit);
  if (lines.length === 0) {
    const dropped = scoring.data.round.state === 'completed' && scoring.entries.length === 0;
    return (
      <Text variant="detail">
        {dropped ? 'This phone keeps who entered what only for recent rounds.' : 'Nothing entered.'}
      </Text>
    );
  }
  return (
    <>
      {lines.map(({ id, text, fate, at }) => (
        <Box key={id} style={styles.line}>
          <Text variant="detail" color={fate ? undefined : 'onSurface'} style={styles.text}>
            {fate ? `${text} · ${fate}` : text}
          </Text>
          <Text variant="detail" tabular>
            {clockText(at)}
          </Text>
        </Box>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.sm }, text: { flex: 1 } });
