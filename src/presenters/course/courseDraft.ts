import type { CommandBody } from '@/contract/commands';
import type { Course } from '@/contract/records';
import { courseDetailsSchema } from '@/contract/schemas/course';
import { fieldProblems } from '@/contract/schemas/parse';
import { type CardProblem, renumbered } from '@/golf/courseRules';
import { readScorecard } from '@/golf/paste';
import {
  CARD_ROWS,
  type CardDraft,
  cardDraftOf,
  cardDraftProblems,
  type CardRow,
  cellsOf,
  figuresOf,
  problemsByCell,
  rowOf,
} from './cardDraft';
import { locationText, readLocation } from './location';
import { withPastedTees } from './pastedTees';
import { blankTee, type TeeDraft, teeDraftOf, teeDraftProblems, teeOf } from './teeDraft';

/** A course as typed. */
export interface CourseDraft extends CardDraft {
  id: string;
  name: string;
  town: string;
  location: string;
  pasted: string;
  /** What was wrong with the pasted card, until its row is corrected. */
  pasteProblems: CardProblem[];
  pasteNote: string | null;
  tees: TeeDraft[];
}

const NOTHING_PASTED = { pasted: '', pasteProblems: [], pasteNote: null };

export function blankDraft(name: string, newId: () => string): CourseDraft {
  const tees = [{ ...blankTee(newId()), name: 'White' }];
  const card = cardDraftOf({ holes: 18, par: [], strokeIndex: [] });
  return { id: newId(), name, town: '', location: '', ...card, ...NOTHING_PASTED, tees };
}

export function draftOf(course: Course): CourseDraft {
  const { id, name, town } = course;
  const tees = course.tees.filter(({ addedBy }) => !addedBy).map((tee) => teeDraftOf(tee, course));
  return { id, name, town, location: locationText(course), ...cardDraftOf(course), ...NOTHING_PASTED, tees };
}

export function withRow(draft: CourseDraft, row: CardRow, cells: string[]): CourseDraft {
  return { ...draft, [row]: cells, pasteProblems: draft.pasteProblems.filter(({ field }) => field !== row) };
}

export const withHoles = (draft: CourseDraft, holes: 9 | 18): CourseDraft =>
  holes === draft.holes ? draft : { ...draft, holes, pasteProblems: [] };

/** Fills the grid and the tees from a card. What the text lacks stays as it was typed. */
export function withPaste(draft: CourseDraft, pasted: string, newId: () => string): CourseDraft {
  if (pasted.trim() === '') return { ...draft, ...NOTHING_PASTED, pasted };
  const card = readScorecard(pasted);
  const read = CARD_ROWS.filter((row) => card[row].length > 0);
  const holes = read.length > 0 ? card.holes : draft.holes;
  const { tees, note } = withPastedTees(draft.tees, card, holes, newId);
  const next = { ...draft, pasted, pasteNote: note, holes, tees };
  for (const row of read) next[row] = cellsOf(card[row]);
  const isNoCard = read.length + card.tees.length === 0;
  const matters = (row: CardRow) => isNoCard || read.includes(row) || rowOf(next, row).includes(null);
  return { ...next, pasteProblems: card.problems.filter(({ field }) => matters(field)) };
}

/** The draft with stroke indexes 1 to 9, where nine holes are numbered as if for 18. */
export function renumberedDraft(draft: CourseDraft): CourseDraft | null {
  const offer = renumbered(rowOf(draft, 'strokeIndex'));
  return offer && withRow(draft, 'strokeIndex', cellsOf(offer));
}

export function detailsOf(draft: CourseDraft): CommandBody<'editCourse'> {
  const { name, town, holes } = draft;
  const tees = draft.tees.map((tee) => teeOf(tee, draft));
  return { name, town, ...readLocation(draft.location), holes, ...figuresOf(draft), tees };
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
  const card = cardDraftProblems(draft);
  const tees = draft.tees.flatMap((tee, place) =>
    Object.entries(teeDraftProblems(tee, draft, draft.tees.slice(0, place))).map(([field, message]) => [
      `tees.${place}.${field}`,
      message,
    ]),
  );
  const fields = Object.fromEntries([
    ...Object.entries({ name, town, pasted, ...problemsByCell(card) }),
    ...tees,
    ['location', location],
  ]);
  return { fields, card, first: Object.keys(fields).find((field) => fields[field]) };
}
