import type { Round } from '@/contract/records';
import { loadCourse, notePlayed } from '../store/courses';
import { addEntries, loadEntries } from '../store/entries';
import { addRound } from '../store/rounds';
import { roundScope, userScope, type Write } from '../store/scopes';

/** Moves a solo round into its new group under the same id, so that scores on their way to it still land. */
export async function moveIntoGroup(write: Write, round: Round): Promise<void> {
  const { db } = write;
  const [from, to] = [userScope(round.ownerId), roundScope(round)];
  await write.lock(from);
  // Leaves a gap in the owner's journal, so that no replay there tries to undo a round that has gone.
  write.nextVersion(from);
  const entries = await loadEntries(db, round.id);
  for (const table of ['entries', 'player_updates'] as const) {
    await db.deleteFrom(table).where('round_id', '=', round.id).execute();
  }
  await db.deleteFrom('rounds').where('id', '=', round.id).execute();
  await addRound(write, round);
  await addEntries(write, round, entries);
  await db
    .updateTable('links')
    .set({ scope_id: to })
    .where('target_id', '=', round.id)
    .where('scope_id', '=', from)
    .execute();
  const course = await loadCourse(db, round.courseId);
  if (course) await notePlayed(db, to, course);
}
