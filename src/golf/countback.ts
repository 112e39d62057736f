import type { BallCard } from './ballCards';
import type { Earnings } from './formats/format';
import { parOn } from './handicap';
import { sum } from './numbers';

const STRETCHES = [9, 6, 3, 1];

/** How many of the last holes are compared at each step. */
export const countbackStretches = (holes: readonly number[]): number[] =>
  STRETCHES.filter((count) => count < holes.length);

/** A card's figure for each stretch. The lowest wins. */
export function countbackFigures(
  { entrant, holeStrokes }: BallCard,
  earned: Earnings | undefined,
  holes: readonly number[],
): number[] {
  const { card, playingHandicap } = entrant;
  return countbackStretches(holes).map((count) => {
    const last = holes.slice(-count);
    if (earned) return -sum(last.map((hole) => earned.holePoints[hole - 1] ?? 0));
    const toPar = sum(last.map((hole) => (holeStrokes[hole - 1] ?? 0) - parOn(card, hole)));
    // Times the card's length, so that the handicap's fraction is a whole number.
    return toPar * card.holes - playingHandicap * count;
  });
}
