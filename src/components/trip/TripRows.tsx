import { mdiBagSuitcaseOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { Button, Card, Row } from '@/components/common';
import type { Group, Trip } from '@/contract/records';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useViewInFront } from '@/hooks/useViewInFront';
import { roundsOfTrip } from '@/presenters/trip/tripData';
import { tripSummary } from '@/presenters/trip/wording';

const SHOWN_AT_FIRST = 2;

function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const summary = useViewInFront(({ rounds }) => tripSummary(roundsOfTrip(rounds, trip)));
  return (
    <Row
      icon={mdiBagSuitcaseOutline}
      title={trip.name}
      subtitle={`Trip · ${summary}`}
      onPress={() => navigation.navigate('Trip', { id: trip.id }, { pop: true })}
    />
  );
}

/** The way to a group's trips, newest first, or to those of one round. With none it draws nothing. */
export function TripRows({
  group,
  roundId,
}: {
  group: Group | undefined;
  roundId?: string;
}): ReactElement | null {
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const trips =
    group?.trips?.filter(({ roundIds }) => !roundId || roundIds.includes(roundId)).reverse() ?? [];
  if (trips.length === 0) return null;
  return (
    <Card flush>
      {trips.slice(0, count).map((trip) => (
        <TripRow key={trip.id} trip={trip} />
      ))}
      {trips.length > count && (
        <Button
          variant="text"
          label={counted(trips.length - count, 'earlier trip')}
          onPress={() => setCount(Infinity)}
        />
      )}
    </Card>
  );
}
