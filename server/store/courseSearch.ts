import { type Expression, sql, type SqlBool } from 'kysely';
import type { Course } from '@/contract/records';
import { foldText } from '@/golf/names';
import { type Db, isPostgres } from '../db/tables';
import { loadCourses, unspaced } from './courses';

const MAX_RESULTS = 50;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** In half the time that LIKE takes. */
function holdsAll(db: Db, column: string, parts: string[]): Expression<SqlBool> {
  const find = isPostgres(db) ? sql`strpos` : sql`instr`;
  const tests = [...new Set(parts)].map((part) => sql`${find}(${sql.ref(column)}, ${part}) > 0`);
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** By the name that each has now or had then, and even if it has been deleted. */
async function playedMatches(db: Db, folded: string, userId: string): Promise<string[]> {
  const columns = ['played_courses.letters', 'course_names.letters'];
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('played_courses', 'played_courses.scope_id', 'memberships.scope_id')
    .leftJoin('course_names', 'course_names.id', 'course_id')
    .select('course_id as id')
    .where('user_id', '=', userId)
    .where('active', '=', 1)
    .where(({ or }) => or(columns.map((column) => holdsAll(db, column, folded.split(' ')))))
    .orderBy('played_courses.letters')
    .execute();
  return idsOf(rows);
}

/**
 * The name itself comes first, then names that start with the query, then those where each of its words starts a
 * word, and in each rank the shorter before the longer. A rank is read in the order of an index until it has enough,
 * since sorting every course that holds "golf" is slow.
 */
async function listedMatches(db: Db, folded: string): Promise<string[]> {
  const [words, name] = [folded.split(' '), unspaced(folded)];
  let names = db
    .selectFrom('course_names')
    .select('id')
    .orderBy(sql`length(letters)`)
    .orderBy('id')
    .limit(MAX_RESULTS);
  const anywhere = idsOf(await names.where(holdsAll(db, 'letters', words)).execute());
  if (!name || anywhere.length < 2) return anywhere;
  if (anywhere.length < MAX_RESULTS) names = names.where('id', 'in', anywhere);

  const sameInitial = names.where(sql`substr(letters, 1, 1)`, '=', [...name][0]);
  const wordStarts = words.map((word) => ` ${word}`);
  // Folding leaves no wildcard in the name.
  const ranks = [
    sameInitial.where('letters', 'like', `${name} %`),
    sameInitial.where('letters', 'like', `${name}%`),
    names.where(holdsAll(db, 'words', wordStarts)),
  ];
  const found = new Set<string>();
  for (const rank of ranks) {
    if (found.size < MAX_RESULTS) for (const { id } of await rank.execute()) found.add(id);
  }
  return [...found, ...anywhere];
}

/** Finds what `matchesSearch` does. What the user or their groups have played comes first, so copies cannot bury it. */
export async function searchCourses(db: Db, query: string, userId = ''): Promise<Course[]> {
  const folded = foldText(query);
  const ids = new Set([...(await playedMatches(db, folded, userId)), ...(await listedMatches(db, folded))]);
  return loadCourses(db, [...ids].slice(0, MAX_RESULTS));
}
