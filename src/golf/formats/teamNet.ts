import type { NetCard } from './format';

const NET_DOUBLE_BOGEY = 2;

/**
 * The sum of a team's best `count` nets against par. Balls that were holed count first, and each that the team is
 * short of is a net double bogey.
 */
export function teamNet(team: readonly NetCard[], hole: number, count: number): number {
  const holed: number[] = [];
  for (const { marks, netsToPar } of team) if (marks[hole - 1] === 'holed') holed.push(netsToPar[hole - 1]!);
  while (holed.length > count) holed.splice(holed.indexOf(Math.max(...holed)), 1);
  return holed.reduce((total, net) => total + net, (count - holed.length) * NET_DOUBLE_BOGEY);
}
