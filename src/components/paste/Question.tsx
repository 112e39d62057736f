import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Chips, Text } from '@/components/common';
import { space } from '@/theme';

/** A choice with its question written above it. */
export function Question<Value extends string | number>(
  props: ComponentProps<typeof Chips<Value>>,
): ReactElement {
  return (
    <Box style={styles.question}>
      <Text variant="label">{props.label}</Text>
      <Chips {...props} />
    </Box>
  );
}

const styles = StyleSheet.create({ question: { gap: space.xs } });
