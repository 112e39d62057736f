import { standingEntry } from './cells';
import type { Entry } from './records';

const iso = (ms: number): string => new Date(ms).toISOString();

const standingStamp = (history: Entry[]): number => {
  const standing = standingEntry(history);
  return standing ? Date.parse(standing.updatedAt) : 0;
};

type Author = Pick<Entry, 'enteredBy' | 'deviceId'>;

export function sameAuthor(a: Author, b: Author): boolean {
  return a.enteredBy === b.enteredBy && a.deviceId === b.deviceId;
}

/** A stamp that beats the value it corrects and this author's earlier ones, whatever the clock says. */
export function stampToCorrect(history: Entry[], author: Author, now: number): string {
  const known = history.map((entry) =>
    Date.parse((sameAuthor(entry, author) && entry.claimedAt) || entry.updatedAt),
  );
  return iso(known.reduce((latest, stamp) => Math.max(latest, stamp + 1), now));
}

/** A stamp that fills an empty or cleared cell, and loses to any number entered on another phone. */
export function stampToFill(history: Entry[]): string {
  return iso(standingStamp(history) + 1);
}

/** Brings a stamp from the future down to now, keeping the order of one author's lowered stamps. */
export function lowered<E extends Entry>(entry: E, history: Entry[], now: number): E {
  const claimedAt = entry.updatedAt;
  const claimed = Date.parse(claimedAt);
  if (claimed <= now) return entry;
  const next = history.find((other) => sameAuthor(other, entry) && (other.claimedAt ?? '') > claimedAt);
  const stamp = next ? Date.parse(next.updatedAt) - 1 : Math.max(now, standingStamp(history) + 1);
  return { ...entry, claimedAt, updatedAt: iso(Math.min(stamp, claimed)) };
}
