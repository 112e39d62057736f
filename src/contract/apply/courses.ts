import type { InferOutput } from 'valibot';
import { coursePar } from '@/golf/card';
import { cardProblems, teeProblems } from '@/golf/courseRules';
import { cardForNine } from '@/golf/nines';
import { NINES } from '@/golf/types';
import { LIMITS } from '../limits';
import type { Course } from '../records';
import { Refusal } from '../refusal';
import { courseDetailsSchema, newCourseSchema, teeSchema } from '../schemas/course';
import { teeCardOf } from '../teeCards';
import { command } from './command';
import type { CommandContext } from './types';
import { anyone } from './who';

type CourseDetails = InferOutput<typeof courseDetailsSchema>;

interface CourseContext extends CommandContext {
  course: Course;
}

function problemWithTee(details: CourseDetails, tee: CourseDetails['tees'][number]): string | undefined {
  if ((tee.rating === undefined) !== (tee.slope === undefined)) {
    return `Give the ${tee.name} tees both a rating and a slope, or neither.`;
  }
  const { card } = teeCardOf(details, tee);
  const nines = NINES.filter((nine) => tee[nine]);
  if (card.holes === 9 && nines.length > 0) return 'A 9-hole course has no front and back to rate.';
  const rated = [card, ...nines.map((nine) => cardForNine(card, nine))];
  return [...cardProblems(card), ...rated.flatMap((each) => teeProblems(each, coursePar(each)))][0]?.message;
}

function checkedCourse(id: string, createdBy: string, details: CourseDetails): Course {
  const problem =
    cardProblems(details)[0]?.message ??
    details.tees.map((tee) => problemWithTee(details, tee)).find(Boolean);
  if (problem) throw new Refusal('invalid', problem);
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

const courseViewer = (context: CommandContext): CourseContext => ({
  ...context,
  course: knownCourse(context.course),
});

function courseAuthor(found: CommandContext): CourseContext {
  const context = courseViewer(found);
  if (context.course.createdBy === context.actor.id) return context;
  throw new Refusal('not_allowed', 'Only the person who added a course can correct it.');
}

export const createCourse = command({
  label: 'Add the course',
  target: 'course',
  path: '/courses',
  schema: newCourseSchema,
  who: anyone,
  apply({ actor, course }, body) {
    if (!course) return { course: checkedCourse(body.id, actor.id, body) };
    if (course.createdBy === actor.id) return {};
    throw new Refusal('taken', 'Another course already has that id.');
  },
});

export const editCourse = command({
  label: 'Correct the course',
  target: 'course',
  path: '/courses/:id',
  schema: courseDetailsSchema,
  who: courseAuthor,
  apply({ course: { id, createdBy, tees } }, details) {
    // Tees are never dropped: someone else may have added them, or chosen them for a round made offline.
    const unlisted = tees.filter((tee) => !details.tees.some((listed) => listed.id === tee.id));
    return { course: checkedCourse(id, createdBy, { ...details, tees: [...details.tees, ...unlisted] }) };
  },
});

export const addTee = command({
  label: 'Add tees',
  target: 'course',
  path: '/courses/:id/tees',
  schema: teeSchema,
  who: courseViewer,
  apply({ course }, tee) {
    if (course.tees.some(({ id }) => id === tee.id)) return {};
    return { course: checkedCourse(course.id, course.createdBy, { ...course, tees: [...course.tees, tee] }) };
  },
});
