import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pageContent } from './Page';

/** Tells a browser's password manager that these fields belong together. */
export function Form({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="form" style={styles.form}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: pageContent.gap } });
