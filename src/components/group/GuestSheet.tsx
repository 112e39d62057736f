import type { ReactElement } from 'react';
import { NameAndIndexSheet } from '@/components/account/NameAndIndexSheet';
import { Card } from '@/components/common';
import { guestName } from '@/contract/schemas/group';
import { useSubmit } from '@/hooks/useSubmit';
import { RemovePlayerRow, type PlayerProps } from './RemovePlayerRow';

/** Adds a guest, or edits one whom the group already has. */
export function GuestSheet(props: PlayerProps): ReactElement {
  const { group, player, onClose } = props;
  const { playerKey, name } = player;
  const submit = useSubmit();
  const isNew = name === '';
  return (
    <NameAndIndexSheet
      title={isNew ? 'Add a guest' : name}
      initial={player}
      nameRule={guestName}
      onSave={(details) => submit('saveGuests', group.id, { guests: [{ playerKey, ...details }] })}
      onClose={onClose}
    >
      {!isNew && (
        <Card flush>
          <RemovePlayerRow {...props} />
        </Card>
      )}
    </NameAndIndexSheet>
  );
}
