import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { radius, space, useAppTheme } from '@/theme';
import { Button } from './Button';
import { Cluster } from './Cluster';
import { Layer } from './Layer';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Names the deed, such as "Delete round". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { answer: (agreed: boolean) => void } }>(() => ({}));

/** Asks before a step that is hard to undo. A newer question answers an open one with no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function OpenQuestion(): ReactElement | null {
  const { colors } = useAppTheme();
  const { open } = useQuestion();
  if (!open) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = open;
  return (
    <Layer label={title} align="center" onClose={() => answer(false)}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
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
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, gap: space.md, margin: space.xl, padding: space.xl, borderRadius: radius.sheet },
  answers: { justifyContent: 'flex-end', marginTop: space.sm },
});
