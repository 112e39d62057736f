import type { Course, Round } from '@/contract/records';
import { upgradedEntry, upgradedRound } from '@/contract/upgrade';
import type { Db } from './tables';

// Steps of the second migration, which bring records up to date and copy parts of them into columns.

const ROWS_AT_A_TIME = 200;

async function* everyRecord<T>(db: Db, table: 'courses' | 'rounds'): AsyncGenerator<T> {
  const records = db.selectFrom(table).select(['id', 'record']).orderBy('id').limit(ROWS_AT_A_TIME);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { id: string; record: string | null }[] = await records.where('id', '>', after).execute();
    for (const { record } of rows) if (record) yield JSON.parse(record);
    after = rows.at(-1)?.id;
  }
}

export async function indexCourses(db: Db): Promise<void> {
  for await (const { id, createdBy } of everyRecord<Course>(db, 'courses')) {
    await db.updateTable('courses').set({ created_by: createdBy }).where('id', '=', id).execute();
  }
}

export async function indexRounds(db: Db): Promise<void> {
  for await (const { id, ownerId, teeTime, courseId } of everyRecord<Round>(db, 'rounds')) {
    await db
      .updateTable('rounds')
      .set({ owner_id: ownerId, tee_time: teeTime })
      .where('id', '=', id)
      .execute();
    await db
      .insertInto('played_courses')
      .columns(['scope_id', 'course_id', 'letters'])
      .expression(
        db
          .selectFrom(['rounds', 'course_names'])
          .select(['scope_id', 'course_names.id', 'letters'])
          .where('rounds.id', '=', id)
          .where('course_names.id', '=', courseId),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function upgradeRecords(db: Db): Promise<void> {
  for await (const round of everyRecord<Round>(db, 'rounds')) {
    await db
      .updateTable('rounds')
      .set({ record: JSON.stringify(upgradedRound(round)) })
      .where('id', '=', round.id)
      .execute();
    const entries = await db
      .selectFrom('entries')
      .select(['id', 'record'])
      .where('round_id', '=', round.id)
      .execute();
    for (const { id, record: stored } of entries) {
      const record = JSON.stringify(upgradedEntry(JSON.parse(stored)));
      if (record === stored) continue;
      await db
        .updateTable('entries')
        .set({ record })
        .where('round_id', '=', round.id)
        .where('id', '=', id)
        .execute();
    }
  }
}
