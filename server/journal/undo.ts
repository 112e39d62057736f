import jsonPatch, { type Operation } from 'fast-json-patch';
import type { Group, Round } from '@/contract/records';
import { loadGroup, saveGroup } from '../store/groups';
import { loadRound, saveRound } from '../store/rounds';
import type { RecordTable, Write } from '../store/scopes';

/** What turns a record back into the one before a change. */
export type Undo = [table: RecordTable, id: string, patch: Operation[]];

/** A box, so that a patch can also make or remove the record. */
const boxed = <Kept>(record: Kept | undefined): { record?: Kept } => (record ? { record } : {});

/** Runs `work`, and notes how to take back what it does to groups and rounds. */
export async function withUndo<Outcome>(
  write: Write,
  work: (write: Write) => Promise<Outcome>,
): Promise<{ outcome: Outcome; undo: Undo[] }> {
  const undo: Undo[] = [];
  const outcome = await work({
    ...write,
    noteSaved: (table, id, before, after) =>
      undo.push([table, id, jsonPatch.compare(boxed(after), boxed(before))]),
  });
  return { outcome, undo };
}

async function undoOne(write: Write, [table, id, patch]: Undo): Promise<void> {
  const current = boxed(await (table === 'groups' ? loadGroup : loadRound)(write.db, id));
  const { record } = jsonPatch.applyPatch(structuredClone(current), patch).newDocument;
  if (table === 'groups') {
    const group = current.record as Group;
    await saveGroup(write, (record as Group | undefined) ?? { ...group, memberIds: [] }, group);
  } else if (record) {
    await saveRound(write, record as Round, current.record as Round | undefined);
  }
  if (!record) await write.db.deleteFrom(table).where('id', '=', id).execute();
}

/**
 * Takes a scope back to `version`, given the undos of all its changes since, oldest first. Without those commits,
 * a phone that saw them pulls afresh. Gives the ids of the entries that are gone.
 */
export async function rewind(
  write: Write,
  scopeId: string,
  version: number,
  undos: Undo[],
): Promise<string[]> {
  const { db } = write;
  const entries = await db
    .deleteFrom('entries')
    .where('round_id', 'in', db.selectFrom('rounds').select('id').where('scope_id', '=', scopeId))
    .where('version', '>', version)
    .returning('id')
    .execute();
  for (const undo of undos.toReversed()) await undoOne(write, undo);
  for (const table of ['journal', 'commits'] as const) {
    await db.deleteFrom(table).where('scope_id', '=', scopeId).where('version', '>', version).execute();
  }
  return entries.map(({ id }) => id);
}
