import type { InferOutput } from 'valibot';
import { coursePar } from '@/golf/card';
import { cardProblems, teeProblems } from '@/golf/courseRules';
import { LIMITS } from '../limits';
import type { Course } from '../records';
import { Refusal } from '../refusal';
import type { courseDetailsSchema, newCourseSchema, teeSchema } from '../schemas/course';
import type { Effects, CommandContext } from './types';

type CourseDetails = InferOutput<typeof courseDetailsSchema>;

function checkedCourse(id: string, createdBy: string, details: CourseDetails): Course {
  const [problem] = [
    ...cardProblems(details),
    ...details.tees.flatMap((tee) => teeProblems(tee, coursePar(details))),
  ];
  if (problem) throw new Refusal('invalid', problem.message);
  if (new Set(details.tees.map((tee) => tee.id)).size < details.tees.length) {
    throw new Refusal('invalid', 'Each set of tees needs its own id.');
  }
  if (details.tees.length > LIMITS.teesPerCourse) {
    throw new Refusal('too_large', `A course has at most ${LIMITS.teesPerCourse} sets of tees.`);
  }
  return { ...details, id, createdBy, tees: details.tees.map((tee) => ({ ...tee, courseId: id })) };
}

export function knownCourse(course: Course | undefined): Course {
  if (course) return course;
  throw new Refusal('not_found', 'That course is not listed. Choose another, or add it.');
}

export function createCourse(
  { actor, course }: CommandContext,
  body: InferOutput<typeof newCourseSchema>,
): Effects {
  if (!course) return { course: checkedCourse(body.id, actor.id, body) };
  if (course.createdBy === actor.id) return {};
  throw new Refusal('taken', 'Another course already has that id.');
}

export function editCourse({ actor, course }: CommandContext, details: CourseDetails): Effects {
  const { id, createdBy, tees } = knownCourse(course);
  if (createdBy !== actor.id) {
    throw new Refusal('not_allowed', 'Only the person who added a course can correct it.');
  }
  // Tees are never dropped: someone else may have added them, or chosen them for a round made offline.
  const unlisted = tees.filter((tee) => !details.tees.some((listed) => listed.id === tee.id));
  return { course: checkedCourse(id, createdBy, { ...details, tees: [...details.tees, ...unlisted] }) };
}

export function addTee(context: CommandContext, tee: InferOutput<typeof teeSchema>): Effects {
  const course = knownCourse(context.course);
  if (course.tees.some(({ id }) => id === tee.id)) return {};
  return { course: checkedCourse(course.id, course.createdBy, { ...course, tees: [...course.tees, tee] }) };
}
