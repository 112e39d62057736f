import { type Cell, enteredAt, historyOf, standingEntry, valueOf } from '@/contract/cells';
import type { Entry } from '@/contract/records';
import type { RoundData } from '../roundData';
import { authorName, valueName } from './wording';

export interface LogLine {
  id: string;
  text: string;
  /** Null for the value that stands. */
  fate: 'replaced' | 'held' | 'not counted' | null;
  at: string;
}

function deedOf(data: RoundData, entry: Entry): string {
  const value = valueName(data, entry, valueOf(entry));
  if ('awardId' in entry) return entry.given ? 'gave it' : 'took it back';
  if ('foursomeId' in entry) return `chose ${value}`;
  if (entry.pickedUp) return `marked it ${value}`;
  if (entry.strokes === null) return 'cleared it';
  return entry.filledAt ? `filled in par, ${value}` : `entered ${value}`;
}

/** Everything that was entered in a cell, newest first. */
export function logOf(data: RoundData, entries: Entry[], cell: Cell): LogLine[] {
  const history = historyOf(entries, cell);
  const standing = standingEntry(history);
  const fateOf = (entry: Entry): LogLine['fate'] => {
    if (!entry.held) return entry === standing ? null : 'replaced';
    return data.round.heldIds.includes(entry.id) ? 'held' : 'not counted';
  };
  return history
    .map((entry) => ({
      id: entry.id,
      text: `${authorName(data, entry)} ${deedOf(data, entry)}`,
      fate: fateOf(entry),
      at: enteredAt(entry),
    }))
    .reverse();
}
