import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { swipeDistance } from '@/theme';
import { stepOf, type SwipeProps } from './swipe';

/** Turns the hole when a sideways swipe ends. The buttons that it passes over are not pressed. */
export function HoleSwipe({ onTurn, style, children }: SwipeProps): ReactElement {
  // The gesture's own translation starts from where it took over, so a short swipe has none.
  const startX = useRef(0);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX([-swipeDistance, swipeDistance])
        .onBegin(({ absoluteX }) => {
          startX.current = absoluteX;
        })
        .onEnd(({ absoluteX }, finished) => {
          if (finished) onTurn(stepOf(absoluteX - startX.current));
        }),
    [onTurn],
  );
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
