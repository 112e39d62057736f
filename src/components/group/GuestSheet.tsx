import { mdiCallMerge } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { NameAndIndexSheet } from '@/components/account/NameAndIndexSheet';
import { Card, Row } from '@/components/common';
import { usualPlayers } from '@/contract/players';
import { guestName } from '@/contract/schemas/group';
import { useSubmit } from '@/hooks/useSubmit';
import { MergeSheet } from './MergeSheet';
import { RemovePlayerRow, type PlayerProps } from './RemovePlayerRow';

/** Adds a name-only player, or edits one whom the group already has. */
export function GuestSheet(props: PlayerProps): ReactElement {
  const { group, player, onClose } = props;
  const { playerKey, name } = player;
  const submit = useSubmit();
  const isNew = name === '';
  const [merging, setMerging] = useState(false);
  const others = usualPlayers(group).filter(
    (other) => other.kind === 'guest' && other.playerKey !== playerKey,
  );
  const isFormer = group.deletedIds?.includes(playerKey);
  return (
    <NameAndIndexSheet
      title={isNew ? 'Add a player' : name}
      initial={player}
      nameRule={guestName}
      onSave={(details) => submit('saveGuests', group.id, { guests: [{ playerKey, ...details }] })}
      onClose={onClose}
    >
      {!isNew && (others.length > 0 || !isFormer) && (
        <Card flush>
          {others.length > 0 && (
            <Row icon={mdiCallMerge} title="Merge with another player" onPress={() => setMerging(true)} />
          )}
          {!isFormer && <RemovePlayerRow {...props} />}
        </Card>
      )}
      {merging && (
        <MergeSheet {...{ group, player, others }} onMerged={onClose} onClose={() => setMerging(false)} />
      )}
    </NameAndIndexSheet>
  );
}
