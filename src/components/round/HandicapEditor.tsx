import type { ReactElement } from 'react';
import { HandicapSheet } from '@/components/setup/HandicapSheet';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useSubmit } from '@/hooks/useSubmit';
import type { DraftPlayer } from '@/presenters/setup/draft';
import { figuresOf } from '@/presenters/setup/handicaps';
import type { RoundData } from '@/services/store/roundData';
import { EditOutcome } from './EditOutcome';

function consequence({ round, isAdmin }: RoundData): string {
  if (!isAdmin) return 'A changed index waits for an admin to confirm it.';
  return round.state === 'upcoming' ? 'Saving confirms it.' : 'Net scores and places are worked out again.';
}

interface Props {
  data: RoundData;
  playerKey: string;
  onClose: () => void;
}

/** Changes one player's handicap or tees from the round's page. */
export function HandicapEditor({ data, playerKey, onClose }: Props): ReactElement | null {
  const submit = useSubmit();
  const { plan, tryOut, save } = useRoundEdit(data);
  const player = plan.roster.get(playerKey);
  if (!player) return null;
  const seen = figuresOf(player);

  function onSave({ teeId, holeCount, ...figures }: DraftPlayer) {
    if (teeId !== undefined && !save({ players: { [playerKey]: { teeId } } })) return;
    if (submit('confirmHandicaps', data.round.id, { entries: [{ playerKey, ...figures, seen }] })) onClose();
  }

  return (
    <HandicapSheet
      {...{ plan, player, onSave, onClose }}
      subtitle={consequence(data)}
      onlyIndex={!data.isAdmin}
    >
      {(changed) =>
        plan.live && <EditOutcome data={data} outcome={tryOut({ players: { [playerKey]: changed } })} />
      }
    </HandicapSheet>
  );
}
