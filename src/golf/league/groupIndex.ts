import { type Contest, holesOf, playedCardOf } from '../contest';
import { differential, hasHandicap, indexFrom, netDoubleBogey, parOn, playingHandicap } from '../handicap';
import { mean, sum } from '../numbers';
import type { Golfer } from '../types';
import { wholeCardOf } from './wholeCard';

/** An index is the mean of the `best` lowest differentials among the last `of`, once there are `minRounds`. */
export interface HandicapRules {
  best: number;
  of: number;
  minRounds: number;
}

export const USUAL_HANDICAP_RULES: HandicapRules = { best: 4, of: 6, minRounds: 2 };

const MOST_OVER_PAR = 5;

export interface IndexCard {
  gross: number;
  cappedGross: number;
  /** For eighteen holes. */
  differential: number;
}

/** Undefined where the player's card does not count. */
export function indexCardOf(round: Contest, player: Golfer): IndexCard | undefined {
  const strokes = wholeCardOf(round, player);
  if (!strokes) return undefined;
  const card = playedCardOf(round, player);
  const full = playingHandicap(player, card, 100);
  const capOn = (hole: number): number =>
    hasHandicap(player) ? netDoubleBogey(full, card, hole) : parOn(card, hole) + MOST_OVER_PAR;
  const cappedGross = sum(holesOf(round).map((hole, nth) => Math.min(strokes[nth], capOn(hole))));
  return {
    gross: sum(strokes),
    cappedGross,
    differential: differential(cappedGross, card) * (18 / card.holes),
  };
}

/** No older card can bear on an index. */
export const cardsNeeded = ({ of, minRounds }: HandicapRules): number => Math.max(of, minRounds);

/** Of a player's cards, latest first, those whose mean is their index. None, until they have enough. */
export function countingCards<Card extends IndexCard>(
  cards: readonly Card[],
  { best, of, minRounds }: HandicapRules,
): Card[] {
  if (cards.length < minRounds) return [];
  const recent = cards.slice(0, of);
  return recent
    .sort((a, b) => a.differential - b.differential)
    .slice(0, Math.ceil((recent.length * best) / of));
}

export function indexOfCards(cards: readonly IndexCard[], rules: HandicapRules): number | undefined {
  const counting = countingCards(cards, rules);
  return counting.length > 0 ? indexFrom(mean(counting.map((card) => card.differential))) : undefined;
}
