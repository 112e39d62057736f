import { mdiShareVariant, mdiTrophyOutline } from '@mdi/js';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow, CardList, Chips, Cluster, Heading, IconButton, Message, Text } from '@/components/common';
import { FairnessSheet } from '@/components/league/FairnessSheet';
import { RaceRow } from '@/components/league/RaceRow';
import { SeasonRulesSheet } from '@/components/league/SeasonRulesSheet';
import { ShareSeason } from '@/components/league/ShareSeason';
import { WeeksSheet } from '@/components/league/WeeksSheet';
import type { Group } from '@/contract/records';
import { groupSeason, seasonsOf } from '@/contract/season';
import { useAppNavigation } from '@/hooks/routes';
import { useRoundList } from '@/hooks/useLeague';
import { useMay } from '@/hooks/useMay';
import { pairsRace } from '@/presenters/league/pairs';
import { tableNote } from '@/presenters/league/seasonWording';

const TABLES = [
  { value: 'players', label: 'By player' },
  { value: 'pairs', label: 'By pair' },
];
/** With more, a row's weeks take another line. */
const WEEKS_ACROSS = 8;

export function SeasonRace({ group }: { group: Group }): ReactElement {
  const mayEdit = useMay('editGroup', { group });
  const navigation = useAppNavigation();
  const rounds = useRoundList();
  const [chosenYear, chooseYear] = useState<number>();
  const [table, setTable] = useState('players');
  /** A sheet's name, or a row's key. */
  const [open, setOpen] = useState<string>();
  const byPlayer = useMemo(() => groupSeason(group, rounds, chosenYear), [group, rounds, chosenYear]);
  // Until the pairs are asked for, they only decide whether to offer them, so another season does not wait for them.
  const lagging = useDeferredValue(byPlayer);
  const paired = table === 'pairs' ? byPlayer : lagging;
  const pairs = useMemo(() => pairsRace(paired, group), [paired, group]);
  const showsPairs = table === 'pairs' && pairs.length > 1;
  const season = showsPairs ? { ...byPlayer, rows: pairs } : byPlayer;
  const { year, rows } = season;
  const years = seasonsOf(group, rounds).map((value) => ({ value, label: String(value) }));
  const openRow = rows.find(({ playerKey }) => playerKey === open);
  const onClose = (): void => setOpen(undefined);

  const header = (
    <>
      <Heading title={`${year} season race`}>
        {rows.length > 0 && (
          <IconButton icon={mdiShareVariant} label="Share the season" onPress={() => setOpen('share')} />
        )}
      </Heading>
      <ActionRow
        actions={[
          { label: 'Handicaps', onPress: () => navigation.navigate('Handicaps', { id: group.id }) },
          ...(mayEdit ? [{ label: 'Scoring', onPress: () => setOpen('rules') }] : []),
          { label: 'Is it fair?', onPress: () => setOpen('fairness') },
        ]}
      />
      {(years.length > 1 || pairs.length > 1) && (
        <Cluster style={styles.choices}>
          {years.length > 1 && <Chips label="Season" options={years} value={year} onChange={chooseYear} />}
          {pairs.length > 1 && <Chips label="Table" options={TABLES} value={table} onChange={setTable} />}
        </Cluster>
      )}
    </>
  );
  return (
    <>
      <CardList
        items={rows}
        subject={`${year} ${table}`}
        inSight={season.rounds.length > WEEKS_ACROSS ? 4 : 6}
        keyOf={(row) => row.playerKey}
        header={header}
        footer={
          <Text variant="detail" centred>
            {tableNote(group, season)}
            {showsPairs && ' A pair adds up its players’ points. Those won together count once.'}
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
        {(row) => <RaceRow row={row} onPress={() => setOpen(row.playerKey)} />}
      </CardList>
      {open === 'share' && <ShareSeason {...{ group, season, onClose }} />}
      {open === 'rules' && <SeasonRulesSheet {...{ group, onClose }} />}
      {open === 'fairness' && <FairnessSheet season={byPlayer} onClose={onClose} />}
      {openRow && <WeeksSheet {...{ season, onClose }} row={openRow} />}
    </>
  );
}

const styles = StyleSheet.create({ choices: { justifyContent: 'space-between' } });
