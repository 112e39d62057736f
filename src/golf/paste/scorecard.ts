import { cardSums } from '../card';
import { type CardProblem, cardProblems, renumbered } from '../courseRules';
import { listed } from '../words';
import { type CardRow, cardRows, cellNumber, LEAST_TOTAL } from './cardRows';
import { type PastedTee, readTees } from './cardTees';
import { isTooLong, plainText, TOO_LONG } from './text';

type Field = CardProblem['field'];
/** A cell that could not be read is null. */
type Figures = Record<Field, (number | null)[]>;

/** What was read is kept even where it has problems. */
export interface PastedCard extends Figures {
  holes: 9 | 18;
  /** Where they differ from the men's. */
  women: Figures | null;
  tees: PastedTee[];
  problems: CardProblem[];
}

const ROW_NAMES = { par: 'Par', strokeIndex: 'Stroke index' };
/** More cells than this cannot be one nine with a slip in it. */
const LONGEST_NINE = 13;

const isForHole = (value: number | null): boolean => value !== null && value > 0 && value < LEAST_TOTAL;
const numbersIn = (row?: CardRow): number[] => row?.cells.flatMap((cell) => cellNumber(cell) ?? []) ?? [];

/** Joins a field's rows into one, hole 1 first. Rows for the same holes must agree. */
function readField(all: CardRow[], field: Field, forWomen: boolean) {
  const ofField = all.filter(({ kind }) => kind === field);
  const own = ofField.filter(({ isWomens }) => isWomens === forWomen);
  const rows = own.length > 0 ? own : ofField;
  const values: Figures[Field] = [];
  let clashes = false;
  for (const row of rows) {
    const above = all.slice(0, all.indexOf(row)).findLast(({ kind }) => kind === 'hole');
    const isUnderHole = (nth: number) =>
      above?.cells.length === row.cells.length && cellNumber(above.cells[nth]);
    const read = row.cells
      .map((cell) => cellNumber(cell, forWomen))
      .filter((value, nth) => isForHole(value) || isUnderHole(nth));
    const isOwnNine = read.length <= LONGEST_NINE && (!above || numbersIn(above).length > LONGEST_NINE);
    const start = isOwnNine ? values.length : numbersIn(above)[0] > 9 ? 9 : 0;
    clashes ||= read.some((value, nth) => start + nth in values && values[start + nth] !== value);
    read.forEach((value, nth) => (values[start + nth] ??= value));
  }
  return { rows, clashes, values: Array.from(values, (value) => value ?? null) };
}

function wrongTotal(rows: CardRow[], par: Figures['par']): string | undefined {
  const { out, in: back, total } = cardSums(par);
  // A 9-hole card may also print the total for twice round.
  const wrong = rows
    .flatMap(numbersIn)
    .find((value) => value >= LEAST_TOTAL && ![out, back, total, 2 * total].includes(value));
  const sums = back > 0 ? `${out} out, ${back} in and ${total} in all` : total;
  return wrong ? `The pars add up to ${sums}, but the card says ${wrong}.` : undefined;
}

/** Reads pars, stroke indexes and tees from a card pasted as rows or as columns. */
export function readScorecard(pasted: string): PastedCard {
  const text = isTooLong(pasted) ? '' : plainText(pasted);
  const all = cardRows(text);
  const [men, women] = [false, true].map((forWomen) => ({
    par: readField(all, 'par', forWomen).values,
    strokeIndex: readField(all, 'strokeIndex', forWomen).values,
  }));
  const numbered = new Set(all.filter(({ kind }) => kind === 'hole').flatMap(numbersIn)).size;
  const longest = Math.max(men.par.length, men.strokeIndex.length, numbered);
  const holes = longest > 0 && longest <= LONGEST_NINE ? 9 : 18;

  function problemsOf(field: Field): CardProblem[] {
    const { rows, clashes } = readField(all, field, false);
    const lines = [...new Set(rows.map(({ line }) => line))];
    const where = lines.length > 0 ? `${lines.length > 1 ? 'Lines' : 'Line'} ${listed(lines)}: ` : '';
    const say = (message?: string, marked: number[] = []) =>
      message ? [{ field, holes: marked, message: where + message }] : [];
    const name = `“${ROW_NAMES[field]}”`;
    if (rows.length === 0)
      return say(`No numbers were found for ${name}. Paste that row or column with its heading.`);
    if (clashes) return say(`${name} is there twice with different numbers. Keep the one that you play.`);
    if (renumbered(men[field]))
      return say('These stroke indexes are numbered for 18 holes. Renumber them 1 to 9.');
    const broken = cardProblems({ holes, ...men }).filter((problem) => problem.field === field);
    if (broken.length > 0) return broken.flatMap((problem) => say(problem.message, problem.holes));
    return field === 'par' ? say(wrongTotal(rows, men.par)) : [];
  }

  const problems = [...problemsOf('par'), ...problemsOf('strokeIndex')];
  return {
    ...{ holes, ...men, tees: readTees(text) },
    women: JSON.stringify(women) === JSON.stringify(men) ? null : women,
    problems: isTooLong(pasted) ? [{ ...problems[0], message: TOO_LONG }] : problems,
  };
}
