import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, PagedList, Text } from '@/components/common';
import { HandicapWorking } from '@/components/round/HandicapWorking';
import { clockText } from '@/components/round/wording';
import { IndexSheet } from '@/components/setup/IndexSheet';
import type { PlayerRef } from '@/contract/records';
import { foursomeTeeTime } from '@/golf/draw';
import { rulesOf } from '@/golf/formats';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { useIsPainted } from '@/hooks/useIsPainted';
import { useSubmit } from '@/hooks/useSubmit';
import type { RoundData } from '@/services/store/roundData';
import { space, useAppTheme } from '@/theme';
import { HandicapRow } from './HandicapRow';

interface Props {
  data: RoundData;
  above: ReactElement;
  below: ReactElement;
}

function consequence({ round, isAdmin }: RoundData): string {
  if (!isAdmin) return 'A changed index waits for an admin to confirm it.';
  return round.state === 'upcoming' ? 'Saving confirms it.' : 'Net scores and places are worked out again.';
}

/** The foursomes with every handicap, the user's own first, as the page's scrolling list. */
export function RoundPlayers({ data, above, below }: Props): ReactElement {
  const { round, me, isAdmin } = data;
  const { colors } = useAppTheme();
  const isPainted = useIsPainted();
  const submit = useSubmit();
  const confirmHandicaps = useConfirmHandicaps(data);
  const [explained, setExplained] = useState<PlayerRef>();
  const [edited, setEdited] = useState<PlayerRef>();
  const mayEdit = (player: PlayerRef) => isAdmin || (player === me && round.state === 'upcoming');
  const mayConfirm = (player: PlayerRef) =>
    !player.confirmed && (isAdmin || (player === me && !player.awaitsAdmin));

  const own = round.foursomes.findIndex(({ playerRefs }) => me && playerRefs.includes(me));
  const order = [...round.foursomes.keys()].sort((a, b) => Number(b === own) - Number(a === own));

  function saveIndex({ playerKey }: PlayerRef, indexUsed: number | null): void {
    if (submit('confirmHandicaps', round.id, { entries: [{ playerKey, indexUsed }] })) setEdited(undefined);
  }

  function drawFoursome(index: number): ReactElement {
    const item = round.foursomes[index];
    const title = `Foursome ${index + 1}`;
    const start = clockText(foursomeTeeTime(round.teeTime, index, round.teeIntervalMinutes));
    return (
      <Card key={item.id} flush aria-label={title} style={styles.foursome}>
        <View style={styles.heading}>
          <Text variant="label">{index === own && order.length > 1 ? `${title} · yours` : title}</Text>
          <Text variant="detail">
            {item.startHole === 1 ? start : `${start} · from hole ${item.startHole}`}
          </Text>
        </View>
        {item.playerRefs.map((player, place) => (
          <View key={player.playerKey}>
            {place === 2 && rulesOf(round).teams === 'pairs' && (
              <Text variant="caption" style={[styles.against, { backgroundColor: colors.surfaceVariant }]}>
                against
              </Text>
            )}
            <HandicapRow
              player={player}
              card={round.card}
              allowancePct={round.allowancePct}
              isMe={player === me}
              onExplain={setExplained}
              onEdit={mayEdit(player) ? setEdited : undefined}
              onConfirm={mayConfirm(player) ? confirmHandicaps : undefined}
            />
          </View>
        ))}
      </Card>
    );
  }

  return (
    <>
      <PagedList items={order} pageSize={3} header={above} footer={isPainted && below}>
        {(shown) => shown.slice(0, isPainted ? undefined : 1).map(drawFoursome)}
      </PagedList>
      {explained && (
        <HandicapWorking round={round} player={explained} onClose={() => setExplained(undefined)} />
      )}
      {edited && (
        <IndexSheet
          player={edited}
          round={round}
          subtitle={consequence(data)}
          onSave={(indexUsed) => saveIndex(edited, indexUsed)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  foursome: { paddingBottom: 6 },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingTop: space.md,
    paddingBottom: 6,
  },
  against: { paddingVertical: 2, paddingLeft: 48 },
});
