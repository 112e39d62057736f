import type { InferOutput } from 'valibot';
import type { Group, Profile } from '../records';
import type { profileSchema } from '../schemas/account';
import type { Effects, CommandContext } from './types';

export function editProfile({ actor }: CommandContext, body: InferOutput<typeof profileSchema>): Effects {
  const { displayName = actor.displayName, handicapIndex = actor.handicapIndex } = body;
  return { profile: { ...actor, displayName, handicapIndex } };
}

/** A new name alone leaves an index that an admin has set. */
export function withProfileChange(group: Group, before: Profile, after: Profile): Group {
  const index = before.handicapIndex === after.handicapIndex ? {} : { handicapIndex: after.handicapIndex };
  const players = group.players.map((player) =>
    player.playerKey === after.id ? { ...player, name: after.displayName, ...index } : player,
  );
  return { ...group, players };
}
