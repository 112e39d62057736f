import { scoresOf, valueIn } from '@/contract/cells';
import { MAX_STROKES } from '@/golf/types';
import type { LocalStore } from '@/services/store/LocalStore';
import { enter } from '@/services/store/scoring';
import { scorersEntries } from '@/services/store/view';

/** Adds or removes a stroke, starting from par. It reads the store, so that fast taps all count. */
export function stepScore(
  store: LocalStore,
  roundId: string,
  cell: { playerKey: string; hole: number },
  step: 1 | -1,
): void {
  const round = store.view.rounds[roundId];
  const current = valueIn(scoresOf(round, scorersEntries(store.view, roundId)), cell);
  const strokes = Number(current ?? round.card.par[cell.hole - 1]) + step;
  if (strokes >= 1 && strokes <= MAX_STROKES) enter(store, roundId, { ...cell, strokes });
}
