import { sum } from '../numbers';
import { BY_POINTS, defineFormat, type Field, type Format, type Outcome } from './format';
import { decidingNets, hasPlayedHole, Tally } from './holes';
import { strokes } from './options';

/** Gives out prizes from the lowest net up. Players who tie share the prizes of the places that they cover. */
function sharePrizes(nets: readonly number[], prizes: readonly number[]): number[] {
  return nets.map((net) => {
    const ahead = nets.filter((other) => other < net).length;
    const level = nets.filter((other) => other === net).length;
    return sum(prizes.slice(ahead, ahead + level)) / level;
  });
}

function score(field: Field, prizes: readonly number[]): Outcome {
  const tally = new Tally(field);
  for (const { cards, order } of field.foursomes) {
    const furthest = order.findLastIndex((hole) => cards.some((card) => hasPlayedHole(card, hole)));
    order.forEach((hole, turn) => {
      const lacking = cards.filter((card) => !hasPlayedHole(card, hole));
      // A hole waits for the third player only until the other two have moved on.
      const counts = lacking.some((card) => card.isAwaited)
        ? lacking.length === 1 && turn < furthest
        : field.isOver || lacking.length < cards.length;
      if (!counts) return;
      sharePrizes(decidingNets(cards, hole), prizes).forEach((points, nth) => {
        if (cards[nth].marks[hole - 1]) tally.add(cards[nth], hole, points);
      });
    });
  }
  return tally;
}

/** A game in which each foursome shares the same prizes on every hole, one prize a player. */
export const prizeFormat = (name: string, summary: string, prizes: readonly number[]): Format =>
  defineFormat({
    name,
    summary,
    options: { strokes },
    rules: (options) => ({
      ...BY_POINTS,
      sizes: [prizes.length],
      offLowPlayer: options.strokes === 'low',
      score: (field) => score(field, prizes),
    }),
  });
