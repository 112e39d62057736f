import type { InferOutput } from 'valibot';
import { administeredGroup } from '../access';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { asUsualPlayer } from '../players';
import type { Group, Profile, UsualPlayer } from '../records';
import { Refusal } from '../refusal';
import { groupDetailsSchema, guestListSchema, newGroupSchema, playerChoiceSchema } from '../schemas/group';
import { command } from './command';
import { anyone, groupAdmin, groupMember } from './who';

type GuestList = InferOutput<typeof guestListSchema>;

/** Adds or updates usual players. Gives the same group back when nothing changes. */
export function withPlayers(group: Group, players: UsualPlayer[]): Group {
  const byKey = new Map(group.players.map((player) => [player.playerKey, player]));
  const changed = players.filter((player) => !isSame(player, byKey.get(player.playerKey)));
  if (changed.length === 0) return group;
  for (const player of changed) byKey.set(player.playerKey, player);
  if (byKey.size > LIMITS.playersPerGroup) {
    throw new Refusal('too_large', `A group has at most ${LIMITS.playersPerGroup} players.`);
  }
  return { ...group, players: [...byKey.values()] };
}

export function withMember(group: Group, profile: Profile): Group {
  if (group.memberIds.includes(profile.id)) return group;
  return { ...withPlayers(group, [asUsualPlayer(profile)]), memberIds: [...group.memberIds, profile.id] };
}

export function withoutMember(group: Group, profileId: string): Group {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== profileId);
  return { ...group, adminIds: others(group.adminIds), memberIds: others(group.memberIds) };
}

function withGuests(group: Group, { guests }: GuestList): Group {
  const accountKeys = new Set([
    ...group.players.filter(({ kind }) => kind === 'member').map(({ playerKey }) => playerKey),
    ...group.claims.map(({ guest }) => guest.playerKey),
  ]);
  const nameOnly = guests.filter(({ playerKey }) => !accountKeys.has(playerKey));
  const known = new Map(group.players.map((player) => [player.playerKey, player]));
  return withPlayers(
    group,
    nameOnly.map((guest) => ({ ...known.get(guest.playerKey), ...guest, kind: 'guest' })),
  );
}

export const createGroup = command({
  label: 'Create the group',
  target: 'group',
  path: '/groups',
  schema: newGroupSchema,
  who: anyone,
  apply({ actor, group, now }, body) {
    if (group?.adminIds.includes(actor.id)) return {};
    if (group) throw new Refusal('taken', 'Another group already has that id.');
    const empty: Group = {
      id: body.id,
      name: body.name,
      adminIds: [actor.id],
      memberIds: [],
      seasonYear: new Date(now).getUTCFullYear(),
      players: [],
      claims: [],
    };
    return { group: withGuests(withMember(empty, actor), body) };
  },
});

export const editGroup = command({
  label: 'Change the group',
  target: 'group',
  path: '/groups/:id',
  schema: groupDetailsSchema,
  who: groupAdmin,
  apply: ({ group }, { name = group.name, seasonYear = group.seasonYear }) => ({
    group: { ...group, name, seasonYear },
  }),
});

export const saveGuests = command({
  label: 'Save players',
  target: 'group',
  path: '/groups/:id/guests',
  schema: guestListSchema,
  who: groupAdmin,
  apply: ({ group }, body) => ({ group: withGuests(group, body) }),
});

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

/** Removes a member or a guest. Anyone may remove themselves, which is leaving. */
export const removePlayer = command({
  label: 'Remove a player',
  target: 'group',
  path: '/groups/:id/removals',
  schema: playerChoiceSchema,
  who: groupMember,
  // Leaving a group would shut out the scores still on their way to it.
  waitsForAll: true,
  apply({ group, actor }, { playerKey }) {
    if (playerKey !== actor.id) administeredGroup(group, actor.id);
    const rest = withoutMember(group, playerKey);
    if (rest.adminIds.length === 0 && rest.memberIds.length > 0) {
      throw new Refusal('wrong_state', 'A group always keeps an admin. Make someone else an admin first.');
    }
    const players = group.players.filter(
      (player) => player.kind === 'member' || player.playerKey !== playerKey,
    );
    return { group: { ...rest, players } };
  },
});
