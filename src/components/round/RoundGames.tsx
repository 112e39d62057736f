import { useState, type ReactElement } from 'react';
import { ExtrasSheet } from '@/components/setup/ExtrasSheet';
import type { Extra } from '@/components/setup/form';
import { GameRows } from '@/components/setup/GameRows';
import { useRoundEdit } from '@/hooks/useRoundEdit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { mayIn, type RoundData } from '@/presenters/roundData';
import { firstProblem } from '@/presenters/setup/plan';
import { recentOf } from '@/presenters/setup/suggestion';
import { EditOutcome } from './EditOutcome';

function ExtrasEditor({
  data,
  extra,
  onClose,
}: {
  data: RoundData;
  extra: Extra;
  onClose: () => void;
}): ReactElement {
  const { plan, history, isChanged, change, tryOut, save } = useRoundEdit(data);
  const { askThen } = useUnsaved(isChanged, 'Discard your changes?');
  return (
    <ExtrasSheet
      {...{ plan, extra }}
      recent={recentOf(history)}
      doneLabel={isChanged ? 'Save' : 'Done'}
      onChange={change}
      onDone={(more) => (!(isChanged || more) || save(more)) && onClose()}
      onClose={() => askThen(onClose)}
    >
      {isChanged && plan.live && !firstProblem(plan) && <EditOutcome data={data} outcome={tryOut()} />}
    </ExtrasSheet>
  );
}

/** The rows for what is played. Until the round is over, an admin adds and changes side games and awards from them. */
export function RoundGames({ data }: { data: RoundData }): ReactElement {
  const [extra, setExtra] = useState<Extra>();
  return (
    <>
      <GameRows
        round={data.round}
        onOpenExtra={!data.round.result && mayIn(data, 'editRound') ? setExtra : undefined}
      />
      {extra && <ExtrasEditor {...{ data, extra }} onClose={() => setExtra(undefined)} />}
    </>
  );
}
