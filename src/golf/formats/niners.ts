import { prizeFormat } from './prizes';

export const niners = prizeFormat(
  'Niners',
  'Three players share 5, 3 and 1 points on every hole.',
  [5, 3, 1],
);
