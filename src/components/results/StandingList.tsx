import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card, pageContent, scrolling, Text } from '@/components/common';
import { FILLED_NOTE, hasFilledHoles } from '@/services/results/outcome';
import { holds, standingsOf, type Order } from '@/services/results/standings';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import { PlayerSheet } from './PlayerSheet';
import { StandingHeadings, StandingRow } from './StandingRow';

interface Props {
  data: RoundData;
  order: Order;
  above: ReactNode;
  below?: ReactNode;
}

const LINES_IN_VIEW = 12;

/** The body of a page that ranks the field. A line opens that player's card. */
export function StandingList({ data, order, above, below }: Props): ReactElement {
  const [opened, setOpened] = useState<string[]>();
  const { lines, ...table } = useMemo(
    () => standingsOf(data.round, leaderboardOf(data), order),
    [data, order],
  );
  const viewerKey = data.me?.playerKey;
  const shared = { ...table, viewerKey, onOpen: setOpened };
  const ownFarDown = lines.slice(LINES_IN_VIEW).find((line) => holds(line, viewerKey));
  return (
    <>
      <FlatList
        {...scrolling}
        data={lines}
        initialNumToRender={LINES_IN_VIEW}
        windowSize={7}
        contentContainerStyle={[pageContent, styles.list]}
        renderItem={({ item, index }) => (
          <StandingRow {...shared} line={item} isLast={index === lines.length - 1} />
        )}
        ListHeaderComponent={
          <View style={styles.around}>
            {above}
            {ownFarDown && (
              <Card flush>
                <StandingRow {...shared} line={ownFarDown} />
              </Card>
            )}
            <StandingHeadings {...table} />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.around, styles.below]}>
            {hasFilledHoles(lines) && <Text variant="detail">{FILLED_NOTE}</Text>}
            {below}
          </View>
        }
      />
      {opened && <PlayerSheet data={data} playerKeys={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  around: { gap: pageContent.gap },
  below: { marginTop: pageContent.gap },
});
