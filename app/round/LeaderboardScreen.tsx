import { mdiFlagCheckered } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Notice, Page, type Action } from '@/components/common';
import { OfflineNotice } from '@/components/results/OfflineNotice';
import { OrderChoice } from '@/components/results/OrderChoice';
import { StandingList } from '@/components/results/StandingList';
import { PlayTabs } from '@/components/round/PlayTabs';
import { RoundGate } from '@/components/round/RoundGate';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useCardAction } from '@/hooks/useCardFinish';
import { useDataAge } from '@/hooks/useDataAge';
import { useOrder } from '@/hooks/useOrder';
import { useScoring } from '@/hooks/useScoring';
import { skinsLeft } from '@/presenters/results/outcome';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';

function useNextStep(data: RoundData): Action | undefined {
  const { round } = data;
  const cardAction = useCardAction(useScoring(data));
  const navigation = useAppNavigation();
  const { id } = round;
  if (round.state === 'completed') {
    return { label: 'See the recap', onPress: () => navigation.navigate('Recap', { id }, { pop: true }) };
  }
  return cardAction;
}

function Leaderboard({ data }: { data: RoundData }): ReactElement {
  const { round, isAdmin } = data;
  const navigation = useAppNavigation();
  const [order, setOrder] = useOrder(round);
  const { age } = useDataAge();
  const hasKept = useView(({ keptEntries }) => round.id in keptEntries);
  const skins = order === 'format' && skinsLeft(leaderboardOf(data));
  return (
    <Page
      title={round.name}
      subtitle={age ? `Updated ${age}` : undefined}
      right={<SyncBadge />}
      tabs={<PlayTabs roundId={round.id} current="Leaderboard" />}
      action={useNextStep(data)}
      scroll={false}
    >
      <StandingList
        data={data}
        order={order}
        linesInView={12}
        above={
          <>
            <OrderChoice round={round} order={order} onChange={setOrder} />
            {round.groupId !== null && <OfflineNotice />}
            <OverrideNotice data={data} />
            {hasKept && (
              <Notice message="Scores kept on this phone count once every handicap is confirmed." />
            )}
            {skins && <Notice message={skins} />}
          </>
        }
        below={
          isAdmin &&
          round.state === 'live' && (
            <Button
              variant="outlined"
              icon={mdiFlagCheckered}
              label="End round"
              onPress={() => navigation.navigate('EndRound', { id: round.id })}
            />
          )
        }
      />
    </Page>
  );
}

export function LeaderboardScreen({ route }: ScreenProps<'Leaderboard'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <Leaderboard data={data} />}</RoundGate>;
}
