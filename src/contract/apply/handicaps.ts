import type { Handicap } from '@/golf/handicap';
import type { PlayerRef } from '../records';

/** Whether the figures given are the player's as listed. One that is left out says nothing. */
export function isListedAs(ref: PlayerRef, figures: Partial<Handicap>): boolean {
  const listed = ref.courseHandicap ?? null;
  const { indexUsed = ref.indexUsed, courseHandicap = listed } = figures;
  return indexUsed === ref.indexUsed && courseHandicap === listed;
}

/** Strokes and the group's own index each take its place. */
export const playsOffListedIndex = ({ courseHandicap, groupIndex }: PlayerRef): boolean =>
  (courseHandicap ?? groupIndex) === undefined;

export function confirmedByAdmin(listed: PlayerRef, figures: Partial<Handicap>): PlayerRef {
  const { awaitsAdmin, offeredIndex, courseHandicap: strokes = null, ...ref } = listed;
  const { indexUsed = ref.indexUsed, courseHandicap = strokes } = figures;
  return { ...ref, indexUsed, ...(courseHandicap !== null && { courseHandicap }), confirmed: true };
}
