import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { scrolling, toast } from '@/components/common';
import { FOURSOME_SIZE } from '@/golf/types';
import { useView } from '@/hooks/session';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { seatedAs } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';
import { keysIn, placed, type Seat } from '@/presenters/setup/seating';
import { space, useAppTheme } from '@/theme';
import { board, rowHeight, tileWidth, type Span } from './boardLayout';
import { ChosenBar } from './ChosenBar';
import { Floating } from './Floating';
import type { FormProps } from './form';
import { FoursomeCard } from './FoursomeCard';
import { FreeSeat } from './FreeSeat';
import { TileFace, tileStyles } from './SeatTile';
import { useNearbyFoursomes } from './useNearbyFoursomes';
import { useSeatDrag } from './useSeatDrag';
import { cardsOf } from './wording';

interface Props extends FormProps {
  /** Scrolls with the foursomes, above them. */
  children: ReactNode;
  listRef: RefObject<ScrollView | null>;
  onPressStart: (nth: number) => void;
  onPressIndex: (player: Candidate) => void;
}

const holds = ({ first, last }: Span, nth: number): boolean => nth >= first && nth <= last;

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

  const onPressSeat = useSteadyCallback((seat: Seat) =>
    chosen ? move(chosen, seat) : isOpen(seat) && setChosenKey(playerIn(seat)?.playerKey),
  );

  const sizes = draw.map((players) => players.length);
  const { from, over, corner, frame, handlers } = useSeatDrag(listRef, sizes, (seat, to) =>
    move(playerIn(seat), to),
  );
  const moving = from !== undefined || chosen !== undefined;
  const lifted = from && cards[from.foursome]?.tiles[from.position];
  const positionIn = (nth: number, seat?: Seat) => (seat?.foursome === nth ? seat.position : undefined);

  const { inSight, near, measure } = useNearbyFoursomes(frame);
  // A change is painted on the foursomes in sight first.
  const laggingCards = useDeferredValue(cards);

  function drawFoursome(nth: number): ReactElement | null {
    // The foursome that a drag began in stays drawn, since the drag would end with its tile.
    if (!holds(near, nth) && nth !== from?.foursome) return null;
    const card = (!holds(inSight, nth) && laggingCards[nth]) || cards[nth];
    return (
      <FoursomeCard
        key={nth}
        {...card}
        nth={nth}
        chosen={chosen && draw[nth].includes(chosen) ? draw[nth].indexOf(chosen) : undefined}
        lifted={positionIn(nth, from)}
        target={positionIn(nth, over)}
        inviting={moving && !card.fixed && sizes[nth] < FOURSOME_SIZE}
        drag={handlers}
        onPressSeat={onPressSeat}
        onPressStart={onPressStart}
      />
    );
  }

  return (
    <View style={styles.board}>
      <ScrollView
        {...scrolling}
        ref={listRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent: { layout } }) => measure({ width: layout.width, height: layout.height })}
        onContentSizeChange={(_width, contentHeight) => measure({ contentHeight })}
      >
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => measure({ headerHeight: nativeEvent.layout.height })}
        >
          {children}
        </View>
        <View style={{ height: cards.length * rowHeight }}>{[...cards.keys()].map(drawFoursome)}</View>
        <View style={styles.footer}>
          {moving && (
            <FreeSeat
              label="Start a new foursome"
              target={over?.foursome === cards.length}
              onPress={() => onPressSeat({ foursome: cards.length, position: 0 })}
            />
          )}
        </View>
      </ScrollView>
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
