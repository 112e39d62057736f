import { mdiCrown } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cluster } from './Cluster';
import { Pill } from './Pill';

interface Props {
  /** In rank order. */
  entries: readonly { name: string; score: string | number; winner?: boolean }[];
  /** The rest are counted in a last chip. */
  limit?: number;
}

export function RankedChips({ entries, limit = 3 }: Props): ReactElement {
  const more = entries.length - limit;
  return (
    <Cluster style={styles.chips}>
      {entries.slice(0, limit).map(({ name, score, winner }, place) =>
        winner ? (
          <View
            key={place}
            accessible
            role="img"
            aria-label={`Winner: ${name} ${score}`}
            style={styles.winner}
          >
            <Pill label={`${name} ${score}`} tone="winner" icon={mdiCrown} />
          </View>
        ) : (
          <Pill key={place} label={`${name} ${score}`} />
        ),
      )}
      {more > 0 && <Pill label={`+${more}`} />}
    </Cluster>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, marginTop: 4 }, winner: { maxWidth: '100%' } });
