import type { PlayerRef, Round } from '@/contract/records';
import { type Ball, hasScore, hasScored } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { playingOrder } from '@/golf/order';
import { holeInPlay } from '@/golf/progress';
import type { Scores } from '@/golf/types';
import { missingPicks } from '@/golf/wolfPicks';
import type { ScorersCard } from './scorersCard';

/** What a hole still lacks from this phone. */
export interface Gap {
  hole: number;
  balls: Ball<PlayerRef>[];
  lacksPick: boolean;
}

export const orderOf = (round: Round, { foursome }: ScorersCard): number[] =>
  playingOrder(holesOf(round), foursome.startHole);

export function openingHole(round: Round, card: ScorersCard, scores: Scores): number {
  const gaps = gapsIn(round, card, scores);
  const lacksOnlyPicks = gaps.length > 0 && gaps.every(({ balls }) => balls.length === 0);
  if (lacksOnlyPicks) return gaps[0].hole;
  return holeInPlay(orderOf(round, card), card.expected.length > 0 ? card.expected : card.balls, scores);
}

/** Goes round from the last hole to the first, since play can start on any. */
export const holeAfter = (hole: number, step: 1 | -1, holes: readonly number[]): number =>
  holes.at((holes.indexOf(hole) + step) % holes.length)!;

/** Of eighteen holes. At the turn, players are still on the nine that they have just played, whose total they want. */
export function isOnBackNine(round: Round, { foursome }: ScorersCard, hole: number): boolean {
  const holes = holesOf(round);
  return holes.length > 9 && (hole === foursome.startHole ? hole : holeAfter(hole, -1, holes)) > 9;
}

/** In playing order. */
export function gapsIn(round: Round, card: ScorersCard, scores: Scores): Gap[] {
  const unpicked = missingPicks(round, scores, card.foursome);
  return orderOf(round, card)
    .map((hole) => ({
      hole,
      balls: card.expected.filter(({ playerKey }) => !hasScore(scores, playerKey, hole)),
      lacksPick: unpicked.includes(hole),
    }))
    .filter((gap) => gap.balls.length > 0 || gap.lacksPick);
}

/** Whether nothing is left to score after this hole. */
export function endsCard(round: Round, card: ScorersCard, gaps: Gap[], hole: number): boolean {
  const order = orderOf(round, card);
  const later = order.slice(order.indexOf(hole) + 1);
  if (later.length > 0) return !gaps.some((gap) => later.includes(gap.hole));
  // Play that did not begin on the starting hole goes round to it.
  return !gaps.some((gap) => gap.hole === order[0] && gap.balls.length === card.expected.length);
}

/** Whether play has reached the end of the card, with or without holes skipped on the way. */
export function isPlayedOut(round: Round, card: ScorersCard, gaps: Gap[]): boolean {
  const last = orderOf(round, card).at(-1)!;
  return (
    !gaps.some(({ hole, balls }) => hole === last && balls.length > 0) && endsCard(round, card, gaps, last)
  );
}

export const isBegun = ({ balls }: ScorersCard, scores: Scores): boolean =>
  balls.some(({ playerKey }) => hasScored(scores, playerKey));

export function isMidCard(round: Round, card: ScorersCard, scores: Scores): boolean {
  return round.state !== 'completed' && isBegun(card, scores) && gapsIn(round, card, scores).length > 0;
}
