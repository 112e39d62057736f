import { mdiLinkOff } from '@mdi/js';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SignInForm } from '@/components/account/SignInForm';
import { type Action, Message, Page, Progress } from '@/components/common';
import { NameChooser } from '@/components/invite/NameChooser';
import { OpenInApp } from '@/components/invite/OpenInApp';
import { ServerGate } from '@/components/phone';
import type { Group } from '@/contract/records';
import { type Routes, type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useReadySession, useSession, useView } from '@/hooks/session';
import { useLoad } from '@/hooks/useLoad';
import { claimableGuests, landingRound } from '@/presenters/joining';
import { ServerRefusal } from '@/services/api/client';
import { acceptInvite, invitingGroupName } from '@/services/links/invites';
import { sessions } from '@/services/session';

type Link = Routes['Join'];

function Waiting({
  error,
  retry,
  label,
  exit,
}: {
  error?: Error;
  retry: () => void;
  label: string;
  exit: Action;
}): ReactElement {
  const isWithdrawn = error instanceof ServerRefusal && error.status === 404;
  return (
    <Page title="Join a group" back={false} shortcuts={false}>
      {!error && <Progress label={label} />}
      {error && isWithdrawn && (
        <Message icon={mdiLinkOff} title="This link was withdrawn" message={error.message} actions={[exit]} />
      )}
      {error && !isWithdrawn && (
        <Message
          tone="error"
          title="You have not joined yet"
          message={error.message}
          actions={[{ label: 'Try again', onPress: retry }, exit]}
        />
      )}
    </Page>
  );
}

function Register({ code }: Link): ReactElement {
  const navigation = useAppNavigation();
  const { value: name, ...load } = useLoad(
    useCallback(() => invitingGroupName(sessions.publicApi, code), [code]),
  );
  if (name) {
    return (
      <SignInForm invitation={`You are invited to ${name}. It is free to join.`} inviteCode={code}>
        <OpenInApp />
      </SignInForm>
    );
  }
  const exit = { label: 'Sign in', onPress: () => navigation.reset({ routes: [{ name: 'SignIn' }] }) };
  return <Waiting {...load} label="Opening your invite" exit={exit} />;
}

function Welcome({
  group,
  wasMember,
  roundId,
}: {
  group: Group;
  wasMember: boolean;
  roundId?: string;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const [asks] = useState(() => {
    const options = claimableGuests(group, Object.values(store.view.rounds), store.view.profile.id);
    return options.some(({ isLikely }) => isLikely || !wasMember);
  });
  const land = useCallback(() => {
    const round = landingRound(group.id, Object.values(store.view.rounds), roundId, store.now());
    const target = {
      name: round ? ('Round' as const) : ('Group' as const),
      params: { id: round?.id ?? group.id },
    };
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, target] });
  }, [navigation, store, group.id, roundId]);
  useEffect(() => {
    if (!asks) land();
  }, [asks, land]);

  if (!asks) return null;
  return (
    <Page
      title="Are you on the list?"
      subtitle={`You have joined ${group.name}`}
      back={false}
      shortcuts={false}
      action={{ label: 'I’m not listed', onPress: land }}
    >
      <NameChooser group={group} onChosen={land} />
    </Page>
  );
}

function Accept({ code, roundId }: Link): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  const { value: joined, ...load } = useLoad(
    useCallback(() => acceptInvite(session, code, roundId), [session, code, roundId]),
  );
  const group = useView((view) => joined && view.groups[joined.groupId]);
  if (joined && group) return <Welcome group={group} wasMember={joined.wasMember} roundId={roundId} />;
  const exit = { label: 'Go to Home', onPress: () => navigation.popTo('Home') };
  return <Waiting {...load} label="Joining, and fetching the group’s rounds" exit={exit} />;
}

export function JoinScreen({ route: { params } }: ScreenProps<'Join'>): ReactElement {
  const Step = useReadySession() ? Accept : Register;
  return (
    <ServerGate server={params.server}>
      <Step {...params} />
    </ServerGate>
  );
}
