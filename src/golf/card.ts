import { sum } from './numbers';
import type { Card } from './types';

export const coursePar = (card: Pick<Card, 'par'>): number => sum(card.par);

/** Out, in and total of any row of the card. An unscored hole adds nothing. */
export function cardSums(row: readonly (number | null)[]): { out: number; in: number; total: number } {
  const values = row.map((value) => value ?? 0);
  const [out, back] = [sum(values.slice(0, 9)), sum(values.slice(9))];
  return { out, in: back, total: out + back };
}

const EMPTY_ROW = Array.from({ length: 18 }, () => null);

export const emptyRow = (holes: number): null[] => EMPTY_ROW.slice(0, holes);
