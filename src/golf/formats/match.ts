import { emptyRow } from '../card';
import type { Field, NetCard } from './format';
import { hasTurnedUp, holeBetween } from './holes';

export interface Match {
  /** Holes up for the first side. */
  lead: number;
  holesLeft: number;
  /** Those that have counted, in playing order. Holes after the match was decided are left out. */
  holes: number[];
}

/** From hole 1, for the first side: 1 won, 0 halved, −1 lost, and null until the hole counts. */
export function holeResults([first, second]: NetCard[][], field: Field): (number | null)[] {
  const results: (number | null)[] = emptyRow(first[0].marks.length);
  for (const hole of field.holes) results[hole - 1] = holeBetween(first, second, hole, field);
  return results;
}

/** Plays a match over these holes, until the lead exceeds the holes left unless it is `playedOut`. */
export function playMatch(results: (number | null)[], toPlay: readonly number[], playedOut = false): Match {
  const holes: number[] = [];
  let lead = 0;
  for (const hole of toPlay) {
    if (!playedOut && Math.abs(lead) > toPlay.length - holes.length) break;
    const result = results[hole - 1];
    if (result === null) continue;
    holes.push(hole);
    lead += result;
  }
  return { lead, holesLeft: playedOut ? 0 : toPlay.length - holes.length, holes };
}

/** 1 where only the first side turned up, −1 where only the second did, and otherwise 0. */
export function walkover(sides: NetCard[][]): number {
  return Number(sides[0].some(hasTurnedUp)) - Number(sides[1].some(hasTurnedUp));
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
