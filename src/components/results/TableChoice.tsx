import { mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box, Chips, IconButton } from '@/components/common';
import type { Round } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { type Table, tablesOf } from '@/presenters/results/tables';

interface Props {
  round: Round;
  table: Table;
  onChange: (value: string) => void;
}

/** Chooses a game, or how the field is ranked, beside the way to the round's own page. */
export function TableChoice({ round, table, onChange }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Box style={styles.row}>
      <ScrollView horizontal style={styles.chips}>
        <Chips label="Rank by" options={tablesOf(round)} value={table.value} onChange={onChange} />
      </ScrollView>
      <IconButton
        icon={mdiInformationOutline}
        color="primary"
        label="Round details"
        onPress={() => navigation.navigate('Round', { id: round.id }, { pop: true })}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, chips: { flex: 1 } });
