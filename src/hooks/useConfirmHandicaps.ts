import { useCallback } from 'react';
import type { PlayerRef } from '@/contract/records';
import type { RoundData } from '@/services/store/roundData';
import { useSubmit } from './useSubmit';

/**
 * An admin confirms the indexes that they saw. A player confirms whatever is listed when it reaches the server,
 * so that a phone with no signal cannot undo an admin's correction.
 */
export function useConfirmHandicaps({
  round: { id },
  isAdmin,
}: RoundData): (...players: PlayerRef[]) => void {
  const submit = useSubmit();
  return useCallback(
    (...players) => {
      const entries = players.map(({ playerKey, indexUsed }) =>
        isAdmin ? { playerKey, indexUsed } : { playerKey },
      );
      submit('confirmHandicaps', id, { entries });
    },
    [submit, id, isAdmin],
  );
}
