import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { confined, radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import type { ChoiceProps } from './choice';
import { Tap } from './Tap';
import { Text } from './Text';

export function Tabs<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box
      role="tablist"
      aria-label={props.label}
      style={[styles.tabs, { borderColor: colors.outlineVariant }]}
    >
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Tap
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => selected || props.onChange(value)}
            style={[styles.tab, selected && { backgroundColor: colors.fairway }]}
          >
            <Text
              {...confined}
              variant="strong"
              color={selected ? 'onFairway' : 'onSurface'}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.pill, overflow: 'hidden' },
  // Three tabs are about equal, and a long label takes the room that it needs.
  tab: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    outlineOffset: -4,
  },
  label: { fontSize: 15 },
});
