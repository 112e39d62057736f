import { readChat } from './chat';
import { readTable, type Role, type Table } from './columns';
import type { Reading } from './entry';
import { readList } from './list';
import { isHeading } from './sections';
import { readSheet } from './sheet';
import { isTooLong, plainText, TOO_LONG } from './text';

const MAX_ENTRIES = 1000;

/** What the organiser has said about how to read the text. */
export interface ReadAs {
  roles?: Role[];
  surnamesFirst?: boolean;
}

/** `table` is there for a sheet, and `problem` where nothing could be read. */
export type PlayerList = Reading & { table?: Table; surnamesFirst?: boolean; problem?: string };

/** Reads the people in a sheet, a chat or a typed list. */
export function readPlayerList(pasted: string, { roles, surnamesFirst }: ReadAs = {}): PlayerList {
  if (pasted === '') return { entries: [], skipped: [] };
  const refused = { entries: [], skipped: [], problem: TOO_LONG };
  if (isTooLong(pasted)) return refused;
  const text = plainText(pasted);
  const table = readTable(text);
  // Names under "In" and "Out", or under "Group 1" and "Group 2", are lists side by side.
  if (table && !table.headings[0] && table.rows[0]?.every((cell) => /\p{L}/u.test(cell) && isHeading(cell))) {
    return readList(table.headings.flatMap((_, nth) => table.rows.map((row) => row[nth])).join('\n'));
  }
  const list = table
    ? readSheet(table, roles ?? table.roles)
    : (readChat(text) ?? readList(text, surnamesFirst));
  return list.entries.length > MAX_ENTRIES ? refused : { ...list, table };
}
