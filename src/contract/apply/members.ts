import { administeredGroup } from '../access';
import type { Group } from '../records';
import { Refusal } from '../refusal';
import { playerChoiceSchema, removalSchema } from '../schemas/group';
import { command } from './command';
import { withoutMember } from './groups';
import { groupAdmin, groupMember } from './who';

function withAnAdmin(group: Group): Group {
  if (group.adminIds.length > 0 || group.memberIds.length === 0) return group;
  throw new Refusal('wrong_state', 'A group always keeps an admin. Make someone else an admin first.');
}

export const addAdmin = command({
  label: 'Name an admin',
  target: 'group',
  path: '/groups/:id/admins',
  schema: playerChoiceSchema,
  who: groupAdmin,
  apply({ group }, { playerKey }) {
    if (group.adminIds.includes(playerKey)) return {};
    if (!group.memberIds.includes(playerKey)) {
      throw new Refusal('invalid', 'Only a member with an account can be an admin.');
    }
    return { group: { ...group, adminIds: [...group.adminIds, playerKey] } };
  },
});

export const removeAdmin = command({
  label: 'Make an admin a member again',
  target: 'group',
  path: '/groups/:id/admins/undo',
  schema: playerChoiceSchema,
  who: groupAdmin,
  // Stepping down would shut out what was done as an admin and is still on its way.
  waitsForAll: true,
  apply({ group }, { playerKey }) {
    if (!group.adminIds.includes(playerKey)) return {};
    return { group: withAnAdmin({ ...group, adminIds: group.adminIds.filter((id) => id !== playerKey) }) };
  },
});

/** Removes a member or a guest. Anyone may remove themselves, which is leaving. */
export const removePlayer = command({
  label: 'Remove a player',
  target: 'group',
  path: '/groups/:id/removals',
  schema: removalSchema,
  who: groupMember,
  // Leaving a group would shut out the scores still on their way to it.
  waitsForAll: true,
  apply({ group, actor }, { playerKey, withdrawInvite }) {
    if (withdrawInvite) administeredGroup(group, actor.id);
    const rest = withoutMember(group, playerKey);
    if (playerKey === actor.id) return { group: withAnAdmin(rest) };
    const player = administeredGroup(group, actor.id).players.find((each) => each.playerKey === playerKey);
    if (player?.kind !== 'member')
      return { group: { ...rest, players: group.players.filter((each) => each !== player) } };
    return { group: { ...rest, removedIds: [...new Set(group.removedIds).add(playerKey)] } };
  },
});

export const letBack = command({
  label: 'Let a removed member back',
  target: 'group',
  path: '/groups/:id/removals/undo',
  schema: playerChoiceSchema,
  who: groupAdmin,
  apply({ group }, { playerKey }) {
    if (!group.removedIds?.includes(playerKey)) return {};
    return { group: { ...group, removedIds: group.removedIds.filter((id) => id !== playerKey) } };
  },
});
