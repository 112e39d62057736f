import { useState, type ReactElement } from 'react';
import { IndexField } from '@/components/account/IndexField';
import { Sheet } from '@/components/common';
import { formatIndex, parseIndex } from '@/golf/notation';
import type { Candidate } from '@/services/setup/roster';
import type { FormSheetProps } from './form';

export function IndexSheet({
  plan,
  player,
  onChange,
  onClose,
}: FormSheetProps & { player: Candidate }): ReactElement {
  const [text, setText] = useState(formatIndex(player.indexUsed));
  const [error, setError] = useState<string>();
  function save() {
    const parsed = parseIndex(text);
    if ('problem' in parsed) return setError(parsed.problem);
    onChange({ indexes: { ...plan.draft.indexes, [player.playerKey]: parsed.index } });
    onClose();
  }
  return (
    <Sheet title={player.name} onClose={onClose} action={{ label: 'Done', onPress: save }}>
      <IndexField
        hint="With none, they play off 0."
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
