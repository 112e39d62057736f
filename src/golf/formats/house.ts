import type { Format } from './format';
import { awardHoles, pointsStatus, sharePrizes } from './holes';

export const house: Format = {
  name: 'House rules',
  summary: 'Your own points for winning a hole and for a net birdie.',
  sizes: [1, 2, 3, 4],
  fixedLineup: false,
  hasPairs: false,
  usesPicks: false,
  pointsLabel: 'Points',
  score({ card, foursomes, houseRules }) {
    if (!houseRules) return;
    const { holeWinPts, birdiePts } = houseRules;
    for (const { playerRefs } of foursomes) {
      awardHoles(playerRefs, card.holes, (nets) => sharePrizes(nets, [holeWinPts]));
      // A birdie depends on nobody else, so it counts before the rest of the foursome has scored.
      for (const { holeNets, holePoints } of playerRefs) {
        holeNets.forEach((net, i) => {
          if (net !== null && net < card.par[i]) holePoints[i] = (holePoints[i] ?? 0) + birdiePts;
        });
      }
    }
  },
  status: pointsStatus,
};
