import { useRef } from 'react';
import { type GestureResponderEvent, Platform, type ViewProps } from 'react-native';

/** Just short of a swipe. */
const SLIDE_ALLOWED = 30;

type TouchProps = Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchEnd'>;

/**
 * Makes a button in a browser answer as a phone's does, when the finger lifts. The browser's own click comes a
 * frame later, and not at all if a glove slides. A mouse, a keyboard and a screen reader still click.
 */
export function useTouchRelease(onPress: () => void): TouchProps {
  const start = useRef<{ pageX: number; pageY: number }>(null);
  if (Platform.OS !== 'web') return {};
  const fingerOf = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.changedTouches[0];
  return {
    onTouchStart: (event) => void (start.current = fingerOf(event)),
    onTouchMove(event) {
      const [from, to] = [start.current, fingerOf(event)];
      if (from && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) > SLIDE_ALLOWED)
        start.current = null;
    },
    onTouchEnd(event) {
      // The end of a scroll cannot be cancelled.
      if (!start.current || !event.cancelable) return;
      event.preventDefault();
      onPress();
    },
  };
}
