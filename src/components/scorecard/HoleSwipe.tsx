import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import type { HandlerStateChangeEvent } from 'react-native-gesture-handler';
import { PanGestureHandler } from '@/components/common/panHandler';

/** Far enough that a gloved tap which slides is not taken for a swipe. */
const SWIPE_FROM = 36;
const sideways: [number, number] = [-SWIPE_FROM, SWIPE_FROM];

interface Props {
  onTurn: (step: 1 | -1) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A browser ends a drag of the mouse with a click on the button where it began. */
function swallowClick(): void {
  const over = new AbortController();
  const options = { capture: true, signal: over.signal };
  window.addEventListener('click', (event) => event.stopPropagation(), options);
  // Timers wait behind touches, so the next tap can come first.
  window.addEventListener('pointerdown', () => over.abort(), options);
  setTimeout(() => over.abort());
}

/** Left to itself, Chrome takes a swipe for an unseen fling, and spends the next tap on stopping it. */
function preventFlings(element: HTMLElement): () => void {
  const over = new AbortController();
  const options = { passive: false, signal: over.signal };
  let start: Touch;
  element.addEventListener('touchstart', ({ touches }) => (start = touches[0]), {
    ...options,
    passive: true,
  });
  const onMove = (event: TouchEvent): void => {
    const { clientX, clientY } = event.touches[0];
    const isSideways = Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY);
    if (isSideways && event.cancelable && event.touches.length === 1) event.preventDefault();
  };
  element.addEventListener('touchmove', onMove, options);
  return () => over.abort();
}

/** Turns the hole when a sideways swipe ends. The buttons that it passes over are not pressed. */
export function HoleSwipe({ onTurn, style, children }: Props): ReactElement {
  const area = useRef<View>(null);
  useEffect(
    () => (Platform.OS === 'web' ? preventFlings(area.current as unknown as HTMLElement) : undefined),
    [],
  );
  // The handler's own translation starts from where it took over, so a short swipe has none.
  const startX = useRef(0);
  const onBegan = useCallback(({ nativeEvent }: HandlerStateChangeEvent) => {
    startX.current = Number(nativeEvent.absoluteX);
  }, []);
  const onEnded = useCallback(
    ({ nativeEvent }: HandlerStateChangeEvent) => {
      if (Platform.OS === 'web') swallowClick();
      onTurn(Number(nativeEvent.absoluteX) < startX.current ? 1 : -1);
    },
    [onTurn],
  );
  return (
    <PanGestureHandler
      activeOffsetX={sideways}
      touchAction="pan-y"
      maxPointers={1}
      onBegan={onBegan}
      onEnded={onEnded}
    >
      <View ref={area} collapsable={false} style={style}>
        {children}
      </View>
    </PanGestureHandler>
  );
}
