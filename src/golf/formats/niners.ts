import type { Format } from './format';
import { pointsStatus, prizesPerHole } from './holes';

export const niners: Format = {
  name: 'Niners',
  summary: 'Three players share 5, 3 and 1 points on every hole.',
  sizes: [3],
  fixedLineup: true,
  hasPairs: false,
  usesPicks: false,
  pointsLabel: 'Points',
  score: prizesPerHole([5, 3, 1]),
  status: pointsStatus,
};
