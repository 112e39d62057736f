import { formatToPar } from '../notation';
import type { Format } from './format';
import { awardHoles } from './holes';
import { playMatch, sidesOf } from './match';

export const bestNetBall: Format = {
  name: 'Best Net Ball',
  summary: 'Pairs against the whole field: the better net ball counts on each hole.',
  sizes: [1, 2, 3, 4],
  fixedLineup: true,
  hasPairs: true,
  usesPicks: false,
  pointsLabel: 'Points',
  score({ card, foursomes }) {
    for (const foursome of foursomes) {
      playMatch(foursome, card.holes);
      for (const side of sidesOf(foursome.playerRefs)) {
        awardHoles(side, card.holes, (nets, hole) => {
          const underPar = card.par[hole - 1] - Math.min(...nets);
          return nets.map(() => underPar);
        });
      }
    }
  },
  status: ({ matchStatus, points }) => matchStatus ?? `Best net ${formatToPar(-points)}`,
};
