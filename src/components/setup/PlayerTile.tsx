import { mdiDragVertical } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Tap, Text } from '@/components/common';
import type { Place } from '@/presenters/setup/foursomes';
import type { TileWording } from '@/presenters/setup/wording';
import { confined, radius, space, useAppTheme } from '@/theme';
import { board, lifting } from './boardLayout';
import { Liftable } from './Liftable';
import { gripStyle } from './pointer';
import type { DragHandlers } from './usePlayerDrag';

interface Props extends Place, TileWording {
  look: 'plain' | 'chosen' | 'target' | 'lifted';
  drag: DragHandlers;
  onPress: (place: Place) => void;
}

const LONG_NAME = 11;

export function TileFace({ name, detail, mark }: TileWording): ReactElement {
  return (
    <>
      <Icon path={mdiDragVertical} size={18} color="faint" />
      {mark && (
        <Text {...confined} variant="label" color="primary">
          {mark.short}
        </Text>
      )}
      <Box style={tileStyles.name}>
        <Text
          {...confined}
          variant={name.length > LONG_NAME ? 'label' : 'strong'}
          numberOfLines={1}
          style={tileStyles.nameLine}
        >
          {name}
        </Text>
        <Text {...confined} variant="caption" numberOfLines={1} style={tileStyles.detailLine}>
          {detail}
        </Text>
      </Box>
    </>
  );
}

export const PlayerTile = memo(function PlayerTile(props: Props) {
  const { foursome, position, look, drag, onPress, ...wording } = props;
  const { colors } = useAppTheme();
  const place = { foursome, position };
  const marked = look === 'chosen' || look === 'target';
  return (
    <Liftable place={place} drag={drag} style={[tileStyles.place, look === 'lifted' && tileStyles.lifted]}>
      <Tap
        aria-label={[wording.name, wording.detail, wording.mark?.spoken].filter(Boolean).join(', ')}
        aria-pressed={look === 'chosen'}
        onPress={() => drag.isDragging() || onPress(place)}
        style={[
          tileStyles.tile,
          marked
            ? { backgroundColor: colors.chip, borderColor: colors.fairway }
            : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
        ]}
      >
        <TileFace {...wording} />
        <Box style={[tileStyles.grip, gripStyle]} />
      </Tap>
    </Liftable>
  );
});

export const tileStyles = StyleSheet.create({
  place: { flex: 1, height: board.tile },
  tile: {
    height: board.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: radius.chip,
  },
  lifted: { opacity: 0.3 },
  name: { flex: 1 },
  nameLine: { lineHeight: 19 },
  detailLine: { lineHeight: 15 },
  grip: { position: 'absolute', top: -2, bottom: -2, left: -2, width: lifting.gripWidth },
});
