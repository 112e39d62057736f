import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { lifting } from './boardLayout';
import type { LiftableProps } from './usePlayerDrag';

const GRIP = { left: 0, width: lifting.gripWidth };

/** Its grip drags at once. The rest drags after a short hold, so that a swipe on it still scrolls. */
export function Liftable({ place, drag, style, children }: LiftableProps): ReactElement {
  const pan = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(drag.press)
      .onStart((touch) => drag.start(place, touch))
      .onUpdate(drag.move)
      .onEnd((_touch, dropped) => drag.end(dropped));
  const byGrip = pan().minDistance(lifting.pull).hitSlop(GRIP);
  const afterHold = pan().activateAfterLongPress(lifting.holdMs);
  return (
    <GestureDetector gesture={Gesture.Race(byGrip, afterHold)}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
