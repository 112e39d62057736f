import { useMemo, useState, type ReactElement } from 'react';
import { CardList, Heading, Message, Notice, Page, Row } from '@/components/common';
import { type Ending, EndingChoice } from '@/components/results/EndingChoice';
import { OfflineNotice } from '@/components/results/OfflineNotice';
import { RoundGate } from '@/components/round/RoundGate';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useAppNavigation, type ScreenProps } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useNow } from '@/hooks/useNow';
import { tryChange, useSubmit } from '@/hooks/useSubmit';
import { progressOf } from '@/presenters/results/ending';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { endRound } from '@/services/store/onCourse';

function EndRound({ data }: { data: RoundData }): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const submit = useSubmit();
  const now = useNow();
  const [ending, setEnding] = useState<Ending>('whole');
  const foursomes = useMemo(() => progressOf(data, now), [data, now]);
  const { id, name, groupId } = data.round;

  function end(): void {
    const isVoid = ending === 'void';
    if (isVoid && !submit('voidRound', id, { void: true })) return;
    if (tryChange(() => endRound(store, id, ending === 'shortened')))
      navigation.replace('Recap', { id, ...(!isVoid && { share: true }) });
  }

  const header = (
    <>
      {groupId !== null && <OfflineNotice />}
      <EndingChoice data={data} ending={ending} onChange={setEnding} />
      <Heading
        title={foursomes.some(({ gaps }) => gaps.length > 0) ? 'Still missing' : 'Every score is in'}
      />
    </>
  );
  const footer = groupId !== null && (
    <Notice
      title="Other phones may still be out"
      message="Scores entered with no signal still fill empty holes if they arrive within 48 hours, and may change the result."
    />
  );
  return (
    <Page
      title="End round"
      subtitle={name}
      right={<SyncBadge quiet />}
      action={{ label: 'End round', onPress: end }}
      scroll={false}
    >
      <CardList
        items={foursomes}
        inSight={4}
        keyOf={(foursome) => foursome.id}
        header={header}
        footer={footer}
      >
        {({ title, lastHeard, gaps }) => (
          <Row title={`${title}: ${lastHeard}`} subtitle={gaps.join('\n') || 'Every score is in'} />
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
        data.round.state === 'live' && mayIn(data, 'endRound') ? (
          <EndRound data={data} />
        ) : (
          <CannotEnd data={data} />
        )
      }
    </RoundGate>
  );
}
