import { mdiTrophyOutline } from '@mdi/js';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, Chips, Heading, Message, Notice, Text } from '@/components/common';
import { groupSeason, seasonsOf } from '@/contract/season';
import type { Group, Round } from '@/contract/records';
import { formatPoints, formatRank } from '@/golf/notation';
import type { SeasonRow } from '@/golf/stats';
import { counted } from '@/golf/words';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { space, useAppTheme } from '@/theme';

function RaceRow({ row }: { row: SeasonRow }): ReactElement {
  const { colors } = useAppTheme();
  const isMe = useView(({ profile }) => profile.id === row.playerKey);
  const name = isMe ? 'You' : row.name;
  const rank = formatRank(row.rank, row.tied);
  const points = formatPoints(row.points);
  const record = `${counted(row.played, 'round')} · ${counted(row.wins, 'win')}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${rank}. ${name}, ${points} ${row.points === 1 ? 'point' : 'points'}, ${record}`}
      style={[styles.row, isMe && { backgroundColor: colors.highlight }]}
    >
      <Text variant="strong" tabular style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.player}>
        <Text numberOfLines={1}>{name}</Text>
        <Text variant="detail">{record}</Text>
      </View>
      <Text variant="title" tabular>
        {points}
      </Text>
    </View>
  );
}

interface Props {
  group: Group;
  played: Round[];
  isAdmin: boolean;
}

export function SeasonRace({ group, played, isAdmin }: Props): ReactElement {
  const submit = useSubmit();
  const [year, setYear] = useState(group.seasonYear);
  const rows = useMemo(() => groupSeason(group, played, year).rows, [group, year, played]);
  const options = seasonsOf(group, played).map((value) => ({ value, label: String(value) }));
  const thisYear = new Date().getFullYear();

  const header = (
    <>
      {isAdmin && group.seasonYear < thisYear && (
        <Notice
          message={`The ${group.seasonYear} season is over.`}
          actions={[
            {
              label: `Start the ${thisYear} season`,
              onPress: () => submit('editGroup', group.id, { seasonYear: thisYear }),
            },
          ]}
        />
      )}
      <Heading title={`${year} season race`} />
      {options.length > 1 && <Chips label="Season" options={options} value={year} onChange={setYear} />}
    </>
  );
  return (
    <CardList
      items={rows}
      keyOf={(row) => row.playerKey}
      header={header}
      footer={
        <Text variant="detail" centred>
          Each tournament earns 1 point, plus 1 for each player behind you and ½ for each tied.
        </Text>
      }
      empty={
        <Message
          icon={mdiTrophyOutline}
          title="No points yet"
          message={`The race starts with the first completed tournament of ${year}.`}
        />
      }
    >
      {(row) => <RaceRow row={row} />}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  rank: { minWidth: 32 },
  player: { flex: 1 },
});
