import { foldText } from '../names';
import { isBlankIndex, isIndexLike, readEntry, type Reading, splitEntry } from './playerEntry';
import { isHeading, listsAbsentees } from './playerHeadings';
import { delimitedRows, DELIMITERS, type Row } from './text';

/** The columns that hold one player. A sheet may have several side by side. */
interface Slot {
  name: number[];
  index?: number;
}

const HEADINGS = {
  first: /^(first|given|fore|christian) ?name$|^first$/,
  last: /^(last|family|sur|second) ?name$|^last$/,
  name: /^((full|players?|golfers?|members?|display|guest) ?)?names?( \d)?$|^(player|golfer|participant)s?( ?\d)?$/,
  index: /\b(index|idx|whs|hi|h i|exact)\b|^handicapindex$/,
  handicap: /\b(handicaps?|h ?cap|h ?cp|h c|hdcp|hc)\b/,
  reply: /^(playing|attending|coming|in|rsvp|status)$/,
  notIndex: /\b(course|playing|low|previous|old|date|id|number|no)\b/,
};

const column = (rows: Row[], nth: number): string[] =>
  rows.map(({ cells }) => cells[nth] ?? '').filter(Boolean);
const mostly = (cells: string[], test: (cell: string) => boolean): boolean =>
  cells.filter(test).length * 2 > cells.length;
const isSerial = (cells: string[]): boolean =>
  cells.length > 1 &&
  parseFloat(cells[0]) <= 1 &&
  cells.every((cell, i) => Number(cell) === Number(cells[0]) + i);

function holdsIndexes(rows: Row[], nth: number): boolean {
  const cells = column(rows, nth).filter((cell) => !isBlankIndex(cell));
  return (
    !isSerial(cells) && mostly(cells, (cell) => isIndexLike(cell) && !/\d{3}/.test(cell.split(/[.,]/)[0]))
  );
}

const columnsHeaded = (header: Row, heading: RegExp): number[] =>
  [...header.cells.keys()].filter((nth) => heading.test(foldText(header.cells[nth])));

function nameColumns(header: Row): number[][] {
  if (header.cells.some(isIndexLike)) return [];
  const [first, last, names] = [HEADINGS.first, HEADINGS.last, HEADINGS.name].map((heading) =>
    columnsHeaded(header, heading),
  );
  // Beside a surname, a column headed "Name" holds first names, and the other way about.
  const parts = [first[0] ?? names[0], last[0] ?? names[0]].filter((nth) => nth !== undefined);
  return first.length + last.length > 0 ? [[...new Set(parts)]] : names.map((nth) => [nth]);
}

function headedSlots(header: Row, body: Row[]): Slot[] {
  const names = nameColumns(header);
  const unwanted = columnsHeaded(header, HEADINGS.notIndex);
  // A column headed "Index" may only number the rows.
  const indexes = [
    ...columnsHeaded(header, HEADINGS.index).filter(
      (nth) => nth > names[0][0] || !isSerial(column(body, nth)),
    ),
    ...columnsHeaded(header, HEADINGS.handicap),
  ].filter((nth) => !unwanted.includes(nth));
  if (names.length === 1) return [{ name: names[0], index: indexes[0] }];
  return names.map((name, i) => ({
    name,
    index: indexes.find((nth) => nth > name[0] && nth < (names[i + 1]?.[0] ?? Infinity)),
  }));
}

function readRow({ line, cells }: Row, slots: Slot[]): Reading[] {
  const filled = slots
    .map((slot) => ({
      name: slot.name
        .map((nth) => cells[nth] ?? '')
        .join(' ')
        .trim(),
      index: cells[slot.index ?? -1] ?? '',
    }))
    .filter(({ name, index }) => name !== '' || !isBlankIndex(index));
  const text = cells.filter(Boolean).join(' ');
  const isLabel =
    cells.filter(Boolean).length === 1 ? isHeading(text) : /^(totals?|average|mean|count)\W+\d/i.test(text);
  if (filled.length === 0 || isLabel) return [{ line, skipped: text }];
  return filled.map(({ name, index }) => ({ line, ...readEntry(name, index) }));
}

const skip = ({ line, cells }: Row): Reading => ({ line, skipped: cells.filter(Boolean).join(' ') });

