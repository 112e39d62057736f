import { BY_POINTS, defineFormat } from './format';
import { Tally } from './holes';
import { choice, ties } from './options';

const MODIFIED_POINTS = [-3, -1, 0, 2, 5, 8];

/** The points for a hole, from how many strokes better than net double bogey it was. */
const TABLES = {
  standard: (better: number): number => better,
  modified: (better: number): number => MODIFIED_POINTS[Math.min(better, MODIFIED_POINTS.length - 1)],
};

export const stableford = defineFormat({
  name: 'Stableford',
  summary: 'Points for each hole’s net score, so one bad hole costs little.',
  usualAllowancePct: 95,
  options: { table: choice('Points', ['standard', 'Standard'], ['modified', 'Modified']), ties },
  rules: (options) => ({
    ...BY_POINTS,
    countback: options.ties === 'countback',
    score(field) {
      const tally = new Tally(field);
      const pointsFor = TABLES[options.table];
      for (const card of field.cards) {
        for (const hole of field.holes) {
          const net = card.netsToPar[hole - 1];
          if (net !== null) tally.add(card, hole, pointsFor(Math.max(0, 2 - net)));
        }
      }
      return tally;
    },
  }),
});
