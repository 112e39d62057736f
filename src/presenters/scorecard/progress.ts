import { valueIn } from '@/contract/cells';
import type { PlayerRef, Round } from '@/contract/records';
import { hasScored } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { playingOrder } from '@/golf/order';
import { holeInPlay } from '@/golf/progress';
import type { Scores } from '@/golf/types';
import { missingPicks } from '@/golf/wolfPicks';
import type { Seat } from './seat';

/** What a hole still lacks from this phone. */
export interface Gap {
  hole: number;
  players: PlayerRef[];
  lacksPick: boolean;
}

export function openingHole(round: Round, seat: Seat, scores: Scores): number {
  const gaps = gapsIn(round, seat, scores);
  const lacksOnlyPicks = gaps.length > 0 && gaps.every(({ players }) => players.length === 0);
  if (lacksOnlyPicks) return gaps[0].hole;
  return holeInPlay(playingOrder(holesOf(round), seat.startHole), seat.players, scores);
}

/** Goes round from the last hole to the first, since play can start on any. */
export const holeAfter = (hole: number, step: 1 | -1, holes: number): number =>
  ((hole - 1 + step + holes) % holes) + 1;

/** At the turn, players are still on the nine that they have just played, whose total they want. */
export const isOnBackNine = ({ card }: Round, { startHole }: Seat, hole: number): boolean =>
  (hole === startHole ? hole : holeAfter(hole, -1, card.holes)) > 9;

/** In playing order. */
export function gapsIn(round: Round, { foursome, players, startHole }: Seat, scores: Scores): Gap[] {
  const unpicked = missingPicks(round, scores, foursome);
  return playingOrder(holesOf(round), startHole)
    .map((hole) => ({
      hole,
      players: players.filter(({ playerKey }) => !valueIn(scores, { playerKey, hole })),
      lacksPick: unpicked.includes(hole),
    }))
    .filter((gap) => gap.players.length > 0 || gap.lacksPick);
}

/** Whether nothing is left to score after this hole. */
export function endsCard(round: Round, seat: Seat, gaps: Gap[], hole: number): boolean {
  const order = playingOrder(holesOf(round), seat.startHole);
  const later = order.slice(order.indexOf(hole) + 1);
  if (later.length > 0) return !gaps.some((gap) => later.includes(gap.hole));
  // A start on the 2nd, or one whose scores are only kept on the phone, goes round to the first hole.
  return !gaps.some((gap) => gap.hole === order[0] && gap.players.length === seat.players.length);
}

export const isBegun = ({ players }: Seat, scores: Scores): boolean =>
  players.some(({ playerKey }) => hasScored(scores, playerKey));

export function isMidCard(round: Round, seat: Seat, scores: Scores): boolean {
  return round.state !== 'completed' && isBegun(seat, scores) && gapsIn(round, seat, scores).length > 0;
}
