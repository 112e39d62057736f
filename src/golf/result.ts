import type { Scores, SkinsLeft } from './types';

/** Totals and rank are null for a player with no score. */
export interface ResultRow {
  playerKey: string;
  gross: number | null;
  net: number | null;
  points: number;
  rank: number | null;
}

/** How a row came about. */
export interface RowDetail {
  playingHandicap: number;
  matchStatus?: string;
  /** How the front and back of a Nassau stand. */
  matchParts?: string;
  /** How many of the last holes it took to break this player's tie. */
  countback?: number;
  /** From hole 1; null until the hole counts. In a match: 1 won, 0 halved, −1 lost. */
  holePoints?: (number | null)[];
}

export interface GameResult {
  /** In rank order. */
  rows: ResultRow[];
  /** One for each row. */
  details: RowDetail[];
  winners: string[];
  skins?: SkinsLeft;
}

/** The one truth of a completed round. It holds the final cards, so the round is whole without its entries. */
export interface Result extends GameResult {
  scores: Scores;
  /** The holes that count, where the round was shortened. */
  holes?: number[];
  sideGames: (GameResult & { id: string })[];
}
