import { asGuest } from '@/contract/apply/claims';
import { withoutMember } from '@/contract/apply/groups';
import { withProfileChange } from '@/contract/apply/profile';
import { FORMER_PLAYER, ownRef, withRefs } from '@/contract/players';
import type { Group, Profile } from '@/contract/records';
import type { Context } from '../context';
import { lockGroupsOf, saveGroup } from '../store/groups';
import { buryRound, roundsNaming, saveRound, unfinishedRoundsIn } from '../store/rounds';
import { userScope, type Write, writing } from '../store/scopes';
import { saveProfile } from '../store/users';

/** Saves a profile, and carries the change to the user's groups and unfinished rounds. */
export async function spreadProfile(write: Write, before: Profile, after: Profile): Promise<void> {
  const { id, displayName: name } = after;
  const renamed = name !== before.displayName;
  if (!renamed && after.handicapIndex === before.handicapIndex) return;
  await saveProfile(write, after);
  const groups = (await lockGroupsOf(write, id)).filter((group) => group.memberIds.includes(id));
  for (const group of groups) {
    await saveGroup(write, withProfileChange(group, before, after), group);
  }
  if (!renamed) return;
  for (const scopeId of [userScope(id), ...groups.map((group) => group.id)]) {
    for (const round of await unfinishedRoundsIn(write.db, scopeId)) {
      if (!ownRef(round, id)) continue;
      await saveRound(
        write,
        withRefs(round, (ref) => (ref.profileId === id ? { ...ref, name } : ref)),
      );
    }
  }
}

/** The member of longest standing takes over from a last admin. */
function withoutTrace(group: Group, userId: string): Group {
  const rest = withoutMember(group, userId);
  return {
    ...rest,
    adminIds: rest.adminIds.length > 0 ? rest.adminIds : rest.memberIds.slice(0, 1),
    players: group.players.filter(({ playerKey }) => playerKey !== userId),
    claims: group.claims.filter(({ profileId }) => profileId !== userId),
    deletedIds: [...(group.deletedIds ?? []), userId],
  };
}

/** Other people's results stay whole: in group rounds the user becomes a nameless guest. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return writing(context, [userScope(userId)], async (write) => {
    const { db } = write;
    for (const group of await lockGroupsOf(write, userId)) {
      await saveGroup(write, withoutTrace(group, userId), group);
      for (const round of await roundsNaming(db, group.id, userId)) {
        const ref = ownRef(round, userId);
        if (ref) await saveRound(write, asGuest(round, ref.playerKey, FORMER_PLAYER));
      }
    }
    for (const round of await roundsNaming(db, userScope(userId), userId)) await buryRound(write, round);
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
}
