import {
  byStamp,
  cellHistories,
  cellKey,
  enteredAt,
  standingEntry,
  valueIn,
  valueOf,
} from '@/contract/cells';
import type { Entry } from '@/contract/records';
import { counted, holesText, listed } from '@/golf/words';
import type { RoundData } from '@/services/store/roundData';
import { authorName, cellName, valueName } from './wording';

/** By hole, and then oldest first, so that accepting them in turn leaves each cell with its latest. */
export function heldEntries({ round, entries }: RoundData): Entry[] {
  if (round.heldIds.length === 0) return [];
  return entries
    .filter(({ id }) => round.heldIds.includes(id))
    .sort((a, b) => a.hole - b.hole || byStamp(a, b));
}

export function describeHeld(data: RoundData, entry: Entry): string {
  const what = `${valueName(data, entry, valueOf(entry))} for ${cellName(data, entry)}`;
  const deed =
    enteredAt(entry) <= data.round.endedAt!
      ? `entered ${what} during the round, and it arrived late`
      : `entered ${what} after the round ended`;
  const standing = valueName(data, entry, valueIn(data.scores, entry));
  const wasFilled = standingEntry(cellHistories(data.entries).get(cellKey(entry)))?.filledAt;
  return `${authorName(data, entry)} ${deed}. The card has ${standing}${wasFilled ? ', from “Par for the rest”' : ''}.`;
}

export function describeAllHeld(data: RoundData, held: Entry[]): string {
  const authors = listed([...new Set(held.map((entry) => authorName(data, entry)))]);
  const holes = holesText([...new Set(held.map(({ hole }) => hole))]);
  const replaced = new Set(held.filter((entry) => valueIn(data.scores, entry) !== undefined).map(cellKey))
    .size;
  const effect =
    replaced > 0 ? `would replace ${counted(replaced, 'score')} on the card` : 'only fill empty holes';
  return `${authors} sent ${holes} after the round ended. These ${effect}.`;
}
