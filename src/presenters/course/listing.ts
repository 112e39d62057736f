import type { Course, Round, Tee } from '@/contract/records';
import { playableTees } from '@/contract/teeCards';
import { coursePar } from '@/golf/card';
import { inNameOrder, matchesSearch } from '@/golf/names';
import { oldestFirst } from '@/golf/inTime';
import type { Card } from '@/golf/types';
import { dotted } from '@/golf/words';

/** The tees of the latest round on each course, by course id, with the latest course first. */
export function lastTees(rounds: readonly Round[]): Map<string, string> {
  const latestFirst = oldestFirst(rounds).reverse();
  const tees = new Map<string, string>();
  for (const { courseId, teeId } of latestFirst) if (!tees.has(courseId)) tees.set(courseId, teeId);
  return tees;
}

/** By id, what each course was called when first played. It is still found by that if its author renames it. */
export function firstCourseNames(rounds: readonly Round[]): Map<string, string> {
  return new Map(
    oldestFirst(rounds)
      .reverse()
      .map(({ courseId, courseName }) => [courseId, courseName]),
  );
}

export function usualTee(course: Course, played: ReadonlyMap<string, string>): Tee {
  return playableTees(course).find(({ id }) => id === played.get(course.id)) ?? course.tees[0];
}

/** Deleted tees are still offered to those who use them. */
export function teesOnOffer(course: Course, ...idsInUse: (string | undefined)[]): Tee[] {
  return playableTees(course).filter((tee) => course.tees.includes(tee) || idsInUse.includes(tee.id));
}

export interface CourseListing {
  recent: Course[];
  /** The server's come last, so that a late reply moves no row from under a thumb. */
  others: Course[];
}

export function listCourses(
  query: string,
  cached: Record<string, Course>,
  fromServer: readonly Course[],
  played: ReadonlyMap<string, string>,
  firstNames: ReadonlyMap<string, string> = new Map(),
): CourseListing {
  const matches = ({ id, name, town }: Course): boolean =>
    matchesSearch(query, name, town, firstNames.get(id) ?? '');
  const unplayed = inNameOrder(Object.values(cached).filter(({ id }) => !played.has(id)));
  return {
    recent: [...played.keys()].flatMap((id) => cached[id] ?? []).filter(matches),
    others: [...unplayed, ...fromServer.filter(({ id }) => !cached[id])].filter(
      (course) => !course.deleted && matches(course),
    ),
  };
}

export const courseSummary = (course: Course): string =>
  `${course.town} · ${course.holes} holes · Par ${coursePar(course)}`;

/** "Par 72 · 71.2 / 128". */
export const cardFigures = (card: Card): string =>
  `Par ${coursePar(card)} · ${teeFigures(card.unrated ? {} : card)}`;

/** "71.2 / 128". */
export const teeFigures = ({ rating, slope }: Pick<Tee, 'rating' | 'slope'>): string =>
  rating === undefined ? 'unrated' : `${rating.toFixed(1)} / ${slope}`;

/** "Rating 70.6 · Slope 128", then any nines' ratings and the tees' own par. */
export function teeSummary(tee: Tee): string {
  const { rating, slope, front, back, par, strokeIndex } = tee;
  return dotted([
    rating === undefined ? 'Unrated' : `Rating ${rating.toFixed(1)} · Slope ${slope}`,
    front && `Front 9: ${teeFigures(front)}`,
    back && `Back 9: ${teeFigures(back)}`,
    par && `Par ${coursePar({ par })}`,
    strokeIndex && 'Own stroke indexes',
  ]);
}
