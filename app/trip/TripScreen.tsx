import { mdiEyeOutline, mdiPencilOutline, mdiPlus, mdiShareVariant } from '@mdi/js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ActionRow, Message, Notice, Page, Tabs } from '@/components/common';
import { ShareResults } from '@/components/results/ShareResults';
import { TablePicture } from '@/components/results/TablePicture';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { TripGate } from '@/components/trip/TripGate';
import { TripLinkSheet } from '@/components/trip/TripLinkSheet';
import { TripResult } from '@/components/trip/TripResult';
import { TripRounds } from '@/components/trip/TripRounds';
import { TripStandings } from '@/components/trip/TripStandings';
import { may } from '@/contract/may';
import type { Group, Trip } from '@/contract/records';
import { counted } from '@/golf/words';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useSession } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { useViewInFront } from '@/hooks/useViewInFront';
import { tripStandings } from '@/presenters/trip/standings';
import { tripData } from '@/presenters/trip/tripData';
import { summaryOf, tripText } from '@/presenters/trip/wording';

const tabs = [
  { value: 'standings', label: 'Standings' },
  { value: 'rounds', label: 'Rounds' },
] as const;

function TripPage({ trip, group }: { trip: Trip; group: Group }): ReactElement {
  const { id, name } = trip;
  const navigation = useAppNavigation();
  const { sync } = useSession();
  const submit = useSubmit();
  const view = useViewInFront((whole) => whole);
  const data = useMemo(() => tripData(view, trip), [view, trip]);
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('standings');
  const [sheet, setSheet] = useState<'share' | 'link'>();
  useFocusEffect(useCallback(() => sync.watchRound(), [sync]));

  const mayEdit = may('editTrip', { actor: view.profile, group });
  const isEmpty = data.rounds.length === 0;
  const add = {
    label: isEmpty ? 'Add first round' : 'Add next round',
    onPress: () => navigation.navigate('NewRound', { groupId: group.id, tripId: id }),
  };
  const edit = {
    label: 'Edit',
    'aria-label': 'Edit trip',
    icon: mdiPencilOutline,
    onPress: () => navigation.navigate('EditTrip', { id }),
  };
  const share = { label: 'Share', onPress: () => setSheet('share') };
  const close = (): void => setSheet(undefined);
  const heading = { title: name, subtitle: summaryOf(data) };

  if (isEmpty) {
    return (
      <Page {...heading} right={<SyncBadge quiet />} action={mayEdit ? add : undefined}>
        <Message
          title="Ready for the first round"
          message={mayEdit ? 'Set it up with the button below.' : 'An admin sets it up.'}
          actions={mayEdit ? [edit] : []}
        />
      </Page>
    );
  }
  const { isOver, roundsToAdd } = data.board;
  const isBetweenRounds = !isOver && data.rounds.every(({ round }) => round.result);
  const end = {
    label: 'End the trip here',
    onPress: () => submit('editTrip', group.id, { id, plannedRounds: null }),
  };
  const actions = mayEdit && (
    <>
      {isBetweenRounds && (
        <Notice message={`${counted(roundsToAdd, 'round')} still to set up.`} actions={[end]} />
      )}
      <ActionRow
        actions={[
          isOver ? { ...add, icon: mdiPlus } : { ...share, icon: mdiShareVariant },
          { label: 'Watch link', icon: mdiEyeOutline, onPress: () => setSheet('link') },
          edit,
        ]}
      />
    </>
  );
  return (
    <Page
      {...heading}
      right={<SyncBadge quiet />}
      tabs={<Tabs label="Trip" options={tabs} value={tab} onChange={setTab} />}
      scroll={false}
      action={mayEdit && !isOver ? add : share}
    >
      {tab === 'standings' ? <TripStandings data={data} actions={actions} /> : <TripRounds data={data} />}
      {sheet === 'link' && <TripLinkSheet trip={trip} onClose={close} />}
      {sheet === 'share' && (
        <ShareResults name={name} text={() => tripText(data)} onClose={close}>
          <TablePicture {...heading} standings={tripStandings(data)} viewerKey={view.profile.id}>
            <TripResult data={data} />
          </TablePicture>
        </ShareResults>
      )}
    </Page>
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactElement {
  return (
    <TripGate id={route.params.id}>
      {(trip, group) => <TripPage key={trip.id} {...{ trip, group }} />}
    </TripGate>
  );
}
