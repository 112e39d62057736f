import { useCallback } from 'react';
import type { PlayerRef } from '@/contract/records';
import type { RoundData } from '@/presenters/roundData';
import { figuresOf } from '@/presenters/setup/handicaps';
import { useSubmit } from './useSubmit';

/** Confirms the figures on screen and no others, so that a phone with no signal cannot undo a correction. */
export function useConfirmHandicaps({
  round: { id },
}: Pick<RoundData, 'round'>): (...players: PlayerRef[]) => void {
  const submit = useSubmit();
  return useCallback(
    (...players) => {
      const entries = players.map((player) => ({
        playerKey: player.playerKey,
        seen: figuresOf(player),
        ...(player.confirmed && { indexUsed: player.offeredIndex }),
      }));
      submit('confirmHandicaps', id, { entries });
    },
    [submit, id],
  );
}
