import { useMemo, useState, type ReactElement } from 'react';
import { Card, Notice, Sheet, ToggleRow } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { PastePreview } from '@/components/paste/PastePreview';
import { listNames } from '@/contract/players';
import { counted } from '@/golf/words';
import { usePastedList } from '@/hooks/usePastedList';
import { useUnsaved } from '@/hooks/useUnsaved';
import { LIST_ROLES } from '@/presenters/paste/columns';
import { crowdedWording, listedFoursomes } from '@/presenters/paste/foursomes';
import { countWording, NAMES_SHOWN } from '@/presenters/paste/wording';
import { withJoiners } from '@/presenters/setup/newcomers';
import { newId } from '@/services/ids';
import type { FormSheetProps } from './form';

const SOURCE = {
  label: 'List of players',
  hint: 'From a chat, an e-mail or a spreadsheet. An index may follow each name.',
  placeholder: 'Ana 4.1\nBen 18\nCal',
  autoFocus: true,
};

interface Props extends FormSheetProps {
  /** Names that were typed in the Players sheet. */
  firstText?: string;
}

export function PasteSheet({ plan, firstText, onChange, onClose }: Props): ReactElement {
  const roster = useMemo(() => [...plan.roster.values()], [plan.roster]);
  const tees = Object.entries(plan.tees).map(([id, { teeName }]) => ({ id, name: teeName }));
  const list = usePastedList({ roster, tees, firstText });
  const [picking, setPicking] = useState(false);
  const { askThen } = useUnsaved(list.text.trim() !== '', 'Discard this list?');
  const joiners = list.ticked;
  // A list with foursomes is the whole draw.
  const [onlyThese = !plan.live && listedFoursomes(joiners).length > 1, setOnlyThese] = useState<boolean>();
  const { allowancePct } = plan.draft;
  const crowded = crowdedWording(joiners);

  const field = plan.draw.flat();
  const ticked = new Set(joiners.map(({ known }) => known));
  const named = new Set(list.rows.map(({ known }) => known));
  const removable = field.filter((player) => !ticked.has(player) && !player.hasScores);
  const unticked = removable.filter((player) => named.has(player));
  const unnamed = removable.filter((player) => !named.has(player));

  function add(): void {
    const leaving = onlyThese ? removable : unticked;
    const staying = field.filter((player) => !leaving.includes(player)).map(({ playerKey }) => playerKey);
    onChange(withJoiners(plan, plan.draft.foursomes, staying, joiners, newId, onlyThese && !plan.saved));
    onClose();
  }

  const adding = joiners.length > 0 ? `Add ${counted(joiners.length, 'player')}` : undefined;
  const taking = unticked.length > 0 ? `Take out ${counted(unticked.length, 'player')}` : undefined;
  return (
    <Sheet
      tall
      scroll={false}
      title="Paste a list"
      subtitle={countWording(list.rows)}
      onClose={() => askThen(onClose)}
      action={{ label: adding ?? taking ?? 'Add players', onPress: add, disabled: !adding && !taking }}
    >
      <PastePreview list={list} source={SOURCE} roles={LIST_ROLES}>
        {crowded && <Notice message={crowded} />}
        {tees.length === 0 && list.unlistedTees.length > 0 && (
          <>
            <Notice message="Choose the course, so that everyone gets their own tees." />
            <Card flush>
              <CourseChoice venue={plan.draft} onChange={onChange} picking={picking} onPicking={setPicking} />
            </Card>
          </>
        )}
        {allowancePct !== 100 && joiners.some(({ courseHandicap }) => courseHandicap) && (
          <Notice
            message={`The round’s ${allowancePct}% is applied to these strokes. If they have had it already, set the round to 100%.`}
          />
        )}
        {unticked.length > 0 && (
          <Notice
            tone="warning"
            message={`Unless ticked, ${listNames(unticked, NAMES_SHOWN)} will be taken out of this round.`}
          />
        )}
        {joiners.length > 0 && unnamed.length > 0 && (
          <Card flush>
            <ToggleRow
              title="Only these play"
              subtitle={`Takes out ${listNames(unnamed, NAMES_SHOWN)}.`}
              value={onlyThese}
              onChange={setOnlyThese}
            />
          </Card>
        )}
      </PastePreview>
    </Sheet>
  );
}
