import { mdiFlagCheckered } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Notice, Page, type Action } from '@/components/common';
import { OfflineNotice } from '@/components/results/OfflineNotice';
import { StandingList } from '@/components/results/StandingList';
import { TableChoice } from '@/components/results/TableChoice';
import { PlayTabs } from '@/components/round/PlayTabs';
import { RoundGate } from '@/components/round/RoundGate';
import { VoidNotice } from '@/components/round/VoidNotice';
import { OverrideNotice } from '@/components/sync/OverrideNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripRows } from '@/components/trip/TripRows';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useCardAction } from '@/hooks/useCardFinish';
import { useDataAge } from '@/hooks/useDataAge';
import { useScoring } from '@/hooks/useScoring';
import { useTable } from '@/hooks/useTable';
import { skinsLeft, waitingText } from '@/presenters/results/outcome';
import { leaderboardOf, mayIn, type RoundData } from '@/presenters/roundData';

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
  const { round } = data;
  const navigation = useAppNavigation();
  const [table, setTable] = useTable(round);
  const { age } = useDataAge();
  const hasKept = useView(({ keptEntries }) => round.id in keptEntries);
  const board = leaderboardOf(data, table.game);
  const state = table.order === 'format' ? [skinsLeft(board), waitingText(board)].filter(Boolean) : [];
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
        table={table}
        linesInView={12}
        above={
          <>
            <TripRows group={data.group} roundId={round.id} />
            <TableChoice round={round} table={table} onChange={setTable} />
            {round.groupId !== null && <OfflineNotice />}
            <VoidNotice data={data} />
            <OverrideNotice data={data} />
            {hasKept && (
              <Notice message="Scores kept on this phone count once every handicap is confirmed." />
            )}
            {round.heldIds.length > 0 && (
              <Notice tone="warning" message="Provisional: late scores wait for an admin." />
            )}
            {state.length > 0 && <Notice message={state.join('. ')} />}
          </>
        }
        below={
          round.state === 'live' &&
          mayIn(data, 'endRound') && (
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
