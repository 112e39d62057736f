import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useQuestion } from '@/hooks/useQuestion';
import { radius, space, useAppTheme } from '@/theme';
import { Box } from './Box';
import { Button } from './Button';
import { Cluster } from './Cluster';
import { Layer } from './Layer';
import { Text } from './Text';

export function OpenQuestion(): ReactElement | null {
  const { colors } = useAppTheme();
  const { open } = useQuestion();
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = open;
  return (
    <Layer label={title} align="center" onClose={() => answer(false)}>
      <Box style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Text variant="headline" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <ScrollView>
            <Text color="onSurfaceVariant">{message}</Text>
          </ScrollView>
        ) : null}
        <Cluster style={styles.answers}>
          <Button variant="text" label={cancelLabel} onPress={() => answer(false)} />
          <Button variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={() => answer(true)} />
        </Cluster>
      </Box>
    </Layer>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, gap: space.md, margin: space.xl, padding: space.xl, borderRadius: radius.sheet },
  answers: { justifyContent: 'flex-end', marginTop: space.sm },
});
