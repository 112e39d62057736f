import { mdiCrown, mdiFlagCheckered } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text } from '@/components/common';
import { dotted } from '@/golf/words';
import type { Outcome } from '@/presenters/results/outcome';
import { radius, space, useAppTheme } from '@/theme';

interface Props {
  outcome: Outcome;
  /** Said before its title, such as which game it is. */
  about?: (string | false)[];
  notes?: string;
}

const LONGEST_HEADLINE = 60;

/** It has no shadow, which the browser's picture of it would draw as a smudge. */
export function ResultCard({
  outcome: { title, names, score, isWon },
  about = [],
  notes,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box role="group" aria-label="Result" style={[styles.card, { backgroundColor: colors.feature }]}>
      <Box style={styles.top}>
        <Box style={[styles.disc, { backgroundColor: isWon ? colors.winner : colors.chip }]}>
          <Icon path={isWon ? mdiCrown : mdiFlagCheckered} size={32} color={isWon ? 'onWinner' : 'primary'} />
        </Box>
        <Box style={styles.words}>
          <Text variant="label" color="onFeatureVariant">
            {dotted([...about, title, score])}
          </Text>
          <Text
            variant={names.length > LONGEST_HEADLINE ? 'label' : 'headline'}
            color="onFeature"
            role="heading"
            aria-level={2}
          >
            {names}
          </Text>
        </Box>
      </Box>
      {!!notes && (
        <Text variant="detail" color="onFeatureVariant">
          {notes}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: space.md, borderRadius: radius.pill },
  words: { flex: 1, gap: 2 },
});
