import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { classesFor } from '@/components/common/classesFor';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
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

function followSwipes(area: HTMLElement, onTurn: SwipeProps['onTurn']): () => void {
  const over = new AbortController();
  const { signal } = over;
  let down: PointerEvent | undefined;

  function end({ type, clientX }: PointerEvent): void {
    const travelX = down && type === 'pointerup' ? clientX - down.clientX : 0;
    down = undefined;
    if (Math.abs(travelX) < swipeDistance) return;
    swallowClick();
    onTurn(stepOf(travelX));
  }

  /** Left to itself, Chrome takes a swipe for an unseen fling, and spends the next tap on stopping it. */
  function preventFling(event: TouchEvent): void {
    const { clientX, clientY } = event.touches[0];
    const isSideways = down && Math.abs(clientX - down.clientX) > Math.abs(clientY - down.clientY);
    if (isSideways && event.cancelable && event.touches.length === 1) event.preventDefault();
  }

  // A scroll cancels the swipe, and so does a second finger.
  for (const type of ['pointerup', 'pointercancel', 'pointerdown'] as const) {
    addEventListener(type, end, { capture: true, signal });
  }
  area.addEventListener('pointerdown', (event) => event.isPrimary && event.button === 0 && (down = event), {
    signal,
  });
  area.addEventListener('touchmove', preventFling, { passive: false, signal });
  return () => over.abort();
}

/** Pointer events do in a browser what would take 140 kB of gesture handlers. */
export function HoleSwipe({ onTurn, style, children }: SwipeProps): ReactElement {
  const area = useRef<HTMLDivElement>(null);
  const turn = useSteadyCallback(onTurn);
  useEffect(() => followSwipes(area.current!, turn), [turn]);
  return (
    <div ref={area} className={classesFor([styles.area, style])} data-box="">
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ area: { touchAction: 'pan-y pinch-zoom' } as ViewStyle });
