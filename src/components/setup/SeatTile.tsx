import { mdiDragVertical, mdiLockOutline } from '@mdi/js';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { Icon, Tap, Text } from '@/components/common';
import type { Seat } from '@/services/setup/seating';
import { radius, space, touchSize, useAppTheme } from '@/theme';
import { board } from './boardLayout';
import { gripStyle, hasMouse } from './pointer';
import type { DragHandlers } from './useSeatDrag';

const HOLD_MS = 220;

export interface TileWording {
  name: string;
  index: string;
  /** Their pair or place in the tee order, where the format has one. */
  mark?: { short: string; spoken: string };
}

interface Props extends Seat, TileWording {
  look: 'plain' | 'chosen' | 'target' | 'lifted';
  fixed: boolean;
  drag: DragHandlers;
  onPress: (seat: Seat) => void;
}

/** The grip drags at once. The rest of the tile drags after a short hold, so that a swipe on it still scrolls. */
function dragGesture(seat: Seat, drag: DragHandlers, enabled: boolean): ComposedGesture {
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .maxPointers(1)
      .onBegin((touch) => drag.press(touch))
      .onStart((touch) => drag.start(seat, touch))
      .onUpdate((touch) => drag.move(touch))
      .onEnd((_touch, dropped) => drag.end(dropped));
  const atOnce = pan().minDistance(4);
  return Gesture.Race(
    hasMouse ? atOnce : atOnce.hitSlop({ left: 0, width: touchSize }),
    pan().activateAfterLongPress(HOLD_MS),
  );
}

export function TileFace({ name, index, mark, fixed }: TileWording & { fixed?: boolean }): ReactElement {
  return (
    <>
      <Icon path={fixed ? mdiLockOutline : mdiDragVertical} size={18} color="faint" />
      {mark && (
        <Text variant="label" color="primary">
          {mark.short}
        </Text>
      )}
      <Text
        variant={name.length > 10 ? 'label' : 'strong'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={tileStyles.name}
      >
        {name}
      </Text>
      <Text variant="detail" maxFontSizeMultiplier={1.2}>
        {index}
      </Text>
    </>
  );
}

export const SeatTile = memo(function SeatTile(props: Props) {
  const { foursome, position, look, fixed, drag, onPress, ...wording } = props;
  const { colors } = useAppTheme();
  const gesture = useMemo(
    () => dragGesture({ foursome, position }, drag, !fixed),
    [foursome, position, drag, fixed],
  );
  const marked = look === 'chosen' || look === 'target';
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={[tileStyles.seat, look === 'lifted' && tileStyles.lifted]}>
        <Tap
          aria-label={[wording.name, wording.index, wording.mark?.spoken, fixed && 'fixed']
            .filter(Boolean)
            .join(', ')}
          aria-pressed={look === 'chosen'}
          onPress={() => drag.isDragging() || onPress({ foursome, position })}
          style={[
            tileStyles.tile,
            marked
              ? { backgroundColor: colors.chip, borderColor: colors.fairway }
              : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
          ]}
        >
          <TileFace {...wording} fixed={fixed} />
          {!fixed && <View style={[tileStyles.grip, gripStyle]} />}
        </Tap>
      </View>
    </GestureDetector>
  );
});

export const tileStyles = StyleSheet.create({
  seat: { flex: 1, height: board.tile },
  tile: {
    height: board.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.sm,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  lifted: { opacity: 0.3 },
  name: { flex: 1 },
  grip: { position: 'absolute', top: -2, bottom: -2, left: -2, width: touchSize },
});
