import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '@/components/common';
import { formatPoints } from '@/golf/notation';
import type { TripData } from '@/presenters/trip/tripData';
import { cupHeadline, cupNotes } from '@/presenters/trip/wording';
import { confined, radius, space, useAppTheme } from '@/theme';

export function CupBoard({ data }: { data: TripData }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box role="group" aria-label="Cup" style={[styles.board, { backgroundColor: colors.feature }]}>
      <Text variant="title" color="onFeature" role="heading" aria-level={2} centred>
        {cupHeadline(data)}
      </Text>
      <Box style={styles.teams}>
        {data.board.teams.map((team) => {
          const hasWon = team.needed === 0;
          const ink = hasWon ? 'onWinner' : 'onFeature';
          return (
            <Box key={team.id} accessible style={[styles.team, hasWon && { backgroundColor: colors.winner }]}>
              <Text {...confined} variant="display" color={ink} centred>
                {formatPoints(team.points)}
              </Text>
              <Text {...confined} variant="strong" color={ink} centred>
                {team.name}
              </Text>
              {cupNotes(data, team).map((note) => (
                <Text key={note} {...confined} variant="detail" color={ink} centred>
                  {note}
                </Text>
              ))}
            </Box>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.sm, padding: space.md, borderRadius: radius.card },
  teams: { flexDirection: 'row', gap: space.sm },
  team: { flex: 1, gap: 2, padding: space.sm, borderRadius: radius.chip },
});
