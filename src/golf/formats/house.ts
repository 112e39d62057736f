import { BY_POINTS, defineFormat, type Field, type NetCard, type Outcome } from './format';
import { fieldHoles, lowestOn, Tally } from './holes';

const greatestDivisor = (a: bigint, b: bigint): bigint => (b ? greatestDivisor(b, a % b) : a);

const leastMultiple = (counts: number[]): bigint =>
  counts
    .map(BigInt)
    .reduce((multiple, count) => (multiple * count) / greatestDivisor(multiple, count), BigInt(1));

/** Adds each hole's shared prize to whole points, over one denominator, so that equal totals tie exactly. */
function shareHoles(tally: Tally, { cards }: Field, holes: readonly number[], prize: number): void {
  const winners = holes.map((hole) => lowestOn(cards, hole));
  const denominator = leastMultiple(winners.map(({ length }) => length));
  const numerators = new Map<NetCard, bigint>();
  winners.forEach((sharers, nth) => {
    const share = (BigInt(prize) * denominator) / BigInt(sharers.length);
    for (const card of sharers) {
      numerators.set(card, (numerators.get(card) ?? BigInt(tally.of(card).points) * denominator) + share);
      tally.add(card, holes[nth], prize / sharers.length);
    }
  });
  for (const [card, numerator] of numerators) {
    tally.of(card).points =
      Number(numerator / denominator) + Number(numerator % denominator) / Number(denominator);
  }
}

function score(field: Field): Outcome {
  const { holeWinPts = 0, birdiePts = 0 } = field.houseRules ?? {};
  const { played, waitingFor } = fieldHoles(field);
  const tally = new Tally(field);
  // A birdie or an award depends on nobody else, so it counts before the rest have scored.
  for (const card of field.cards) {
    for (const hole of field.holes) {
      const net = card.netsToPar[hole - 1];
      if (net !== null) tally.add(card, hole, net < 0 ? birdiePts : 0);
    }
  }
  for (const { award, hole, holderKey } of field.awards) {
    const holder = field.cards.find(({ playerKeys }) => playerKeys.includes(holderKey));
    if (holder) tally.add(holder, hole, award.points);
  }
  shareHoles(tally, field, played, holeWinPts);
  return { earnings: tally.earnings, waitingFor };
}

export const house = defineFormat({
  name: 'House rules',
  summary: 'Your own points for winning a hole, a net birdie and each award.',
  options: {},
  rules: () => ({ ...BY_POINTS, acrossField: true, usesHouseRules: true, score }),
});
