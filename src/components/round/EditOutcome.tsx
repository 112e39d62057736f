import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { StandingMoves } from '@/components/setup/StandingMoves';
import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { RoundData } from '@/presenters/roundData';
import { standingMoves } from '@/presenters/setup/standingMoves';

/** What saving a change would do to the standings, or why it cannot be saved. */
export const EditOutcome = ({
  data,
  outcome,
}: {
  data: RoundData;
  outcome: Round | Refusal;
}): ReactElement =>
  outcome instanceof Refusal ? (
    <Notice tone="error" message={outcome.message} />
  ) : (
    <StandingMoves games={standingMoves(data.round, outcome, data.entries)} />
  );
