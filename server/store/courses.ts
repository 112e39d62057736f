import type { Course } from '@/contract/records';
import { foldText } from '@/golf/names';
import { prepared, recordOf, recordsOf } from '../db/prepared';
import type { Db } from '../db/tables';

const selectCourse = prepared((db, id: string) =>
  db.selectFrom('courses').select('record').where('id', '=', id),
);

export async function loadCourse(db: Db, id: string | undefined): Promise<Course | undefined> {
  return id ? recordOf(await selectCourse(db, id)) : undefined;
}

/** In the order of `ids`. */
export async function loadCourses(db: Db, ids: string[]): Promise<Course[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('courses').selectAll().where('id', 'in', ids).execute();
  return recordsOf(rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)));
}

const upsertCourse = prepared((db, id: string, created_by: string, record: string) =>
  db
    .insertInto('courses')
    .values({ id, created_by, record })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record })),
);
const upsertNames = prepared((db, id: string, words: string, letters: string) =>
  db
    .insertInto('course_names')
    .values({ id, words, letters })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ words, letters })),
);

export const unspaced = (folded: string): string => folded.replaceAll(' ', '');

function namesOf({ name, town }: Course): { words: string; letters: string } {
  const folded = [name, town].map(foldText);
  return { words: ` ${folded.join(' ')}`, letters: folded.map(unspaced).join(' ') };
}

/** A deleted course keeps its record, for those who play it, and loses its place in the search. */
export async function saveCourse(db: Db, course: Course): Promise<void> {
  const { words, letters } = namesOf(course);
  await upsertCourse(db, course.id, course.createdBy, JSON.stringify(course));
  if (course.deleted) await db.deleteFrom('course_names').where('id', '=', course.id).execute();
  else await upsertNames(db, course.id, words, letters);
}

const insertPlayed = prepared((db, scope_id: string, course_id: string, letters: string) =>
  db
    .insertInto('played_courses')
    .values({ scope_id, course_id, letters })
    .onConflict((conflict) => conflict.doNothing()),
);

export async function notePlayed(db: Db, scopeId: string, course: Course): Promise<void> {
  await insertPlayed(db, scopeId, course.id, namesOf(course).letters);
}
