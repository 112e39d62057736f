import type { CommandBody } from '@/contract/commands';
import { teeSchema } from '@/contract/schemas/course';
import { fieldProblems } from '@/contract/schemas/parse';
import { teeProblems } from '@/golf/courseRules';
import { foldText } from '@/golf/names';
import type { Rating } from '@/golf/types';

/** A set of tees as typed. */
export interface TeeDraft {
  id: string;
  name: string;
  rating: string;
  slope: string;
}

export type TeeField = Exclude<keyof TeeDraft, 'id'>;

/** "71,2" reads as 71.2, and anything that is not a number as NaN. */
const decimalOf = (text: string): number =>
  /^\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

export function teeOf(draft: TeeDraft): CommandBody<'addTee'> & Rating {
  return { ...draft, rating: decimalOf(draft.rating), slope: decimalOf(draft.slope) };
}

/** With no `totalPar`, as while the card is unfinished, any number passes as a rating. */
export function teeDraftProblems(
  draft: TeeDraft,
  totalPar: number | null,
  earlier: readonly { name: string }[],
): Partial<Record<TeeField, string>> {
  const tee = teeOf(draft);
  const problems = fieldProblems(teeSchema, tee);
  const twin = earlier.find(({ name }) => foldText(name) === foldText(tee.name));
  if (twin) problems.name ??= `This course already has ${twin.name} tees. Give these another name.`;
  for (const { field, message } of teeProblems(tee, totalPar ?? tee.rating)) problems[field] ??= message;
  return problems;
}

export const blankTee = (id: string): TeeDraft => ({ id, name: '', rating: '', slope: '' });
