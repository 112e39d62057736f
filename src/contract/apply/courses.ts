import type { InferOutput } from 'valibot';
import { coursePar } from '@/golf/card';
import { cardProblems, teeProblems } from '@/golf/courseRules';
import { cardForNine } from '@/golf/nines';
import { NINES } from '@/golf/types';
import { LIMITS } from '../limits';
import type { Course, Profile, Tee } from '../records';
import { Refusal } from '../refusal';
import { courseDetailsSchema, newCourseSchema, teeChoiceSchema, teeSchema } from '../schemas/course';
import { nothingSchema } from '../schemas/round';
import { playableTees, teeCardOf, teesAuthor } from '../teeCards';
import { command } from './command';
import type { CommandContext, Effects } from './types';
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

function checkTeeCounts(course: Course, authorId: string): void {
  const tees = playableTees(course);
  const most = authorId === course.createdBy ? LIMITS.teesPerCourse : LIMITS.teesOnOthersCourse;
  if (tees.filter((tee) => teesAuthor(course, tee) === authorId).length > most) {
    throw new Refusal('too_large', `You can add at most ${most} sets of tees to this course.`);
  }
  if (tees.length > LIMITS.teesFromEveryone) {
    throw new Refusal('too_large', `A course has at most ${LIMITS.teesFromEveryone} sets of tees.`);
  }
}

function checked(actor: Profile, changed: Omit<Course, 'tees'> & { tees: Omit<Tee, 'courseId'>[] }): Effects {
  const course = { ...changed, tees: changed.tees.map((tee) => ({ ...tee, courseId: changed.id })) };
  checkTeeCounts(course, actor.id);
  const problem =
    cardProblems(course)[0]?.message ?? course.tees.map((tee) => problemWithTee(course, tee)).find(Boolean);
  if (problem) throw new Refusal('invalid', problem);
  if (new Set(course.tees.map((tee) => tee.id)).size < course.tees.length) {
    throw new Refusal('invalid', 'Each set of tees needs its own id.');
  }
  return { course };
}

const teesWithId = (course: Course, id: string): Tee | undefined =>
  playableTees(course).find((tee) => tee.id === id);

function ownTees({ course, actor }: CourseContext, id: string): Tee {
  const tee = teesWithId(course, id);
  if (!tee) throw new Refusal('not_found', `${course.name} has no such tees.`);
  if (teesAuthor(course, tee) === actor.id) return tee;
  throw new Refusal('not_allowed', 'Only the person who added these tees can correct or delete them.');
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
  throw new Refusal('not_allowed', 'Only the person who added a course can correct or delete it.');
}

export const createCourse = command({
  label: 'Add the course',
  target: 'course',
  path: '/courses',
  schema: newCourseSchema,
  who: anyone,
  apply({ actor, course }, body) {
    if (!course) return checked(actor, { ...body, createdBy: actor.id });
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
  unless: ({ course }) => !!course.deleted && 'This course has been deleted.',
  apply({ actor, course }, details) {
    // Other people's tees, and any that are left out, stay as they are.
    const known = course.tees.map(
      (tee) => (!tee.addedBy && details.tees.find(({ id }) => id === tee.id)) || tee,
    );
    const added = details.tees.filter(({ id }) => !teesWithId(course, id));
    // Their figures would not fit another number of holes.
    const deletedTees = details.holes === course.holes ? course.deletedTees : undefined;
    return checked(actor, { ...course, ...details, tees: [...known, ...added], deletedTees });
  },
});

export const deleteCourse = command({
  label: 'Delete the course',
  target: 'course',
  path: '/courses/:id/delete',
  schema: nothingSchema,
  who: courseAuthor,
  apply: ({ course }): Effects => ({ course: { ...course, deleted: true } }),
});

export const addTee = command({
  label: 'Add tees',
  target: 'course',
  path: '/courses/:id/tees',
  schema: teeSchema,
  who: courseViewer,
  apply({ actor, course }, tee) {
    if (teesWithId(course, tee.id)) return {};
    const added = actor.id === course.createdBy ? tee : { ...tee, addedBy: actor.id };
    return checked(actor, { ...course, tees: [...course.tees, added] });
  },
});

export const editTee = command({
  label: 'Correct tees',
  target: 'course',
  path: '/courses/:id/tees/edit',
  schema: teeSchema,
  who: courseViewer,
  apply(context, corrected) {
    const { actor, course } = context;
    const before = ownTees(context, corrected.id);
    if (!course.tees.includes(before)) throw new Refusal('wrong_state', 'These tees have been deleted.');
    const tees = course.tees.map((tee) => (tee === before ? { ...corrected, addedBy: tee.addedBy } : tee));
    return checked(actor, { ...course, tees });
  },
});

export const deleteTee = command({
  label: 'Delete tees',
  target: 'course',
  path: '/courses/:id/tees/delete',
  schema: teeChoiceSchema,
  who: courseViewer,
  apply(context, { id }) {
    const { course } = context;
    const deleted = ownTees(context, id);
    if (!course.tees.includes(deleted)) return {};
    const tees = course.tees.filter((tee) => tee !== deleted);
    if (tees.length === 0) throw new Refusal('wrong_state', 'A course needs at least one set of tees.');
    return { course: { ...course, tees, deletedTees: [...(course.deletedTees ?? []), deleted] } };
  },
});
