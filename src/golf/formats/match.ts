import type { Field, NetCard } from './format';
import { holeBetween } from './holes';

export interface Match {
  /** Holes up for the first side. */
  lead: number;
  holesLeft: number;
  /** By hole, for the first side: 1 won, 0 halved or −1 lost. Holes after the match was decided are left out. */
  results: Map<number, number>;
}

/** Plays two sides over these holes, until the lead exceeds the holes left unless it is `playedOut`. */
export function playMatch(
  sides: NetCard[][],
  order: readonly number[],
  field: Field,
  playedOut = false,
): Match {
  const holes = order.filter((hole) => field.holes.includes(hole));
  const results = new Map<number, number>();
  let lead = 0;
  for (const hole of holes) {
    if (!playedOut && Math.abs(lead) > holes.length - results.size) break;
    const result = holeBetween(sides, hole, field);
    if (result === null) continue;
    results.set(hole, result);
    lead += result;
  }
  return { lead, holesLeft: playedOut ? 0 : holes.length - results.size, results };
}

/** 1 where only the first side turned up, −1 where only the second did, and otherwise 0. */
export function walkover(sides: NetCard[][]): number {
  const [ours, theirs] = sides.map((side) => side.some((card) => card.hasPlayed || card.isAwaited));
  return Number(ours) - Number(theirs);
}

/** A figure of the first side's, as side `nth` sees it. */
export const seenFrom = (nth: number, figure: number): number => (nth === 0 ? figure : 0 - figure);

export function standingOf({ lead, holesLeft }: Match, nth: number): string {
  const margin = Math.abs(lead);
  const isAhead = seenFrom(nth, lead) > 0;
  if (margin === 0) return 'All Square';
  if (holesLeft > 0 && margin > holesLeft) return `${isAhead ? 'Won' : 'Lost'} ${margin}&${holesLeft}`;
  return `${margin} ${isAhead ? 'UP' : 'DN'}`;
}

/** "2 UP", "Lost 5&4" or "Won by walkover", for side `nth`. */
export function matchStatusOf(sides: NetCard[][], match: Match, nth: number): string {
  const unopposed = seenFrom(nth, walkover(sides));
  return unopposed === 0 ? standingOf(match, nth) : `${unopposed > 0 ? 'Won' : 'Lost'} by walkover`;
}
