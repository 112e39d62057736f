import { wolfOnHole, wolfPick } from '../order';
import type { Format } from './format';
import { awardHoles, pointsStatus } from './holes';

const LONE_WOLF_POINTS = 3;

export const wolf: Format = {
  name: 'Wolf',
  summary: 'Take turns as the Wolf: pick a partner, or go alone for 3 points.',
  sizes: [3, 4],
  fixedLineup: true,
  hasPairs: false,
  usesPicks: true,
  pointsLabel: 'Points',
  score({ card, foursomes }) {
    for (const foursome of foursomes) {
      const players = foursome.playerRefs;
      awardHoles(players, card.holes, (nets, hole) => {
        const partner = wolfPick(foursome, foursome.picks, hole);
        const theWolf = wolfOnHole(foursome, hole);
        const inPack = players.map((player) => player === theWolf || player === partner);
        const low = Math.min(...nets);
        const packIsLow = nets.some((net, i) => net === low && inPack[i]);
        const restIsLow = nets.some((net, i) => net === low && !inPack[i]);
        if (partner === undefined || packIsLow === restIsLow) return nets.map(() => 0);
        const prize = packIsLow && partner === null ? LONE_WOLF_POINTS : 1;
        return inPack.map((isInPack) => (isInPack === packIsLow ? prize : 0));
      });
    }
  },
  status: pointsStatus,
};
