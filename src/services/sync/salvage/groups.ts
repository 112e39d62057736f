import type { Command } from '@/contract/commands';
import { isEditedSince } from '@/contract/editTimes';
import type { Group } from '@/contract/records';
import { groupAfterwards, type Loss, putBack } from './loss';

export function salvageGroup(loss: Loss, group: Group): Command[] {
  const { id, seasonYear } = group;
  const me = loss.old.profile.id;
  const kept = groupAfterwards(loss, id);
  if (!kept?.adminIds.includes(me) || !group.adminIds.includes(me)) return [];
  const keptKeys = new Set(kept.players.map(({ playerKey }) => playerKey));
  const guests = group.players.filter(
    ({ kind, playerKey }) =>
      kind === 'guest' && !keptKeys.has(playerKey) && !isEditedSince(kept, group.editedAt, playerKey),
  );
  const season = putBack('editGroup', group, { seasonYear });
  if (!loss.fresh.groups[id]) return [putBack('createGroup', group, { ...group, guests }), season];

  // A past member stays among a group's players, which tells them from someone who joined since the restore.
  const removed = group.players
    .map(({ playerKey }) => playerKey)
    .filter((key) => kept.memberIds.includes(key) && !group.memberIds.includes(key));
  const promoted = group.adminIds.filter(
    (key) => kept.memberIds.includes(key) && !kept.adminIds.includes(key),
  );
  return [
    ...(guests.length > 0 ? [putBack('saveGuests', group, { guests })] : []),
    ...(seasonYear > kept.seasonYear ? [season] : []),
    ...promoted.map((playerKey) => putBack('addAdmin', group, { playerKey })),
    ...removed.map((playerKey) => putBack('removePlayer', group, { playerKey })),
  ];
}
