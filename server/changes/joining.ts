import { randomBytes } from 'node:crypto';
import { administeredGroup } from '@/contract/access';
import { claimGuest, mergeGuests, undoClaim } from '@/contract/apply/claims';
import { withMember } from '@/contract/apply/groups';
import { isSame } from '@/contract/isSame';
import { keyToday } from '@/contract/players';
import type { Group, Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { Context } from '../context';
import { recordOf } from '../db/prepared';
import type { Db } from '../db/tables';
import { journalled } from '../journal/journal';
import { loadGroup, saveGroup, withdrawInvite } from '../store/groups';
import { roundsNaming, saveRound } from '../store/rounds';
import { userScope, writing } from '../store/scopes';
import { loadProfile } from '../store/users';

function asAdmin<T>(context: Context, userId: string, groupId: string, work: (db: Db) => Promise<T>) {
  return writing(context, [groupId], async ({ db }) => {
    administeredGroup(await loadGroup(db, groupId), userId);
    return work(db);
  });
}

/** A group has one code, the same until it is withdrawn. */
export function inviteCode(context: Context, userId: string, groupId: string): Promise<string> {
  return asAdmin(context, userId, groupId, async (db) => {
    const { code } = await db
      .insertInto('invites')
      .values({ group_id: groupId, code: randomBytes(16).toString('hex') })
      .onConflict((conflict) => conflict.column('group_id').doUpdateSet({ group_id: groupId }))
      .returning('code')
      .executeTakeFirstOrThrow();
    return code;
  });
}

export function closeInvite(context: Context, userId: string, groupId: string): Promise<void> {
  return asAdmin(context, userId, groupId, (db) => withdrawInvite(db, groupId));
}

export async function invitingGroup(db: Db, code: string): Promise<Group> {
  const group = recordOf<Group>(
    await db
      .selectFrom('invites')
      .innerJoin('groups', 'groups.id', 'group_id')
      .select('record')
      .where('code', '=', code)
      .execute(),
  );
  if (group) return group;
  throw new Refusal(
    'not_found',
    'That invite link no longer works. Ask an admin of the group for a new one.',
  );
}

const join = journalled('join', async (write, groupId, profile: Profile) => {
  const before = await loadGroup(write.db, groupId);
  if (!before) throw new Refusal('not_found', 'That group no longer exists.');
  const group = withMember(before, profile);
  await saveGroup(write, group, before);
  return group;
});

export async function acceptInvite(context: Context, userId: string, code: string): Promise<Group> {
  const { id } = await invitingGroup(context.db, code);
  return writing(context, [userScope(userId), id], async (write) => {
    // Read again under the lock: the group may have withdrawn the link.
    const group = await invitingGroup(write.db, code);
    return group.memberIds.includes(userId) ? group : join(write, id, await loadProfile(write.db, userId));
  });
}

const claimChanges = { claimGuest, mergeGuests, undoClaim };

export interface ClaimChange {
  change: keyof typeof claimChanges;
  userId: string;
  playerKey: string;
  intoKey?: string;
}

const applyClaim = journalled(
  'claim',
  async (write, groupId, { change, userId, playerKey, intoKey }: ClaimChange) => {
    const { db, now } = write;
    const before = await loadGroup(db, groupId);
    const played = await roundsNaming(db, groupId, keyToday(before)(playerKey));
    const { group, rounds } = claimChanges[change](
      { group: before, rounds: played, actorId: userId, now },
      playerKey,
      intoKey,
    );
    await saveGroup(write, group, before);
    for (const [nth, round] of rounds.entries()) {
      if (!isSame(round, played[nth])) await saveRound(write, round, played[nth]);
    }
    return group;
  },
);

/** Takes over a name-only player, undoes that, or merges two. */
export function changeClaim(context: Context, groupId: string, claim: ClaimChange): Promise<Group> {
  return writing(context, [groupId], (write) => applyClaim(write, groupId, claim));
}
