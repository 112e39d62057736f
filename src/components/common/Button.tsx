import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { confined, radius, space, useAppTheme, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** A fuller name for screen readers, where the label alone is unclear. */
  'aria-label'?: string;
}

const looks = {
  filled: { ink: 'onPrimary', ground: 'primary' },
  outlined: { ink: 'primary', ground: 'surface', border: 'outlineVariant' },
  tonal: { ink: 'onChip', ground: 'chip' },
  text: { ink: 'primary' },
  danger: { ink: 'error', ground: 'surface', border: 'error' },
  onFeature: { ink: 'feature', ground: 'onFeature' },
} as const;

interface Props extends Action {
  variant?: keyof typeof looks;
  /** It sits in a bar whose height is fixed. */
  inBar?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  busy,
  disabled,
  inBar,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const { ink, ground, border }: { ink: ColorName; ground?: ColorName; border?: ColorName } = looks[variant];
  const isPill = ground !== undefined && border === undefined;
  return (
    <Tap
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        isPill && styles.pill,
        ground && { backgroundColor: colors[ground] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy ? <Spinner size="small" color={ink} /> : icon && <Icon path={icon} size={18} color={ink} />}
      <Text
        {...(inBar && confined)}
        variant={isPill ? 'strong' : 'label'}
        color={ink}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  pill: { minHeight: 46, paddingHorizontal: space.xl, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
