import type { ReactElement } from 'react';
import { Card, Sheet, ToggleRow } from '@/components/common';
import { usualPlayers } from '@/contract/players';
import type { Group } from '@/contract/records';
import { counted } from '@/golf/words';

interface Props {
  groups: Group[];
  chosen: Group | undefined;
  onChoose: (group: Group | undefined) => void;
  onClose: () => void;
}

export function GroupSheet({ groups, chosen, onChoose, onClose }: Props): ReactElement {
  return (
    <Sheet title="Group" onClose={onClose}>
      <Card flush aria-label="Groups that you run">
        {[...groups, undefined].map((group) => (
          <ToggleRow
            key={group?.id ?? 'new'}
            kind="radio"
            title={group?.name ?? 'A new group'}
            subtitle={group ? counted(usualPlayers(group).length, 'player') : 'Named after this tournament'}
            value={group?.id === chosen?.id}
            onChange={() => {
              onChoose(group);
              onClose();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
