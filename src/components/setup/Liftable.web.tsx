import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lifting } from './boardLayout';
import type { LiftableProps, Touch } from './usePlayerDrag';

/** A finger that strays this far before the hold is over is scrolling. */
const SWIPE = 10;

function follow(down: PointerEvent, tile: Element, { place, drag }: LiftableProps): void {
  const { left, top } = tile.getBoundingClientRect();
  const touchOf = ({ clientX, clientY }: PointerEvent): Touch => ({
    x: clientX - left,
    y: clientY - top,
    absoluteX: clientX,
    absoluteY: clientY,
  });
  // A mouse cannot scroll by dragging, so it picks a player up anywhere without waiting.
  const liftsAtOnce = down.pointerType === 'mouse' || touchOf(down).x < lifting.gripWidth;
  const hold = setTimeout(lift, lifting.holdMs, down);
  const listening = new AbortController();
  let isLifted = false;

  function lift(event: PointerEvent): void {
    clearTimeout(hold);
    isLifted = true;
    drag.start(place, touchOf(event));
  }

  function stop({ type }: PointerEvent): void {
    clearTimeout(hold);
    listening.abort();
    if (isLifted) drag.end(type === 'pointerup');
  }

  function move(event: PointerEvent): void {
    const distance = Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY);
    if (isLifted) drag.move(touchOf(event));
    else if (liftsAtOnce && distance > lifting.pull) lift(event);
    else if (distance > SWIPE) stop(event);
  }

  function on(type: 'pointermove' | 'pointerup' | 'pointercancel', handle: typeof move): void {
    const options = { capture: true, signal: listening.signal };
    addEventListener(type, (event) => event.pointerId === down.pointerId && handle(event), options);
  }

  drag.press(touchOf(down));
  on('pointermove', move);
  on('pointerup', stop);
  on('pointercancel', stop);
}

/** Listens only once it is pressed. The phone's two gesture handlers to a tile are slow to attach in a browser. */
export function Liftable(props: LiftableProps): ReactElement {
  return (
    <View
      style={props.style}
      onPointerDown={({ nativeEvent, currentTarget }) => {
        const down = nativeEvent as unknown as PointerEvent;
        if (down.isPrimary && down.button === 0) follow(down, currentTarget as unknown as Element, props);
      }}
    >
      {props.children}
    </View>
  );
}
