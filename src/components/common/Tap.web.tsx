import type { KeyboardEvent, ReactElement, SyntheticEvent } from 'react';
import { View } from 'react-native';
import { type TapProps, tapStyles } from './tapLook';

/** Pressable redraws on every hover, focus and press. Here the browser sends the click, and index.html dims it. */
export function Tap({ role = 'button', style, onPress, disabled, ...rest }: TapProps): ReactElement {
  function onClick(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  // A browser clicks only a real button for these keys.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    onClick(event);
  }

  return (
    <View
      {...rest}
      {...{ onClick, onKeyDown, dataSet: MARK }}
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[tapStyles.target, style, disabled && tapStyles.disabled]}
    />
  );
}

const MARK = { tap: '' };
