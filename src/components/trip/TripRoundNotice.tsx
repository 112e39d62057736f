import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import type { FormProps } from '@/components/setup/form';
import type { Round, Trip } from '@/contract/records';
import { strayMatches, tripFoursomes } from '@/presenters/trip/nextRound';
import { countingNotes, straysText } from '@/presenters/trip/wording';

/** Says, while a round is set up, what in it would not count for its trip. */
export function TripRoundNotice({
  trip,
  history,
  plan,
  onChange,
}: FormProps & { trip: Trip; history: Round[] }): ReactElement | null {
  const { draft } = plan;
  const strays = strayMatches(trip, draft);
  const notes = countingNotes(trip, draft).join(' ');
  if (strays === 0) return notes ? <Notice message={notes} /> : null;
  const foursomes = tripFoursomes(trip, plan, history);
  const canMend = strayMatches(trip, { ...draft, foursomes }) < strays;
  return (
    <Notice
      tone="warning"
      message={`${straysText(strays)} Team-mates who meet earn nothing for the cup.`}
      actions={canMend ? [{ label: 'Draw the teams', onPress: () => onChange({ foursomes }) }] : []}
    />
  );
}
