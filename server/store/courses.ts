import { sql } from 'kysely';
import type { Course } from '@/contract/records';
import { foldText } from '@/golf/names';
import { prepared, recordOf, recordsOf } from '../db/prepared';
import type { Db } from '../db/tables';

const MAX_RESULTS = 50;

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

const upsertCourse = prepared((db, id: string, record: string) =>
  db
    .insertInto('courses')
    .values({ id, record })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record })),
);
const upsertNames = prepared((db, id: string, words: string, letters: string) =>
  db
    .insertInto('course_names')
    .values({ id, words, letters })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ words, letters })),
);

const unspaced = (folded: string): string => folded.replaceAll(' ', '');

export async function saveCourse(db: Db, course: Course): Promise<void> {
  const folded = [course.name, course.town].map(foldText);
  await upsertCourse(db, course.id, JSON.stringify(course));
  await upsertNames(db, course.id, ` ${folded.join(' ')}`, folded.map(unspaced).join(' '));
}

/**
 * Finds what `matchesSearch` does. Names that start with the query come first, then those where each of its
 * words starts a word, and the shorter before the longer. Folding leaves no wildcard in the query.
 */
export async function searchCourses(db: Db, query: string): Promise<Course[]> {
  const folded = foldText(query);
  let search = db.selectFrom('course_names').select('id').limit(MAX_RESULTS);
  if (folded) {
    const words = [...new Set(folded.split(' '))];
    for (const word of words) search = search.where('letters', 'like', `%${word}%`);
    const startWords = sql.join(
      words.map((word) => sql`words like ${`% ${word}%`}`),
      sql` and `,
    );
    const name = unspaced(folded);
    search = search
      .orderBy(
        sql`case when letters like ${`${name} %`} then 0 when letters like ${`${name}%`} then 1
          when ${startWords} then 2 else 3 end`,
      )
      .orderBy(sql`length(letters)`);
  }
  const found = await search.orderBy('id').execute();
  return loadCourses(
    db,
    found.map(({ id }) => id),
  );
}
