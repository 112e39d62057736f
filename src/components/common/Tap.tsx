import type { ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '@/theme';
import { shieldSpot } from './DoubleTapShield';
import { type TapProps, tapStyles } from './tapLook';

/** The base of every control: at least 44×44, with Android's ripple or iOS's tint while pressed. */
export function Tap({ role = 'button', style, onPress, repeats, children, ...rest }: TapProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      aria-selected={rest['aria-pressed']}
      {...rest}
      role={role}
      // Keeps the ripple inside round corners.
      borderless
      rippleColor={colors.pressed}
      onPress={() => onPress()}
      onTouchEnd={({ nativeEvent }) => repeats || shieldSpot(nativeEvent)}
      style={[tapStyles.target, style, rest.disabled && tapStyles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
