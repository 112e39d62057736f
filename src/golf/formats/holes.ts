import { emptyRow } from '../card';
import type { Earnings, Field, NetCard } from './format';

// Beyond any net score. They are whole numbers, which engines handle faster than infinities.
export const NO_BALL = 1000;
const NONE_HOLED = -1000;

/** Whether a score was really entered on a hole that counts. */
export function hasPlayedHole({ marks }: NetCard, hole: number): boolean {
  return marks[hole - 1] === 'holed' || marks[hole - 1] === 'pickedUp';
}

/** Or may yet. */
export const hasTurnedUp = (card: NetCard): boolean => card.hasPlayed || card.isAwaited;

function worstHoled(cards: readonly NetCard[], hole: number): number {
  let worst = NONE_HOLED;
  for (const { marks, netsToPar } of cards) {
    if (marks[hole - 1] === 'holed') worst = Math.max(worst, netsToPar[hole - 1]!);
  }
  return worst;
}

/**
 * What decides who takes a hole: the lowest does. A missing hole is no better than the worst ball holed in that
 * contest, a picked-up ball is behind it, and a card with nothing there is behind all.
 */
function decidingNet({ marks, netsToPar }: NetCard, hole: number, worst: number): number {
  const net = netsToPar[hole - 1];
  if (net === null) return NO_BALL;
  if (marks[hole - 1] === 'holed') return net;
  if (worst === NONE_HOLED) return 0;
  return Math.max(net, marks[hole - 1] === 'pickedUp' ? worst + 0.5 : worst);
}

export function decidingNets(cards: readonly NetCard[], hole: number): number[] {
  const worst = worstHoled(cards, hole);
  return cards.map((card) => decidingNet(card, hole, worst));
}

function bestOf(side: readonly NetCard[], hole: number, worst: number): number {
  let best = NO_BALL;
  for (const card of side) best = Math.min(best, decidingNet(card, hole, worst));
  return best;
}

/** The cards that take or share a hole. */
export function lowestOn(cards: readonly NetCard[], hole: number): NetCard[] {
  const worst = worstHoled(cards, hole);
  const best = bestOf(cards, hole, worst);
  return cards.filter((card) => decidingNet(card, hole, worst) === best);
}

/** A side is `gone` when it has no score on the hole and nobody left to make one. */
function progressOf(side: readonly NetCard[], hole: number): 'played' | 'awaited' | 'gone' {
  let isAwaited = false;
  for (const card of side) {
    if (hasPlayedHole(card, hole)) return 'played';
    isAwaited ||= card.isAwaited;
  }
  return isAwaited ? 'awaited' : 'gone';
}

/** 1 if the first side takes the hole, −1 if the second does and 0 for a half. Null until each side has a score. */
export function holeBetween(
  first: NetCard[],
  second: NetCard[],
  hole: number,
  { isOver }: Field,
): number | null {
  const one = progressOf(first, hole);
  const other = progressOf(second, hole);
  if (one === 'awaited' || other === 'awaited' || (one === 'gone' && other === 'gone' && !isOver))
    return null;
  const worst = Math.max(worstHoled(first, hole), worstHoled(second, hole));
  const ours = bestOf(first, hole, worst);
  const theirs = bestOf(second, hole, worst);
  return ours === NO_BALL || theirs === NO_BALL ? null : Math.sign(theirs - ours);
}

/** The holes that two of the field have played, or all that are left in it, and who has yet to play one of them. */
export function fieldHoles({ holes, cards, isOver }: Field): {
  played: readonly number[];
  waitingFor: NetCard[];
} {
  if (isOver) return { played: holes, waitingFor: [] };
  const played = holes.filter((hole) => {
    const first = cards.findIndex((card) => hasPlayedHole(card, hole));
    const hasRival = (isRival: (card: NetCard) => boolean): boolean =>
      cards.some((card, nth) => nth !== first && isRival(card));
    return (
      first >= 0 && (hasRival((card) => hasPlayedHole(card, hole)) || !hasRival((card) => card.isAwaited))
    );
  });
  const waitingFor = cards.filter(
    (card) => card.isAwaited && played.some((hole) => !hasPlayedHole(card, hole)),
  );
  return { played, waitingFor };
}

/** Adds up what each card earns, hole by hole. */
export class Tally {
  readonly earnings: Earnings[];

  constructor({ cards }: Field) {
    this.earnings = cards.map(({ marks }) => ({
      points: 0,
      holePoints: emptyRow(marks.length),
      matchStatus: '',
      matchParts: '',
    }));
  }

  of(card: NetCard): Earnings {
    return this.earnings[card.place];
  }

  add(card: NetCard, hole: number, points: number): void {
    const earned = this.of(card);
    earned.points += points;
    earned.holePoints[hole - 1] = (earned.holePoints[hole - 1] ?? 0) + points;
  }
}
