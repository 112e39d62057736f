import { mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Box, Button, IconButton, Text } from '@/components/common';
import { useTone } from '@/components/common/tones';
import { radius, space, touchSize } from '@/theme';

interface Props {
  message: string;
  tone: 'info' | 'warning' | 'error';
  action?: Action | false;
  onDismiss?: () => void;
}

/** A notice with its button beside its words, which fits beneath four players on a small phone. */
export function NoticeBar({ message, tone, action, onDismiss }: Props): ReactElement {
  const { ground, ink } = useTone(tone);
  return (
    <Box style={[styles.bar, ground]}>
      <Text
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        variant="detail"
        color={ink}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="outlined" {...action} style={styles.action} />}
      {onDismiss && <IconButton icon={mdiClose} size={20} color={ink} label="Dismiss" onPress={onDismiss} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: touchSize, borderRadius: radius.field },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: space.xs, fontSize: 13, lineHeight: 16 },
  action: { maxWidth: 124, alignSelf: 'stretch', paddingHorizontal: 10, borderRadius: radius.field },
});
