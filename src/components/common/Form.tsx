import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { pageContent } from './Page';

/** Tells a browser's password manager that these fields belong together. */
export function Form({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box role="form" style={styles.form}>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({ form: { gap: pageContent.gap } });
