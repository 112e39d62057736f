import { LIMITS } from '@/contract/limits';
import type { Group } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { prepared, recordOf, recordsOf } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Write } from './scopes';
import { hasAccount } from './users';

const selectGroup = prepared((db, id: string) =>
  db.selectFrom('groups').select('record').where('id', '=', id),
);

export async function loadGroup(db: Db, id: string | null | undefined): Promise<Group | undefined> {
  return id ? recordOf(await selectGroup(db, id)) : undefined;
}

const joined = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'scope_id')
    .where('user_id', '=', userId)
    .orderBy('groups.id');

export async function groupsOf(db: Db, userId: string): Promise<Group[]> {
  return recordsOf(await joined(db, userId).select('record').where('active', '=', 1).execute());
}

/** Locks and loads every group that the user is or was in. Needs the user's own lock first. */
export async function lockGroupsOf(write: Write, userId: string): Promise<Group[]> {
  const groups: Group[] = [];
  for (const { id } of await joined(write.db, userId).select('id').execute()) {
    await write.lock(id);
    groups.push(...recordsOf<Group>(await selectGroup(write.db, id)));
  }
  return groups;
}

async function join(db: Db, groupId: string, userId: string): Promise<void> {
  // A replay may name an account that the restore lost.
  if (!(await hasAccount(db, userId))) return;
  const current = await joined(db, userId).select('id').where('active', '=', 1).execute();
  if (current.length >= LIMITS.groupsPerUser) {
    throw new Refusal('too_large', `You can be in at most ${LIMITS.groupsPerUser} groups. Leave one first.`);
  }
  await db
    .insertInto('memberships')
    .values({ user_id: userId, scope_id: groupId, active: 1 })
    .onConflict((conflict) => conflict.columns(['user_id', 'scope_id']).doUpdateSet({ active: 1 }))
    .execute();
}

async function leave(db: Db, groupId: string, userId: string): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ active: 0 })
    .where('user_id', '=', userId)
    .where('scope_id', '=', groupId)
    .execute();
}

export async function withdrawInvite(db: Db, groupId: string): Promise<void> {
  await db.deleteFrom('invites').where('group_id', '=', groupId).execute();
}

const upsertGroup = prepared((db, id: string, version: number, record: string) =>
  db
    .insertInto('groups')
    .values({ id, version, record })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ version, record })),
);

export async function saveGroup(write: Write, group: Group, before: Group | undefined): Promise<void> {
  if (group === before) return;
  const { db } = write;
  write.noteSaved?.('groups', group.id, before, group);
  await upsertGroup(db, group.id, write.nextVersion(group.id), JSON.stringify(group));
  const [was, is] = [new Set(before?.memberIds), new Set(group.memberIds)];
  for (const userId of is) if (!was.has(userId)) await join(db, group.id, userId);
  for (const userId of was) if (!is.has(userId)) await leave(db, group.id, userId);
  // Whoever followed the link into an empty group would find it without an admin.
  if (is.size === 0) await withdrawInvite(db, group.id);
}
