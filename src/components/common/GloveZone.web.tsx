import { type ReactNode, useEffect } from 'react';
import { swipeDistance } from '@/theme';

/** These come as a finger lifts. No control wants them, but React would search the app for each. */
const UNWANTED = ['gotpointercapture', 'pointerup', 'lostpointercapture', 'pointerout'] as const;

/** A finger that stays down longer is resting on the glass. */
const LONGEST_TAP_MS = 2000;

interface Press {
  control: Element;
  from: Touch;
  downAt: number;
  isTap: boolean;
  isStill: boolean;
}

/** The fingers that are down on controls, by their identifiers. */
const presses = new Map<number, Press>();

function onStart(event: TouchEvent): void {
  const control = (event.target as Element).closest('[data-tap]');
  if (!control) return;
  event.stopPropagation();
  const from = event.targetTouches[event.targetTouches.length - 1];
  const isStill = event.touches.length === 1;
  presses.set(from.identifier, { control, from, downAt: event.timeStamp, isTap: true, isStill });
  // The window hears first, and a part that has been redrawn away meanwhile hears alone.
  (from.target as HTMLElement).addEventListener('touchend', onEnd);
  (from.target as HTMLElement).addEventListener('touchcancel', onEnd);
}

function onMove({ touches }: TouchEvent): void {
  for (const { identifier, clientX, clientY } of touches) {
    const press = presses.get(identifier);
    if (!press) continue;
    press.isStill = false;
    press.isTap &&= Math.hypot(clientX - press.from.clientX, clientY - press.from.clientY) < swipeDistance;
  }
}

function release({ control, from, downAt, isTap, isStill }: Press, event: TouchEvent): void {
  presses.delete(from.identifier);
  event.stopPropagation();
  const stopsFling = isStill && !event.cancelable;
  if (!isTap || stopsFling || event.type === 'touchcancel') return;
  if (event.cancelable) event.preventDefault();
  if (event.timeStamp - downAt > LONGEST_TAP_MS) return;
  if (document.activeElement?.matches('input, textarea')) (document.activeElement as HTMLElement).blur();
  const { clientX, clientY } = from;
  control.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, clientX, clientY }));
}

function onEnd(event: TouchEvent): void {
  for (const { identifier } of event.changedTouches) {
    const press = presses.get(identifier);
    if (press?.from.target === event.target) release(press, event);
  }
}

function giveUpTaps(): void {
  for (const press of presses.values()) press.isTap = false;
}

function hush(event: Event): void {
  for (const { from } of presses.values()) if (from.target === event.target) event.stopPropagation();
}

function takeTouches(): () => void {
  const over = new AbortController();
  const { signal } = over;
  const first = { capture: true, signal };
  // On the document, so that a touch which is stopped at the window never becomes a press.
  document.addEventListener('touchstart', onStart, first);
  addEventListener('touchmove', onMove, first);
  addEventListener('touchend', onEnd, first);
  addEventListener('touchcancel', onEnd, first);
  addEventListener('scroll', giveUpTaps, first);
  visualViewport?.addEventListener('resize', giveUpTaps, first);
  for (const type of UNWANTED) addEventListener(type, hush, first);
  // Nothing answers to hovering.
  addEventListener('pointerover', (event) => event.stopPropagation(), first);
  // React Native's responders hear neither end of such a touch, so they must not hear it move.
  document.body.addEventListener('touchmove', hush, { signal });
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
