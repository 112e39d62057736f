import { standingEntry, valueOf } from './cells';
import type { Entry } from './records';

const iso = (ms: number): string => new Date(ms).toISOString();

const claimOf = (entry: Entry): string => entry.claimedAt ?? entry.updatedAt;

type Author = Pick<Entry, 'enteredBy' | 'deviceId'>;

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

/**
 * Brings a stamp from the future down to now, keeping the order of one author's lowered stamps. A filled-in
 * par comes down to just after the clearing that it followed, or to the start of time.
 */
export function lowered<E extends Entry>(entry: E, history: Entry[], now: number): E {
  const claimedAt = entry.updatedAt;
  if (entry.filledAt) {
    const cleared = history.findLast((other) => valueOf(other) === null && claimOf(other) < claimedAt);
    return { ...entry, updatedAt: iso(cleared ? Date.parse(cleared.updatedAt) + 1 : 1) };
  }
  // Held entries are included: a correction of one must come after it too.
  const latest = history.at(-1);
  const latestFair = Math.max(now, latest ? Date.parse(latest.updatedAt) + 1 : 0);
  const next = history.find((other) => sameAuthor(other, entry) && (other.claimedAt ?? '') > claimedAt);
  // Its author's next entry may have come down on to this very stamp.
  if (Date.parse(claimedAt) <= latestFair && next?.updatedAt !== claimedAt) return entry;
  return { ...entry, claimedAt, updatedAt: iso(next ? Date.parse(next.updatedAt) - 1 : latestFair) };
}
