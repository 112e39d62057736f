import { roundsFollowing } from '@/contract/apply/following';
import { withoutMember, withPlayers } from '@/contract/apply/groups';
import { reidentified } from '@/contract/apply/identity';
import { withProfileChange } from '@/contract/apply/profile';
import { isSame } from '@/contract/isSame';
import { LIMITS } from '@/contract/limits';
import { asUsualPlayer } from '@/contract/players';
import type { Group, Profile, UsualPlayer } from '@/contract/records';
import type { Context } from '../context';
import { journalled } from '../journal/journal';
import { loadGroup, lockGroupsOf, saveGroup } from '../store/groups';
import { buryRound, roundsNaming, saveRound, unfinishedRoundsIn } from '../store/rounds';
import { userScope, type Write, writing } from '../store/scopes';
import { hasAccount } from '../store/users';

/** Carries a change in a list of players to a scope's unfinished rounds. */
export async function spreadToRounds(
  write: Write,
  scopeId: string,
  before: UsualPlayer[],
  after: UsualPlayer[],
): Promise<void> {
  if (isSame(before, after.slice(0, before.length))) return;
  const rounds = await unfinishedRoundsIn(write.db, scopeId);
  for (const round of roundsFollowing(before, after, rounds)) {
    const stored = rounds.find(({ id }) => id === round.id);
    await saveRound(write, round, stored);
  }
}

const updateMember = journalled(
  'updateMember',
  async (write, scopeId, [before, after]: [Profile, Profile]) => {
    const group = await loadGroup(write.db, scopeId);
    if (group) await saveGroup(write, withProfileChange(group, before, after), group);
    await spreadToRounds(write, scopeId, [asUsualPlayer(before)], [asUsualPlayer(after)]);
  },
);

/** Carries a change of profile to the user's groups and unfinished rounds. */
export async function spreadProfile(write: Write, before: Profile, after: Profile): Promise<void> {
  if (isSame(before, after)) return;
  const { id } = after;
  const groups = (await lockGroupsOf(write, id)).filter((group) => group.memberIds.includes(id));
  for (const scopeId of [userScope(id), ...groups.map((group) => group.id)]) {
    await updateMember(write, scopeId, [before, after]);
  }
}

/** The member of longest standing takes over from a last admin. A claim stays, since it may have been a false one. */
function withoutTrace(group: Group, userId: string): Group {
  const rest = withoutMember(group, userId);
  return {
    ...rest,
    adminIds: rest.adminIds.length > 0 ? rest.adminIds : rest.memberIds.slice(0, 1),
    players: group.players.filter(({ playerKey }) => playerKey !== userId),
    removedIds: group.removedIds?.filter((id) => id !== userId),
    deletedIds: [...(group.deletedIds ?? []), userId],
  };
}

/** Cuts a group's ties to an account. With a `name`, its player stays on as a name-only one. */
const retireMember = journalled(
  'retireMember',
  async (write, groupId, { userId, name }: { userId: string; name?: string }) => {
    const group = await loadGroup(write.db, groupId);
    const member = group?.players.find(({ playerKey }) => playerKey === userId);
    if (!group || !member) return;
    const rest = withoutTrace(group, userId);
    const after = name
      ? withPlayers({ ...rest, deletedIds: group.deletedIds }, [{ ...member, kind: 'guest', name }])
      : rest;
    await saveGroup(write, after, group);
    if (!name) await spreadToRounds(write, groupId, [member], []);
    for (const round of await roundsNaming(write.db, groupId, userId)) {
      const nameless = reidentified(round, after, [userId]);
      if (!isSame(nameless, round)) await saveRound(write, nameless, round);
    }
  },
);

/** A replay brings back a member, but not an account made since the backup. They can sign up again and claim the name. */
export async function retireMembersWithoutAccounts(write: Write, scopeId: string): Promise<void> {
  const { db } = write;
  for (const { kind, playerKey: userId, name } of (await loadGroup(db, scopeId))?.players ?? []) {
    if (kind !== 'member' || (await hasAccount(db, userId))) continue;
    // A deleted account leaves its scope behind.
    const deleted = await db
      .selectFrom('scopes')
      .select('id')
      .where('id', '=', userScope(userId))
      .executeTakeFirst();
    await retireMember(write, scopeId, {
      userId,
      name: deleted ? undefined : [...name].slice(0, LIMITS.guestName).join(''),
    });
  }
}

/** Other people's results stay whole: in group rounds the user becomes a nameless guest. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return writing(context, [userScope(userId)], async (write) => {
    const { db } = write;
    for (const group of await lockGroupsOf(write, userId)) {
      await retireMember(write, group.id, { userId });
    }
    for (const round of await roundsNaming(db, userScope(userId), userId)) await buryRound(write, round);
    await db.deleteFrom('journal').where('scope_id', '=', userScope(userId)).execute();
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
}
