import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Chips } from '@/components/common';
import { NINE_NAMES } from '@/golf/nines';
import { NINES } from '@/golf/types';
import { space } from '@/theme';
import type { FormProps } from './form';

const WHOLE = 18;
const options = [
  { value: WHOLE, label: '18 holes' } as const,
  ...NINES.map((value) => ({ value, label: NINE_NAMES[value] })),
];

/** Goes beneath the course's row, where the course has two nines. */
export function NineChoice({ plan: { draft, card }, onChange }: FormProps): ReactElement | null {
  if (card?.holes !== WHOLE) return null;
  return (
    <Box style={styles.nines}>
      <Chips
        label="Holes"
        options={options}
        value={draft.nine ?? WHOLE}
        onChange={(value) => onChange({ nine: value === WHOLE ? null : value })}
      />
    </Box>
  );
}

const styles = StyleSheet.create({ nines: { paddingLeft: 14, paddingBottom: space.sm } });
