import type { Group, Profile } from '../records';
import { profileSchema } from '../schemas/account';
import { command } from './command';
import { anyone } from './who';

export const editProfile = command({
  label: 'Update your profile',
  target: 'profile',
  path: '/me',
  schema: profileSchema,
  who: anyone,
  apply({ actor }, body) {
    const { displayName = actor.displayName, handicapIndex = actor.handicapIndex } = body;
    return { profile: { ...actor, displayName, handicapIndex } };
  },
});

/** A new name alone leaves an index that an admin has set. */
export function withProfileChange(group: Group, before: Profile, after: Profile): Group {
  const name = before.displayName === after.displayName ? {} : { name: after.displayName };
  const index = before.handicapIndex === after.handicapIndex ? {} : { handicapIndex: after.handicapIndex };
  const players = group.players.map((player) =>
    player.playerKey === after.id ? { ...player, ...name, ...index } : player,
  );
  return { ...group, players };
}
