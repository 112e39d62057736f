import { useState, type ReactElement } from 'react';
import { Button, confirm } from '@/components/common';
import { TripForm } from '@/components/trip/TripForm';
import { TripGate } from '@/components/trip/TripGate';
import type { Group, Trip } from '@/contract/records';
import { type ScreenProps, useAppNavigation } from '@/hooks/routes';
import { useSubmit } from '@/hooks/useSubmit';

function EditTrip({ trip, group }: { trip: Trip; group: Group }): ReactElement {
  const { id } = trip;
  const navigation = useAppNavigation();
  const submit = useSubmit();
  const [base] = useState(trip);

  async function remove(markSaved: () => void): Promise<void> {
    const message = 'Its rounds and their scores stay in the group.';
    const agreed = await confirm({
      title: `Delete ${trip.name}?`,
      message,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!agreed || !submit('deleteTrip', group.id, { id })) return;
    markSaved();
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Group', params: { id: group.id } }] });
  }

  return (
    <TripForm
      group={group}
      start={base}
      title="Edit trip"
      saveLabel="Save"
      onSave={(edited) => submit('editTrip', group.id, { ...edited, base })}
      onSaved={() => navigation.popTo('Trip', { id })}
    >
      {(markSaved) => <Button variant="danger" label="Delete trip" onPress={() => void remove(markSaved)} />}
    </TripForm>
  );
}

export function EditTripScreen({ route }: ScreenProps<'EditTrip'>): ReactElement {
  return (
    <TripGate id={route.params.id}>
      {(trip, group) => <EditTrip key={trip.id} {...{ trip, group }} />}
    </TripGate>
  );
}
