import type { Format } from './format';
import { pointsStatus, prizesPerHole } from './holes';

export const sixes: Format = {
  name: 'Sixes',
  summary: 'Three players share 4, 2 and 0 points on every hole.',
  sizes: [3],
  fixedLineup: true,
  hasPairs: false,
  usesPicks: false,
  pointsLabel: 'Points',
  score: prizesPerHole([4, 2, 0]),
  status: pointsStatus,
};
