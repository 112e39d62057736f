import { useMemo, useState, type ReactElement } from 'react';
import { CardList, Heading, Message, Notice, Page, Text } from '@/components/common';
import { OfflineNotice } from '@/components/results/OfflineNotice';
import { UnfinishedRow } from '@/components/results/UnfinishedRow';
import { RoundGate } from '@/components/round/RoundGate';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useSubmit } from '@/hooks/useSubmit';
import { hasNoShows, hasOtherPhones, unfinishedIn } from '@/presenters/results/ending';
import type { RoundData } from '@/services/store/roundData';

function Ending({ data: { round, scores, profileId } }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const gaps = useMemo(() => unfinishedIn(round, scores), [round, scores]);
  const isOver = round.state === 'completed';
  const title = isOver ? 'Remove no-shows' : 'End round';

  function end(): void {
    // A player whose scores have arrived since the tick is no longer a no-show.
    const noShows = gaps.flatMap(({ key, noShows = [] }) => (ticked[key] ? noShows : []));
    if (submit('endRound', round.id, { noShows }))
      navigation.replace('Recap', { id: round.id, ...(!isOver && { share: true }) });
  }

  const header = (
    <>
      {hasOtherPhones(round, profileId) && (
        <>
          <OfflineNotice />
          <Notice
            tone="warning"
            title="Other phones may still be out"
            message="Scores entered with no signal still fill empty holes when they arrive, and may change the result. They no longer count for a player whom you remove."
          />
        </>
      )}
      <Heading title={gaps.length > 0 ? 'Still missing' : 'Every score is in'} />
      <Text variant="detail">
        A hole with no score counts as net double bogey: par, plus two, plus any strokes received. Once the
        round has ended, only admins can change a score.
      </Text>
    </>
  );
  return (
    <Page
      title={title}
      subtitle={round.name}
      right={<SyncBadge quiet />}
      action={{ label: title, onPress: end }}
      scroll={false}
    >
      <CardList items={gaps} keyOf={({ key }) => key} header={header}>
        {(gap) => (
          <UnfinishedRow
            gap={gap}
            removed={!!ticked[gap.key]}
            onChange={(removed) => setTicked({ ...ticked, [gap.key]: removed })}
          />
        )}
      </CardList>
    </Page>
  );
}

function CannotEnd({ data: { round } }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { id, state } = round;
  const titles = {
    upcoming: 'This round has not started',
    live: 'Only an admin can end the round',
    completed: 'This round is over',
  };
  const next =
    state === 'completed'
      ? { label: 'See the recap', onPress: () => navigation.replace('Recap', { id }) }
      : { label: 'Open the round', onPress: () => navigation.popTo('Round', { id }) };
  return (
    <Page title="End round" subtitle={round.name}>
      <Message title={titles[state]} actions={[next]} />
    </Page>
  );
}

export function EndRoundScreen({ route }: ScreenProps<'EndRound'>): ReactElement {
  return (
    <RoundGate id={route.params.id}>
      {(data) =>
        data.isAdmin && (data.round.state === 'live' || hasNoShows(data.round, data.scores)) ? (
          <Ending data={data} />
        ) : (
          <CannotEnd data={data} />
        )
      }
    </RoundGate>
  );
}
