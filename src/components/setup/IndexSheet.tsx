import { useState, type ReactElement } from 'react';
import { IndexField } from '@/components/account/IndexField';
import { Sheet, Text } from '@/components/common';
import type { PlayerRef, Round } from '@/contract/records';
import { playingHandicap } from '@/golf/handicap';
import { formatHandicap, formatIndex, parseIndex } from '@/golf/notation';
import { useUnsaved } from '@/hooks/useUnsaved';

interface Props {
  player: Pick<PlayerRef, 'name' | 'indexUsed'>;
  /** What saving leads to. */
  subtitle?: string;
  /** Shows the playing handicap that the index gives in this round. */
  round?: Round;
  onSave: (index: number | null) => void;
  onClose: () => void;
}

export function IndexSheet({ player, subtitle, round, onSave, onClose }: Props): ReactElement {
  const before = formatIndex(player.indexUsed);
  const [typed, setTyped] = useState(before);
  const [tried, setTried] = useState(false);
  const { askThen } = useUnsaved(typed !== before, 'Discard this index?');
  const read = parseIndex(typed);
  const save = () => ('problem' in read ? setTried(true) : onSave(read.index));

  return (
    <Sheet
      title={player.name}
      subtitle={subtitle}
      onClose={() => askThen(onClose)}
      action={{ label: 'Save index', onPress: save }}
    >
      <IndexField
        autoFocus
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        hint="Write a plus index as +2.2. With none, a player plays off 0."
        error={tried && 'problem' in read ? read.problem : undefined}
      />
      {round && (
        <Text variant="strong" aria-live="polite">
          Playing handicap{' '}
          {'index' in read
            ? formatHandicap(playingHandicap({ indexUsed: read.index }, round.card, round.allowancePct))
            : '–'}
        </Text>
      )}
    </Sheet>
  );
}
