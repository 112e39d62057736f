import type { CommandBody } from '@/contract/commands';
import type { Course, Tee } from '@/contract/records';
import { teeSchema } from '@/contract/schemas/course';
import { fieldProblems } from '@/contract/schemas/parse';
import { cardSums } from '@/golf/card';
import { teeProblems } from '@/golf/courseRules';
import { foldText } from '@/golf/names';
import { type Nine, NINES, type Rating } from '@/golf/types';
import {
  type CardCells,
  type CardDraft,
  cardDraftProblems,
  cellsOf,
  figuresOf,
  problemsByCell,
  totalPar,
} from './cardDraft';

export type RatingDraft = Record<keyof Rating, string>;

/** A set of tees as typed. */
export interface TeeDraft extends RatingDraft, Partial<Record<Nine, RatingDraft>> {
  id: string;
  name: string;
  isUnrated?: boolean;
  hasOwnCard?: boolean;
  /** Kept while `hasOwnCard` is off, so that trying the switch loses nothing. */
  card?: CardCells;
  /** A pasted card gave these tees and nobody has touched them, so another paste may take them away. */
  isPasted?: boolean;
}

export const NO_RATING: RatingDraft = { rating: '', slope: '' };

export const blankTee = (id: string): TeeDraft => ({ id, name: '', ...NO_RATING });

export const ratingDraftOf = ({ rating, slope }: Partial<Rating> = {}): RatingDraft => ({
  rating: String(rating ?? ''),
  slope: String(slope ?? ''),
});

export function teeDraftOf(tee: Tee, course: Course): TeeDraft {
  const { id, name, par = course.par, strokeIndex = course.strokeIndex } = tee;
  const ownCard = { hasOwnCard: true, card: { par: cellsOf(par), strokeIndex: cellsOf(strokeIndex) } };
  return {
    ...{ id, name, ...ratingDraftOf(tee), isUnrated: tee.rating === undefined },
    front: ratingDraftOf(tee.front),
    back: ratingDraftOf(tee.back),
    ...((tee.par ?? tee.strokeIndex) && ownCard),
  };
}

/** "71,2" reads as 71.2, and anything that is not a number as NaN. */
const decimalOf = (text: string): number =>
  /^\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

const ratingOf = ({ rating, slope }: RatingDraft): Rating => ({
  rating: decimalOf(rating),
  slope: decimalOf(slope),
});

export const cardOfTee = (tee: TeeDraft, course: CardDraft): CardDraft =>
  tee.hasOwnCard ? { ...course, ...tee.card } : course;

export const ratedNines = (tee: TeeDraft, { holes }: CardDraft): Nine[] =>
  NINES.filter(
    (nine) => holes === 18 && !tee.isUnrated && (tee[nine]?.rating.trim() || tee[nine]?.slope.trim()),
  );

export function teeOf(tee: TeeDraft, course: CardDraft): CommandBody<'addTee'> {
  return {
    id: tee.id,
    name: tee.name,
    ...(!tee.isUnrated && ratingOf(tee)),
    ...Object.fromEntries(ratedNines(tee, course).map((nine) => [nine, ratingOf(tee[nine]!)])),
    ...(tee.hasOwnCard && figuresOf(cardOfTee(tee, course))),
  };
}

/** By field, topmost first: "slope", "front.rating" or "par.7". While the pars are unfinished, any rating passes. */
export function teeDraftProblems(
  tee: TeeDraft,
  course: CardDraft,
  earlier: readonly { name: string }[],
): Record<string, string | undefined> {
  const problems = fieldProblems(teeSchema, teeOf(tee, course));
  const twin = earlier.find(({ name }) => foldText(name) === foldText(tee.name));
  if (twin) problems.name ??= `This course already has ${twin.name} tees. Give these another name.`;

  const card = cardOfTee(tee, course);
  const pars = totalPar(card) === null ? undefined : cardSums(figuresOf(card).par);
  function check(prefix: string, typed: RatingDraft, par: number | undefined): void {
    const rated = ratingOf(typed);
    for (const { field, message } of teeProblems(rated, par ?? rated.rating))
      problems[prefix + field] ??= message;
  }
  if (!tee.isUnrated) check('', tee, pars?.total);
  for (const nine of ratedNines(tee, course))
    check(`${nine}.`, tee[nine]!, nine === 'front' ? pars?.out : pars?.in);
  return { ...problems, ...(tee.hasOwnCard && problemsByCell(cardDraftProblems(card))) };
}
