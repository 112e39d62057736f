import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Card, PagedList, Text } from '@/components/common';
import { IndexCards } from '@/components/league/IndexCards';
import { HandicapWorking } from '@/components/round/HandicapWorking';
import { mayConfirmOwn, personKey, refNamed } from '@/contract/players';
import type { PlayerRef } from '@/contract/records';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { useRoundList } from '@/hooks/useLeague';
import { indexMoves } from '@/presenters/league/indexMoves';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { handicapSides } from '@/presenters/setup/handicaps';
import { startText } from '@/presenters/setup/teeSheet';
import { space, useAppTheme } from '@/theme';
import { HandicapEditor } from './HandicapEditor';
import { HandicapRow } from './HandicapRow';

interface Props {
  data: RoundData;
  above: ReactElement;
  below?: ReactElement;
}

/** The foursomes with every handicap, the user's own first, as the page's scrolling list. */
export function RoundPlayers({ data, above, below }: Props): ReactElement {
  const { round, group, me } = data;
  const maySetAny = mayIn(data, 'setAnyHandicap');
  const rounds = useRoundList();
  const moves = useMemo(() => indexMoves(round, group, rounds), [round, group, rounds]);
  const { colors } = useAppTheme();
  const confirmHandicaps = useConfirmHandicaps(data);
  const [tapped, setTapped] = useState<PlayerRef>();
  const explained = tapped && refNamed(round, tapped.playerKey);
  const [edited, setEdited] = useState<PlayerRef>();
  const mayEdit = (player: PlayerRef) => maySetAny || (player === me && round.state === 'upcoming');
  const offeredTo = (player: PlayerRef) =>
    player.confirmed && round.state === 'upcoming' ? player.offeredIndex : undefined;
  const mayConfirm = (player: PlayerRef) =>
    player.confirmed
      ? maySetAny && offeredTo(player) !== undefined
      : !player.out && (maySetAny || (player === me && mayConfirmOwn(player)));

  const own = round.foursomes.findIndex(({ playerRefs }) => me && playerRefs.includes(me));
  const order = [...round.foursomes.keys()].sort((a, b) => Number(b === own) - Number(a === own));

  function drawFoursome(index: number): ReactElement {
    const item = round.foursomes[index];
    const title = `Foursome ${index + 1}`;
    return (
      <Card key={item.id} flush aria-label={title} style={styles.foursome}>
        <Box style={styles.heading}>
          <Text variant="label">{index === own && order.length > 1 ? `${title} · yours` : title}</Text>
          <Text variant="detail">{startText(round, index)}</Text>
        </Box>
        {handicapSides(round, index, moves).map(({ heading, lines }) => (
          <Box key={lines[0].player.playerKey}>
            {heading !== '' && (
              <Text variant="caption" style={[styles.against, { backgroundColor: colors.surfaceVariant }]}>
                {heading}
              </Text>
            )}
            {lines.map((line) => (
              <HandicapRow
                key={line.player.playerKey}
                {...line}
                isMe={line.player === me}
                offered={offeredTo(line.player)}
                onExplain={setTapped}
                onEdit={mayEdit(line.player) ? setEdited : undefined}
                onConfirm={mayConfirm(line.player) ? confirmHandicaps : undefined}
              />
            ))}
          </Box>
        ))}
      </Card>
    );
  }

  return (
    <>
      <PagedList items={order} pageSize={3} inSight={1} header={above} footer={below}>
        {(shown) => shown.map(drawFoursome)}
      </PagedList>
      {explained && (
        <HandicapWorking round={round} player={explained} onClose={() => setTapped(undefined)}>
          {group && !round.result && <IndexCards group={group} playerKey={personKey(explained)} />}
        </HandicapWorking>
      )}
      {edited && (
        <HandicapEditor data={data} playerKey={edited.playerKey} onClose={() => setEdited(undefined)} />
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
