import { mdiAccountMultiple, mdiPencilOutline, mdiPodium, mdiTelevision } from '@mdi/js';
import { Fragment, useContext, type ReactElement } from 'react';
import { Button, Card, Heading, Page, Row, Text } from '@/components/common';
import { OpenInApp } from '@/components/invite/OpenInApp';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripRows } from '@/components/trip/TripRows';
import { listNames } from '@/contract/players';
import type { Round } from '@/contract/records';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { LeaveLinkContext, useHeldLink, useLocal, useReadySession, useView } from '@/hooks/session';
import { summaryText } from '@/presenters/agenda/wording';

function Ways({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const link = useHeldLink();
  const foursome = round.foursomes.find(({ id }) => id === link?.foursomeId);
  const to = (screen: 'Score' | 'Leaderboard' | 'Round' | 'Clubhouse') => () =>
    navigation.navigate(screen, { id: round.id });
  return (
    <Card flush>
      {foursome && (
        <Row
          icon={mdiPencilOutline}
          title="Scorecard"
          subtitle={listNames(foursome.playerRefs)}
          onPress={to('Score')}
        />
      )}
      <Row icon={mdiPodium} title="Leaderboard" onPress={to('Leaderboard')} />
      <Row icon={mdiAccountMultiple} title="Foursomes and handicaps" onPress={to('Round')} />
      {!foursome && (
        <Row
          icon={mdiTelevision}
          title="Clubhouse board"
          subtitle="For a big screen"
          onPress={to('Clubhouse')}
        />
      )}
    </Card>
  );
}

/** Home, for the holder of a link. */
export function LinkHomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { targetId: id, foursomeId } = useHeldLink()!;
  const rounds = Object.values(useView((view) => view.rounds)).sort((a, b) =>
    a.teeTime.localeCompare(b.teeTime),
  );
  const group = useView(({ groups }) => Object.values(groups)[0]);
  const isAllSent = useLocal(({ queue }) => queue.length === 0);
  return (
    <Page
      title={foursomeId ? 'Scoring link' : 'Watch link'}
      back={false}
      shortcuts={false}
      right={<SyncBadge quiet />}
      action={
        foursomeId ? { label: 'Score', onPress: () => navigation.navigate('Score', { id }) } : undefined
      }
    >
      <TripRows group={group} />
      {rounds.map((round) => (
        <Fragment key={round.id}>
          <Heading title={round.name} />
          <Text variant="detail">{summaryText(round)}</Text>
          <Ways round={round} />
        </Fragment>
      ))}
      <Text variant="detail">This link needs no account. It works until a week after the end.</Text>
      {/* The app cannot see the browser's queue. */}
      {isAllSent && <OpenInApp />}
      <Button
        variant="text"
        label={useReadySession() ? 'Go to my own rounds' : 'Sign in or create an account'}
        onPress={useContext(LeaveLinkContext)}
      />
    </Page>
  );
}
