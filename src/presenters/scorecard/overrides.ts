import { cellHistories, entriesByHole, standingEntry, valueOf } from '@/contract/cells';
import { linkHeldBy } from '@/contract/links';
import type { Entry } from '@/contract/records';
import { type Author, sameAuthor } from '@/contract/stamps';
import { oncePer } from '@/golf/maps';
import type { CellValue } from '@/services/store/scoring';
import type { RoundData } from '../roundData';
import { authorName, cellName, valueName } from './wording';

/** A value from this phone, and the different one from another phone that now stands in its place. */
export interface Override {
  lost: Entry;
  standing: Entry;
}

const correctedAmong = oncePer((entries: Entry[]) =>
  [...cellHistories(entries).values()].filter(({ length }) => length > 1),
);

function overrideIn(history: Entry[], author: Author): Override | [] {
  const standing = standingEntry(history);
  const lost = history.findLast((entry) => sameAuthor(entry, author));
  // One that came after the round ended is for an admin to settle.
  return standing && lost && !lost.held && valueOf(lost) !== valueOf(standing) ? { lost, standing } : [];
}

/** Newest first. */
export function overridesOf(entries: Entry[], enteredBy: string, deviceId: string): Override[] {
  return [...entriesByHole(entries).values()]
    .flatMap(correctedAmong)
    .flatMap((history) => overrideIn(history, { enteredBy, deviceId }))
    .sort((a, b) => (a.standing.updatedAt < b.standing.updatedAt ? 1 : -1));
}

/** "Ana changed Ben's 7th from 5 to 6". */
export function describeOverride(data: RoundData, { lost, standing }: Override): string {
  const twin = linkHeldBy(data.profileId) ? 'Another phone with this link' : 'Your other phone';
  const author = standing.enteredBy === data.profileId ? twin : authorName(data, standing);
  const [from, to] = [lost, standing].map((entry) => valueName(data, entry, valueOf(entry)));
  return `${author} changed ${cellName(data, lost)} from ${lost.filledAt ? 'a filled-in par' : from} to ${to}`;
}

export function valueToRestore({ lost }: Override): CellValue {
  const { hole } = lost;
  if ('awardId' in lost) return { hole, awardId: lost.awardId, holderKey: lost.holderKey, given: lost.given };
  return 'playerKey' in lost
    ? { hole, playerKey: lost.playerKey, strokes: lost.strokes, pickedUp: lost.pickedUp }
    : { hole, foursomeId: lost.foursomeId, partnerKey: lost.partnerKey };
}
