import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Box } from './Box';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props {
  label: string;
  /** How far it has got, such as "120 rounds so far". */
  detail?: string;
}

export function Progress({ label, detail }: Props): ReactElement {
  return (
    <Box role="status" aria-live="polite" style={styles.progress}>
      <Spinner size="large" color="fairway" />
      <Text variant="strong" centred>
        {label}
      </Text>
      {detail ? (
        <Text variant="detail" centred>
          {detail}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
