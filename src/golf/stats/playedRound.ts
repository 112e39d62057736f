import type { Card } from '../types';

/** One player's part in one completed round. */
export interface PlayedRound {
  roundId: string;
  /** ISO 8601. */
  teeTime: string;
  courseId: string;
  courseName: string;
  /** Of the holes played, from the player's own tees. */
  card: Card;
  gross: number;
  net: number;
  /** The player holed their own ball on every hole. */
  scoredEveryHole: boolean;
}

export const oldestFirst = <Round extends { teeTime: string }>(rounds: readonly Round[]): Round[] =>
  rounds
    .map((round) => ({ round, time: Date.parse(round.teeTime) }))
    .sort((a, b) => a.time - b.time)
    .map(({ round }) => round);
