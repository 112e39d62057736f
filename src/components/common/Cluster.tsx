import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

/** Lays buttons or chips side by side, wrapping when they do not fit. */
export function Cluster({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
