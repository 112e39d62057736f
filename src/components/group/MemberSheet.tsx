import { mdiShieldAccountOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Card, confirm, Row, Sheet } from '@/components/common';
import { useSubmit } from '@/hooks/useSubmit';
import { RemovePlayerRow, type PlayerProps } from './RemovePlayerRow';

export function MemberSheet(props: PlayerProps): ReactElement {
  const { group, player, onClose } = props;
  const { playerKey, name } = player;
  const submit = useSubmit();

  async function promote(): Promise<void> {
    const agreed = await confirm({
      title: `Make ${name} an admin?`,
      message: 'Admins set up tournaments, correct scores, and invite and remove players.',
      confirmLabel: 'Make admin',
    });
    if (agreed && submit('addAdmin', group.id, { playerKey })) onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Card flush>
        {!group.adminIds.includes(playerKey) && (
          <Row icon={mdiShieldAccountOutline} title="Make an admin" trailing={null} onPress={promote} />
        )}
        <RemovePlayerRow {...props} />
      </Card>
    </Sheet>
  );
}
