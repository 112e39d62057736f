import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useAppTheme } from '@/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
  onPress?: () => void;
}

/** A short status, such as "Synced" or "3 pending". */
export function Pill({ label, tone = 'info', icon, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { ground, ink } = tones[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {icon && <Icon path={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tap onPress={onPress} style={styles.target}>
      {pill}
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 30,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1, fontSize: 13 },
  target: { justifyContent: 'center', borderRadius: radius.chip },
});
