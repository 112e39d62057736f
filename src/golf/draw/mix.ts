import { type GameChoice, rulesOf } from '../formats';
import { pairsOf } from '../formats/sides';
import { mean } from '../numbers';
import { type DrawPlayer, hasScorer } from './fill';
import { cutInto } from './sizes';

/** Outweighs any unevenness or repeat. */
const NO_SCORER_COST = 1e6;
/** A swap must gain this much, which ends the search once the gains are too small to notice. */
const LEAST_GAIN = 0.001;

/** Swaps players, within and between foursomes, until no one swap lowers the total cost. */
function improve<Player extends DrawPlayer>(
  start: Player[][],
  costOf: (foursome: Player[]) => number,
): Player[][] {
  const draw = start.map((foursome) => [...foursome]);
  const cost = (nth: number): number => costOf(draw[nth]) + (hasScorer(draw[nth]) ? 0 : NO_SCORER_COST);
  const costs = draw.map((_, nth) => cost(nth));

  const swapIfBetter = (a: number, i: number, b: number, j: number): boolean => {
    const one = draw[a][i];
    const other = draw[b][j];
    draw[a][i] = other;
    draw[b][j] = one;
    const costA = cost(a);
    const costB = cost(b);
    if (costA + costB < costs[a] + costs[b] - LEAST_GAIN) {
      costs[a] = costA;
      costs[b] = costB;
      return true;
    }
    draw[a][i] = one;
    draw[b][j] = other;
    return false;
  };

  const places = draw.flatMap((foursome, nth) => foursome.map((_, position) => ({ nth, position })));
  for (let improved = true; improved;) {
    improved = false;
    for (let first = 0; first < places.length; first++) {
      for (let second = first + 1; second < places.length; second++) {
        const a = places[first];
        const b = places[second];
        // No swap gives a scorer to two foursomes that have none between them.
        const least = Math.min(costs[a.nth], costs[b.nth]) >= NO_SCORER_COST ? 2 * NO_SCORER_COST : 0;
        if (costs[a.nth] + costs[b.nth] - least <= LEAST_GAIN) continue;
        if (swapIfBetter(a.nth, a.position, b.nth, b.position)) improved = true;
      }
    }
  }
  return draw;
}

/** Evens the mean index of the foursomes, or of the pairs where the format has them. Sizes stay as they are. */
export function balanceFoursomes<Player extends DrawPlayer>(game: GameChoice, draw: Player[][]): Player[][] {
  const fieldMean = mean(draw.flat().map((player) => player.indexUsed ?? 0));
  const unevenness = (team: Player[]): number => {
    let excess = 0;
    for (const player of team) excess += (player.indexUsed ?? 0) - fieldMean;
    return (excess * excess) / team.length;
  };
  const betweenPairs = (foursome: Player[]): number =>
    pairsOf(foursome).reduce((total, side) => total + unevenness(side), 0);
  return improve(draw, rulesOf(game).teams === 'pairs' ? betweenPairs : unevenness);
}

/** Scores a team by how often and how lately its players were together: a round counts half as much as the next. */
function familiarity(recentTeams: string[][][]): (team: DrawPlayer[]) => number {
  const met = new Map<string, Map<string, number>>();
  recentTeams.forEach((teams, roundsAgo) => {
    for (const team of teams) {
      for (const key of team) {
        const others = met.get(key) ?? new Map<string, number>();
        for (const other of team) others.set(other, (others.get(other) ?? 0) + 0.5 ** roundsAgo);
        met.set(key, others);
      }
    }
  });
  return (team) => {
    let total = 0;
    for (let i = 0; i < team.length; i++) {
      const others = met.get(team[i].playerKey);
      for (let j = 0; others && j < i; j++) total += others.get(team[j].playerKey) ?? 0;
    }
    return total;
  };
}

/** A random draw of the same sizes that avoids the pairings of `recent`: earlier draws as keys, latest first. */
export function shuffleFoursomes<Player extends DrawPlayer>(
  game: GameChoice,
  draw: Player[][],
  recent: string[][][],
  random: () => number,
): Player[][] {
  const shuffled = draw
    .flat()
    .map((player) => ({ player, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ player }) => player);
  const asFoursome = familiarity(recent);
  const asPartners = familiarity(recent.map((foursomes) => foursomes.flatMap(pairsOf)));
  const withPairs = (foursome: Player[]): number =>
    pairsOf(foursome).reduce((total, side) => total + asPartners(side), asFoursome(foursome));
  const sizes = draw.map((foursome) => foursome.length);
  return improve(cutInto(sizes, shuffled), rulesOf(game).teams === 'pairs' ? withPairs : asFoursome);
}
