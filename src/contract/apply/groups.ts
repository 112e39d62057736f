import type { InferOutput } from 'valibot';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { asUsualPlayer, keyToday } from '../players';
import type { Group, Profile, UsualPlayer } from '../records';
import { Refusal } from '../refusal';
import { groupDetailsSchema, guestListSchema } from '../schemas/group';
import { fixedIndexSchema } from '../schemas/league';
import { command } from './command';
import { groupAdmin } from './who';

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
  if (group.removedIds?.includes(profile.id)) {
    throw new Refusal(
      'not_allowed',
      'An admin removed you from this group. Ask one of them to let you back.',
    );
  }
  return { ...withPlayers(group, [asUsualPlayer(profile)]), memberIds: [...group.memberIds, profile.id] };
}

export function withoutMember(group: Group, profileId: string): Group {
  const others = (ids: string[]): string[] => ids.filter((id) => id !== profileId);
  return { ...group, adminIds: others(group.adminIds), memberIds: others(group.memberIds) };
}

export function withGuests(group: Group, { guests }: GuestList): Group {
  const known = new Map(group.players.map((player) => [player.playerKey, player]));
  const nameOnly = guests.filter(
    ({ playerKey }) => known.get(playerKey)?.kind !== 'member' && keyToday(group)(playerKey) === playerKey,
  );
  return withPlayers(
    group,
    nameOnly.map((guest) => ({ ...known.get(guest.playerKey), ...guest, kind: 'guest' })),
  );
}

export const editGroup = command({
  label: 'Change the group',
  target: 'group',
  path: '/groups/:id',
  schema: groupDetailsSchema,
  who: groupAdmin,
  apply: ({ group }, changes) => ({
    group: {
      ...group,
      ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
    },
  }),
});

export const fixIndex = command({
  label: 'Override an index',
  target: 'group',
  path: '/groups/:id/handicaps',
  schema: fixedIndexSchema,
  who: groupAdmin,
  apply({ group }, { playerKey, index }) {
    const known = group.players.find((player) => player.playerKey === keyToday(group)(playerKey));
    if (!known) throw new Refusal('invalid', 'That player is not in this group.');
    const { fixedIndex, ...player } = known;
    return { group: withPlayers(group, [index === null ? player : { ...player, fixedIndex: index }]) };
  },
});

export const saveGuests = command({
  label: 'Save players',
  target: 'group',
  path: '/groups/:id/guests',
  schema: guestListSchema,
  who: groupAdmin,
  apply: ({ group }, body) => ({ group: withGuests(group, body) }),
});
