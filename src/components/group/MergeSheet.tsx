import type { ReactElement } from 'react';
import { confirm, Notice, Row, Sheet, Text, toast } from '@/components/common';
import type { UsualPlayer } from '@/contract/records';
import { inNameOrder } from '@/golf/names';
import { formatIndex } from '@/golf/notation';
import { useClaimChange } from '@/hooks/useClaims';
import { NameList } from './NameList';
import type { PlayerProps } from './RemovePlayerRow';

interface Props extends PlayerProps {
  others: UsualPlayer[];
  onMerged: () => void;
}

export function MergeSheet({ group, player, others, onMerged, onClose }: Props): ReactElement {
  const { busy, problem, change } = useClaimChange(group.id, 'merges');

  async function mergeInto({ playerKey, name }: UsualPlayer): Promise<void> {
    const agreed = await confirm({
      title: `Merge ${player.name} into ${name}?`,
      message: `${name} gets the rounds and season points of both. No result changes. This cannot be undone.`,
      confirmLabel: 'Merge',
    });
    if (!agreed || !(await change(player.playerKey, playerKey))) return;
    toast(`${player.name} is now ${name}.`);
    onMerged();
  }

  return (
    <Sheet title={`Who is ${player.name}?`} onClose={onClose}>
      <Text color="onSurfaceVariant">Choose the name to keep.</Text>
      {problem && <Notice tone="error" message={problem} />}
      <NameList items={inNameOrder(others)} nameOf={({ name }) => name}>
        {(other) => (
          <Row
            key={other.playerKey}
            title={other.name}
            subtitle={other.handicapIndex === null ? undefined : `Index ${formatIndex(other.handicapIndex)}`}
            disabled={busy}
            onPress={() => void mergeInto(other)}
          />
        )}
      </NameList>
    </Sheet>
  );
}
