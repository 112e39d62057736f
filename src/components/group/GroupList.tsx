import { mdiAccountGroup, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, Message, Row } from '@/components/common';
import { OpenLinkButton } from '@/components/phone';
import { usualPlayers } from '@/contract/players';
import { counted } from '@/golf/words';
import { useAppNavigation } from '@/hooks/routes';
import { useView } from '@/hooks/session';
import { useGroups } from '@/hooks/useGroups';

export function GroupList(): ReactElement {
  const navigation = useAppNavigation();
  const groups = useGroups();
  const profileId = useView(({ profile }) => profile.id);
  const create = { label: 'Create a group', onPress: () => navigation.navigate('NewGroup') };

  if (groups.length === 0) {
    return (
      <>
        <Message
          icon={mdiAccountGroup}
          title="No groups yet"
          message="A group keeps your usual players, their tournaments and a season race. To join one, open its invite link."
          actions={[create]}
        />
        <OpenLinkButton />
      </>
    );
  }
  return (
    <>
      <Card flush>
        {groups.map((group) => (
          <Row
            key={group.id}
            icon={mdiAccountGroup}
            title={group.name}
            subtitle={`${counted(usualPlayers(group).length, 'player')}${group.adminIds.includes(profileId) ? ' · You are an admin' : ''}`}
            onPress={() => navigation.navigate('Group', { id: group.id })}
          />
        ))}
      </Card>
      <Button variant="outlined" icon={mdiPlus} {...create} />
      <OpenLinkButton />
    </>
  );
}
