import type { ReactElement } from 'react';
import { IndexField } from '@/components/account/IndexField';
import { Button, MoreOptions, Sheet } from '@/components/common';
import type { Group, UsualPlayer } from '@/contract/records';
import { formatIndex, parseIndex } from '@/golf/notation';
import { useFields } from '@/hooks/useFields';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsaved } from '@/hooks/useUnsaved';
import { IndexCards } from './IndexCards';

interface Props {
  group: Group;
  player: UsualPlayer;
  mayOverride: boolean;
  onClose: () => void;
}

export function GroupIndexSheet({ group, player, mayOverride, onClose }: Props): ReactElement {
  const submit = useSubmit();
  const { playerKey, fixedIndex = null } = player;
  const { typed, field, passes } = useFields({ index: formatIndex(fixedIndex) });
  const { askThen } = useUnsaved(typed.index !== formatIndex(fixedIndex), 'Discard this override?');
  const fix = (index: number | null) => submit('fixIndex', group.id, { playerKey, index }) && onClose();

  function save(): void {
    const read = parseIndex(typed.index);
    if ('index' in read) fix(read.index);
    else passes({ index: read.problem });
  }

  return (
    <Sheet title={player.name} onClose={() => askThen(onClose)}>
      {mayOverride && (
        <MoreOptions label="Override" startsOpen={fixedIndex !== null}>
          <IndexField
            hint="New rounds list this until you lift it."
            onSubmitEditing={save}
            {...field('index')}
          />
          <Button label="Save override" onPress={save} />
          {fixedIndex !== null && <Button variant="tonal" label="Lift override" onPress={() => fix(null)} />}
        </MoreOptions>
      )}
      <IndexCards group={group} playerKey={playerKey} />
    </Sheet>
  );
}
