import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { shieldSpot } from './DoubleTapShield';
import { type TapProps, tapStyles } from './tapLook';

/** The base of every control: at least 44×44, and dimmed while pressed. */
export function Tap({ role = 'button', style, onPress, repeats, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      aria-selected={rest['aria-pressed']}
      {...rest}
      role={role}
      onPress={() => onPress()}
      onTouchEnd={({ nativeEvent }) => repeats || shieldSpot(nativeEvent)}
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
