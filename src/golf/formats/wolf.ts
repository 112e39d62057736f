import { BY_POINTS, defineFormat, type Field, type NetCard, type Outcome } from './format';
import { holeBetween, Tally } from './holes';
import { strokes } from './options';
import { wolfTurns } from './wolfTurns';

const LONE_WOLF_POINTS = 3;

const hasScore = ({ entered }: NetCard, hole: number): boolean => !!entered[hole - 1];

function score(field: Field): Outcome {
  const tally = new Tally(field);
  for (const { order, cards, picks } of field.foursomes) {
    for (const [hole, { wolf, partner, others }] of wolfTurns(order, cards, picks, hasScore)) {
      const sides = [partner ? [wolf, partner] : [wolf], others.filter((card) => card !== partner)];
      const result = holeBetween(sides, hole, field);
      if (result === null) continue;
      const winners = partner === undefined || result === 0 ? [] : sides[result > 0 ? 0 : 1];
      const prize = result > 0 && partner === null ? LONE_WOLF_POINTS : 1;
      // Someone who has gone home shares in no win.
      const present = sides.flat().filter((card) => !card.out || hasScore(card, hole));
      for (const card of present) tally.add(card, hole, winners.includes(card) ? prize : 0);
    }
  }
  return tally;
}

export const wolf = defineFormat({
  name: 'Wolf',
  summary: 'Take turns as the Wolf: pick a partner, or go alone for 3 points.',
  options: { strokes },
  rules: (options) => ({
    ...BY_POINTS,
    sizes: [3, 4],
    usesPicks: true,
    offLowPlayer: options.strokes === 'low',
    score,
  }),
});
