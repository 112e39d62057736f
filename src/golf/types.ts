import type { FormatId } from './formats';

export type { FormatId };

export const FOURSOME_SIZE = 4;
export const MAX_STROKES = 15;

/** A course as played from one set of tees. Arrays run from hole 1. */
export interface Card {
  holes: 9 | 18;
  par: number[];
  strokeIndex: number[];
  rating: number;
  slope: number;
}

export interface HouseRules {
  holeWinPts: number;
  birdiePts: number;
}

export interface Golfer {
  playerKey: string;
  name: string;
  /** A plus index is negative. */
  indexUsed: number | null;
}

export interface Lineup {
  id: string;
  startHole: number;
  /** In tee order. */
  playerRefs: Golfer[];
}

export type RoundState = 'upcoming' | 'live' | 'completed';

/** All that the rules need to know of a round. */
export interface Contest {
  state: RoundState;
  format: FormatId;
  card: Card;
  allowancePct: number;
  houseRules: HouseRules | null;
  foursomes: Lineup[];
}

export interface Scores {
  /** By player key, then from hole 1. An unscored hole is 0, and a player with no score may be absent. */
  strokes: Record<string, number[]>;
  /** By foursome id, then hole number: the Wolf's partner, or null for a lone Wolf. */
  picks: Record<string, Record<number, string | null>>;
}
