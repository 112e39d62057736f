import { cardSums } from '../card';
import { cardProblems, renumbered } from '../courseRules';
import { listed } from '../words';
import { type CardRow, cardRows, cellNumber, LEAST_TOTAL } from './cardRows';
import { isTooLong, plainText, TOO_LONG } from './text';

type Field = 'par' | 'strokeIndex';
type Values = (number | null)[];

export interface PastedCardProblem {
  field: Field;
  holes: number[];
  /** Null where the text has no such row. */
  line: number | null;
  message: string;
}

/** What was read is kept even where it has problems. A cell that could not be read is null. */
export interface PastedCard {
  holes: 9 | 18;
  par: Values;
  strokeIndex: Values;
  problems: PastedCardProblem[];
  /** The stroke indexes as 1 to 9, to offer where the card prints 1, 3 … 17 or 2, 4 … 18. */
  renumbered: number[] | null;
  /** Says what was left out of a card with both men's and ladies' figures. */
  note: string | null;
}

/** A row with the hole numbers printed above it, if any. */
interface Placed extends CardRow {
  under?: CardRow;
}

const ROW_NAMES = { par: 'Par', strokeIndex: 'Stroke index' };
/** More cells than this cannot be one nine with a slip in it. */
const LONGEST_NINE = 13;

const holeNumbers = (row: CardRow): number[] => row.cells.map(cellNumber).filter((hole) => hole !== null);

const isForHole = (value: number | null): boolean => value !== null && value > 0 && value < LEAST_TOTAL;

function valuesOf({ cells, under, isAligned }: Placed): Values {
  if (isAligned && under?.cells.length === cells.length) {
    return cells
      .map(cellNumber)
      .filter((value, nth) => isForHole(value) || cellNumber(under.cells[nth]) !== null);
  }
  return cells
    .filter((cell) => /\d|^[?x]$/i.test(cell))
    .map(cellNumber)
    .filter((value) => value === null || isForHole(value));
}

function placeRows(rows: CardRow[]): Placed[] {
  const holeRows = rows.filter((row) => row.kind === 'hole');
  let under = holeRows.length === 1 ? holeRows[0] : undefined;
  return rows.map((row) => {
    if (row.kind === 'hole') under = row;
    return { ...row, under };
  });
}

/** Joins a field's rows into one, hole 1 first. Rows for the same holes must agree. */
function joinRows(rows: Placed[]): { values: Values; clash: number[] | null } {
  const parts = new Map<string, { line: number; values: Values; holes: number[] }>();
  let clash: number[] | null = null;
  rows.forEach((row, nth) => {
    const values = valuesOf(row);
    const holes = row.under ? holeNumbers(row.under) : [];
    const isOwnNine = values.length <= LONGEST_NINE && (holes.length === 0 || holes.length > LONGEST_NINE);
    const key = isOwnNine ? `row ${nth}` : holes.join();
    const earlier = parts.get(key);
    if (!earlier) parts.set(key, { line: row.line, values, holes });
    else if (earlier.values.join() !== values.join()) clash = [earlier.line, row.line];
  });

  const values = [...parts.values()].flatMap((part) => part.values);
  const holes = [...parts.values()].flatMap((part) => part.holes);
  const isNumbered = holes.length === values.length && new Set(holes).size === holes.length;
  const order = [...values.keys()].sort((a, b) => (isNumbered ? holes[a] - holes[b] : 0));
  return { values: order.map((nth) => values[nth]), clash };
}

function readField(rows: Placed[], field: Field) {
  const all = rows.filter((row) => row.kind === field);
  const mens = all.filter((row) => !row.isLadies);
  const used = mens.length > 0 ? mens : all;
  const dropsLadies =
    used.length < all.length || used.some((row) => row.cells.some((cell) => /\d ?\/ ?\d/.test(cell)));
  return { ...joinRows(used), rows: used, dropsLadies };
}

function wrongTotal(rows: CardRow[], par: Values): string | null {
  const { out, in: back, total } = cardSums(par);
  // A 9-hole card may also print the total for twice round.
  const right = [out, back, total, 2 * total];
  const printed = rows.flatMap((row) => row.cells.map(cellNumber));
  const wrong = printed.find((value) => value !== null && value >= LEAST_TOTAL && !right.includes(value));
  const sums = back > 0 ? `${out} out, ${back} in and ${total} in all` : total;
  return wrong ? `The pars add up to ${sums}, but the card says ${wrong}.` : null;
}

/** Reads pars and stroke indexes from a card pasted as rows or as columns. */
export function readScorecard(pasted: string): PastedCard {
  const tooLong = isTooLong(pasted);
  const rows = tooLong ? [] : placeRows(cardRows(plainText(pasted)));
  const read = { par: readField(rows, 'par'), strokeIndex: readField(rows, 'strokeIndex') };
  const [par, strokeIndex] = [read.par.values, read.strokeIndex.values];
  const numbered = new Set(rows.filter((row) => row.kind === 'hole').flatMap(holeNumbers)).size;
  const longest = Math.max(par.length, strokeIndex.length, numbered);
  const holes = longest > 0 && longest <= LONGEST_NINE ? 9 : 18;
  const offer = holes === 9 ? renumbered(strokeIndex) : null;
  const broken = cardProblems({ holes, par, strokeIndex });

  const problemsOf = (field: Field): PastedCardProblem[] => {
    const { rows: own, clash } = read[field];
    const line = own[0]?.line ?? null;
    const say = (message: string, marked: number[] = []): PastedCardProblem[] => [
      { field, holes: marked, line, message },
    ];
    if (line === null)
      return say(
        `No numbers were found for “${ROW_NAMES[field]}”. Paste that row or column with its heading.`,
      );

    const lines = [...new Set(own.map((row) => row.line))];
    const where = `${lines.length > 1 ? 'Lines' : 'Line'} ${listed(lines)}`;
    if (clash)
      return say(
        `${where}: “${ROW_NAMES[field]}” is there twice with different numbers. Keep the one that you play.`,
      );
    if (field === 'strokeIndex' && offer) {
      return say(
        `${where}: These stroke indexes are numbered for 18 holes. Renumber them 1 to 9 in the same order.`,
      );
    }
    const found = broken.filter((problem) => problem.field === field);
    const total = field === 'par' && found.length === 0 ? wrongTotal(own, par) : null;
    return total
      ? say(`${where}: ${total}`)
      : found.flatMap((problem) => say(`${where}: ${problem.message}`, problem.holes));
  };

  return {
    holes,
    par,
    strokeIndex,
    problems: tooLong
      ? [{ field: 'par', holes: [], line: null, message: TOO_LONG }]
      : [...problemsOf('par'), ...problemsOf('strokeIndex')],
    renumbered: offer,
    note:
      read.par.dropsLadies || read.strokeIndex.dropsLadies
        ? 'This card has men’s and ladies’ figures, and the men’s were read. For the ladies’, paste only theirs.'
        : null,
  };
}
