import { useMemo, type ReactElement } from 'react';
import { DeadEnd } from '@/components/common';
import type { Group, Trip } from '@/contract/records';
import { tripIn } from '@/contract/trips';
import { useView } from '@/hooks/session';
import { groupWithTrip } from '@/presenters/trip/tripData';

interface Props {
  id: string;
  children: (trip: Trip, group: Group) => ReactElement;
}

export function TripGate({ id, children }: Props): ReactElement {
  const groups = useView((view) => view.groups);
  const group = useMemo(() => groupWithTrip(groups, id), [groups, id]);
  const trip = useMemo(() => tripIn(group, id), [group, id]);
  if (trip && group) return children(trip, group);
  return (
    <DeadEnd
      page="Trip"
      title="This trip is not here"
      message="It was deleted, belongs to a group that you are not in, or has not reached this phone yet."
    />
  );
}
