import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Box } from './Box';
import { Cluster } from './Cluster';
import { Text } from './Text';

interface Props {
  title: string;
  /** Buttons, shown at the right. */
  children?: ReactNode;
}

/** Opens a section of a page. */
export function Heading({ title, children }: Props): ReactElement {
  return (
    <Box style={[styles.heading, !children && styles.alone]}>
      <Text variant="title" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {children ? <Cluster style={styles.title}>{children}</Cluster> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  alone: { marginTop: space.xs },
  title: { flexShrink: 1 },
});
