import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PanGestureHandler, State, type PanGestureHandlerProps } from 'react-native-gesture-handler';
import { lifting } from './boardLayout';
import type { LiftableProps, Touch } from './useSeatDrag';

const GRIP = { left: 0, width: lifting.gripWidth };

const touchOf = ({ nativeEvent }: { nativeEvent: object }): Touch => ({ ...nativeEvent }) as Touch;

/** Its grip drags at once. The rest drags after a short hold, so that a swipe on it still scrolls. */
export function Liftable({ seat, drag, enabled, style, children }: LiftableProps): ReactElement {
  const pan: PanGestureHandlerProps = {
    enabled,
    maxPointers: 1,
    onBegan: (event) => drag.press(touchOf(event)),
    onActivated: (event) => drag.start(seat, touchOf(event)),
    onGestureEvent: (event) => drag.move(touchOf(event)),
    onHandlerStateChange: ({ nativeEvent: { oldState, state } }) =>
      oldState === State.ACTIVE && drag.end(state === State.END),
  };
  return (
    <PanGestureHandler {...pan} activateAfterLongPress={lifting.holdMs}>
      <View collapsable={false} style={style}>
        <PanGestureHandler {...pan} minDist={lifting.pull} hitSlop={GRIP}>
          <View collapsable={false}>{children}</View>
        </PanGestureHandler>
      </View>
    </PanGestureHandler>
  );
}
