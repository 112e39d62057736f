import { mdiAlertCircleOutline, mdiAlertOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import { Box } from './Box';
import { Button, type Action } from './Button';
import { Cluster } from './Cluster';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTone } from './tones';

const icons = { info: mdiInformationOutline, warning: mdiAlertOutline, error: mdiAlertCircleOutline };

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: string;
  actions?: readonly Action[];
}

/** Something to know or mend, shown in the flow of a page. */
export function Notice({ message, title, tone = 'info', icon, actions = [] }: Props): ReactElement {
  const { ground, ink } = useTone(tone);
  return (
    <Box style={[styles.notice, ground]}>
      <Icon path={icon ?? icons[tone]} size={20} color={ink} />
      <Box style={styles.body}>
        <Box role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
          {title ? (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail" color={ink}>
            {message}
          </Text>
        </Box>
        {actions.length > 0 && (
          <Cluster>
            {actions.map((action) => (
              <Button key={action.label} variant="outlined" {...action} />
            ))}
          </Cluster>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.field },
  body: { flex: 1, gap: space.sm },
  words: { gap: 2, paddingTop: 1 },
});
