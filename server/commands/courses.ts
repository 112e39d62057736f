import type { Context } from '../context';
import { loadCourse, saveCourse } from '../store/courses';
import { searchCourses } from '../store/courseSearch';
import { courseScope, writing } from '../store/scopes';

export async function listCourses({ db }: Context, words: string): Promise<string> {
  const found = await searchCourses(db, words);
  const lines = found.map(
    ({ id, name, town, createdBy }) => `${id}  ${name}, ${town}  added by ${createdBy}`,
  );
  return lines.join('\n') || 'No course matches.';
}

export function removeCourse(context: Context, id: string): Promise<string> {
  return writing(context, [courseScope(id)], async ({ db }) => {
    const course = await loadCourse(db, id);
    if (!course) throw new Error(`No course has the id ${id}. The “courses” command finds ids.`);
    await saveCourse(db, { ...course, deleted: true });
    return `Removed ${course.name}, ${course.town}. Only those who have played it still find it.`;
  });
}

/** Gives how many there were. */
export async function removeCoursesOf(context: Context, userId: string): Promise<number> {
  const courses = await context.db
    .selectFrom('courses')
    .select('id')
    .where('created_by', '=', userId)
    .execute();
  for (const { id } of courses) await removeCourse(context, id);
  return courses.length;
}
