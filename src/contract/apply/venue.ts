import type { TeeCard } from '@/golf/contest';
import { playersOf, withRefs } from '../players';
import type { Round } from '../records';
import { Refusal } from '../refusal';
import type { RoundSettings } from '../schemas/round';
import { playableTees, teeCardOf, teeCardsIn } from '../teeCards';
import { knownCourse } from './courses';
import type { CommandContext } from './types';

/** A course's name and tees, as a round is to have them. */
export interface Venue {
  courseName: string;
  teeCard(teeId: string): TeeCard;
}

/** A round keeps the copies that it has unless told to `refresh` them, so editing a course changes no handicap. */
export function venueOf(
  { round, course }: CommandContext,
  { courseId }: RoundSettings,
  refresh?: boolean,
): Venue {
  const kept = round?.courseId === courseId ? round : undefined;
  // The course at hand is the one that an edit names, and someone else may have moved the round since.
  const listed = course?.id === courseId ? course : undefined;
  const courseName = (refresh && listed?.name) || kept?.courseName || knownCourse(listed).name;
  const copies = kept ? teeCardsIn(kept) : {};
  return {
    courseName,
    teeCard(teeId) {
      const tee = listed && playableTees(listed).find(({ id }) => id === teeId);
      if (listed && tee && (refresh || !copies[teeId])) return teeCardOf(listed, tee);
      if (copies[teeId]) return copies[teeId];
      throw new Refusal('invalid', `${courseName} has no such tees. Choose them again.`);
    },
  };
}

/** Copies the tees of players who have their own. Those on a course that the round has left go with it. */
export function withPlayersTees(drawn: Round, venue: Venue, before?: Round): Round {
  const left = before && before.courseId !== drawn.courseId ? teeCardsIn(before) : {};
  const round = withRefs(drawn, (ref) =>
    ref.teeId && ref.teeId in left ? { ...ref, teeId: undefined } : ref,
  );
  const ids = new Set(playersOf(round).flatMap(({ teeId }) => (teeId && teeId !== round.teeId ? teeId : [])));
  const otherTees = Object.fromEntries([...ids].map((id) => [id, venue.teeCard(id)]));
  if (Object.values(otherTees).some(({ card }) => card.holes !== round.card.holes)) {
    throw new Refusal(
      'invalid',
      `${venue.courseName} no longer has ${round.card.holes} holes. Take its new card first.`,
    );
  }
  return { ...round, otherTees };
}
