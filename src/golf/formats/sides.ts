import type { Rules } from './format';

type Sides = Pick<Rules, 'teams' | 'isMatch'>;

/** Players 1 and 2, then 3 and 4. An odd player is a side alone. */
export const pairsOf = <Player>(players: readonly Player[]): Player[][] =>
  [players.slice(0, 2), players.slice(2)].filter((pair) => pair.length > 0);

/** A foursome's sides, with opponents next to each other: singles of four are 1 and 3, then 2 and 4. */
export function sidesOf<Player>({ teams, isMatch }: Sides, players: readonly Player[]): Player[][] {
  if (teams !== 'none') return teams === 'pairs' ? pairsOf(players) : [[...players]];
  const inOrder = isMatch && players.length === 4 ? [0, 2, 1, 3].map((nth) => players[nth]) : players;
  return inOrder.map((player) => [player]);
}

/** The matches between a foursome's balls, each of two sides. A team's one ball is a side by itself. */
export function matchesOf<Ball>(rules: Rules, balls: readonly Ball[]): Ball[][][] {
  const sides = rules.teamWeights ? balls.map((ball) => [ball]) : sidesOf(rules, balls);
  return pairsOf(sides).filter((match) => match.length === 2);
}
