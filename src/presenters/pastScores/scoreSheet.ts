import type { SheetCard } from '@/contract/schemas/pastScores';

import { sum } from '@/golf/numbers';
import {
  type PastedName,
  holeHeaded,
  type PlayerList,
  type ReadAs,
  readPlayerList,
  type Role,
  type Table,
} from '@/golf/paste';
import { PICKED_UP_HEADING } from '@/golf/resultsCsv';
import { MAX_STROKES } from '@/golf/types';
import { holesText, quoted } from '@/golf/words';
import { unclearHandicaps } from '../paste/columns';

export interface HoleColumn {
  hole: number;
  column: number;
}

export const NO_SCORES = 'Has no scores';
const UNSCORED = /^(|[-–—/*0x]|n[/.]?[ar]|p\.?u|dnf)\.?$/i;

const strokesIn = (cell = ''): number | null =>
  /^\d+$/.test(cell) && Number(cell) >= 1 && Number(cell) <= MAX_STROKES ? Number(cell) : null;

const isParRow = (cells: string[]): boolean => cells.some((cell) => /^pars?\W*$/i.test(cell));

/** Numbered by their headings, or else from 1. A nine that nobody has a score on is left out. */
export function holeColumns(
  { headings }: Table,
  roles: readonly Role[],
  entries: readonly PastedName[],
): HoleColumn[] {
  const columns = roles.flatMap((role, column) => (role === 'hole' ? column : []));
  const isHeaded = columns.every((column) => holeHeaded(headings[column]));
  const holes = columns
    .map((column, nth) => ({ column, hole: isHeaded ? holeHeaded(headings[column]) : nth + 1 }))
    .sort((a, b) => a.hole - b.hole);
  const isScored = ({ column }: HoleColumn): boolean =>
    entries.some(({ cells }) => strokesIn(cells?.[column]));
  return holes.length === 18
    ? [holes.slice(0, 9), holes.slice(9)].filter((nine) => nine.some(isScored)).flat()
    : holes;
}

export const strokesOn = (
  holes: readonly HoleColumn[],
  cells: readonly string[] = [],
): SheetCard['strokes'] => holes.map(({ column }) => strokesIn(cells[column]));

export const pickedUpOn = ({ headings }: Table, cells: readonly string[] = []): number[] =>
  cells[headings.indexOf(PICKED_UP_HEADING)]?.match(/\b(1[0-8]|[1-9])\b/g)?.map(Number) ?? [];

export function parsOn({ rows }: Table, holes: readonly HoleColumn[]): SheetCard['strokes'] | undefined {
  const cells = rows.find(isParRow);
  return cells && strokesOn(holes, cells);
}

/** The first of a row's totals that its holes do not add up to. */
function wrongTotal(
  { headings }: Table,
  roles: readonly Role[],
  holes: HoleColumn[],
  cells: string[],
): string | undefined {
  const parts = [
    {
      column: headings.findIndex((heading) => /^(out|front)$/i.test(heading)),
      of: holes.filter(({ hole }) => hole <= 9),
    },
    {
      column: headings.findIndex((heading) => /^(in|back)$/i.test(heading)),
      of: holes.filter(({ hole }) => hole > 9),
    },
    { column: roles.indexOf('total'), of: holes },
  ];
  for (const { column, of } of parts) {
    const strokes = strokesOn(of, cells);
    const total = sum(strokes.map((each) => each ?? NaN));
    if (total && Number(cells[column]) && Number(cells[column]) !== total) {
      return `The holes add up to ${total}, but ${quoted(headings[column] || 'Total')} says ${cells[column]}. The holes count`;
    }
  }
}

function checked(entry: PastedName, table: Table, roles: readonly Role[], holes: HoleColumn[]): PastedName {
  const { cells = [] } = entry;
  const unscored = holes.filter(({ column }) => strokesIn(cells[column]) === null);
  const unread = unscored.find(({ column }) => !UNSCORED.test(cells[column] ?? ''));
  if (unread) {
    return {
      ...entry,
      doubt: `Hole ${unread.hole} has ${quoted(cells[unread.column])}, and a score is from 1 to ${MAX_STROKES}`,
    };
  }
  if (unscored.length === holes.length) return { ...entry, doubt: entry.doubt ?? NO_SCORES };
  const gaps =
    unscored.length > 0 &&
    `No score on ${holesText(unscored.map(({ hole }) => hole))}: counted as net double bogey`;
  const strokes = strokesOn(holes, cells);
  const note = `${strokes.map((each) => each ?? '–').join(' ')}${gaps ? '' : ` = ${sum(strokes as number[])}`}`;
  return { ...entry, note, warning: gaps || wrongTotal(table, roles, holes, cells) };
}

/** Beside scores, a plain "Handicap" is in strokes, and nine or eighteen unheaded columns of scores are the holes. */
function scoreRoles(table: Table): Role[] {
  const { headings, rows, roles } = table;
  const isScores = (column: number): boolean =>
    !headings[column] &&
    column > roles.indexOf('name') &&
    rows.filter((cells) => strokesIn(cells[column])).length * 2 > rows.length;
  const scores = [...roles.keys()].filter(isScores);
  const withHoles = roles.map((role, column) =>
    scores.length % 9 === 0 && scores.includes(column) ? 'hole' : role,
  );
  const unclear = unclearHandicaps(table, withHoles);
  return withHoles.map((role, column) =>
    column !== unclear ? role : headings[column] ? 'strokes' : 'unused',
  );
}

/** The sheet's own words for each round in it: the dates or weeks beside its scores. */
export function daysIn({ headings, rows }: Table, roles: readonly Role[]): string[] {
  const column = roles.indexOf('date');
  const days = rows
    .filter(
      (cells) => !isParRow(cells) && cells.some((cell, nth) => roles[nth] === 'hole' && strokesIn(cell)),
    )
    .map((cells) => cells[column]);
  return [...new Set(days)].filter((day) => day && day !== headings[column]);
}

/** Reads a sheet with a row a player and a column a hole, and says what is wrong with each card of one round. */
export function readScoreSheet(pasted: string, choice: ReadAs, chosenDay?: string): PlayerList {
  // Scores that were typed, or copied from a PDF, have only spaces between them.
  const text = pasted.replace(/( {1,20}\d\d?){9}.*/g, (scores) => scores.replace(/ +/g, '\t'));
  const { table: guessed, problem } = readPlayerList(text);
  if (!guessed) return { entries: [], skipped: [], problem };
  const table = { ...guessed, roles: scoreRoles(guessed) };
  const { roles = table.roles } = choice;
  const { entries: all, skipped, problem: refusal } = readPlayerList(text, { roles });
  const days = daysIn(table, roles);
  const day = days.find((each) => each === chosenDay) ?? days[0];
  // A date written once stands for the rows below it.
  let dayOfRow = days[0];
  const entries = all.filter(({ cells }) => (dayOfRow = cells?.[roles.indexOf('date')] || dayOfRow) === day);
  const holes = holeColumns(table, roles, entries);
  return {
    table,
    skipped,
    problem: refusal,
    entries: entries.map((entry) => checked(entry, table, roles, holes)),
  };
}
