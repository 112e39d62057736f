import { mdiAlertCircleOutline, mdiGolf } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Box } from './Box';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTone } from './tones';

const icons = { info: mdiGolf, error: mdiAlertCircleOutline };

interface Props {
  title: string;
  message?: string;
  tone?: keyof typeof icons;
  icon?: string;
  /** The first is the main one. */
  actions?: readonly Action[];
}

/** Fills the place of content that is empty or failed, and says what to do next. */
export function Message({ title, message, tone = 'info', icon, actions }: Props): ReactElement {
  const { ground, ink } = useTone(tone);
  return (
    <Box style={styles.message}>
      <Box style={[styles.disc, ground]}>
        <Icon path={icon ?? icons[tone]} size={40} color={ink} />
      </Box>
      <Text variant="headline" role="heading" aria-level={2} centred style={styles.line}>
        {title}
      </Text>
      {message ? (
        <Text color="onSurfaceVariant" centred style={styles.line}>
          {message}
        </Text>
      ) : null}
      <Box style={[styles.line, styles.actions]}>
        {actions?.map((action, place) => (
          <Button key={action.label} variant={place === 0 ? 'filled' : 'tonal'} {...action} />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
  line: { width: '100%', maxWidth: 320 },
  actions: { gap: 10, marginTop: space.md },
});
