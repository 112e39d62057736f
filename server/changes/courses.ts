import { LIMITS } from '@/contract/limits';
import type { Course } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { Db } from '../db/tables';
import { userScope } from '../store/scopes';

async function checkRoomFor(db: Db, { createdBy }: Course): Promise<void> {
  const added = db.selectFrom('courses').select('created_by').where('created_by', '=', createdBy);
  if (
    await added
      .limit(1)
      .offset(LIMITS.coursesPerUser - 1)
      .executeTakeFirst()
  ) {
    throw new Refusal('too_large', `One account can add at most ${LIMITS.coursesPerUser} courses.`);
  }
}

async function checkUnplayed(db: Db, { id, createdBy, holes }: Course): Promise<void> {
  const players = db.selectFrom('played_courses').select('scope_id').where('course_id', '=', id);
  if (await players.where('scope_id', '!=', userScope(createdBy)).limit(1).executeTakeFirst()) {
    throw new Refusal(
      'wrong_state',
      `Others play this course as ${holes} holes, so that cannot change. Add the other layout as a new course.`,
    );
  }
}

/** The rules for a course that need more than a phone knows. */
export async function checkCourseChange(db: Db, before: Course | undefined, after: Course): Promise<void> {
  if (!before) await checkRoomFor(db, after);
  else if (after.holes !== before.holes) await checkUnplayed(db, before);
}
