import { type GameChoice, rulesOf } from '../formats';
import { matchesOf, pairsOf } from '../formats/sides';
import { oneTo, sum } from '../numbers';
import { seededRandom } from '../random';
import { type Rotation, ROTATIONS } from '../types';
import type { DrawPlayer } from './fill';
import { nextFixtures } from './fixtures';
import { familiarity, shuffleFoursomes } from './mix';
import { cutInto } from './sizes';
import { scorerCost, swappedToCheapest } from './swaps';

/** An earlier round: its game, and its foursomes as keys in tee order. */
export interface EarlierDraw extends GameChoice {
  foursomes: string[][];
}

function isSingles(game: GameChoice): boolean {
  const { isMatch, teams } = rulesOf(game);
  return isMatch && teams === 'none';
}

/** Players 1 and 2 face 3 and 4, as sides or one against one. */
export const hasPairs = (game: GameChoice): boolean => isSingles(game) || rulesOf(game).teams === 'pairs';

export const rotationsFor = (game: GameChoice): Rotation[] =>
  ROTATIONS.filter(
    (rotation) => ({ company: true, opponents: isSingles(game), pairs: hasPairs(game) })[rotation],
  );

/** The rotation itself or, after a change of game, the nearest that suits it. */
export function rotationIn(game: GameChoice, rotation: Rotation): Rotation {
  const suited = rotationsFor(game);
  return suited.includes(rotation) ? rotation : suited.at(-1)!;
}

/** Every round counts as one. Between equals, those who were together longest ago come first. */
const countThenAge = (roundsAgo: number): number => 1 + 0.05 * 0.7 ** roundsAgo;

const twos = <Item>(items: Item[]): Item[][] => cutInto(Array(Math.ceil(items.length / 2)).fill(2), items);

/** `meetings` holds, for each earlier round, every two players who faced each other. An odd side comes last, alone. */
function leastMet<Player extends DrawPlayer>(sides: Player[][], meetings: string[][][]): Player[][][] {
  const between = (weight: (roundsAgo: number) => number) => {
    const met = familiarity(meetings, weight);
    return ([home, away]: number[]): number =>
      sum(sides[home].flatMap((player) => sides[away].map((other) => met([player, other]))));
  };
  const [timesMet, cost] = [between(() => 1), between(countThenAge)];
  const numbers = [...sides.keys()];
  const counts = numbers.map((home) =>
    numbers.map((away) => (home === away ? Infinity : timesMet([home, away]))),
  );
  const fewest = Math.min(...counts.map((row) => Math.min(...row)));
  const { fixtures, idle } = nextFixtures(
    counts.map((row) => numbers.filter((away) => row[away] === fewest)),
    (week) => sum(week.map(cost)),
    seededRandom(meetings.length + 1),
  );
  const week: number[][] = [...fixtures, ...twos(idle)];
  const best =
    idle.length > 1 ? swappedToCheapest(week, (match) => (match.length > 1 ? cost(match) ** 2 : 0)) : week;
  return best.map((match) => match.map((side) => sides[side]));
}

function newOpponents<Player extends DrawPlayer>(
  draw: Player[][],
  earlier: readonly EarlierDraw[],
): Player[][] {
  const meetings = earlier
    .filter(isSingles)
    .map((round) =>
      round.foursomes.flatMap((keys) => matchesOf(rulesOf(round), keys).map((match) => match.flat())),
    );
  const matches = leastMet(
    draw.flat().map((player) => [player]),
    meetings,
  ).map((match) => match.flat());
  const together = familiarity(
    earlier.map(({ foursomes }) => foursomes),
    countThenAge,
  );
  return swappedToCheapest(
    cutInto(
      draw.map((foursome) => foursome.length / 2),
      matches,
    ),
    (foursome) => together(foursome.flat()) + scorerCost(foursome.flat()),
  ).map((foursome) => [0, 1].flatMap((side) => foursome.map((match) => match[side])));
}

function newPairs<Player extends DrawPlayer>(draw: Player[][], earlier: readonly EarlierDraw[]): Player[][] {
  const meetings = earlier
    .filter(hasPairs)
    .map(({ foursomes }) =>
      foursomes
        .map(pairsOf)
        .flatMap(([home, away = []]) => home.flatMap((key) => away.map((other) => [key, other]))),
    );
  return leastMet(draw.flatMap(pairsOf), meetings).map((match) => match.flat());
}

/** A small field has few good draws, so it gets several searches. A large one finds one at once. */
const PLAYERS_SEARCHED = 144;

function newCompany<Player extends DrawPlayer>(
  game: GameChoice,
  draw: Player[][],
  earlier: string[][][],
): Player[][] {
  const random = seededRandom(earlier.length + 1);
  const together = familiarity(earlier, countThenAge);
  return oneTo(Math.ceil(PLAYERS_SEARCHED / Math.max(16, draw.flat().length)))
    .map(() => shuffleFoursomes(game, draw, earlier, random, countThenAge))
    .reduce((best, each) => (sum(each.map(together)) < sum(best.map(together)) ? each : best));
}

/**
 * The same players, drawn afresh by what they did in the `earlier` rounds, which come latest first. It uses no chance,
 * so every phone suggests the same draw. Opponents are drawn only once every foursome is even.
 */
export function rotateFoursomes<Player extends DrawPlayer>(
  game: GameChoice,
  rotation: Rotation,
  draw: Player[][],
  earlier: readonly EarlierDraw[],
): Player[][] {
  const kind = rotationIn(game, rotation);
  if (kind === 'company')
    return newCompany(
      game,
      draw,
      earlier.map(({ foursomes }) => foursomes),
    );
  if (draw.flat().length < 4 || draw.some((foursome) => foursome.length % 2 === 1)) return draw;
  return (kind === 'opponents' ? newOpponents : newPairs)(draw, earlier);
}
