import { type GameChoice, rulesOf } from '../formats';
import { pairsOf, sidesOf } from '../formats/sides';
import { sum } from '../numbers';
import type { DrawPlayer } from './fill';
import { familiarity } from './mix';
import type { EarlierDraw } from './rotation';
import { scorerCost, swappedToCheapest } from './swaps';

/** Outweighs even a foursome with nobody to score. */
const WRONG_SIDE_COST = 1e7;

/** A foursome's matches, each as two sides of players. */
export const playersByMatch = <Player>(game: GameChoice, foursome: readonly Player[]): Player[][][] =>
  pairsOf(sidesOf(rulesOf(game), foursome)).filter((match) => match.length === 2);

/** Partners, or in singles opponents: whom it matters most not to meet again. */
const closestIn = <Player>(game: GameChoice, foursome: readonly Player[]): Player[][] =>
  rulesOf(game).teams === 'none'
    ? playersByMatch(game, foursome).map((match) => match.flat())
    : pairsOf(foursome);

/**
 * The same foursome sizes, with the first team against the second in as many matches as their numbers allow, and with
 * new partners and opponents after the `earlier` rounds. `teams` holds player keys. Anyone in neither fills a gap.
 */
export function drawCup<Player extends DrawPlayer>(
  game: GameChoice,
  draw: Player[][],
  teams: readonly (readonly string[])[],
  earlier: readonly EarlierDraw[],
): Player[][] {
  const teamOf = new Map(teams.flatMap((keys, nth) => keys.map((key) => [key, nth] as const)));
  const together = familiarity(
    earlier.map(({ foursomes }) => foursomes),
    () => 1,
  );
  const close = familiarity(
    earlier.map((round) => round.foursomes.flatMap((keys) => closestIn(round, keys))),
    () => 4,
  );
  function sideCost(match: Player[][]): number {
    const strays = match.flatMap((side, nth) =>
      side.filter(({ playerKey }) => teamOf.get(playerKey) === 1 - nth),
    );
    // A spoilt match costs extra, which gathers a larger team's spare players into as few as can be.
    return strays.length > 0 ? WRONG_SIDE_COST * (strays.length + 1) : 0;
  }
  const sidesCost = (foursome: Player[]): number => sum(playersByMatch(game, foursome).map(sideCost));
  return swappedToCheapest(
    draw,
    (foursome) =>
      sidesCost(foursome) +
      scorerCost(foursome) +
      together(foursome) +
      sum(closestIn(game, foursome).map(close)),
  );
}

/** Two teams of even strength, picked A, B, B, A from the lowest index up. */
export function evenTeams(players: readonly Omit<DrawPlayer, 'hasAccount'>[]): string[][] {
  const keys = [...players]
    .sort((a, b) => (a.indexUsed ?? 0) - (b.indexUsed ?? 0))
    .map(({ playerKey }) => playerKey);
  return [0, 1].map((team) => keys.filter((_, pick) => Math.ceil(pick / 2) % 2 === team));
}
