import { mdiAccountOutline, mdiShieldAccountOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, confirm, Row, Sheet } from '@/components/common';
import { useView } from '@/hooks/session';
import { useSubmit } from '@/hooks/useSubmit';
import { RemovePlayerRow, type PlayerProps } from './RemovePlayerRow';

export function MemberSheet(props: PlayerProps): ReactElement {
  const { group, player, onClose } = props;
  const { playerKey, name } = player;
  const submit = useSubmit();
  const isMe = useView(({ profile }) => profile.id === playerKey);

  async function promote(): Promise<void> {
    const agreed = await confirm({
      title: `Make ${name} an admin?`,
      message: 'Admins set up tournaments, correct scores, and invite and remove players.',
      confirmLabel: 'Make admin',
    });
    if (agreed && submit('addAdmin', group.id, { playerKey })) onClose();
  }

  async function demote(): Promise<void> {
    const agreed = await confirm({
      title: isMe ? 'Stop being an admin?' : `Make ${name} a member again?`,
      message: isMe
        ? 'Only another admin can make you one again.'
        : 'They stay in the group, but no longer run it.',
      confirmLabel: 'Make member',
    });
    if (agreed && submit('removeAdmin', group.id, { playerKey })) onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Card flush>
        {group.adminIds.includes(playerKey) ? (
          <Row icon={mdiAccountOutline} title="Make a member again" trailing={null} onPress={demote} />
        ) : (
          <Row icon={mdiShieldAccountOutline} title="Make an admin" trailing={null} onPress={promote} />
        )}
        {!isMe && <RemovePlayerRow {...props} />}
      </Card>
    </Sheet>
  );
}
