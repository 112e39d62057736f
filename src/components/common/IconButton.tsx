import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: string;
  /** Its accessible name. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, size, color, style, ...rest }: Props): ReactElement {
  return (
    <Tap {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon path={icon} size={size} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
