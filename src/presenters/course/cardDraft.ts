import { type CardProblem, cardProblems, MAX_PAR, MIN_PAR } from '@/golf/courseRules';
import { sum } from '@/golf/numbers';

export type CardRow = CardProblem['field'];

/** Pars and stroke indexes as typed. Each row always has 18 cells, so that trying "9 holes" loses nothing. */
export type CardCells = Record<CardRow, string[]>;

export interface CardDraft extends CardCells {
  holes: 9 | 18;
}

export const CARD_ROWS: CardRow[] = ['par', 'strokeIndex'];

export const cellsOf = (values: readonly (number | null)[]): string[] =>
  Array.from({ length: 18 }, (_, place) => String(values[place] ?? ''));

export const rowOf = (card: CardDraft, row: CardRow): (number | null)[] =>
  card[row].slice(0, card.holes).map((cell) => (cell === '' ? null : Number(cell)));

export function cardDraftOf({
  holes,
  par,
  strokeIndex,
}: { holes: 9 | 18 } & Record<CardRow, number[]>): CardDraft {
  return { holes, par: cellsOf(par), strokeIndex: cellsOf(strokeIndex) };
}

export function figuresOf(card: CardDraft): Record<CardRow, number[]> {
  const [par, strokeIndex] = CARD_ROWS.map((row) => rowOf(card, row).map((value) => value ?? 0));
  return { par, strokeIndex };
}

export const cardDraftProblems = (card: CardDraft): CardProblem[] =>
  cardProblems({ holes: card.holes, par: rowOf(card, 'par'), strokeIndex: rowOf(card, 'strokeIndex') });

/** Each message by the first cell that it is about, such as "par.7". */
export const problemsByCell = (problems: CardProblem[]): Record<string, string> =>
  Object.fromEntries(problems.map(({ field, holes, message }) => [`${field}.${holes[0]}`, message]));

/** Null until every hole has a par that could be right. */
export const totalPar = (card: CardDraft): number | null =>
  cardDraftProblems(card).some(({ field }) => field === 'par') ? null : sum(figuresOf(card).par);

/**
 * A row with what was typed in one cell; several numbers run on into the cells after it. `filled` counts the cells
 * that are finished: a lone 1 among the stroke indexes may yet become 10 to 18.
 */
export function typedRow(
  card: CardDraft,
  row: CardRow,
  hole: number,
  text: string,
): { cells: string[]; filled: number } {
  const numbers = (text.match(/\d+/g) ?? ['']).slice(0, card.holes - hole + 1);
  const values = numbers.map((digits) => digits.slice(row === 'par' ? -1 : -2));
  const cells = [...card[row]];
  cells.splice(hole - 1, values.length, ...values);
  const last = values[values.length - 1];
  const isFinished =
    row === 'par'
      ? Number(last) >= MIN_PAR && Number(last) <= MAX_PAR
      : last.length === 2 || Number(last) > 1 || /\d\D$/.test(text);
  return { cells, filled: values.length - (isFinished ? 0 : 1) };
}
