import { mdiDotsVertical } from '@mdi/js';
import type { ReactElement } from 'react';
import { Button, Card, Heading, IconButton, Row, toast } from '@/components/common';
import { Claims } from '@/components/invite/Claims';
import { formerPlayers } from '@/contract/players';
import type { Group, UsualPlayer } from '@/contract/records';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
  group: Group;
  onManage: (player: UsualPlayer) => void;
}

/** For an admin: those who were removed, and those who deleted their accounts. */
export function PastPlayers({ group, onManage }: Props): ReactElement | null {
  const submit = useSubmit();
  const removed = group.players.filter(({ playerKey }) => group.removedIds?.includes(playerKey));
  const former = formerPlayers(group);
  if (removed.length + former.length === 0) return null;

  function letBack({ playerKey, name }: UsualPlayer): void {
    if (submit('letBack', group.id, { playerKey }))
      toast(`${name} can join again. Send them the invite link.`);
  }

  return (
    <>
      <Heading title="Past players" />
      <Card flush>
        {removed.map((player) => (
          <Row
            key={player.playerKey}
            title={player.name}
            subtitle="Removed"
            control={
              <Button
                variant="text"
                label="Let back"
                aria-label={`Let back ${player.name}`}
                onPress={() => letBack(player)}
              />
            }
          />
        ))}
        {former.map((player) => (
          <Row
            key={player.playerKey}
            title={player.name}
            subtitle="Deleted their account"
            control={
              <IconButton
                icon={mdiDotsVertical}
                label={`Manage ${player.name}`}
                onPress={() => onManage(player)}
              />
            }
          />
        ))}
      </Card>
      {group.claims.some(({ profileId }) => !group.memberIds.includes(profileId)) && <Claims group={group} />}
    </>
  );
}
