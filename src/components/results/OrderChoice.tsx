import { mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, IconButton } from '@/components/common';
import type { Round } from '@/contract/records';
import { useAppNavigation } from '@/hooks/routes';
import { ordersOf, type Order } from '@/presenters/results/standings';

interface Props {
  round: Round;
  order: Order;
  onChange: (order: Order) => void;
}

/** Chooses how the field is ranked, beside the way to the round's own page. */
export function OrderChoice({ round, order, onChange }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <Chips label="Rank by" options={ordersOf(round)} value={order} onChange={onChange} />
      </View>
      <IconButton
        icon={mdiInformationOutline}
        color="primary"
        label="Round details"
        onPress={() => navigation.navigate('Round', { id: round.id }, { pop: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, chips: { flex: 1 } });
