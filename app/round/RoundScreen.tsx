import type { ReactElement } from 'react';
import { Heading, Page, type PageAction, Text } from '@/components/common';
import { HomeScreenHint } from '@/components/home/HomeScreenHint';
import { FindMyName } from '@/components/invite/FindMyName';
import { RoundLeague } from '@/components/league/RoundLeague';
import { NewCardOffer } from '@/components/round/NewCardOffer';
import { Outstanding } from '@/components/round/Outstanding';
import { RoundActions } from '@/components/round/RoundActions';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundOptions } from '@/components/round/RoundOptions';
import { RoundPlayers } from '@/components/round/RoundPlayers';
import { RoundSummary } from '@/components/round/RoundSummary';
import { VoidNotice } from '@/components/round/VoidNotice';
import { HeldScores } from '@/components/sync/HeldScores';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripRows } from '@/components/trip/TripRows';
import { mayConfirmOwn, unconfirmedPlayers } from '@/contract/players';
import { rulesOf } from '@/golf/formats';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { mayIn, type RoundData } from '@/presenters/roundData';

const STATES = { upcoming: 'Upcoming', live: 'Live', completed: 'Completed' };

function useNextStep(data: RoundData): PageAction {
  const { round, me } = data;
  const navigation = useAppNavigation();
  const confirmHandicaps = useConfirmHandicaps(data);

  const opening = (screen: 'Recap' | 'Score' | 'Leaderboard'): PageAction => ({
    label: screen,
    onPress: () => navigation.navigate(screen, { id: round.id }, { pop: true }),
  });
  const waiting = unconfirmedPlayers(round);
  if (round.state === 'completed') return opening('Recap');
  if (waiting.length > 0 && mayIn(data, 'setAnyHandicap')) {
    return { label: 'Confirm all', onPress: () => confirmHandicaps(...waiting) };
  }
  if (me && mayConfirmOwn(me)) return { label: 'Confirm my index', onPress: () => confirmHandicaps(me) };
  return opening(me || mayIn(data, 'scoreAnyCard') ? 'Score' : 'Leaderboard');
}

function RoundPage({ data }: { data: RoundData }): ReactElement {
  const { round, group, me } = data;
  const findMyName = group && <FindMyName group={group} />;
  const isOnlooker = !me && !mayIn(data, 'scoreAnyCard');
  return (
    <Page
      title={round.name}
      subtitle={`${STATES[round.state]} · ${group?.name ?? 'Your own round'}`}
      right={<SyncBadge quiet />}
      scroll={false}
      action={useNextStep(data)}
    >
      <RoundPlayers
        data={data}
        above={
          <>
            <VoidNotice data={data} />
            <HeldScores data={data} />
            {!round.result && <NewCardOffer data={data} />}
            <TripRows group={group} roundId={round.id} />
            <RoundSummary data={data} />
            <RoundActions data={data} />
            <RoundLeague data={data} />
            {round.state === 'upcoming' && <HomeScreenHint />}
            {isOnlooker && findMyName}
            <Outstanding round={round} />
            <Heading title="Handicaps">
              <Text variant="detail">
                {rulesOf(round).teamWeights ? 'Index → course' : 'Index → course → playing'}
              </Text>
            </Heading>
          </>
        }
        below={
          <>
            {!isOnlooker && findMyName}
            <RoundOptions data={data} />
          </>
        }
      />
    </Page>
  );
}

export function RoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <RoundPage data={data} />}</RoundGate>;
}
