import { millisecondsInHour } from 'date-fns/constants';
import { awardsWon } from '@/golf/awards';
import { holesOf } from '@/golf/contest';
import {
  byStamp,
  cellHistories,
  cellKey,
  enteredAt,
  scoresOf,
  standingEntry,
  type Value,
  valueIn,
  valueOf,
} from '../cells';
import type { Entry, Round } from '../records';
import { sameAuthor } from '../stamps';
import type { RoundContext } from './who';

const GRACE_MS = 48 * millisecondsInHour;

/** Whether what this user enters now comes after the end, and so may be held for an admin. */
export const isLate = ({ round, isAdmin }: Pick<RoundContext, 'round' | 'isAdmin'>): boolean =>
  round.state === 'completed' && !isAdmin;

/** Whether something that reaches a completed round was done before its end, and has come soon enough to be believed. */
export function isInTime({ endedAt }: Round, madeAt: string, now: number): boolean {
  return endedAt === null || (madeAt <= endedAt && now <= Date.parse(endedAt) + GRACE_MS);
}

/** Reads the final cards. An award that only one can hold is not free while another player has it. */
function finalValues({ round, entries }: RoundContext): (entry: Entry) => Value {
  const scores = scoresOf(round, entries);
  const sole = awardsWon(round.awards, scores, holesOf(round)).filter(({ award }) => award.holders === 'one');
  return (entry) => {
    if (!('awardId' in entry && entry.given)) return valueIn(scores, entry);
    const won = sole.find(({ award, hole }) => award.id === entry.awardId && hole === entry.hole);
    return won && won.holderKey !== entry.holderKey ? won.holderKey : valueIn(scores, entry);
  };
}

/** Sorts what a non-admin sends after completion into what counts and what is held. */
export function judgeLateEntries(
  context: RoundContext,
  arrivals: Entry[],
): { newEntries: Entry[]; heldIds: string[] } {
  const { round, entries, now } = context;
  const finalValueOf = finalValues(context);
  const waiting = new Set(round.heldIds);
  const newEntries = [...cellHistories(arrivals).values()].flatMap((history) => {
    const latest = history[history.length - 1];
    const before = cellHistories(entries).get(cellKey(latest)) ?? [];
    const final = finalValueOf(latest);
    const own = before.filter((entry) => sameAuthor(entry, latest));
    // A filled-in par gives way to any number that counts; a number, only to its author's next.
    const rivals = latest.filledAt ? before.filter(({ held }) => !held) : own;
    const outdated = rivals.some((entry) => byStamp(entry, latest) > 0);
    const isFree = final === undefined || !!standingEntry(before)?.filledAt;
    // One that agrees changes no result, and counts so that an older entry still on its way cannot undo it.
    const counts =
      !outdated && (final === valueOf(latest) || (isFree && isInTime(round, enteredAt(latest), now)));
    // An author's new word on a cell replaces the one of theirs that waits.
    if (!outdated) for (const entry of own) if (byStamp(entry, latest) < 0) waiting.delete(entry.id);
    if (!outdated && !counts) waiting.add(latest.id);
    return history.map((entry): Entry => (counts && entry === latest ? entry : { ...entry, held: true }));
  });
  const unchanged = waiting.size === round.heldIds.length && round.heldIds.every((id) => waiting.has(id));
  return { newEntries, heldIds: unchanged ? round.heldIds : [...waiting] };
}
