import { mdiCrown, mdiFlagCheckered } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { type Game, MAIN_GAME } from '@/golf/contest';
import { lowestText, outcomeOf, shortenedText, sideGameLine, skinsLeft } from '@/presenters/results/outcome';
import { gameLabel } from '@/presenters/results/tables';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { radius, space, useAppTheme } from '@/theme';

const LONGEST_HEADLINE = 60;

/** It has no shadow, which the browser's picture of it would draw as a smudge. */
export function Winners({ data, game }: { data: RoundData; game?: Game }): ReactElement {
  const { colors } = useAppTheme();
  const { round } = data;
  const board = leaderboardOf(data, game);
  const { title, names, score, isWon } = outcomeOf(round, board);
  const isMain = board.game.id === MAIN_GAME;
  const about = [
    round.heldIds.length > 0 && 'Provisional',
    !isMain && gameLabel(round, board.game),
    title,
    score,
  ];
  const ofRound = (): (string | null)[] => [
    ...round.sideGames.map((side) => sideGameLine(round, leaderboardOf(data, side))),
    board.rules.pointsLabel && lowestText(board, 'net'),
    lowestText(board, 'gross'),
  ];
  const notes = round.void
    ? []
    : [shortenedText(round), ...(isMain ? ofRound() : []), skinsLeft(board)].filter(Boolean);
  return (
    <View role="group" aria-label="Result" style={[styles.card, { backgroundColor: colors.feature }]}>
      <View style={styles.top}>
        <View style={[styles.disc, { backgroundColor: isWon ? colors.winner : colors.chip }]}>
          <Icon path={isWon ? mdiCrown : mdiFlagCheckered} size={32} color={isWon ? 'onWinner' : 'primary'} />
        </View>
        <View style={styles.words}>
          <Text variant="label" color="onFeatureVariant">
            {about.filter(Boolean).join(' · ')}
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
