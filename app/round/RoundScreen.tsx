import { mdiQrcode } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Heading, Page, type PageAction, Text } from '@/components/common';
import { HomeScreenHint } from '@/components/home/HomeScreenHint';
import { FindMyName } from '@/components/invite/FindMyName';
import { RoundLeague } from '@/components/league/RoundLeague';
import { NewCardOffer } from '@/components/round/NewCardOffer';
import { Outstanding } from '@/components/round/Outstanding';
import { RoundActions } from '@/components/round/RoundActions';
import { RoundCorrections, VoidNotice } from '@/components/round/RoundCorrections';
import { RoundGate } from '@/components/round/RoundGate';
import { RoundPlayers } from '@/components/round/RoundPlayers';
import { RoundSummary } from '@/components/round/RoundSummary';
import { HeldScores } from '@/components/sync/HeldScores';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripRows } from '@/components/trip/TripRows';
import { mayConfirmOwn, unconfirmedPlayers } from '@/contract/players';
import { rulesOf } from '@/golf/formats';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useConfirmHandicaps } from '@/hooks/useConfirmHandicaps';
import { mayIn, type RoundData } from '@/presenters/roundData';

const STATES = { upcoming: 'Upcoming', live: 'Live', completed: 'Completed' };
/** From this many foursomes, links and printing are offered above the players. A smaller game finds them at the foot. */
const OUTING = 5;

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
  const navigation = useAppNavigation();
  const runsOuting = round.foursomes.length >= OUTING && mayIn(data, 'shareLinks');
  const links = (
    <Button
      variant="outlined"
      icon={mdiQrcode}
      label="Links and printing"
      onPress={() => navigation.navigate('Links', { id: round.id })}
    />
  );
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
            {round.state === 'upcoming' && <RoundLeague data={data} />}
            {runsOuting && links}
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
            {!runsOuting && links}
            {round.state !== 'upcoming' && <RoundLeague data={data} />}
            <RoundCorrections data={data} />
          </>
        }
      />
    </Page>
  );
}

export function RoundScreen({ route }: ScreenProps<'Round'>): ReactElement {
  return <RoundGate id={route.params.id}>{(data) => <RoundPage data={data} />}</RoundGate>;
}
