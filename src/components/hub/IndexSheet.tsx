import { useState, type ReactElement } from 'react';
import { IndexField } from '@/components/account/IndexField';
import { Sheet, Text } from '@/components/common';
import type { PlayerRef } from '@/contract/records';
import { playingHandicap } from '@/golf/handicap';
import { formatHandicap, formatIndex, parseIndex } from '@/golf/notation';
import { useSubmit } from '@/hooks/useSubmit';
import type { RoundData } from '@/services/store/roundData';

interface Props {
  data: RoundData;
  player: PlayerRef;
  onClose: () => void;
}

function consequence({ round, isAdmin }: RoundData): string {
  if (!isAdmin) return 'A changed index waits for an admin to confirm it.';
  return round.state === 'upcoming' ? 'Saving confirms it.' : 'Net scores and places are worked out again.';
}

export function IndexSheet({ data, player: { playerKey, name, indexUsed }, onClose }: Props): ReactElement {
  const { round } = data;
  const submit = useSubmit();
  const [typed, setTyped] = useState(formatIndex(indexUsed));
  const [tried, setTried] = useState(false);
  const read = parseIndex(typed);

  function save(): void {
    if ('problem' in read) setTried(true);
    else if (submit('confirmHandicaps', round.id, { entries: [{ playerKey, indexUsed: read.index }] }))
      onClose();
  }

  return (
    <Sheet
      title={name}
      subtitle={consequence(data)}
      onClose={onClose}
      action={{ label: 'Save index', onPress: save }}
    >
      <IndexField
        autoFocus
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        hint="Write a plus index as +2.2. Leave it empty for none."
        error={tried && 'problem' in read ? read.problem : undefined}
      />
      <Text variant="strong" aria-live="polite">
        Playing handicap{' '}
        {'index' in read ? formatHandicap(playingHandicap(read.index, round.card, round.allowancePct)) : '–'}
      </Text>
    </Sheet>
  );
}
