import { foldText } from '@/golf/names';
import type { PastedName } from '@/golf/paste';

export interface NamedTees {
  id: string;
  name: string;
}

export interface TeeMatch {
  /** As the list writes them. */
  written: string;
  teeId: string | undefined;
  /** The course has tees of that name, so there is nothing to ask. */
  isListed: boolean;
}

/** "Whites" and "White tees" are both White. */
export const teeKey = (name: string): string => foldText(name).replace(/ tees?$|s$/, '');

/** By key: which of the course's tees each name in the list means. `chosen` holds the organiser's answers. */
export function matchTees(
  entries: readonly PastedName[],
  tees: readonly NamedTees[],
  chosen: Record<string, string>,
): Map<string, TeeMatch> {
  const names = new Set(entries.flatMap((entry) => entry.tees ?? []));
  return new Map(
    [...names].map((written) => {
      const key = teeKey(written);
      const listed = tees.find(({ name }) => teeKey(name) === key);
      const teeId = (listed ?? tees.find(({ id }) => id === chosen[key]))?.id;
      return [key, { written, teeId, isListed: listed !== undefined }];
    }),
  );
}
