import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { scrolling, toast } from '@/components/common';
import { FOURSOME_SIZE } from '@/golf/types';
import { useView } from '@/hooks/session';
import { seatedAs } from '@/services/setup/plan';
import type { Candidate } from '@/services/setup/roster';
import { keysIn, placed, type Seat } from '@/services/setup/seating';
import { space, useAppTheme } from '@/theme';
import { board, tileWidth } from './boardLayout';
import { ChosenBar } from './ChosenBar';
import { Floating } from './Floating';
import type { FormProps } from './form';
import { FoursomeCard, type CardWording } from './FoursomeCard';
import { FreeSeat } from './FreeSeat';
import { TileFace, tileStyles } from './SeatTile';
import { useSeatDrag } from './useSeatDrag';
import { cardsOf } from './wording';

export type BoardList = FlatList<CardWording>;

interface Props extends FormProps {
  /** Scrolls with the foursomes, above them. */
  children: ReactNode;
  listRef: RefObject<BoardList | null>;
  onPressStart: (nth: number) => void;
  onPressIndex: (player: Candidate) => void;
}

/** The foursomes, where a player is moved by dragging, or by a tap on them and a tap on their new place. */
export function FoursomeBoard({
  plan,
  onChange,
  children,
  listRef,
  onPressStart,
  onPressIndex,
}: Props): ReactElement {
  const { draft, draw, fixed } = plan;
  const { colors } = useAppTheme();
  const profileId = useView(({ profile }) => profile.id);
  const cards = useMemo(() => cardsOf(plan, profileId), [plan, profileId]);
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = draw.flat().find(({ playerKey }) => playerKey === chosenKey);
  const playerIn = (seat: Seat): Candidate | undefined => draw[seat.foursome]?.[seat.position];

  function isOpen(seat: Seat): boolean {
    const isFixed = cards[seat.foursome]?.fixed;
    if (isFixed) toast(`Foursome ${seat.foursome + 1} has started, so its line-up is fixed.`);
    return !isFixed;
  }

  function move(player: Candidate | undefined, to: Seat) {
    if (!player || !isOpen(to)) return;
    setChosenKey(undefined);
    if (player !== playerIn(to)) onChange({ foursomes: placed(draft.foursomes, player.playerKey, to) });
  }

  function takeOut({ playerKey }: Candidate) {
    const staying = keysIn(draft.foursomes).filter((key) => key !== playerKey);
    setChosenKey(undefined);
    onChange({ foursomes: seatedAs(plan, draft.foursomes, staying, draft.format) });
  }

  // One function for good, so that a change redraws only the foursomes that it touches.
  const press = useRef<(seat: Seat) => void>(undefined);
  useLayoutEffect(() => {
    press.current = (seat) =>
      chosen ? move(chosen, seat) : isOpen(seat) && setChosenKey(playerIn(seat)?.playerKey);
  });
  const onPressSeat = useCallback((seat: Seat) => press.current?.(seat), []);

  const sizes = draw.map((players) => players.length);
  const { from, over, corner, screensScrolled, frame, handlers } = useSeatDrag(listRef, sizes, (seat, to) =>
    move(playerIn(seat), to),
  );
  const moving = from !== undefined || chosen !== undefined;
  const lifted = from && cards[from.foursome]?.tiles[from.position];
  const positionIn = (nth: number, seat?: Seat) => (seat?.foursome === nth ? seat.position : undefined);

  return (
    <View style={styles.board}>
      <FlatList
        {...scrolling}
        ref={listRef}
        data={cards}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        // The foursome that a drag began in stays drawn, since the drag would end with its tile.
        windowSize={3 + 2 * screensScrolled}
        removeClippedSubviews={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (frame.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent: { layout } }) =>
          Object.assign(frame, { width: layout.width, height: layout.height })
        }
        onContentSizeChange={(_width, height) => (frame.contentHeight = height)}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) => (frame.headerHeight = nativeEvent.layout.height)}
          >
            {children}
          </View>
        }
        renderItem={({ item, index: nth }) => (
          <FoursomeCard
            {...item}
            nth={nth}
            chosen={chosen && draw[nth].includes(chosen) ? draw[nth].indexOf(chosen) : undefined}
            lifted={positionIn(nth, from)}
            target={positionIn(nth, over)}
            inviting={moving && !item.fixed && sizes[nth] < FOURSOME_SIZE}
            drag={handlers}
            onPressSeat={onPressSeat}
            onPressStart={onPressStart}
          />
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            {moving && (
              <FreeSeat
                label="Start a new foursome"
                target={over?.foursome === cards.length}
                onPress={() => onPressSeat({ foursome: cards.length, position: 0 })}
              />
            )}
          </View>
        }
      />
      {chosen && (
        <ChosenBar
          name={chosen.name}
          onIndex={() => {
            setChosenKey(undefined);
            onPressIndex(chosen);
          }}
          onTakeOut={fixed.playerKeys.has(chosen.playerKey) ? undefined : () => takeOut(chosen)}
          onClose={() => setChosenKey(undefined)}
        />
      )}
      {lifted && (
        <Floating
          corner={corner}
          style={[
            tileStyles.tile,
            styles.lifted,
            {
              width: tileWidth(frame.width),
              backgroundColor: colors.surface,
              borderColor: colors.fairway,
              boxShadow: `0 6px 16px ${colors.backdrop}`,
            },
          ]}
        >
          <TileFace {...lifted} />
        </Floating>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  header: { gap: 10, paddingHorizontal: board.margin, paddingTop: 6, paddingBottom: 10 },
  footer: { height: 64, paddingHorizontal: board.margin, paddingBottom: space.md },
  lifted: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
