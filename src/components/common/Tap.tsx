import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { type TapProps, tapStyles } from './tapLook';

/** The base of every control: at least 44×44, and dimmed while pressed. */
export function Tap({ role = 'button', style, onPress, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        tapStyles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && tapStyles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
