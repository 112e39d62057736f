import type { Card } from '../types';

/** One player's part in one completed round. */
export interface PlayedRound {
  roundId: string;
  /** ISO 8601. */
  teeTime: string;
  courseId: string;
  courseName: string;
  card: Card;
  gross: number;
  net: number;
  /** False where net double bogey stood in for a hole. */
  scoredEveryHole: boolean;
  /** Null outside a group. */
  seasonPoints: number | null;
}

export const oldestFirst = <Round extends { teeTime: string }>(rounds: readonly Round[]): Round[] =>
  rounds
    .map((round) => ({ round, time: Date.parse(round.teeTime) }))
    .sort((a, b) => a.time - b.time)
    .map(({ round }) => round);
