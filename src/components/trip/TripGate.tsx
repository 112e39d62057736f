import { useMemo, type ReactElement } from 'react';
import { Message, Page } from '@/components/common';
import type { Group, Trip } from '@/contract/records';
import { tripIn } from '@/contract/trips';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { groupWithTrip } from '@/presenters/trip/tripData';

interface Props {
  id: string;
  children: (trip: Trip, group: Group) => ReactElement;
}

export function NoTrip({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="Trip">
      <Message
        title={title}
        message={message}
        actions={[{ label: 'Go to Home', onPress: () => navigation.popTo('Home') }]}
      />
    </Page>
  );
}

export function TripGate({ id, children }: Props): ReactElement {
  const groups = useView((view) => view.groups);
  const group = useMemo(() => groupWithTrip(groups, id), [groups, id]);
  const trip = useMemo(() => tripIn(group, id), [group, id]);
  if (trip && group) return children(trip, group);
  return (
    <NoTrip
      title="This trip is not here"
      message="It was deleted, belongs to a group that you are not in, or has not reached this phone yet."
    />
  );
}
