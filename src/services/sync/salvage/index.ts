import type { Command } from '@/contract/commands';
import type { Course, Round } from '@/contract/records';
import { salvageGroup } from './groups';
import { type Loss, putBack } from './loss';
import { deleteAgain, salvageRound } from './rounds';

const cardOf = ({ par, strokeIndex, tees }: Course): string => JSON.stringify([par, strokeIndex, tees]);

function salvageCourse(course: Course, kept: Course | undefined, me: string): Command[] {
  if (!kept) return course.createdBy === me ? [putBack('createCourse', course)] : [];
  const lostTees = course.tees.filter((tee) => !kept.tees.some((each) => each.id === tee.id));
  const corrected = kept.createdBy === me && cardOf(kept) !== cardOf(course);
  return [
    ...lostTees.map((tee) => putBack('addTee', course, tee)),
    ...(corrected ? [putBack('editCourse', course)] : []),
  ];
}

function salvageOwn({ old: { profile, courses }, fresh }: Loss): Command[] {
  const fields = (['displayName', 'handicapIndex'] as const).filter(
    (field) => profile[field] !== fresh.profile[field],
  );
  return [
    ...fields.map((field) => putBack('editProfile', profile, { [field]: profile[field] })),
    ...Object.values(courses).flatMap((course) =>
      salvageCourse(course, fresh.courses[course.id], profile.id),
    ),
  ];
}

/** The changes that give a restored server what this phone holds and it lacks. */
export function salvage(loss: Loss): Command[] {
  const { old, fresh, lostIds, deletedIds } = loss;
  const isAffected = ({ groupId, ownerId }: Round): boolean => lostIds.includes(groupId ?? ownerId);
  const isDeleted = ({ id }: Round): boolean => deletedIds.has(id);
  const groups = Object.values(old.groups).filter(({ id }) => lostIds.includes(id));
  const rounds = Object.values(old.rounds).filter((round) => isAffected(round) && !isDeleted(round));
  const revived = Object.values(fresh.rounds).filter((round) => isAffected(round) && isDeleted(round));
  return [
    ...(lostIds.includes(old.profile.id) ? salvageOwn(loss) : []),
    ...groups.flatMap((group) => salvageGroup(loss, group)),
    ...rounds.flatMap((round) => salvageRound(loss, round)),
    ...revived.flatMap((round) => deleteAgain(loss, round)),
  ];
}
