import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { confined, radius } from '@/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useTone, type Tone } from './tones';

interface Props {
  label: ReactNode;
  /** Follows the label, and stays whole when a long label is cut short. */
  figure?: string;
  /** Keeps the pill one size while its label changes. */
  minLabelWidth?: number;
  tone?: Tone;
  icon?: string;
  onPress?: () => void;
}

/** A short status, such as "Synced" or "3 pending". */
export function Pill({ label, figure, minLabelWidth, tone = 'info', icon, onPress }: Props): ReactElement {
  const { ground, ink } = useTone(tone);
  const words = { ...confined, variant: 'label', color: ink } as const;
  const steady = !!minLabelWidth && ({ minWidth: minLabelWidth, textAlign: 'center' } as const);
  const pill = (
    <Box style={[styles.pill, ground]}>
      {icon && <Icon path={icon} size={16} color={ink} />}
      <Text
        {...words}
        numberOfLines={1}
        style={[styles.label, !!icon && styles.afterIcon, !!figure && styles.short, steady]}
      >
        {label}
      </Text>
      {figure && <Text {...words} style={styles.figure}>{` ${figure}`}</Text>}
    </Box>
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
    minHeight: 30,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1, fontSize: 13 },
  afterIcon: { marginLeft: 5 },
  short: { maxWidth: 112 },
  figure: { fontSize: 13 },
  target: { justifyContent: 'center', borderRadius: radius.chip },
});
