import { type Command, parseCommand } from '@/contract/commands';
import type { Group } from '@/contract/records';
import { groupAfterwards, type Loss } from './loss';

export function salvageGroup(loss: Loss, group: Group): Command[] {
  const { id, seasonYear } = group;
  const me = loss.old.profile.id;
  const kept = groupAfterwards(loss, id);
  if (!kept?.adminIds.includes(me) || !group.adminIds.includes(me)) return [];
  const keptKeys = new Set(kept.players.map(({ playerKey }) => playerKey));
  const guests = group.players.filter(({ kind, playerKey }) => kind === 'guest' && !keptKeys.has(playerKey));
  const season = parseCommand('editGroup', id, { seasonYear });
  if (!loss.fresh.groups[id]) return [parseCommand('createGroup', id, { ...group, guests }), season];

  // A past member stays among a group's players, which tells them from someone who joined since the restore.
  const removed = group.players
    .map(({ playerKey }) => playerKey)
    .filter((key) => kept.memberIds.includes(key) && !group.memberIds.includes(key));
  const promoted = group.adminIds.filter(
    (key) => kept.memberIds.includes(key) && !kept.adminIds.includes(key),
  );
  return [
    ...(guests.length > 0 ? [parseCommand('saveGuests', id, { guests })] : []),
    ...(seasonYear > kept.seasonYear ? [season] : []),
    ...promoted.map((playerKey) => parseCommand('addAdmin', id, { playerKey })),
    ...removed.map((playerKey) => parseCommand('removePlayer', id, { playerKey })),
  ];
}
