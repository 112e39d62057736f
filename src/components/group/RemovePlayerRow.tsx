import { mdiAccountRemoveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { confirm, Row } from '@/components/common';
import type { Group, UsualPlayer } from '@/contract/records';
import { useSubmit } from '@/hooks/useSubmit';

export interface PlayerProps {
  group: Group;
  player: UsualPlayer;
  onClose: () => void;
}

export function RemovePlayerRow({ group, player, onClose }: PlayerProps): ReactElement {
  const { playerKey, name, kind } = player;
  const submit = useSubmit();

  async function remove(): Promise<void> {
    const withdrawInvite = kind === 'member';
    const access = withdrawInvite
      ? ' They cannot see or rejoin the group until an admin lets them back. The invite link changes, so anyone yet to join needs the new one.'
      : '';
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message: `They leave any upcoming round. Their past results stay.${access}`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (agreed && submit('removePlayer', group.id, { playerKey, withdrawInvite })) onClose();
  }

  return (
    <Row danger icon={mdiAccountRemoveOutline} title="Remove from group" trailing={null} onPress={remove} />
  );
}
