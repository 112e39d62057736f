import { type GameChoice, rulesOf } from '../formats';
import { pairsOf } from '../formats/sides';
import { mean } from '../numbers';
import { shuffled } from '../random';
import type { DrawPlayer } from './fill';
import { cutInto } from './sizes';
import { scorerCost, swappedToCheapest } from './swaps';

const improve = <Player extends DrawPlayer>(
  draw: Player[][],
  costOf: (foursome: Player[]) => number,
): Player[][] => swappedToCheapest(draw, (foursome) => costOf(foursome) + scorerCost(foursome));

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

/** What a round counts for, by how many rounds ago it was. */
type Weight = (roundsAgo: number) => number;

const halving: Weight = (roundsAgo) => 0.5 ** roundsAgo;

/** Scores a team by how much its players were together in these rounds, which come latest first. */
export function familiarity(recentTeams: string[][][], weight: Weight): (team: DrawPlayer[]) => number {
  const met = new Map<string, Map<string, number>>();
  recentTeams.forEach((teams, roundsAgo) => {
    const counts = weight(roundsAgo);
    for (const team of teams) {
      for (const key of team) {
        const others = met.get(key) ?? new Map<string, number>();
        for (const other of team) others.set(other, (others.get(other) ?? 0) + counts);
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
  weight = halving,
): Player[][] {
  const asFoursome = familiarity(recent, weight);
  const asPartners = familiarity(
    recent.map((foursomes) => foursomes.flatMap(pairsOf)),
    weight,
  );
  const withPairs = (foursome: Player[]): number =>
    pairsOf(foursome).reduce((total, side) => total + asPartners(side), asFoursome(foursome));
  const sizes = draw.map((foursome) => foursome.length);
  return improve(
    cutInto(sizes, shuffled(draw.flat(), random)),
    rulesOf(game).teams === 'pairs' ? withPairs : asFoursome,
  );
}
