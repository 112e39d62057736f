import type { Format } from './format';
import { pointsStatus } from './holes';
import { playMatch, sidesOf } from './match';

export const bestBall: Format = {
  name: 'Best Ball',
  summary: 'A match, two against two: the better net ball wins each hole.',
  sizes: [4],
  fixedLineup: true,
  hasPairs: true,
  isMatch: true,
  usesPicks: false,
  pointsLabel: 'Match',
  score({ card, foursomes }) {
    for (const foursome of foursomes) {
      const match = playMatch(foursome, card.holes);
      if (!match) continue;
      sidesOf(foursome.playerRefs).forEach((side, nth) => {
        const fromSide = (holesUp: number): number => (nth === 0 ? holesUp : 0 - holesUp);
        for (const player of side) {
          player.matchPoints = (Math.sign(fromSide(match.lead)) + 1) / 2;
          for (const { hole, result } of match.results) player.holePoints[hole - 1] = fromSide(result);
        }
      });
    }
  },
  status: (standing) => standing.matchStatus ?? pointsStatus(standing),
};
