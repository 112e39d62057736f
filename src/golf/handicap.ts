import { roundedQuotient, sum } from './numbers';
import { type Card, type Golfer, MAX_STROKES, type Rating } from './types';

export const MIN_INDEX = -10;
export const MAX_INDEX = 54;
export const MIN_COURSE_HANDICAP = -20;
export const MAX_COURSE_HANDICAP = 80;
export const STANDARD_SLOPE = 113;

/** Every step from an index to a playing handicap. With no index, each result is 0. */
export interface HandicapWorking {
  index: number | null;
  /** The index for the holes played: halved, to a tenth, over nine holes. */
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

/** The playing handicap of one course handicap, or of a team's by its percentages, lowest first. It is rounded once. */
export function withAllowance(
  courseHandicaps: number[],
  allowancePct: number,
  weights: readonly number[] = [100],
): number {
  const lowestFirst = [...courseHandicaps].sort((a, b) => a - b);
  const weighted = sum(lowestFirst.map((handicap, nth) => Math.round(handicap * 100) * weights[nth]));
  return roundedQuotient(weighted * allowancePct, 100 ** 3);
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
    playingHandicap: withAllowance([courseHandicap], allowancePct),
  };
}

/** What a player's strokes come from. */
export type Handicap = Pick<Golfer, 'indexUsed' | 'courseHandicap'>;

export const hasHandicap = ({ indexUsed, courseHandicap }: Handicap): boolean =>
  (courseHandicap ?? indexUsed) !== null;

export const courseHandicapOf = ({ indexUsed, courseHandicap }: Handicap, card: Card): number =>
  courseHandicap ?? handicapWorking(indexUsed, card, 100).courseHandicap;

export const playingHandicap = (player: Handicap, card: Card, allowancePct: number): number =>
  withAllowance([courseHandicapOf(player, card)], allowancePct);

export const differential = (gross: number, { rating, slope }: Rating): number =>
  (STANDARD_SLOPE / slope) * (gross - rating);

/** A mean of differentials, to a tenth and kept in range. */
export function indexFrom(exact: number): number {
  // Whole billionths shed the error of decimal fractions, so that an exact half rounds up.
  const tenths = roundedQuotient(Math.round(exact * 1e9), 1e8);
  return Math.max(MIN_INDEX, Math.min(MAX_INDEX, tenths / 10));
}

/** Negative where a plus player gives a stroke back, which starts at the highest stroke index. */
export const strokesReceived = (handicap: number, strokeIndex: number, holes: number): number =>
  Math.floor((handicap + holes - strokeIndex) / holes);

/** The card of a back nine starts at hole 10. */
const placeOn = (card: Card, hole: number): number => (hole > card.holes ? hole - card.holes : hole) - 1;

export const parOn = (card: Card, hole: number): number => card.par[placeOn(card, hole)];

/** `card` is that of the holes played. */
export const strokesOn = (handicap: number, card: Card, hole: number): number =>
  strokesReceived(handicap, card.strokeIndex[placeOn(card, hole)], card.holes);

/** The gross score that stands for a hole picked up or never played. */
export function netDoubleBogey(handicap: number, card: Card, hole: number): number {
  return Math.min(MAX_STROKES, Math.max(1, parOn(card, hole) + 2 + strokesOn(handicap, card, hole)));
}
