import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Tap, Text } from '@/components/common';
import { confined, radius, useAppTheme } from '@/theme';

export interface Key {
  number: number;
  /** Its accessible name. */
  label: string;
  note?: string;
  pending?: boolean;
}

interface Props {
  keys: Key[];
  current: number | null;
  onPress: (number: number) => void;
}

/** Numbered keys, five across, large enough for a glove. */
export function KeyGrid({ keys, current, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box style={styles.grid}>
      {keys.map(({ number, label, note, pending }) => {
        const isCurrent = number === current;
        const ground = isCurrent ? colors.primary : pending ? colors.pending : colors.surface;
        const ink = isCurrent ? 'onPrimary' : pending ? 'onPending' : 'onSurface';
        return (
          <Tap
            key={number}
            aria-label={label}
            onPress={() => onPress(number)}
            style={[styles.key, { backgroundColor: ground, borderColor: colors.outlineVariant }]}
          >
            <Text {...confined} variant="headline" color={ink} tabular style={styles.number}>
              {number}
            </Text>
            {note && (
              <Text variant="caption" color={ink} numberOfLines={1} {...confined}>
                {note}
              </Text>
            )}
          </Tap>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginHorizontal: -3 },
  key: {
    width: '18.35%',
    marginHorizontal: '0.8%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  number: { fontSize: 26, lineHeight: 32 },
});
