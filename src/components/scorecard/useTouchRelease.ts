import { type GestureResponderEvent, Platform, type ViewProps } from 'react-native';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';

/** Just short of a swipe. */
const SLIDE_ALLOWED = 30;

type TouchProps = Pick<ViewProps, 'onTouchStart' | 'onTouchMove'>;

/** Listens at the window, ahead of React, which would search the app for handlers before the score is drawn. */
function awaitRelease(down: TouchEvent, onPress: () => void): void {
  const from = [...down.targetTouches].at(-1)!;
  const types = ['touchmove', 'touchend', 'touchcancel'] as const;
  let slid = false;
  function follow(event: TouchEvent): void {
    const to = [...event.changedTouches].find(({ identifier }) => identifier === from.identifier);
    if (!to || event.target !== from.target) return;
    if (event.type === 'touchmove') {
      slid ||= Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) > SLIDE_ALLOWED;
      return;
    }
    for (const type of types) removeEventListener(type, follow, true);
    event.stopPropagation();
    // The end of a scroll cannot be cancelled.
    if (slid || event.type === 'touchcancel' || !event.cancelable) return;
    event.preventDefault();
    onPress();
  }
  for (const type of types) addEventListener(type, follow, true);
}

/** React Native's responders do not hear the touch end, so they must not hear the rest of it. */
const keepFromResponders = (event: GestureResponderEvent): void => event.stopPropagation();

/**
 * Makes a button in a browser answer as a phone's does, when the finger lifts. The browser's own click comes a
 * frame later, and not at all if a glove slides. A mouse, a keyboard and a screen reader still click.
 */
export function useTouchRelease(onPress: () => void): TouchProps {
  const press = useSteadyCallback(onPress);
  if (Platform.OS !== 'web') return {};
  return {
    onTouchStart(event) {
      keepFromResponders(event);
      awaitRelease(event.nativeEvent as unknown as TouchEvent, press);
    },
    onTouchMove: keepFromResponders,
  };
}
