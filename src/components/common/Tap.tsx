import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchSize } from '@/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web waits 50 ms before it shows a press, and gives the space bar to buttons alone. */
function webProps({ role = 'button', disabled, onPress }: Props): object {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return { delayPressIn: 0, onKeyDown };
}

/** The base of every control: at least 44×44, and dimmed while pressed. */
export function Tap(props: Props): ReactElement {
  const { role = 'button', style, onPress, ...rest } = props;
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && webProps(props))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touchSize, minHeight: touchSize, userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
