import { formatPoints } from '../notation';
import type { Entrant, Field, Standing } from './format';

/** The players' net scores on a hole, or null until they all have one. */
function netsOn(players: readonly Entrant[], hole: number): number[] | null {
  const nets: number[] = [];
  for (const player of players) {
    const net = player.holeNets[hole - 1];
    if (net === null) return null;
    nets.push(net);
  }
  return nets.length > 0 ? nets : null;
}

/** A side's score on a hole, or null until all of the side have one. */
export function bestNet(side: readonly Entrant[], hole: number): number | null {
  const nets = netsOn(side, hole);
  return nets && Math.min(...nets);
}

/** On each hole that all of the players have scored, gives them the points that `award` lists in their order. */
export function awardHoles(
  players: readonly Entrant[],
  holes: number,
  award: (nets: number[], hole: number) => number[],
): void {
  for (let hole = 1; hole <= holes; hole++) {
    const nets = netsOn(players, hole);
    if (nets) award(nets, hole).forEach((points, i) => (players[i].holePoints[hole - 1] = points));
  }
}

/** Gives out prizes from the lowest net up. Players who tie share the prizes of the places that they cover. */
export function sharePrizes(nets: readonly number[], prizes: readonly number[]): number[] {
  return nets.map((net) => {
    let ahead = 0;
    let level = 0;
    for (const other of nets) {
      if (other < net) ahead++;
      else if (other === net) level++;
    }
    let pot = 0;
    for (let place = ahead; place < ahead + level; place++) pot += prizes[place] ?? 0;
    return pot / level;
  });
}

/** The scoring of a game in which each foursome shares the same prizes on every hole. */
export const prizesPerHole =
  (prizes: readonly number[]) =>
  ({ card, foursomes }: Field): void => {
    for (const { playerRefs } of foursomes) {
      awardHoles(playerRefs, card.holes, (nets) => sharePrizes(nets, prizes));
    }
  };

export const pointsStatus = ({ points }: Standing): string =>
  `${formatPoints(points)} ${points > 0 && points <= 1 ? 'point' : 'points'}`;
