import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { ScrollView, StyleProp, ViewStyle } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { Place } from '@/presenters/setup/foursomes';
import { cornerOf, edgeSpeed, placeAt, type Frame, type Point } from './boardLayout';
import { holdStill } from './pointer';

/** How far a finger must go before an edge scrolls, so that picking up a player near one does not. */
const SCROLL_AFTER = 12;

/** Where a finger is: on the tile, and on the screen. */
export interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandlers {
  press: (touch: Touch) => void;
  start: (from: Place, touch: Touch) => void;
  move: (touch: Touch) => void;
  end: (dropped: boolean) => void;
  /** Still true for the click that a browser sends after a drop. */
  isDragging: () => boolean;
}

export interface LiftableProps {
  place: Place;
  drag: DragHandlers;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface Drag {
  from: Place;
  /** The corner of the tile when it was picked up, from the corner of the list. */
  start: Point;
  grab: Touch;
  travel: Point;
  /** Runs ahead of the list's own reports while an edge scrolls it. */
  offset: number;
}

interface PlayerDrag {
  from: Place | undefined;
  over: Place | undefined;
  /** The corner of the lifted tile, from the corner of the list. */
  corner: StoreApi<Point>;
  frame: Frame;
  handlers: DragHandlers;
}

const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
const ORIGIN = { x: 0, y: 0 };

/** Follows a dragged player over the list, and scrolls it while they are held near an edge. */
export function usePlayerDrag(
  list: RefObject<ScrollView | null>,
  sizes: number[],
  onDrop: (from: Place, to: Place) => void,
): PlayerDrag {
  const [from, setFrom] = useState<Place>();
  const [over, setOver] = useState<Place>();
  const [corner] = useState(() => createStore(() => ORIGIN));
  const [frame] = useState<Frame>({ width: 0, height: 0, headerHeight: 0, contentHeight: 0, offset: 0 });
  const latest = useRef({ sizes, onDrop });
  useLayoutEffect(() => {
    latest.current = { sizes, onDrop };
  });

  const handlers = useMemo((): DragHandlers => {
    let pressed: Touch | undefined;
    let drag: Drag | undefined;
    let nextFrame = 0;

    const fingerOf = ({ start, grab, travel }: Drag) => plus(plus(start, grab), travel);
    function placeUnder(held: Drag): Place | undefined {
      const { x, y } = fingerOf(held);
      if (y < 0 || y > frame.height) return undefined;
      return placeAt({ x, y: y + held.offset - frame.headerHeight }, frame.width, latest.current.sizes);
    }

    function follow(time: number, lastTime = time) {
      if (!drag) return;
      const speed = Math.abs(drag.travel.y) > SCROLL_AFTER ? edgeSpeed(fingerOf(drag).y, frame.height) : 0;
      if (speed !== 0) {
        const wanted = drag.offset + speed * Math.min(time - lastTime, 50);
        drag.offset = Math.max(0, Math.min(wanted, frame.contentHeight - frame.height));
        list.current?.scrollTo({ y: drag.offset, animated: false });
      }
      const place = placeUnder(drag);
      setOver((was) =>
        was?.foursome === place?.foursome && was?.position === place?.position ? was : place,
      );
      nextFrame = requestAnimationFrame((now) => follow(now, time));
    }

    function move({ absoluteX, absoluteY }: Touch) {
      if (!drag) return;
      drag.travel = { x: absoluteX - drag.grab.absoluteX, y: absoluteY - drag.grab.absoluteY };
      corner.setState(plus(drag.start, drag.travel));
    }

    return {
      press(touch) {
        pressed = touch;
      },
      start(place, touch) {
        const { width, headerHeight, offset } = frame;
        const start = plus(cornerOf(place, width), { x: 0, y: headerHeight - offset });
        drag = { from: place, start, grab: pressed ?? touch, travel: ORIGIN, offset };
        move(touch);
        setFrom(place);
        cancelAnimationFrame(nextFrame);
        nextFrame = requestAnimationFrame((now) => follow(now));
      },
      move,
      end(dropped) {
        const ended = drag;
        cancelAnimationFrame(nextFrame);
        setTimeout(() => (drag = drag === ended ? undefined : drag));
        setFrom(undefined);
        setOver(undefined);
        const to = ended && dropped && placeUnder(ended);
        if (to) latest.current.onDrop(ended.from, to);
      },
      isDragging: () => drag !== undefined,
    };
  }, [corner, frame, list]);

  useEffect(() => holdStill(list.current?.getScrollableNode(), handlers.isDragging), [list, handlers]);
  useEffect(() => () => handlers.end(false), [handlers]);
  return { from, over, corner, frame, handlers };
}
