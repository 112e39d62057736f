import { formatToPar } from '../notation';
import type { Format } from './format';

export const stroke: Format = {
  name: 'Stroke play',
  summary: 'The lowest net total wins.',
  sizes: [1, 2, 3, 4],
  fixedLineup: false,
  hasPairs: false,
  usesPicks: false,
  pointsLabel: null,
  score() {},
  status: ({ netToPar }) => (netToPar === null ? 'No score yet' : `Net ${formatToPar(netToPar)}`),
};
