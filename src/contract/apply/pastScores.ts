import { ballsIn } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { oneTo } from '@/golf/numbers';
import { hasAnyScore } from '../cells';
import { withRefs } from '../players';
import type { Round } from '../records';
import { Refusal } from '../refusal';
import type { SheetCard } from '../schemas/pastScores';
import { completed } from './result';

/** A new round as already played, so that it is never live and nobody is asked to confirm a handicap of the past. */
export function withPastScores(round: Round, cards: SheetCard[], now: number): Round {
  const holes = holesOf(round);
  const balls = new Map(
    ballsIn(round).flatMap((ball) => ball.players.map(({ playerKey }) => [playerKey, ball])),
  );
  const [strokes, pickedUp]: Record<string, number[]>[] = [{}, {}];
  for (const card of cards) {
    const ball = balls.get(card.playerKey);
    if (!ball) throw new Refusal('invalid', 'Every card must be for a player in the round.');
    if (ball.playerKey in strokes) throw new Refusal('invalid', `${ball.name} has two cards.`);
    if (card.strokes.length !== holes.length) {
      throw new Refusal(
        'invalid',
        `${ball.name}’s card needs ${holes.length} holes, with null for any not scored.`,
      );
    }
    const row = oneTo(round.card.holes).map((hole) => card.strokes[holes.indexOf(hole)] ?? 0);
    strokes[ball.playerKey] = row;
    pickedUp[ball.playerKey] = holes.filter((hole) => row[hole - 1] && card.pickedUp.includes(hole));
  }
  const scores = { strokes, pickedUp, picks: {} };
  if (!hasAnyScore(scores)) throw new Refusal('invalid', 'These cards have no scores.');
  return completed(
    withRefs(round, (ref) => ({ ...ref, confirmed: true })),
    scores,
    now,
  );
}
