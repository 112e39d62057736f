import type { KeyboardEvent, MouseEvent, ReactElement, SyntheticEvent } from 'react';
import { unstable_createElement } from 'react-native-web';
import { shieldSpot } from './DoubleTapShield';
import { type TapProps, tapStyles } from './tapLook';

/** Pressable redraws on every hover, focus and press. Here the browser sends the click, and index.html lays it out and dims it. */
export function Tap({ role = 'button', style, onPress, disabled, repeats, ...rest }: TapProps): ReactElement {
  function press(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  function onClick(event: MouseEvent): void {
    const isPointed = event.detail > 0;
    if (isPointed && !repeats) shieldSpot(event);
    press(event);
  }

  // A browser clicks only a real button for these keys.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    press(event);
  }

  return unstable_createElement('div', {
    ...rest,
    role,
    onClick,
    onKeyDown,
    'data-tap': '',
    'aria-disabled': disabled,
    tabIndex: disabled ? -1 : 0,
    style: [tapStyles.target, style, disabled && tapStyles.disabled],
  });
}
