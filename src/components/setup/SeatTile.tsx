import { mdiDragVertical, mdiLockOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, StackedName, Tap, Text } from '@/components/common';
import type { Seat } from '@/presenters/setup/seating';
import { confined, radius, space, useAppTheme } from '@/theme';
import { board, lifting } from './boardLayout';
import { Liftable } from './Liftable';
import { gripStyle } from './pointer';
import type { DragHandlers } from './useSeatDrag';

export interface TileWording {
  name: string;
  index: string;
  spokenIndex: string;
  /** Their pair or place in the tee order, where the format has one. */
  mark?: { short: string; spoken: string };
}

interface Props extends Seat, TileWording {
  look: 'plain' | 'chosen' | 'target' | 'lifted';
  fixed: boolean;
  drag: DragHandlers;
  onPress: (seat: Seat) => void;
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

export const SeatTile = memo(function SeatTile(props: Props) {
  const { foursome, position, look, fixed, drag, onPress, ...wording } = props;
  const { colors } = useAppTheme();
  const seat = { foursome, position };
  const marked = look === 'chosen' || look === 'target';
  return (
    <Liftable
      seat={seat}
      drag={drag}
      enabled={!fixed}
      style={[tileStyles.seat, look === 'lifted' && tileStyles.lifted]}
    >
      <Tap
        aria-label={[wording.name, wording.spokenIndex, wording.mark?.spoken, fixed && 'fixed']
          .filter(Boolean)
          .join(', ')}
        aria-pressed={look === 'chosen'}
        onPress={() => drag.isDragging() || onPress(seat)}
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
    </Liftable>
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
  grip: { position: 'absolute', top: -2, bottom: -2, left: -2, width: lifting.gripWidth },
});
