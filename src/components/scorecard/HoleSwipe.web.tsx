import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { swipeDistance } from '@/theme';
import { stepOf, type SwipeProps } from './swipe';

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
  let start: PointerEvent;
  element.addEventListener('pointerdown', (down) => down.isPrimary && (start = down), options);
  const onMove = (event: TouchEvent): void => {
    const { clientX, clientY } = event.touches[0];
    const isSideways = Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY);
    if (isSideways && event.cancelable && event.touches.length === 1) event.preventDefault();
  };
  element.addEventListener('touchmove', onMove, options);
  return () => over.abort();
}

function follow(down: PointerEvent, onTurn: SwipeProps['onTurn']): void {
  const over = new AbortController();
  function end({ type, clientX }: PointerEvent): void {
    over.abort();
    const travelX = clientX - down.clientX;
    if (type !== 'pointerup' || Math.abs(travelX) < swipeDistance) return;
    swallowClick();
    onTurn(stepOf(travelX));
  }
  // A scroll cancels the swipe, and so does a second finger.
  for (const type of ['pointerup', 'pointercancel', 'pointerdown'] as const) {
    addEventListener(type, end, { capture: true, signal: over.signal });
  }
}

/** Pointer events do in a browser what would take 140 kB of gesture handlers. */
export function HoleSwipe({ onTurn, style, children }: SwipeProps): ReactElement {
  const area = useRef<View>(null);
  useEffect(() => preventFlings(area.current as unknown as HTMLElement), []);
  return (
    <View
      ref={area}
      style={[styles.area, style]}
      onPointerDown={({ nativeEvent }) => {
        const down = nativeEvent as unknown as PointerEvent;
        if (down.isPrimary && down.button === 0) follow(down, onTurn);
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { touchAction: 'pan-y pinch-zoom' } as ViewStyle });
