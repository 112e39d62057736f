import { useState, type ReactElement } from 'react';
import { DeadEnd } from '@/components/common';
import { TripForm } from '@/components/trip/TripForm';
import type { Group } from '@/contract/records';
import type { ScreenProps } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/services/ids';

export function NewTripScreen({ navigation, route }: ScreenProps<'NewTrip'>): ReactElement {
  const group = useView(({ groups }): Group | undefined => groups[route.params.id]);
  const [id] = useState(newId);
  const submit = useSubmit();
  if (!group)
    return (
      <DeadEnd
        page="Trip"
        title="You are not in this group"
        message="A trip starts from the page of one of your groups."
      />
    );
  return (
    <TripForm
      group={group}
      start={{
        id,
        groupId: group.id,
        name: '',
        roundIds: [],
        standing: 'net',
        bestOf: null,
        plannedRounds: 3,
        teams: [],
      }}
      title="New trip"
      saveLabel="Create"
      onSave={(trip) => submit('createTrip', group.id, trip)}
      onSaved={() => navigation.replace('Trip', { id })}
    />
  );
}
