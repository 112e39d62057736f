import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { type Action, Button } from './Button';
import { Cluster } from './Cluster';

/** Buttons of equal weight, which fill each line that they take. */
export function ActionRow({ actions }: { actions: Action[] }): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <Cluster>
      {actions.map((action) => (
        <Button key={action.label} variant="outlined" {...action} style={styles.action} />
      ))}
    </Cluster>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
