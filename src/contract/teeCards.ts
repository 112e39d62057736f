import type { TeeCard } from '@/golf/contest';
import { unratedFor } from '@/golf/nines';
import { isSame } from './isSame';
import type { Course, Round, Tee } from './records';

export const playableTees = ({ tees, deletedTees = [] }: Course): Tee[] => [...tees, ...deletedTees];

export const teesAuthor = (course: Course, tee: Tee): string => tee.addedBy ?? course.createdBy;

/** The whole course as played from one set of its tees. */
export function teeCardOf(
  course: Pick<Course, 'holes' | 'par' | 'strokeIndex'>,
  tee: Omit<Tee, 'courseId'>,
): TeeCard {
  const { name, par = course.par, strokeIndex = course.strokeIndex, rating, slope, front, back } = tee;
  return {
    teeName: name,
    card: {
      holes: course.holes,
      par,
      strokeIndex,
      ...(rating === undefined || slope === undefined ? unratedFor(par) : { rating, slope }),
      ...(front && { front }),
      ...(back && { back }),
    },
  };
}

/** By id: the copies that a round keeps of the tees that it is played from. */
export function teeCardsIn({ teeId, teeName, card, otherTees }: Round): Record<string, TeeCard> {
  return { ...otherTees, [teeId]: { teeName, card } };
}

/** Whether the course has been corrected since the round took its copy. */
export function hasNewerCard(round: Round, course: Course): boolean {
  const copies = teeCardsIn(round);
  return course.tees.some(
    (tee) => tee.id in copies && !isSame(copies[tee.id].card, teeCardOf(course, tee).card),
  );
}
