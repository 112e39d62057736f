import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, Text } from '@/components/common';
import { radius, useAppTheme } from '@/theme';

interface Props {
  label: string;
  'aria-label'?: string;
  /** A dragged player is over it. */
  target: boolean;
  onPress: () => void;
}

/** Somewhere to put the player who is being moved. */
export function FreePlace({ label, target, ...rest }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Tap
      {...rest}
      style={[styles.place, { borderColor: colors.fairway }, target && { backgroundColor: colors.chip }]}
    >
      <Text variant="label" color="primary" centred>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.chip,
  },
});
