import type { NetCard } from './format';
import { NO_BALL } from './holes';

const NET_DOUBLE_BOGEY = 2;

/**
 * The sum of a team's best `count` nets against par. Balls that were holed count first, and each that the team is
 * short of is a net double bogey.
 */
export function teamNet(team: readonly NetCard[], hole: number, count: number): number {
  let total = 0;
  let counted = 0;
  // Each pass takes the balls at the next lowest net, so nothing need be copied or sorted.
  for (let floor = -NO_BALL; counted < count && floor < NO_BALL;) {
    let low = NO_BALL;
    let level = 0;
    for (const { marks, netsToPar } of team) {
      const net = netsToPar[hole - 1]!;
      if (marks[hole - 1] !== 'holed' || net <= floor || net > low) continue;
      level = net === low ? level + 1 : 1;
      low = net;
    }
    const taken = Math.min(level, count - counted);
    total += taken * low;
    counted += taken;
    floor = low;
  }
  return total + (count - counted) * NET_DOUBLE_BOGEY;
}
