import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Tap, Text } from '@/components/common';
import { formatPoints, formatRank } from '@/golf/notation';
import type { SeasonRow } from '@/golf/stats';
import { useView } from '@/hooks/session';
import { keysOfRow } from '@/presenters/league/pairs';
import { recordText } from '@/presenters/league/seasonWording';
import { confined, space, useAppTheme } from '@/theme';

/** The row's sheet has them all. */
const WEEKS_SHOWN = 27;

export function RaceLine({ row }: { row: SeasonRow }): ReactElement {
  const { colors } = useAppTheme();
  const counted = { backgroundColor: colors.chip };
  const weeks = [...row.weeks.entries()].slice(-WEEKS_SHOWN);
  return (
    <Box style={styles.row}>
      <Box style={styles.line}>
        <Text variant="strong" tabular style={styles.rank}>
          {formatRank(row.rank, row.tied)}
        </Text>
        <Box style={styles.player}>
          <Text>{row.name}</Text>
          <Text variant="detail">{recordText(row)}</Text>
        </Box>
        <Text variant="title">{formatPoints(row.points)}</Text>
      </Box>
      {weeks.length > 1 && (
        <Box style={styles.weeks}>
          {weeks.map(([week, earned]) => {
            const counts = earned !== null && !row.dropped[week];
            return (
              <Text
                key={week}
                {...confined}
                variant="caption"
                color={counts ? 'onChip' : undefined}
                centred
                style={[styles.week, counts && counted]}
              >
                {earned === null ? '–' : counts ? formatPoints(earned) : `(${formatPoints(earned)})`}
              </Text>
            );
          })}
        </Box>
      )}
    </Box>
  );
}

export function RaceRow({ row, onPress }: { row: SeasonRow; onPress: () => void }): ReactElement {
  const { colors } = useAppTheme();
  const profileId = useView(({ profile }) => profile.id);
  const name = row.playerKey === profileId ? 'You' : row.name;
  const points = `${formatPoints(row.points)} ${row.points === 1 ? 'point' : 'points'}`;
  return (
    <Tap
      aria-label={`${formatRank(row.rank, row.tied)}. ${name}, ${points}, ${recordText(row)}`}
      onPress={onPress}
      style={[styles.tap, keysOfRow(row).includes(profileId) && { backgroundColor: colors.highlight }]}
    >
      <RaceLine row={{ ...row, name }} />
    </Tap>
  );
}

const RANK_WIDTH = 32;

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: 14, paddingVertical: space.sm },
  tap: { outlineOffset: -2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rank: { minWidth: RANK_WIDTH },
  player: { flex: 1 },
  weeks: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingLeft: RANK_WIDTH + space.sm },
  week: { minWidth: 34, paddingVertical: 2, borderRadius: 6, overflow: 'hidden' },
});
