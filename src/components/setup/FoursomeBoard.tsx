import { useDeferredValue, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Box, scrolling } from '@/components/common';
import { FOURSOME_SIZE } from '@/golf/types';
import { useView } from '@/hooks/session';
import { useSteadyCallback } from '@/hooks/useSteadyCallback';
import { keysIn, placed, type Place } from '@/presenters/setup/foursomes';
import { foursomesFor } from '@/presenters/setup/plan';
import type { Candidate } from '@/presenters/setup/roster';
import { cardOf } from '@/presenters/setup/wording';
import { space, useAppTheme } from '@/theme';
import { board, rowHeight, tileWidth, type Span } from './boardLayout';
import { ChosenBar } from './ChosenBar';
import { Floating } from './Floating';
import type { FormProps } from './form';
import { FoursomeCard } from './FoursomeCard';
import { FreePlace } from './FreePlace';
import { TileFace, tileStyles } from './PlayerTile';
import { useNearbyFoursomes } from './useNearbyFoursomes';
import { usePlayerDrag } from './usePlayerDrag';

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
  const { draft, draw } = plan;
  const { colors } = useAppTheme();
  const profileId = useView(({ profile }) => profile.id);
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = draw.flat().find(({ playerKey }) => playerKey === chosenKey);
  const playerIn = (place: Place): Candidate | undefined => draw[place.foursome]?.[place.position];

  function move(player: Candidate | undefined, to: Place) {
    if (!player) return;
    setChosenKey(undefined);
    if (player !== playerIn(to)) onChange({ foursomes: placed(draft.foursomes, player.playerKey, to) });
  }

  function takeOut({ playerKey }: Candidate) {
    const staying = keysIn(draft.foursomes).filter((key) => key !== playerKey);
    setChosenKey(undefined);
    onChange({ foursomes: foursomesFor(plan, draft.foursomes, staying) });
  }

  const onPressPlace = useSteadyCallback((place: Place) =>
    chosen ? move(chosen, place) : setChosenKey(playerIn(place)?.playerKey),
  );

  const sizes = draw.map((players) => players.length);
  const { from, over, corner, frame, handlers } = usePlayerDrag(listRef, sizes, (place, to) =>
    move(playerIn(place), to),
  );
  const moving = from !== undefined || chosen !== undefined;
  const lifted = from && playerIn(from) && cardOf(plan, from.foursome, profileId).tiles[from.position];
  const positionIn = (nth: number, place?: Place) => (place?.foursome === nth ? place.position : undefined);

  const { inSight, near, measure } = useNearbyFoursomes(frame);
  // A change is painted on the foursomes in sight first.
  const lagging = useDeferredValue(plan);

  function drawFoursome(nth: number): ReactElement | null {
    // The foursome that a drag began in stays drawn, since the drag would end with its tile.
    if (!holds(near, nth) && nth !== from?.foursome) return null;
    const shown = holds(inSight, nth) ? plan : lagging;
    if (!shown.draw[nth]) return null;
    return (
      <FoursomeCard
        key={nth}
        {...cardOf(shown, nth, profileId)}
        nth={nth}
        chosen={chosen && draw[nth].includes(chosen) ? draw[nth].indexOf(chosen) : undefined}
        lifted={positionIn(nth, from)}
        target={positionIn(nth, over)}
        inviting={moving && sizes[nth] < FOURSOME_SIZE}
        drag={handlers}
        onPressPlace={onPressPlace}
        onPressStart={onPressStart}
      />
    );
  }

  return (
    <Box style={styles.board}>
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
        <Box style={{ height: draw.length * rowHeight }}>{[...draw.keys()].map(drawFoursome)}</Box>
        <Box style={styles.footer}>
          {moving && (
            <FreePlace
              label="Start a new foursome"
              target={over?.foursome === draw.length}
              onPress={() => onPressPlace({ foursome: draw.length, position: 0 })}
            />
          )}
        </Box>
      </ScrollView>
      {chosen && (
        <ChosenBar
          name={chosen.name}
          offersTees={Object.keys(plan.tees).length > 1}
          onIndex={() => {
            setChosenKey(undefined);
            onPressIndex(chosen);
          }}
          onTakeOut={chosen.hasScores ? undefined : () => takeOut(chosen)}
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
    </Box>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  header: { gap: 10, paddingHorizontal: board.margin, paddingTop: 6, paddingBottom: 10 },
  footer: { height: 64, paddingHorizontal: board.margin, paddingBottom: space.md },
  lifted: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
