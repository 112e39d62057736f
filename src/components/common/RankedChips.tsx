import { mdiCrown } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { confined } from '@/theme';
import { Box } from './Box';
import { Cluster } from './Cluster';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  /** In rank order. */
  entries: readonly { name: string; score: string; winner?: boolean }[];
  /** The rest are only counted. */
  limit?: number;
}

export function RankedChips({ entries, limit = 3 }: Props): ReactElement {
  const more = entries.length - limit;
  return (
    <Cluster style={styles.chips}>
      {entries.slice(0, limit).map(({ name, score, winner }, place) =>
        winner ? (
          <Box key={place} accessible role="img" aria-label={`Winner: ${name} ${score}`}>
            <Pill label={name} figure={score} tone="winner" icon={mdiCrown} />
          </Box>
        ) : (
          <Pill key={place} label={name} figure={score} />
        ),
      )}
      {more > 0 && (
        <Text {...confined} variant="detail">
          {more} more
        </Text>
      )}
    </Cluster>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, marginTop: 4 } });
