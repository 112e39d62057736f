import { type ReactNode, useEffect } from 'react';
import { swipeDistance } from '@/theme';

/** These come as a finger lifts. No control wants them, but React would search the app for each. */
const UNWANTED = ['gotpointercapture', 'pointerup', 'lostpointercapture', 'pointerout', 'touchend'] as const;

/** A finger that stays down longer is resting on the glass. */
const LONGEST_TAP_MS = 2000;

function clickOnRelease(control: Element, down: TouchEvent): void {
  const from = [...down.targetTouches].at(-1)!;
  const over = new AbortController();
  const options = { capture: true, signal: over.signal };
  const isOwn = ({ identifier }: Touch): boolean => identifier === from.identifier;
  let isTap = true;
  let isStill = down.touches.length === 1;

  function onMove({ touches }: TouchEvent): void {
    const to = [...touches].find(isOwn) ?? from;
    isStill = false;
    isTap &&= Math.hypot(to.clientX - from.clientX, to.clientY - from.clientY) < swipeDistance;
  }

  function onEnd(event: TouchEvent): void {
    if (![...event.changedTouches].some(isOwn) || event.target !== from.target) return;
    over.abort();
    const stopsFling = isStill && !event.cancelable;
    if (!isTap || stopsFling || event.type === 'touchcancel') return;
    if (event.cancelable) event.preventDefault();
    if (event.timeStamp - down.timeStamp > LONGEST_TAP_MS) return;
    if (document.activeElement?.matches('input, textarea')) (document.activeElement as HTMLElement).blur();
    const { clientX, clientY } = from;
    control.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, clientX, clientY }));
  }

  for (const type of UNWANTED) {
    addEventListener(type, (event) => event.target === from.target && event.stopPropagation(), options);
  }
  addEventListener('touchmove', onMove, options);
  // The window hears first, and a part that has been redrawn away meanwhile hears alone.
  for (const hearer of [window, from.target as HTMLElement] as GlobalEventHandlers[]) {
    hearer.addEventListener('touchend', onEnd, options);
    hearer.addEventListener('touchcancel', onEnd, options);
  }
  addEventListener('scroll', () => (isTap = false), options);
  visualViewport?.addEventListener('resize', () => (isTap = false), options);
}

const controlOf = ({ target }: Event): Element | null => (target as Element).closest('[data-tap]');

function takeTouches(): () => void {
  const over = new AbortController();
  const options = { capture: true, passive: true, signal: over.signal };

  // React Native's responders do not hear such a touch end, so they must not hear the rest of it.
  function onStart(event: TouchEvent): void {
    const control = controlOf(event);
    if (!control) return;
    event.stopPropagation();
    clickOnRelease(control, event);
  }
  addEventListener('touchstart', onStart, options);
  document.body.addEventListener('touchmove', (event) => controlOf(event) && event.stopPropagation(), {
    ...options,
    capture: false,
  });
  // Nothing answers to hovering.
  addEventListener('pointerover', (event) => event.stopPropagation(), options);
  return () => over.abort();
}

/**
 * Makes every control answer as a phone's does: when the finger lifts, unless it rested,
 * swiped, scrolled or zoomed. The browser's own click comes a frame later, and not at all if a glove slides or another
 * finger is down.
 */
export function GloveZone({ children }: { children: ReactNode }): ReactNode {
  useEffect(takeTouches, []);
  return children;
}
