import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Icon, Tap, Text } from '@/components/common';
import { confined, radius, space } from '@/theme';

/** A small labelled button at the end of a row. */
export function RowButton({ icon, label, ...tap }: Omit<Action, 'busy'> & { icon: string }): ReactElement {
  return (
    <Tap {...tap} style={styles.button}>
      <Icon path={icon} size={22} color="primary" />
      <Text {...confined} variant="caption" color="primary">
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
  },
});
