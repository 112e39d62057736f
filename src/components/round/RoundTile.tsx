import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Pill, RankedChips, Text } from '@/components/common';
import { playersOf } from '@/contract/players';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useViewInFront } from '@/hooks/useViewInFront';
import { summaryText } from '@/presenters/agenda/wording';
import { leadersOf } from '@/presenters/results/leaders';
import { mayIn, roundData, type RoundData } from '@/presenters/roundData';
import { space } from '@/theme';

const FEWEST_CHIPS = 3;
const MOST_CHIPS = 6;

function screenFor({ round, me }: RoundData): 'Round' | 'Score' | 'Leaderboard' | 'Recap' {
  if (round.state === 'live' && !round.void) return me ? 'Score' : 'Leaderboard';
  return round.state === 'completed' ? 'Recap' : 'Round';
}

/** A round in a list. It opens the screen that suits the round's state. */
export const RoundTile = memo(function RoundTile({ roundId }: { roundId: string }) {
  const navigation = useAppNavigation();
  const data = useViewInFront((view) => roundData(view, roundId));
  if (!data) return null;
  const { round } = data;
  const leaders = round.state === 'upcoming' ? [] : leadersOf(data);
  const winners = leaders.filter(({ winner }) => winner).length;
  const held = round.heldIds.length;
  return (
    <Card onPress={() => navigation.navigate(screenFor(data), { id: roundId })}>
      <Box style={styles.top}>
        <Box style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {round.name}
          </Text>
          <Text variant="detail">{summaryText(round)}</Text>
        </Box>
        {round.void ? <Pill tone="warning" label="Void" /> : round.state === 'live' && <Pill label="Live" />}
        {held > 0 && (
          <Pill tone="warning" label={mayIn(data, 'reviewHeld') ? `${held} held` : 'Provisional'} />
        )}
      </Box>
      {leaders.length > 0 ? (
        <RankedChips entries={leaders} limit={Math.min(MOST_CHIPS, Math.max(FEWEST_CHIPS, winners))} />
      ) : (
        <Text variant="detail">{counted(playersOf(round).length, 'player')}</Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
