import { BY_POINTS, defineFormat, type Field, type NetCard, type Outcome } from './format';
import { holeBetween, Tally } from './holes';
import { strokes } from './options';
import { wolfTurns } from './wolfTurns';

const LONE_WOLF_POINTS = 3;

const hasScore = ({ entered }: NetCard, hole: number): boolean => !!entered[hole - 1];

function score(field: Field): Outcome {
  const tally = new Tally(field);
  // Someone who has gone home shares in no win.
  function pay(side: NetCard[], hole: number, points: number): void {
    for (const card of side) if (!card.out || hasScore(card, hole)) tally.add(card, hole, points);
  }
  for (const { order, cards, picks } of field.foursomes) {
    for (const { hole, wolf, partner, others } of wolfTurns(order, cards, picks, hasScore)) {
      const pack = partner ? [wolf, partner] : [wolf];
      const rest = partner ? others.filter((card) => card !== partner) : others;
      const result = holeBetween(pack, rest, hole, field);
      if (result === null) continue;
      const isPicked = partner !== undefined;
      pay(pack, hole, isPicked && result > 0 ? (partner ? 1 : LONE_WOLF_POINTS) : 0);
      pay(rest, hole, isPicked && result < 0 ? 1 : 0);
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
