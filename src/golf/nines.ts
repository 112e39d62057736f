import { STANDARD_SLOPE } from './handicap';
import { oncePer } from './maps';
import { roundedQuotient, sum } from './numbers';
import type { Card, Nine, Rating } from './types';

export const NINE_NAMES: Record<Nine, string> = { front: 'Front 9', back: 'Back 9' };

export const unratedFor = (par: readonly number[]): Rating & { unrated: true } => ({
  rating: sum(par),
  slope: STANDARD_SLOPE,
  unrated: true,
});

function cut(card: Card, nine: Nine): Card {
  const ofNine = (row: number[]): number[] => (nine === 'front' ? row.slice(0, 9) : row.slice(9));
  const par = ofNine(card.par);
  const printed = ofNine(card.strokeIndex);
  const halved = { rating: roundedQuotient(Math.round(card.rating * 10), 2) / 10, slope: card.slope };
  return {
    holes: 9,
    par,
    strokeIndex: printed.map((index) => printed.filter((other) => other <= index).length),
    ...(card[nine] ?? (card.unrated ? unratedFor(par) : halved)),
  };
}

const ninesOfCard = oncePer((card: Card) => ({ front: cut(card, 'front'), back: cut(card, 'back') }));

/** One nine as a card of its own, with its stroke indexes ranked from 1 to 9. */
export function cardForNine(card: Card, nine: Nine | null): Card {
  if (!nine || card.holes === 9) return card;
  return ninesOfCard(card)[nine];
}
