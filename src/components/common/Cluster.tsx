import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Box, type BoxProps } from './Box';

/** Lays buttons or chips side by side, wrapping when they do not fit. */
export function Cluster({ style, ...rest }: BoxProps): ReactElement {
  return <Box {...rest} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
  cluster: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
