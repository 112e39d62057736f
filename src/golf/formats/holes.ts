import type { Earnings, Field, NetCard } from './format';

/** Whether a score was really entered on a hole that counts. */
export function hasPlayedHole({ marks }: NetCard, hole: number): boolean {
  return marks[hole - 1] === 'holed' || marks[hole - 1] === 'pickedUp';
}

/**
 * What decides who takes a hole among these cards: the lowest does. A missing hole is no better than the worst ball
 * holed, a picked-up ball is behind it, and a card with nothing there is behind all.
 */
export function decidingNets(cards: readonly NetCard[], hole: number): number[] {
  let worstHoled = -Infinity;
  for (const { marks, netsToPar } of cards) {
    if (marks[hole - 1] === 'holed') worstHoled = Math.max(worstHoled, netsToPar[hole - 1]!);
  }
  return cards.map(({ marks, netsToPar }) => {
    const net = netsToPar[hole - 1];
    if (net === null) return Infinity;
    if (marks[hole - 1] === 'holed') return net;
    if (worstHoled === -Infinity) return 0;
    return Math.max(net, marks[hole - 1] === 'pickedUp' ? worstHoled + 0.5 : worstHoled);
  });
}

/** 1 if the first side takes the hole, −1 if the second does and 0 for a half. Null until each side has a score. */
export function holeBetween(sides: NetCard[][], hole: number, { isOver }: Field): number | null {
  const havePlayed = sides.map((side) => side.some((card) => hasPlayedHole(card, hole)));
  const isAwaited = sides.some((side, nth) => !havePlayed[nth] && side.some((card) => card.isAwaited));
  if (isAwaited || !(isOver || havePlayed.includes(true))) return null;
  const nets = decidingNets(sides[0].concat(sides[1]), hole);
  const theirs = Math.min(...nets.splice(sides[0].length));
  const ours = Math.min(...nets);
  return Number.isFinite(ours + theirs) ? Math.sign(theirs - ours) : null;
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
  readonly earnings = new Map<NetCard, Earnings>();

  constructor({ cards }: Field) {
    for (const card of cards) this.earnings.set(card, { points: 0, holePoints: card.marks.map(() => null) });
  }

  of(card: NetCard): Earnings {
    return this.earnings.get(card)!;
  }

  add(card: NetCard, hole: number, points: number): void {
    const earned = this.of(card);
    earned.points += points;
    earned.holePoints[hole - 1] = (earned.holePoints[hole - 1] ?? 0) + points;
  }
}
