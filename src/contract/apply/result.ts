import { isFullyScored } from '@/golf/card';
import { buildLeaderboard } from '@/golf/leaderboard';
import type { Scores } from '@/golf/types';
import { hasScored } from '../cells';
import { playersOf } from '../players';
import type { Round } from '../records';

export function completed(round: Round, scores: Scores, now: number): Round {
  const ended: Round = {
    ...round,
    state: 'completed',
    endedAt: round.endedAt ?? new Date(now).toISOString(),
  };
  const { rows, winners } = buildLeaderboard(ended, scores);
  const scorers = playersOf(round).filter(({ playerKey }) => hasScored(scores, playerKey));
  const strokes = Object.fromEntries(scorers.map(({ playerKey }) => [playerKey, scores.strokes[playerKey]]));
  return {
    ...ended,
    result: {
      rows: rows.map(({ playerKey, gross, net, points, rank }) => ({ playerKey, gross, net, points, rank })),
      winners,
      scores: { strokes, picks: scores.picks },
    },
  };
}

/** Completes a live round once everything is in, and keeps a completed round's result up to date. */
export function settled(round: Round, scores: Scores, now: number): Round {
  const over = round.state === 'completed' || (round.state === 'live' && isFullyScored(round, scores));
  return over ? completed(round, scores, now) : round;
}
