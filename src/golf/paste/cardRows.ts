import { MAX_PAR, MIN_PAR } from '../courseRules';
import { foldText } from '../names';
import { delimitedRows, DELIMITERS, type Row } from './text';

export type RowKind = 'hole' | 'par' | 'strokeIndex';

/** One row of a printed card. A pasted column is turned into one. */
export interface CardRow {
  line: number;
  kind: RowKind;
  isLadies: boolean;
  /** What follows the label, totals and empty cells included. */
  cells: string[];
  /** Its cells stand exactly under those of the other rows. */
  isAligned: boolean;
}

const STROKE_INDEX = 'stroke ?index|stroke|s\\W? ?i|index|idx|handicap|h\\W?cap|h\\W?cp|hdcp|hc';
const LABELS: [RowKind, RegExp][] = [
  ['par', /\bpars?\b/],
  ['strokeIndex', new RegExp(`\\b(${STROKE_INDEX})\\b`)],
  ['hole', /^(holes?( (no|number))?|no|nr)$/],
];
const LADIES = /\b(lady|ladies|wom[ae]ns?|female|red|l|w|f)\b/;
const FEWEST_HOLES = 5;
/** No hole's par or stroke index is this high, and no nine's total is lower. */
export const LEAST_TOTAL = 24;

/** A cell's number. "4/5" is the men's figure and then the ladies'. */
export function cellNumber(cell: string): number | null {
  const digits = /^[*'(]*(\d+)(?:[.,]0+)?(?: ?\/ ?\d+)?[*.)]*$/.exec(cell)?.[1];
  return digits ? Number(digits) : null;
}

const isNumber = (cell: string): boolean => cellNumber(cell) !== null;

function kindOfLabel(label: string): RowKind | undefined {
  if (label.trim() === '#') return 'hole';
  const words = foldText(label.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return LABELS.find(([, pattern]) => pattern.test(words))?.[0];
}

function kindOfNumbers(cells: string[]): RowKind | undefined {
  const numbers = cells.map(cellNumber).filter((value) => value !== null);
  const values = numbers.filter((value) => value < LEAST_TOTAL);
  if (values.length < FEWEST_HOLES || values.length * 2 < numbers.length) return undefined;
  if (values.every((value, i) => value === values[0] + i)) return 'hole';
  if (values.every((value) => value >= MIN_PAR && value <= MAX_PAR)) return 'par';
  return new Set(values).size >= values.length - 2 ? 'strokeIndex' : undefined;
}

function cardRow(line: number, label: string, cells: string[], isAligned: boolean): CardRow[] {
  const kind = foldText(label) === '' && label !== '#' ? kindOfNumbers(cells) : kindOfLabel(label);
  // A title such as "Par 72" or "Par 3 course" is no row.
  if (!kind || cells.filter(isNumber).length < FEWEST_HOLES) return [];
  return [{ line, kind, isLadies: LADIES.test(foldText(label)), cells, isAligned }];
}

const spacedRows = (text: string): Row[] =>
  delimitedRows(
    text
      .replace(/ ?\/ ?/g, '/')
      .replace(/[\t|;,:=" ]+|(\d)-(?=\d)/g, '$1 ')
      .replace(/^ | $/gm, ''),
    ' ',
  );

/** The text as cells, by the delimiter that parts the most numbers, or else by spaces. */
function cellRows(text: string): { rows: Row[]; isAligned: boolean } {
  const numbersIn = (rows: Row[]): number => rows.flatMap((row) => row.cells).filter(isNumber).length;
  const spaced = spacedRows(text);
  const delimited = DELIMITERS.map((delimiter) => delimitedRows(text, delimiter))
    .filter((rows) => rows.some((row) => row.cells.length > 1))
    .sort((a, b) => numbersIn(b) - numbersIn(a))[0];
  const hasRunOnCell = delimited?.some(({ cells }) =>
    cells.some((cell) => /^\D*\d+( \d+){2}|^(par|si|hcp)\W+\d$/i.test(cell)),
  );
  return delimited && !hasRunOnCell && numbersIn(delimited) * 2 > numbersIn(spaced)
    ? { rows: delimited, isAligned: true }
    : { rows: spaced, isAligned: false };
}

/** "Hole 1: par 4, SI 7" on each line. */
function fromSentences(text: string): CardRow[] | null {
  const after = (label: string, line: string): string =>
    new RegExp(`\\b(?:${label})\\W{0,3}(\\d+)`, 'i').exec(line)?.[1] ?? '';
  const holes = text
    .split('\n')
    .map((line, i) => ({
      line: i + 1,
      hole: after('hole', line) || (/^\d+/.exec(line)?.[0] ?? ''),
      par: after('par', line),
      strokeIndex: after(STROKE_INDEX, line),
    }))
    .filter(({ par }) => par !== '' && Number(par) < LEAST_TOTAL);
  if (holes.filter(({ strokeIndex }) => strokeIndex !== '').length < FEWEST_HOLES) return null;
  return (['hole', 'par', 'strokeIndex'] as const).flatMap((kind) =>
    cardRow(
      holes[0].line,
      kind,
      holes.map((hole) => hole[kind]),
      true,
    ),
  );
}

/** A hole a line, under a header or not. */
function fromColumns(rows: Row[], isAligned: boolean): CardRow[] | null {
  const header = rows.find(
    ({ cells }) =>
      !cells.some(isNumber) && cells.length > 1 && cells.some((cell) => kindOfLabel(cell) === 'par'),
  );
  const body = rows.filter(
    ({ line, cells }) =>
      line > (header?.line ?? 0) &&
      cells.length > 1 &&
      cells.some((cell) => (cellNumber(cell) ?? LEAST_TOTAL) < LEAST_TOTAL) &&
      !cells.some((cell) => /^(out|in|tot(al)?s?|front|back)\b/i.test(cell)),
  );
  const isTall = body.length >= 8 && body.filter(({ cells }) => isNumber(cells.find(Boolean)!)).length >= 8;
  if (body.length < FEWEST_HOLES || !(header || isTall)) return null;

  const width = Math.max(...body.map(({ cells }) => cells.length));
  const labels = isAligned ? header?.cells : header && spacedLabels(header.cells);
  // Without delimiters, a label belongs to a column only if every row has a cell for each.
  const isLabelled = isAligned || body.every(({ cells }) => cells.length === labels?.length);
  const columns = Array.from({ length: width }, (_, nth) => body.map(({ cells }) => cells[nth] ?? ''));
  return columns.flatMap((cells, nth) =>
    cardRow((header ?? body[0]).line, (isLabelled && labels?.[nth]) || '', cells, true),
  );
}

const spacedLabels = (words: string[]): string[] =>
  words
    .join(' ')
    .replace(/\b(stroke|(?:wo)?men\S*|ladies\S*) (?=par|stroke|index|s\.?i|h)/gi, '$1_')
    .split(' ');

function fromRows(rows: Row[], isAligned: boolean): CardRow[] {
  const joined: (Row & { label: string })[] = [];
  for (const { line, cells } of rows) {
    const firstNumber = cells.findIndex(isNumber);
    const labelCells = firstNumber < 0 ? cells : cells.slice(0, firstNumber);
    // Empty cells after a label stay, since they may be holes with no value.
    const start = labelCells.reduce((end, cell, nth) => (cell ? nth + 1 : end), 0);
    const label = cells.slice(0, start).join(' ').trim();
    const above = joined[joined.length - 1];
    // Web pages often paste a cell to a line, or a label above its numbers.
    const continues =
      label === '' ? cells.length === 1 || above?.cells.length === 0 : /^(out|in|tot(al)?)$/i.test(label);
    if (above && continues) above.cells.push(...cells.slice(start));
    else joined.push({ line, label, cells: cells.slice(start) });
  }
  return joined.flatMap(({ line, label, cells }) => cardRow(line, label, cells, isAligned));
}

/** The hole, par and stroke index rows of a card, whichever way round it was pasted. */
export function cardRows(text: string): CardRow[] {
  const { rows, isAligned } = cellRows(text);
  const byRow = fromRows(rows, isAligned);
  const hasLabelledPars = rows.some(
    ({ cells }) => cells.filter(isNumber).length >= 8 && kindOfLabel(cells.join(' ')) === 'par',
  );
  return (hasLabelledPars ? null : (fromSentences(text) ?? fromColumns(rows, isAligned))) ?? byRow;
}
