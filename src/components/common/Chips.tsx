import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useAppTheme } from '@/theme';
import type { ChoiceProps } from './choice';
import { Cluster } from './Cluster';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
}

export function Chip({ label, checked, ...tap }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const on = { backgroundColor: colors.primary, borderColor: colors.primary };
  const off = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Tap {...tap} aria-checked={checked} style={[styles.chip, checked ? on : off]}>
      <Text variant="label" color={checked ? 'onPrimary' : 'primary'} centred>
        {label}
      </Text>
    </Tap>
  );
}

/** One choice out of a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Cluster role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
});
