import { ballsOf, hasScore } from '@/golf/balls';
import { holesOf } from '@/golf/contest';
import { likelyStart } from '@/golf/likelyStart';
import { playingOrder } from '@/golf/order';
import { type Cell, enteredAt, historyOf, valueOf } from './cells';
import type { Entry, Foursome, Round } from './records';

/** By its phone's own clock: stamps that were lowered together no longer show which hole came first. */
const timeOf = (entry: Entry): string => entry.claimedAt ?? enteredAt(entry);

const byTime = (a: Entry, b: Entry): number => Number(timeOf(a) > timeOf(b)) - Number(timeOf(a) < timeOf(b));

/** For each hole begun: the entry with which its Wolf pick and each of its scores began, all earliest first. */
function firstEntries(round: Round, foursome: Foursome, entries: Entry[]): Entry[][] {
  const { id: foursomeId, startHole, plannedStart = startHole } = foursome;
  const owners = [{ foursomeId }, ...ballsOf(round, foursome).map(({ playerKey }) => ({ playerKey }))];
  const sinceCleared = (cell: Cell): Entry | [] => {
    const all = historyOf(entries, cell);
    const history = all.slice(0, all.findLastIndex(({ held }) => !held) + 1);
    return history[history.findLastIndex((entry) => valueOf(entry) === undefined) + 1] ?? [];
  };
  return playingOrder(holesOf(round), plannedStart)
    .map((hole) => owners.flatMap((owner) => sinceCleared({ ...owner, hole })).sort(byTime))
    .filter(({ length }) => length > 0)
    .sort(([a], [b]) => byTime(a, b));
}

/** A phone lets go of a finished round's entries, and those that are left would mislead. */
function lacksEntries(round: Round, foursome: Foursome, entries: Entry[]): boolean {
  const final = round.result?.scores ?? round.reopenedWith;
  const isLacking = (playerKey: string, hole: number): boolean =>
    hasScore(final!, playerKey, hole) && historyOf(entries, { playerKey, hole }).length === 0;
  return (
    !!final &&
    ballsOf(round, foursome).some(({ playerKey }) =>
      holesOf(round).some((hole) => isLacking(playerKey, hole)),
    )
  );
}

export const hasBegun = (round: Round, foursome: Foursome, entries: Entry[]): boolean =>
  firstEntries(round, foursome, entries).length > 0 || lacksEntries(round, foursome, entries);

/**
 * The hole that a foursome's entries say it began on, counting one about to be made on `entering`. A start that
 * someone has set since play began stands.
 */
export function startOfPlay(round: Round, foursome: Foursome, entries: Entry[], entering?: number): number {
  const { startHole, plannedStart = startHole, startSetAt = '' } = foursome;
  if (lacksEntries(round, foursome, entries)) return startHole;
  const scored = firstEntries(round, foursome, entries);
  if (scored.length > 0 && startSetAt > enteredAt(scored[0][0])) return plannedStart;
  const isAlone = ballsOf(round, foursome).filter(({ out }) => !out).length < 2;
  const begun = scored.map(([{ hole }, second], nth) => {
    const next = scored[nth + 1]?.[0];
    const wasLeftWithOne = next
      ? !second || byTime(second, next) > 0
      : !second && hole !== (entering ?? hole);
    return { hole, isDoubtful: wasLeftWithOne && !isAlone };
  });
  if (entering && !begun.some(({ hole }) => hole === entering))
    begun.push({ hole: entering, isDoubtful: false });
  return likelyStart(holesOf(round), plannedStart, begun);
}

/** Whether its start is read from its entries. */
const isGuessed = ({ plannedStart }: Foursome): boolean => plannedStart !== undefined;

/**
 * Once a phone has guessed a foursome's start, it is read from everyone's entries, since each phone may have seen only
 * its own. Gives the same round if no start moves.
 */
export function withStartsFollowed(round: Round, entries: Entry[], among = round.foursomes): Round {
  const foursomes = round.foursomes.map((each) => {
    const startHole =
      isGuessed(each) && among.includes(each) ? startOfPlay(round, each, entries) : each.startHole;
    return startHole === each.startHole ? each : { ...each, startHole };
  });
  return foursomes.every((each, nth) => each === round.foursomes[nth]) ? round : { ...round, foursomes };
}

/** The foursomes with a guessed start that these entries are for. */
export function guessedAmong(round: Round, entries: Entry[]): Foursome[] {
  const keys = new Set(
    entries.map((entry) =>
      'playerKey' in entry ? entry.playerKey : 'foursomeId' in entry && entry.foursomeId,
    ),
  );
  return round.foursomes.filter(
    (each) =>
      isGuessed(each) &&
      (keys.has(each.id) || ballsOf(round, each).some(({ playerKey }) => keys.has(playerKey))),
  );
}
