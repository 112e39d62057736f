import { counted } from '../words';
import type { Format } from './format';
import { awardHoles } from './holes';

export const skins: Format = {
  name: 'Skins',
  summary: 'The lone low net in the field wins the hole; ties carry over.',
  sizes: [1, 2, 3, 4],
  fixedLineup: false,
  hasPairs: false,
  usesPicks: false,
  pointsLabel: 'Skins',
  score(field) {
    const { holes } = field.card;
    const players = field.foursomes.flatMap((foursome) => foursome.playerRefs);
    let pot = 0;
    let settled = 0;
    awardHoles(players, holes, (nets) => {
      settled++;
      pot++;
      const low = Math.min(...nets);
      const won = nets.indexOf(low) === nets.lastIndexOf(low) ? pot : 0;
      pot -= won;
      return nets.map((net) => (net === low ? won : 0));
    });
    field.skins = settled === holes ? { carried: 0, unwon: pot } : { carried: pot, unwon: 0 };
  },
  status({ points }, left) {
    const won = counted(points, 'skin');
    if (left?.carried) return `${won} · ${left.carried} carried`;
    return left?.unwon ? `${won} · ${left.unwon} unwon` : won;
  },
};
