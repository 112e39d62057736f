import type { Card } from '../types';

/** One player's part in one completed round. */
export interface PlayedRound {
  roundId: string;
  /** ISO 8601, in UTC. */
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
