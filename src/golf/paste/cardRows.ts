import { MAX_PAR, MIN_PAR } from '../courseRules';
import { foldText } from '../names';
import { delimitedRows, DELIMITERS, mostly, type Row } from './text';
import { HANDICAP, WOMEN } from './vocabulary';

type RowKind = 'hole' | 'par' | 'strokeIndex';

/** One row of a printed card. Its cells are what follows the label, totals and empty ones included. */
export interface CardRow extends Row {
  kind: RowKind;
  isWomens: boolean;
}

const LABELS: [RowKind, RegExp][] = [
  ['par', /\bpars?\b/],
  ['strokeIndex', new RegExp(`\\b(stroke ?index|stroke|s ?i|index|idx|${HANDICAP})\\b`)],
  ['hole', /^(holes?( (no|number))?|no|nr)$/],
];
const FEWEST_HOLES = 5;
/** No hole's par or stroke index is this high, and no nine's total is lower. */
export const LEAST_TOTAL = 24;

/** A cell's number. "4/5" is the men's figure and then the women's. */
export function cellNumber(cell: string, forWomen = false): number | null {
  const [, men, women] = /^[*'(]*(\d+)(?: ?\/ ?(\d+))?[*.)]*$/.exec(cell) ?? [];
  return men ? Number((forWomen && women) || men) : null;
}

const isNumber = (cell: string): boolean => cellNumber(cell) !== null;
const kindOfLabel = (label: string): RowKind | undefined =>
  LABELS.find(([, pattern]) => pattern.test(foldText(label)))?.[0];

function kindOfNumbers(cells: string[]): RowKind | undefined {
  const values = cells.map((cell) => cellNumber(cell) ?? LEAST_TOTAL).filter((value) => value < LEAST_TOTAL);
  if (values.length < FEWEST_HOLES) return undefined;
  if (values.every((value, i) => value === values[0] + i)) return 'hole';
  if (values.every((value) => value >= MIN_PAR && value <= MAX_PAR)) return 'par';
  return new Set(values).size >= values.length - 2 ? 'strokeIndex' : undefined;
}

/** The text as cells, by a delimiter that leaves its numbers alone in theirs, or else by spaces. */
function gridOf(text: string): Row[] {
  const isParted = (rows: Row[]): boolean => {
    const cells = rows.flatMap((row) => row.cells).filter((cell) => /\d/.test(cell));
    const runsOn = cells.some((cell) => /\d( \d+){2}|^(par|si|hcp)\W+\d$/i.test(cell));
    return !runsOn && mostly(cells, isNumber);
  };
  const spaced = text
    .replace(/\b(stroke|(?:wo)?men\S*|ladies\S*) (?=par|stroke|index|s\.?i|h)/gi, '$1_')
    .replace(/ ?\/ ?/g, '/')
    .replace(/[\t|;,:=" ]+|(\d)-(?=\d)/g, '$1 ')
    .replace(/^ | $/gm, '');
  return DELIMITERS.map((each) => delimitedRows(text, each)).find(isParted) ?? delimitedRows(spaced, ' ');
}

/** A card with a hole a line, turned so that its columns are rows. Any other is left as it is. */
function turned(grid: Row[]): Row[] {
  const header = grid.find(({ cells }) => !cells.some(isNumber) && kindOfLabel(cells.join(' ')) === 'par');
  const body = grid.filter(
    ({ cells }) =>
      cells.filter(isNumber).length > 1 && !/\b(out|in|tot(al)?s?|front|back)\b/i.test(cells.join()),
  );
  if (body.length < 8 || body.some(({ cells }) => kindOfNumbers(cells) === 'par' && cells.length > 8))
    return grid;
  const width = Math.max(...body.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, nth) => ({
    line: (header ?? body[0]).line,
    // A heading belongs to a column only if there is one for each.
    cells: [
      header?.cells.length === width ? header.cells[nth] : '',
      ...body.map(({ cells }) => cells[nth] ?? ''),
    ],
  }));
}

/** card = {[label] numbers}. Gives its hole, par and stroke index rows. */
export function cardRows(text: string): CardRow[] {
  const rows: (Row & { label: string })[] = [];
  for (const { line, cells } of turned(gridOf(text))) {
    const firstNumber = cells.some(isNumber) ? cells.findIndex(isNumber) : undefined;
    // Empty cells after a label stay, since they may be holes with no value.
    const start = cells.slice(0, firstNumber).findLastIndex(Boolean) + 1;
    const label = foldText(cells.slice(0, start).join(' '));
    const above = rows.at(-1);
    // Web pages often paste a cell to a line, or a label above its numbers.
    const continues = label
      ? /^(out|in|tot(al)?)$/.test(label)
      : cells.length === 1 || above?.cells.length === 0;
    if (above && continues) above.cells.push(...cells.slice(start));
    else rows.push({ line, label, cells: cells.slice(start) });
  }
  return rows.flatMap(({ line, label, cells }) => {
    const kind = label ? kindOfLabel(label) : kindOfNumbers(cells);
    // A title such as "Par 72" or "Par 3 course" is no row.
    if (!kind || cells.filter(isNumber).length < FEWEST_HOLES) return [];
    return { line, kind, cells, isWomens: WOMEN.test(label) || /\bred\b/.test(label) };
  });
}
