import { useMemo, type ReactElement } from 'react';
import { Heading, Message, Notice } from '@/components/common';
import { KeptLinkRows } from '@/components/links/KeptLinkRows';
import { OpenLinkButton } from '@/components/phone';
import { RoundList } from '@/components/round/RoundList';
import { RoundTile } from '@/components/round/RoundTile';
import { RecentHeldDecisions } from '@/components/sync/HeldDecisions';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useGroups } from '@/hooks/useGroups';
import { useRoundList } from '@/hooks/useLeague';
import { useTotalsAhead } from '@/hooks/useTotalsAhead';
import { agendaOf, awaitingReview, nextRound } from '@/presenters/agenda/agenda';
import { HomeScreenHint } from './HomeScreenHint';
import { HomeShortcuts } from './HomeShortcuts';
import { NextRoundCard } from './NextRoundCard';

/** Live rounds past this many go under the next round, so that they cannot bury it. */
const LIVE_ON_TOP = 2;

export function HomeRounds({ now }: { now: number }): ReactElement {
  const navigation = useAppNavigation();
  const rounds = useRoundList();
  const profileId = useView(({ profile }) => profile.id);
  const groups = useGroups();
  useTotalsAhead();
  const agenda = useMemo(() => agendaOf(rounds), [rounds]);
  const next = nextRound(agenda, profileId, now);
  const sections = useMemo(
    () => [
      { title: 'Also live', rounds: agenda.live.slice(LIVE_ON_TOP) },
      { title: 'Upcoming', rounds: agenda.upcoming.filter((round) => round !== next) },
      { title: 'Played', rounds: agenda.played },
    ],
    [agenda, next],
  );
  const track = { label: 'Track a round', onPress: () => navigation.navigate('TrackRound') };
  const hasRounds = rounds.length > 0;

  if (!hasRounds && groups.length === 0) {
    const welcome = (
      <>
        <KeptLinkRows />
        <Message
          title="Ready to play?"
          message="Bring your regular players together, or keep score of a round on your own."
          actions={[{ label: 'Create a group', onPress: () => navigation.navigate('NewGroup') }, track]}
        />
        <OpenLinkButton />
      </>
    );
    return <RoundList sections={sections} empty={welcome} />;
  }

  const header = (
    <>
      <KeptLinkRows />
      {awaitingReview(agenda, groups, profileId).map(({ id, name, heldIds }) => (
        <Notice
          key={id}
          tone="warning"
          title={`${counted(heldIds.length, 'late score')} to review`}
          message={`The result of ${name} is provisional until you decide.`}
          actions={[
            {
              label: 'Review',
              'aria-label': `Review ${name}`,
              onPress: () => navigation.navigate('Recap', { id }),
            },
          ]}
        />
      ))}
      <RecentHeldDecisions />
      {agenda.live.length > 0 && <Heading title="Live now" />}
      {agenda.live.slice(0, LIVE_ON_TOP).map(({ id }) => (
        <RoundTile key={id} roundId={id} />
      ))}
      {next && <NextRoundCard round={next} />}
      <HomeScreenHint />
      <HomeShortcuts track={track} groups={groups} />
    </>
  );
  const none = (
    <Message title="No rounds yet" message="Your groups’ tournaments and your own rounds show here." />
  );
  return (
    <RoundList
      sections={sections}
      header={header}
      inSight={next && agenda.live.length > 0 ? 2 : undefined}
      empty={hasRounds ? undefined : none}
    />
  );
}
