import { counted } from '../words';
import { defineFormat, type Field, type Outcome } from './format';
import { fieldHoles, hasTurnedUp, lowestOn, Tally } from './holes';
import { choice, strokes } from './options';

/** The playing order where the whole field starts on one hole, and card order in a shotgun. */
function orderOf({ foursomes, holes }: Field): readonly number[] {
  const [first, ...others] = foursomes.filter(({ cards }) => cards.some(hasTurnedUp));
  return first && others.every(({ order }) => order[0] === first.order[0]) ? first.order : holes;
}

function score(field: Field, carry: boolean): Outcome {
  const { cards } = field;
  const { played, waitingFor } = fieldHoles(field);
  const tally = new Tally(field);
  let tied = 0;
  for (const hole of orderOf(field).filter((each) => played.includes(each))) {
    const [low, ...level] = lowestOn(cards, hole);
    const isWon = level.length === 0 && low.marks[hole - 1] === 'holed';
    const won = isWon ? 1 + (carry ? tied : 0) : 0;
    tied += 1 - won;
    for (const card of cards) if (card.marks[hole - 1]) tally.add(card, hole, card === low ? won : 0);
  }
  const carried = carry && played.length < field.holes.length ? tied : 0;
  return { earnings: tally.earnings, waitingFor, skins: { carried, unwon: tied - carried } };
}

const pointsText = (points: number): string => counted(points, 'skin');

export const skins = defineFormat({
  name: 'Skins',
  summary: 'The lone low net in the field wins the hole; ties carry over.',
  options: { carry: choice('A tied hole', [true, 'Carries over'], [false, 'Is not won']), strokes },
  rules: (options) => ({
    acrossField: true,
    offLowPlayer: options.strokes === 'low',
    paysBy: 'points',
    pointsLabel: 'Skins',
    pointsText,
    score: (field) => score(field, options.carry),
    status({ points }, left) {
      const won = pointsText(points);
      if (left?.carried) return `${won} · ${left.carried} carried`;
      return left?.unwon ? `${won} · ${left.unwon} unwon` : won;
    },
  }),
});
