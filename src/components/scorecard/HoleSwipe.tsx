import { type ReactElement, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { type HandlerStateChangeEvent, PanGestureHandler } from 'react-native-gesture-handler';
import { stepOf, SWIPE_FROM, type SwipeProps } from './swipe';

const sideways: [number, number] = [-SWIPE_FROM, SWIPE_FROM];

/** Turns the hole when a sideways swipe ends. The buttons that it passes over are not pressed. */
export function HoleSwipe({ onTurn, style, children }: SwipeProps): ReactElement {
  // The handler's own translation starts from where it took over, so a short swipe has none.
  const startX = useRef(0);
  const onBegan = useCallback(({ nativeEvent }: HandlerStateChangeEvent) => {
    startX.current = Number(nativeEvent.absoluteX);
  }, []);
  const onEnded = useCallback(
    ({ nativeEvent }: HandlerStateChangeEvent) =>
      onTurn(stepOf(Number(nativeEvent.absoluteX) - startX.current)),
    [onTurn],
  );
  return (
    <PanGestureHandler activeOffsetX={sideways} maxPointers={1} onBegan={onBegan} onEnded={onEnded}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </PanGestureHandler>
  );
}
