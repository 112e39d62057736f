import { prizeFormat } from './prizes';

export const sixes = prizeFormat('Sixes', 'Three players share 4, 2 and 0 points on every hole.', [4, 2, 0]);
