import { roundedQuotient, sum } from './numbers';
import { type Card, MAX_STROKES } from './types';

export const MIN_INDEX = -10;
export const MAX_INDEX = 54;
export const STANDARD_SLOPE = 113;

/** Every step from an index to a playing handicap. With no index, each result is 0. */
export interface HandicapWorking {
  index: number | null;
  /** The index for the holes played: halved, to a tenth, on a 9-hole course. */
  indexForHoles: number;
  slope: number;
  rating: number;
  par: number;
  /** index × slope / 113 + (rating − par), before rounding. */
  exactCourseHandicap: number;
  courseHandicap: number;
  allowancePct: number;
  /** course handicap × allowance, before rounding. */
  exactPlayingHandicap: number;
  playingHandicap: number;
}

export function handicapWorking(index: number | null, card: Card, allowancePct: number): HandicapWorking {
  const { slope, rating } = card;
  const par = sum(card.par);
  const indexTenths = roundedQuotient(Math.round((index ?? 0) * 10), card.holes === 9 ? 2 : 1);
  // In whole 11,300ths, so that an exact half is seen as one.
  const scale = 100 * STANDARD_SLOPE;
  const scaled =
    index === null ? 0 : indexTenths * 10 * slope + (Math.round(rating * 100) - par * 100) * STANDARD_SLOPE;
  const courseHandicap = roundedQuotient(scaled, scale);
  return {
    index,
    indexForHoles: indexTenths / 10,
    slope,
    rating,
    par,
    exactCourseHandicap: scaled / scale,
    courseHandicap,
    allowancePct,
    exactPlayingHandicap: (courseHandicap * allowancePct) / 100 || 0,
    playingHandicap: roundedQuotient(courseHandicap * allowancePct, 100),
  };
}

export const playingHandicap = (index: number | null, card: Card, allowancePct: number): number =>
  handicapWorking(index, card, allowancePct).playingHandicap;

/** Negative where a plus player gives a stroke back, which starts at the highest stroke index. */
export const strokesReceived = (handicap: number, strokeIndex: number, holes: number): number =>
  Math.floor((handicap + holes - strokeIndex) / holes);

/** The gross score that stands for a hole picked up or never played. */
export function netDoubleBogey(handicap: number, card: Card, hole: number): number {
  const strokes = card.par[hole - 1] + 2 + strokesReceived(handicap, card.strokeIndex[hole - 1], card.holes);
  return Math.min(MAX_STROKES, Math.max(1, strokes));
}
