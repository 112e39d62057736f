import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, Text } from '@/components/common';
import { space } from '@/theme';

/** A choice with its question written above it. */
export function Question<Value extends string | number>(
  props: ComponentProps<typeof Chips<Value>>,
): ReactElement {
  return (
    <View style={styles.question}>
      <Text variant="label">{props.label}</Text>
      <Chips {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.xs } });
