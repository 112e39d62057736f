import { differential, indexFrom } from '../handicap';
import { oldestFirst } from '../inTime';
import { mean } from '../numbers';
import type { PlayedRound } from './playedRound';

export const ROUNDS_FOR_INDEX = 3;
const ROUNDS_KEPT = 20;

/** From this many rounds: how many of the best differentials are used, and what is added to their mean. */
const SCALE = [
  { from: 20, best: 8, adjustment: 0 },
  { from: 19, best: 7, adjustment: 0 },
  { from: 17, best: 6, adjustment: 0 },
  { from: 15, best: 5, adjustment: 0 },
  { from: 12, best: 4, adjustment: 0 },
  { from: 9, best: 3, adjustment: 0 },
  { from: 7, best: 2, adjustment: 0 },
  { from: 6, best: 2, adjustment: -1 },
  { from: 5, best: 1, adjustment: 0 },
  { from: 4, best: 1, adjustment: -1 },
  { from: ROUNDS_FOR_INDEX, best: 1, adjustment: -2 },
];

type ScoredRound = Pick<PlayedRound, 'teeTime' | 'card' | 'gross' | 'scoredEveryHole'>;

export const countsForIndex = (round: ScoredRound): boolean =>
  round.scoredEveryHole && round.card.holes === 18 && !round.card.unrated;

export function estimatedIndex(rounds: readonly ScoredRound[]): number | null {
  const differentials = oldestFirst(rounds.filter(countsForIndex))
    .slice(-ROUNDS_KEPT)
    .map(({ card, gross }) => differential(gross, card))
    .sort((a, b) => a - b);
  const step = SCALE.find(({ from }) => differentials.length >= from);
  if (!step) return null;
  return indexFrom(mean(differentials.slice(0, step.best)) + step.adjustment);
}
