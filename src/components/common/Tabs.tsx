import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useAppTheme } from '@/theme';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { Text } from './Text';

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            disabled={option.disabled}
            onPress={() => selected || onChange(option.value)}
            style={[styles.tab, selected && { backgroundColor: colors.fairway }]}
          >
            <Text
              variant="strong"
              color={selected ? 'onFairway' : 'onSurface'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill, overflow: 'hidden' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    outlineOffset: -4,
  },
  label: { fontSize: 15 },
});
