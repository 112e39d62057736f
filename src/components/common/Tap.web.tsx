import type { HTMLAttributes, KeyboardEvent, MouseEvent, ReactElement, SyntheticEvent } from 'react';
import { classesFor } from './classesFor';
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
    if (event.key !== ' ' && event.key !== 'Enter') return;
    event.preventDefault();
    press(event);
  }

  const control = {
    ...(rest as HTMLAttributes<HTMLElement>),
    className: classesFor([tapStyles.target, style, disabled && tapStyles.disabled]),
    onClick,
    'data-tap': '',
    'aria-disabled': disabled || undefined,
  };
  if (role === 'button') return <button {...control} type="button" disabled={disabled} />;
  return <div {...control} role={role} tabIndex={disabled ? -1 : 0} onKeyDown={onKeyDown} />;
}
