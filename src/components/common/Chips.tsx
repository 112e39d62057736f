import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useAppTheme } from '@/theme';
import type { ChoiceProps } from './choice';
import { Cluster } from './Cluster';
import { Tap } from './Tap';
import { Text } from './Text';

/** One choice out of a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const on = { backgroundColor: colors.primary, borderColor: colors.primary };
  const off = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Cluster role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.chip, checked ? on : off]}
          >
            <Text variant="label" color={checked ? 'onPrimary' : 'primary'} centred>
              {option.label}
            </Text>
          </Tap>
        );
      })}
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
