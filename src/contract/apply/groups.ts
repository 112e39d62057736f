import type { InferOutput } from 'valibot';
import { administeredGroup, visibleGroup } from '../access';
import { LIMITS } from '../limits';
import { asUsualPlayer } from '../players';
import type { Group, Profile, UsualPlayer } from '../records';
import { Refusal } from '../refusal';
import type {
  groupDetailsSchema,
  guestListSchema,
  newGroupSchema,
  playerChoiceSchema,
} from '../schemas/group';
import type { Effects, CommandContext } from './types';

type GuestList = InferOutput<typeof guestListSchema>;
type PlayerChoice = InferOutput<typeof playerChoiceSchema>;

/** Adds or updates usual players. Gives the same group back when nothing changes. */
export function withPlayers(group: Group, players: UsualPlayer[]): Group {
  const byKey = new Map(group.players.map((player) => [player.playerKey, player]));
  const changed = players.filter(({ playerKey, kind, name, handicapIndex }) => {
    const known = byKey.get(playerKey);
    return known?.kind !== kind || known.name !== name || known.handicapIndex !== handicapIndex;
  });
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
  return withPlayers(
    group,
    nameOnly.map((guest) => ({ ...guest, kind: 'guest' })),
  );
}

export function createGroup(
  { actor, group, now }: CommandContext,
  body: InferOutput<typeof newGroupSchema>,
): Effects {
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
}

export function editGroup(context: CommandContext, body: InferOutput<typeof groupDetailsSchema>): Effects {
  const group = administeredGroup(context.group, context.actor.id);
  return {
    group: { ...group, name: body.name ?? group.name, seasonYear: body.seasonYear ?? group.seasonYear },
  };
}

export function saveGuests({ group, actor }: CommandContext, body: GuestList): Effects {
  return { group: withGuests(administeredGroup(group, actor.id), body) };
}

export function addAdmin(context: CommandContext, { playerKey }: PlayerChoice): Effects {
  const group = administeredGroup(context.group, context.actor.id);
  if (group.adminIds.includes(playerKey)) return {};
  if (!group.memberIds.includes(playerKey)) {
    throw new Refusal('invalid', 'Only a member with an account can be an admin.');
  }
  return { group: { ...group, adminIds: [...group.adminIds, playerKey] } };
}

/** Removes a member or a guest. Anyone may remove themselves, which is leaving. */
export function removePlayer({ group: found, actor }: CommandContext, { playerKey }: PlayerChoice): Effects {
  const group = (playerKey === actor.id ? visibleGroup : administeredGroup)(found, actor.id);
  const rest = withoutMember(group, playerKey);
  if (rest.adminIds.length === 0 && rest.memberIds.length > 0) {
    throw new Refusal('wrong_state', 'A group always keeps an admin. Make someone else an admin first.');
  }
  const players = group.players.filter(
    (player) => player.kind === 'member' || player.playerKey !== playerKey,
  );
  return { group: { ...rest, players } };
}
