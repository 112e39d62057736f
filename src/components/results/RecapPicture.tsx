import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common';
import { summaryText } from '@/components/round/wording';
import { counted } from '@/golf/words';
import { FILLED_NOTE, hasFilledHoles, shortened, standingsOf } from '@/presenters/results/standings';
import { tablesOf } from '@/presenters/results/tables';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { radius, space, useAppTheme } from '@/theme';
import { StandingHeadings } from './StandingHeadings';
import { StandingRow } from './StandingRow';
import { Winners } from './Winners';

/** Chat apps shrink a taller picture until it cannot be read. */
const MOST_PLAYERS = 16;

/** What is shared as an image. */
export function RecapPicture({ data, ref }: { data: RoundData; ref: Ref<View> }): ReactElement {
  const { colors } = useAppTheme();
  const { round, me } = data;
  const board = leaderboardOf(data);
  const { lines, ...table } = standingsOf(round, board, tablesOf(round)[0].order);
  const shown = shortened({ lines, ...table }, MOST_PLAYERS, me?.playerKey);
  const more = board.rows.length - shown.flatMap(({ playerKeys }) => playerKeys).length;
  return (
    <View ref={ref} collapsable={false} style={[styles.picture, { backgroundColor: colors.surround }]}>
      <View>
        <Text variant="headline">{round.name}</Text>
        <Text variant="detail">{summaryText(round)}</Text>
      </View>
      <Winners data={data} />
      <View style={[styles.table, { backgroundColor: colors.surface }]}>
        <StandingHeadings {...table} />
        {shown.map((line) => (
          <StandingRow key={line.key} {...table} line={line} />
        ))}
      </View>
      {more > 0 && <Text variant="detail">And {counted(more, 'more player')}.</Text>}
      {hasFilledHoles(shown) && <Text variant="detail">{FILLED_NOTE}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: 10, padding: space.lg },
  table: { borderRadius: radius.card, overflow: 'hidden' },
});
