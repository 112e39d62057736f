import { mdiCrown } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { outcomeOf } from '@/presenters/results/outcome';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { radius, space, useAppTheme } from '@/theme';

const LONGEST_HEADLINE = 60;

/** It has no shadow, which the browser's picture of it would draw as a smudge. */
export function Winners({ data }: { data: RoundData }): ReactElement {
  const { colors } = useAppTheme();
  const { title, names, score, notes } = outcomeOf(data.round, leaderboardOf(data));
  return (
    <View role="group" aria-label="Result" style={[styles.card, { backgroundColor: colors.feature }]}>
      <View style={styles.top}>
        <View style={[styles.disc, { backgroundColor: colors.winner }]}>
          <Icon path={mdiCrown} size={32} color="onWinner" />
        </View>
        <View style={styles.words}>
          <Text variant="label" color="onFeatureVariant">
            {score ? `${title} · ${score}` : title}
          </Text>
          <Text
            variant={names.length > LONGEST_HEADLINE ? 'label' : 'headline'}
            color="onFeature"
            role="heading"
            aria-level={2}
          >
            {names}
          </Text>
        </View>
      </View>
      {notes.length > 0 && (
        <Text variant="detail" color="onFeatureVariant">
          {notes.join('\n')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: space.md, borderRadius: radius.pill },
  words: { flex: 1, gap: 2 },
});