function readHeaded(rows: Row[], header: Row): Reading[] | null {
  const body = rows.filter((row) => row.line > header.line && nameColumns(row).length === 0);
  if (body.length === 0) return null;
  const slots = headedSlots(header, body);
  const replies = columnsHeaded(header, HEADINGS.reply);
  const readings = body.flatMap((row): Reading[] => {
    const reply = replies
      .map((nth) => row.cells[nth] ?? '')
      .find((cell) => /^(no?|false|declined)$/i.test(cell) || listsAbsentees(cell));
    if (reply) return [{ line: row.line, problem: `This player is marked “${reply}”, so is left out.` }];
    if (!row.cells.slice(header.cells.length).some((cell) => /^\d/.test(cell))) return readRow(row, slots);
    const problem = 'This row has more cells than the header. If an index has a decimal comma, use a point.';
    return [{ line: row.line, problem }];
  });

  const unread = header.cells.find((_, nth) => holdsIndexes(body, nth));
  if (unread !== undefined && slots.every((slot) => slot.index === undefined)) {
    const problem = `The numbers under “${unread}” were not read. If they are handicap indexes, head them “Index”.`;
    readings.unshift({ line: header.line, problem });
  }
  return [...rows.filter((row) => row.line < header.line).map(skip), ...readings];
}

/** Tells the columns by what they hold. Null where that leaves doubt. */
function guessedSlots(rows: Row[], indexes: number[], width: number): Slot[] | null {
  const isWords = (cell: string): boolean =>
    /\p{L}/u.test(cell) && !/@|\d:\d|^[A-Z]$/.test(cell) && !isIndexLike(cell);
  const texts = [...Array(width).keys()].filter((nth) => {
    const cells = column(rows, nth);
    const isCategory = cells.length > 3 && new Set(cells).size * 2 <= cells.length;
    return !isCategory && mostly(cells, isWords);
  });
  const slots = indexes.map((index, i) => {
    const before = texts.filter((nth) => nth < index && nth > (indexes[i - 1] ?? -1));
    if (before.length === 0) return { name: indexes.length === 1 ? texts.slice(0, 1) : [], index };
    const isWholeName = mostly(column(rows, before[0]), (cell) => cell.includes(' '));
    return { name: before.length === 2 && isWholeName ? before.slice(0, 1) : before, index };
  });
  return slots.every(({ name }) => name.length === 1 || name.length === 2) ? slots : null;
}

function readHeadless(rows: Row[], delimiter: string): Reading[] | null {
  const split = rows.filter((row) => row.cells.length > 1);
  const width = Math.max(0, ...split.map((row) => row.cells.length));
  const indexes = [...Array(width).keys()].filter((nth) => holdsIndexes(split, nth));
  if (indexes.length === 0) return null;
  if (delimiter === ',' || delimiter === ';') {
    // These also part the players of a typed list, and a comma may be a decimal one.
    const isTyped = split.some(({ cells }) =>
      cells.some((cell) => /\p{L}.* [(+]?\d+$/u.test(cell) && splitEntry(cell).indexText),
    );
    if (isTyped || split.length < 2) return null;
  }

  const slots = guessedSlots(split, indexes, width);
  if (!slots) {
    const problem =
      'It is not clear which column is which. Add a first row with the headings Name and Index.';
    return [{ line: split[0].line, problem }];
  }
  return rows.flatMap((row) => readRow(row, row.cells.length > 1 ? slots : [{ name: [0] }]));
}

/** Reads the text as a table, with or without a header. Null if it is not one. */
export function readPlayerTable(text: string): Reading[] | null {
  const tables = DELIMITERS.map((delimiter) => ({ delimiter, rows: delimitedRows(text, delimiter) }));
  for (const { rows } of tables) {
    const headers = rows.filter((row) => row.cells.length > 1 && nameColumns(row).length > 0);
    // A title such as "Players" can pass for a header, but the real one below it is fuller.
    const header = headers.find((row) => row.cells.filter(Boolean).length > 1) ?? headers[0];
    if (header) return readHeaded(rows, header);
  }
  for (const { rows, delimiter } of tables) {
    const readings = readHeadless(rows, delimiter);
    if (readings) return readings;
  }
  return null;
}
