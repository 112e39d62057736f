import type { CommandBody } from '@/contract/commands';
import type { Course } from '@/contract/records';
import { courseDetailsSchema } from '@/contract/schemas/course';
import { fieldProblems } from '@/contract/schemas/parse';
import { type CardProblem, cardProblems, MAX_PAR, MIN_PAR, renumbered } from '@/golf/courseRules';
import { sum } from '@/golf/numbers';
import { readScorecard } from '@/golf/paste';
import { locationText, readLocation } from './location';
import { blankTee, type TeeDraft, teeDraftProblems, teeOf } from './teeDraft';

export type CardRow = CardProblem['field'];

/** A course as typed. Its rows always have 18 cells, so that trying "9 holes" loses nothing. */
export interface CourseDraft extends Record<CardRow, string[]> {
  id: string;
  name: string;
  town: string;
  location: string;
  holes: 9 | 18;
  pasted: string;
  /** What was wrong with the pasted card, until its row is corrected. */
  pasteProblems: CardProblem[];
  pasteNote: string | null;
  tees: TeeDraft[];
}

const ROWS: CardRow[] = ['par', 'strokeIndex'];
const NOTHING_PASTED = { pasted: '', pasteProblems: [], pasteNote: null };

const cellsOf = (values: readonly (number | null)[]): string[] =>
  Array.from({ length: 18 }, (_, place) => String(values[place] ?? ''));

const rowOf = (draft: CourseDraft, row: CardRow): (number | null)[] =>
  draft[row].slice(0, draft.holes).map((cell) => (cell === '' ? null : Number(cell)));

export function blankDraft(name: string, newId: () => string): CourseDraft {
  const tees = [{ ...blankTee(newId()), name: 'White' }];
  const card = { holes: 18 as const, par: cellsOf([]), strokeIndex: cellsOf([]) };
  return { id: newId(), name, town: '', location: '', ...card, ...NOTHING_PASTED, tees };
}

export function draftOf(course: Course): CourseDraft {
  const { id, name, town, holes } = course;
  return {
    ...{ id, name, town, holes, ...NOTHING_PASTED },
    location: locationText(course),
    par: cellsOf(course.par),
    strokeIndex: cellsOf(course.strokeIndex),
    tees: course.tees.map((tee) => ({
      id: tee.id,
      name: tee.name,
      rating: `${tee.rating}`,
      slope: `${tee.slope}`,
    })),
  };
}

function withRow(draft: CourseDraft, row: CardRow, cells: string[]): CourseDraft {
  return { ...draft, [row]: cells, pasteProblems: draft.pasteProblems.filter(({ field }) => field !== row) };
}

export const withHoles = (draft: CourseDraft, holes: 9 | 18): CourseDraft =>
  holes === draft.holes ? draft : { ...draft, holes, pasteProblems: [] };

/** Fills the grid from a card. A row that the text lacks keeps what was typed. */
export function withPaste(draft: CourseDraft, pasted: string): CourseDraft {
  if (pasted.trim() === '') return { ...draft, ...NOTHING_PASTED, pasted };
  const card = readScorecard(pasted);
  const read = ROWS.filter((row) => card[row].length > 0);
  const next = {
    ...draft,
    pasted,
    pasteNote: card.women && 'This card has men’s and women’s figures, and the men’s were read.',
    holes: read.length > 0 ? card.holes : draft.holes,
  };
  for (const row of read) next[row] = cellsOf(card[row]);
  const matters = (row: CardRow) =>
    read.length === 0 || read.includes(row) || rowOf(next, row).includes(null);
  return { ...next, pasteProblems: card.problems.filter(({ field }) => matters(field)) };
}

/**
 * Takes what was typed in a cell; several numbers run on into the cells after it. `filled` counts the cells
 * that are finished: a lone 1 among the stroke indexes may yet become 10 to 18.
 */
export function withTyped(
  draft: CourseDraft,
  row: CardRow,
  hole: number,
  text: string,
): { draft: CourseDraft; filled: number } {
  const numbers = (text.match(/\d+/g) ?? ['']).slice(0, draft.holes - hole + 1);
  const values = numbers.map((digits) => digits.slice(row === 'par' ? -1 : -2));
  const cells = [...draft[row]];
  cells.splice(hole - 1, values.length, ...values);
  const last = values[values.length - 1];
  const isFinished =
    row === 'par'
      ? Number(last) >= MIN_PAR && Number(last) <= MAX_PAR
      : last.length === 2 || Number(last) > 1 || /\d\D$/.test(text);
  return { draft: withRow(draft, row, cells), filled: values.length - (isFinished ? 0 : 1) };
}

/** The draft with stroke indexes 1 to 9, where nine holes are numbered as if for 18. */
export function renumberedDraft(draft: CourseDraft): CourseDraft | null {
  const offer = renumbered(rowOf(draft, 'strokeIndex'));
  return offer && withRow(draft, 'strokeIndex', cellsOf(offer));
}

export function totalPar(draft: CourseDraft): number | null {
  const par = rowOf(draft, 'par');
  return par.includes(null) ? null : sum(par as number[]);
}

export function detailsOf(draft: CourseDraft): CommandBody<'editCourse'> {
  const { name, town, holes } = draft;
  const [par, strokeIndex] = ROWS.map((row) => rowOf(draft, row).map((value) => value ?? 0));
  return {
    name,
    town,
    ...readLocation(draft.location),
    holes,
    par,
    strokeIndex,
    tees: draft.tees.map(teeOf),
  };
}

export interface DraftProblems {
  /** By field, such as "town" or "tees.0.slope". */
  fields: Record<string, string | undefined>;
  card: CardProblem[];
  /** The topmost field in error, with a cell as "par.7". Undefined when the course can be saved. */
  first: string | undefined;
}

export function draftProblems(draft: CourseDraft): DraftProblems {
  const { name, town, lat, lon } = fieldProblems(courseDetailsSchema, detailsOf(draft));
  const unreadable = 'Enter a latitude and a longitude, such as 56.343, -2.803, or leave this empty.';
  const location = readLocation(draft.location) ? (lat ?? lon) : unreadable;
  const pasted = draft.pasteProblems.map(({ message }) => message).join(' ') || undefined;
  const card = cardProblems({
    holes: draft.holes,
    par: rowOf(draft, 'par'),
    strokeIndex: rowOf(draft, 'strokeIndex'),
  });
  const par = card.some(({ field }) => field === 'par') ? null : totalPar(draft);
  const tees = draft.tees.flatMap((tee, place) =>
    Object.entries(teeDraftProblems(tee, par, draft.tees.slice(0, place))).map(([field, message]) => [
      `tees.${place}.${field}`,
      message,
    ]),
  );
  const cells = card.map(({ field, holes, message }) => [`${field}.${holes[0]}`, message]);
  const fields = Object.fromEntries([
    ...Object.entries({ name, town, pasted }),
    ...cells,
    ...tees,
    ['location', location],
  ]);
  return { fields, card, first: Object.keys(fields).find((field) => fields[field]) };
}
