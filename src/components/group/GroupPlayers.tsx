import { mdiDotsVertical, mdiPlus } from '@mdi/js';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, CardList, Heading, IconButton, Row, Text } from '@/components/common';
import { usualPlayers } from '@/contract/players';
import type { Group, UsualPlayer } from '@/contract/records';
import { formatIndex } from '@/golf/notation';
import { useView } from '@/hooks/session';
import { useMay } from '@/hooks/useMay';
import { useGroupIndexes } from '@/hooks/useLeague';
import { newId } from '@/services/ids';
import { confined } from '@/theme';
import { GuestSheet } from './GuestSheet';
import { MemberSheet } from './MemberSheet';
import { PastPlayers } from './PastPlayers';

function roleOf({ kind, playerKey }: UsualPlayer, { adminIds }: Group): string {
  if (kind === 'guest') return 'No account';
  return adminIds.includes(playerKey) ? 'Admin' : 'Member';
}

export function GroupPlayers({ group }: { group: Group }): ReactElement {
  const mayManage = useMay('saveGuests', { group });
  const profileId = useView(({ profile }) => profile.id);
  const players = useMemo(() => usualPlayers(group).sort((a, b) => a.name.localeCompare(b.name)), [group]);
  const indexes = useGroupIndexes(group);
  const [opened, setOpened] = useState<UsualPlayer>();
  const addGuest = (): void =>
    setOpened({ playerKey: newId(), kind: 'guest', name: '', handicapIndex: null });
  const PlayerSheet = opened?.kind === 'guest' ? GuestSheet : MemberSheet;

  return (
    <>
      <CardList
        items={players}
        keyOf={(player) => player.playerKey}
        footer={mayManage && <PastPlayers group={group} onManage={setOpened} />}
        header={
          <Heading title="Usual players">
            {mayManage && (
              <Button variant="outlined" icon={mdiPlus} label="Add a player" onPress={addGuest} />
            )}
          </Heading>
        }
      >
        {(player) => (
          <Row
            title={player.playerKey === profileId ? `${player.name} (you)` : player.name}
            subtitle={roleOf(player, group) + (indexes.has(player.playerKey) ? ' · Group index' : '')}
            trailing={
              <Text {...confined} tabular color="onSurfaceVariant">
                {formatIndex(indexes.get(player.playerKey) ?? player.handicapIndex) || 'No index'}
              </Text>
            }
            control={
              mayManage && (
                <IconButton
                  icon={mdiDotsVertical}
                  label={`Manage ${player.name}`}
                  disabled={player.playerKey === profileId && group.adminIds.length === 1}
                  onPress={() => setOpened(player)}
                />
              )
            }
          />
        )}
      </CardList>
      {opened && <PlayerSheet group={group} player={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
