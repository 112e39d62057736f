import { useState, type ReactElement } from 'react';
import { Card, ToggleRow } from '@/components/common';
import { HandicapSheet } from '@/components/setup/HandicapSheet';
import { personKey, refNamed } from '@/contract/players';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useSubmit } from '@/hooks/useSubmit';
import { mayIn, type RoundData } from '@/presenters/roundData';
import type { DraftPlayer } from '@/presenters/setup/draft';
import { figuresOf } from '@/presenters/setup/handicaps';
import { EditOutcome } from './EditOutcome';

function consequence(data: RoundData): string {
  if (!mayIn(data, 'setAnyHandicap')) return 'A changed index waits for an admin to confirm it.';
  return data.round.state === 'upcoming'
    ? 'Saving confirms it.'
    : 'Net scores and places are worked out again.';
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
  const [lasts, setLasts] = useState(true);
  const player = plan.roster.get(playerKey);
  if (!player) return null;
  const seen = figuresOf(player);

  const { round, group } = data;
  const maySetAny = mayIn(data, 'setAnyHandicap');
  const ref = refNamed(round, playerKey);
  const overrides = ({ indexUsed = null }: DraftPlayer): boolean =>
    maySetAny && !round.result && !!group?.handicaps && ref?.groupIndex !== undefined && indexUsed !== null;

  function onSave({ teeId, holeCount, ...figures }: DraftPlayer) {
    if (teeId !== undefined && !save({ players: { [playerKey]: { teeId } } })) return;
    const groupIndex = lasts && overrides(figures) ? figures.indexUsed! : undefined;
    if (!submit('confirmHandicaps', round.id, { entries: [{ playerKey, ...figures, groupIndex, seen }] }))
      return;
    if (groupIndex !== undefined)
      submit('fixIndex', group!.id, { playerKey: personKey(ref!), index: groupIndex });
    onClose();
  }

  return (
    <HandicapSheet {...{ plan, player, onSave, onClose }} subtitle={consequence(data)} onlyIndex={!maySetAny}>
      {(changed) => (
        <>
          {overrides(changed) && (
            <Card flush>
              <ToggleRow
                title="Keep it for later rounds"
                subtitle="It overrides the group’s index until you lift it, under Handicaps."
                value={lasts}
                onChange={setLasts}
              />
            </Card>
          )}
          {plan.live && <EditOutcome data={data} outcome={tryOut({ players: { [playerKey]: changed } })} />}
        </>
      )}
    </HandicapSheet>
  );
}
