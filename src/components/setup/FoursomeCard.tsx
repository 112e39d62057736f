import { mdiChevronDown } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, Icon, Tap, Text } from '@/components/common';
import type { Place } from '@/presenters/setup/foursomes';
import type { CardWording } from '@/presenters/setup/wording';
import { board, cardHeight, rowHeight } from './boardLayout';
import { FreePlace } from './FreePlace';
import { PlayerTile, tileStyles } from './PlayerTile';
import type { DragHandlers } from './usePlayerDrag';

interface Props extends CardWording {
  nth: number;
  /** Positions in this foursome. */
  chosen?: number;
  lifted?: number;
  target?: number;
  /** Shows the free place. */
  inviting: boolean;
  drag: DragHandlers;
  onPressPlace: (place: Place) => void;
  onPressStart: (nth: number) => void;
}

const ROWS = [
  [0, 1],
  [2, 3],
];

function Foursome(props: Props): ReactElement {
  const { nth, tiles, teeTime, startHole, chosen, lifted, target, drag, onPressPlace } = props;
  const title = `Foursome ${nth + 1}`;
  const start = `${teeTime} · hole ${startHole}`;

  function lookOf(position: number) {
    if (position === lifted) return 'lifted';
    if (position === chosen) return 'chosen';
    return position === target ? 'target' : 'plain';
  }

  function place(position: number) {
    const where = { foursome: nth, position };
    if (tiles[position]) {
      const rest = { drag, look: lookOf(position), onPress: onPressPlace } as const;
      return <PlayerTile key={position} {...where} {...tiles[position]} {...rest} />;
    }
    return (
      <Box key={position} style={tileStyles.place}>
        {props.inviting && position === tiles.length && (
          <FreePlace
            label="Move here"
            aria-label={`Move here: ${title}`}
            target={position === target}
            onPress={() => onPressPlace(where)}
          />
        )}
      </Box>
    );
  }

  return (
    <Card aria-label={title} style={[styles.card, { top: nth * rowHeight }]}>
      <Box style={styles.title}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {title}
        </Text>
        <Tap
          aria-label={`${start}: change the starting hole`}
          onPress={() => props.onPressStart(nth)}
          style={styles.title}
        >
          <Text variant="detail" maxFontSizeMultiplier={1.2}>
            {start}
          </Text>
          <Icon path={mdiChevronDown} size={18} color="faint" />
        </Tap>
      </Box>
      {ROWS.map((row) => (
        <Box key={row[0]} style={styles.row}>
          {row.map(place)}
        </Box>
      ))}
    </Card>
  );
}

/** A card's props are worked out afresh on every change, so its tiles are compared by what they say. */
function isSame({ tiles, ...before }: Props, { tiles: nextTiles, ...after }: Props): boolean {
  const keys = Object.keys(after) as (keyof typeof after)[];
  return (
    keys.every((key) => before[key] === after[key]) && JSON.stringify(tiles) === JSON.stringify(nextTiles)
  );
}

export const FoursomeCard = memo(Foursome, isSame);

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: board.margin,
    right: board.margin,
    height: cardHeight,
    gap: 0,
    padding: board.padding,
    paddingTop: 0,
  },
  title: { height: board.title, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1, paddingLeft: 2 },
  row: { flexDirection: 'row', gap: board.gap, marginBottom: board.gap },
});
