import { mdiDragVertical, mdiLockOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGestureHandlerProps } from 'react-native-gesture-handler';
import { Icon, StackedName, Tap, Text } from '@/components/common';
import { PanGestureHandler, State } from '@/components/common/panHandler';
import type { Seat } from '@/services/setup/seating';
import { confined, radius, space, touchSize, useAppTheme } from '@/theme';
import { board } from './boardLayout';
import { gripStyle, hasMouse } from './pointer';
import type { DragHandlers, Touch } from './useSeatDrag';

const HOLD_MS = 220;
const GRIP = { left: 0, width: touchSize };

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

function panProps(seat: Seat, drag: DragHandlers, enabled: boolean): PanGestureHandlerProps {
  const touchOf = ({ nativeEvent }: { nativeEvent: object }) => ({ ...nativeEvent }) as Touch;
  return {
    enabled,
    maxPointers: 1,
    touchAction: 'manipulation',
    onBegan: (event) => drag.press(touchOf(event)),
    onActivated: (event) => drag.start(seat, touchOf(event)),
    onGestureEvent: (event) => drag.move(touchOf(event)),
    onHandlerStateChange: ({ nativeEvent: { oldState, state } }) =>
      oldState === State.ACTIVE && drag.end(state === State.END),
  };
}

export function TileFace({ name, index, mark, fixed }: TileWording & { fixed?: boolean }): ReactElement {
  return (
    <>
      <Icon path={fixed ? mdiLockOutline : mdiDragVertical} size={18} color="faint" />
      {mark && (
        <Text {...confined} variant="label" color="primary">
          {mark.short}
        </Text>
      )}
      {name.length > (mark ? 7 : 9) ? (
        <View style={tileStyles.name}>
          <StackedName name={name} />
        </View>
      ) : (
        <Text {...confined} variant="strong" numberOfLines={1} style={tileStyles.name}>
          {name}
        </Text>
      )}
      <Text variant="detail" {...confined}>
        {index}
      </Text>
    </>
  );
}

/** Its grip drags at once. The rest drags after a short hold, so that a swipe on it still scrolls. */
export const SeatTile = memo(function SeatTile(props: Props) {
  const { foursome, position, look, fixed, drag, onPress, ...wording } = props;
  const { colors } = useAppTheme();
  const pan = panProps({ foursome, position }, drag, !fixed);
  const marked = look === 'chosen' || look === 'target';
  return (
    <PanGestureHandler {...pan} activateAfterLongPress={HOLD_MS}>
      <View collapsable={false} style={[tileStyles.seat, look === 'lifted' && tileStyles.lifted]}>
        <PanGestureHandler {...pan} minDist={4} hitSlop={hasMouse ? undefined : GRIP}>
          <View collapsable={false}>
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
        </PanGestureHandler>
      </View>
    </PanGestureHandler>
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
