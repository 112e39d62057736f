import { byStamp, standingEntry, valueOf } from './cells';
import type { Entry } from './records';

export const iso = (ms: number): string => new Date(ms).toISOString();

const claimOf = (entry: Entry): string => entry.claimedAt ?? entry.updatedAt;

export type Author = Pick<Entry, 'enteredBy' | 'deviceId'>;

export function sameAuthor(a: Author, b: Author): boolean {
  return a.enteredBy === b.enteredBy && a.deviceId === b.deviceId;
}

/** A stamp that beats the value it corrects and this author's earlier ones, whatever the clock says. */
export function stampToCorrect(history: Entry[], author: Author, now: number): string {
  const known = history.map((entry) =>
    Date.parse(sameAuthor(entry, author) ? claimOf(entry) : entry.updatedAt),
  );
  return iso(known.reduce((latest, stamp) => Math.max(latest, stamp + 1), now));
}

/** A stamp that fills an empty or cleared cell, and loses to any number entered on another phone. */
export function stampToFill(history: Entry[]): string {
  const cleared = standingEntry(history);
  return iso(cleared ? Date.parse(claimOf(cleared)) + 1 : 1);
}

/** A stamp as sent, unless that lies in the future or was left out. */
export function noLaterThan(now: number, stamp: string | undefined): string {
  return stamp && stamp < iso(now) ? stamp : iso(now);
}

const later = (a: Entry | undefined, b: Entry): Entry => (a && byStamp(a, b) > 0 ? a : b);
const justAfter = (entry: Entry | undefined): number => (entry ? Date.parse(entry.updatedAt) + 1 : 1);
const isClearing = (entry: Entry): boolean => valueOf(entry) === undefined;

/**
 * Brings stamps from the future down to now, keeping their order. A filled-in par comes down to just after the clearing
 * that it followed, or to the start of time. `arrivals` are one author's for the cell, oldest first, so each list is
 * walked once.
 */
export function lowered(arrivals: Entry[], history: Entry[], now: number): Entry[] {
  const clearings = history.filter(isClearing).sort((a, b) => (claimOf(a) < claimOf(b) ? 1 : -1));
  const loweredBefore = history
    .filter((other) => other.claimedAt && sameAuthor(other, arrivals[0]))
    .reverse();
  // Held entries are included: a correction of one must come after it too.
  let latest = history.at(-1);
  let cleared: Entry | undefined;

  function lower(entry: Entry): Entry {
    const claimedAt = entry.updatedAt;
    while (clearings.length > 0 && claimOf(clearings.at(-1)!) < claimedAt)
      cleared = later(cleared, clearings.pop()!);
    if (entry.filledAt) return { ...entry, updatedAt: iso(justAfter(cleared)) };
    while (loweredBefore.length > 0 && claimOf(loweredBefore.at(-1)!) <= claimedAt) loweredBefore.pop();
    const next = loweredBefore.at(-1);
    const latestFair = Math.max(now, justAfter(latest));
    // Its author's next entry may have come down on to this very stamp.
    if (Date.parse(claimedAt) <= latestFair && next?.updatedAt !== claimedAt) return entry;
    return { ...entry, claimedAt, updatedAt: iso(next ? Date.parse(next.updatedAt) - 1 : latestFair) };
  }

  return arrivals.map((sent) => {
    const entry = lower(sent);
    latest = later(latest, entry);
    if (isClearing(entry)) cleared = later(cleared, entry);
    return entry;
  });
}
