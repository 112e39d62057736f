import { ballsOf } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { likelyStart } from '@/golf/likelyStart';
import { playingOrder } from '@/golf/order';
import { cellHistories, cellKey, enteredAt, valueOf } from './cells';
import type { Entry, Foursome, Round } from './records';

const byTime = (a: Entry, b: Entry): number =>
  Number(enteredAt(a) > enteredAt(b)) - Number(enteredAt(a) < enteredAt(b));

/** For each hole with a score: the entry with which each of its scores began, all earliest first. */
function firstEntries(round: Round, foursome: Foursome, entries: Entry[]): Entry[][] {
  const balls = ballsOf(round, foursome);
  const histories = cellHistories(entries);
  const sinceCleared = (playerKey: string, hole: number): Entry | [] => {
    const history = histories.get(cellKey({ playerKey, hole }));
    return history?.[history.findLastIndex((entry) => valueOf(entry) === undefined) + 1] ?? [];
  };
  return playingOrder(holesOf(round), foursome.startHole)
    .map((hole) => balls.flatMap(({ playerKey }) => sinceCleared(playerKey, hole)).sort(byTime))
    .filter(({ length }) => length > 0)
    .sort(([a], [b]) => byTime(a, b));
}

export const firstScore = (round: Round, foursome: Foursome, entries: Entry[]): Entry | undefined =>
  firstEntries(round, foursome, entries)[0]?.[0];

/**
 * The hole that a foursome's scores say it began on, counting one about to be entered on `entering`. A start that
 * someone has set since play began stands.
 */
export function startOfPlay(round: Round, foursome: Foursome, entries: Entry[], entering?: number): number {
  const { startHole, plannedStart = startHole, startSetAt = '' } = foursome;
  if (round.result || round.reopenedWith) return startHole;
  const scored = firstEntries(round, foursome, entries);
  if (scored.length > 0 && startSetAt > enteredAt(scored[0][0])) return startHole;
  const isAlone = ballsOf(round, foursome).filter(({ out }) => !out).length < 2;
  const begun = scored.map(([{ hole }, second], nth) => {
    const next = scored[nth + 1]?.[0];
    const wasLeftWithOne = next ? !second || byTime(second, next) > 0 : !second && hole !== entering;
    return { hole, isDoubtful: wasLeftWithOne && !isAlone };
  });
  if (entering && !begun.some(({ hole }) => hole === entering))
    begun.push({ hole: entering, isDoubtful: false });
  return likelyStart(holesOf(round), plannedStart, begun);
}
