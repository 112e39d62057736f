import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { ResultCard } from '@/components/results/ResultCard';
import type { TripData } from '@/presenters/trip/tripData';
import { isProvisional, tripOutcome } from '@/presenters/trip/wording';
import { CupBoard } from './CupBoard';

/** What stands above a trip's table: the score of a cup, and the winners once every round is over. */
export function TripResult({ data }: { data: TripData }): ReactElement {
  const outcome = tripOutcome(data);
  return (
    <>
      {isProvisional(data) && <Notice tone="warning" message="Provisional: late scores wait for an admin." />}
      {data.board.teams.length > 0 && <CupBoard data={data} />}
      {outcome && <ResultCard outcome={outcome} />}
    </>
  );
}
