import { type GameChoice, formats, rulesOf } from './formats';
import type { Rules } from './formats/format';
import { counted, listed } from './words';

function needs({ name, sizes }: Rules): string {
  const range = sizes.length > 2 ? `${sizes[0]} to ${sizes[sizes.length - 1]}` : listed(sizes, 'or');
  return `${name} needs ${sizes.length === 1 ? 'exactly ' : ''}${range} players in each foursome`;
}

/** Why the game cannot be played by foursomes of these sizes, or null if it can. */
export function foursomeProblem(game: GameChoice, foursomeSizes: number[]): string | null {
  if (foursomeSizes.length === 0) return fieldProblem(game, 0);
  const rules = rulesOf(game);
  const misfit = foursomeSizes.findIndex((size) => !rules.sizes.includes(size));
  if (misfit < 0) return null;
  const which = foursomeSizes.length === 1 ? 'this one' : `foursome ${misfit + 1}`;
  return `${needs(rules)}, and ${which} has ${foursomeSizes[misfit]}.`;
}

/** Why no draw of this many players suits the game, or null if one does. */
export function fieldProblem(game: GameChoice, playerCount: number): string | null {
  if (playerCount < 1) return 'Add at least one player.';
  const rules = rulesOf(game);
  const drawable = [true];
  while (drawable.length <= playerCount || !drawable.at(-1)) {
    drawable.push(rules.sizes.some((size) => drawable[drawable.length - size]));
  }
  if (drawable[playerCount]) return null;

  const more = drawable.length - 1 - playerCount;
  const fewer = playerCount - drawable.lastIndexOf(true, playerCount);
  const remedy = fewer < playerCount ? `add ${more} or take out ${fewer}` : `add ${more}`;
  return `${needs(rules)}. You have ${counted(playerCount, 'player')}: ${remedy}.`;
}

/** Names the first option that does not suit the format, the other options or a round of this many holes. */
export function optionProblem(game: GameChoice, holeCount: number): string | null {
  const { name, options } = formats[game.format];
  for (const [key, value] of Object.entries(game.options ?? {})) {
    if (!Object.keys(options).includes(key)) return `“${key}” is not an option of ${name}.`;
    if (!options[key].accepts(value)) return `“${key}” must be ${options[key].expected}.`;
  }
  return rulesOf(game).problem(holeCount);
}

/** Why a side game cannot be played on the main game's scores, or null if it can. */
function sideGameProblem(main: GameChoice, game: GameChoice): string | null {
  const [host, side] = [rulesOf(main), rulesOf(game)];
  if (side.teamWeights) {
    if (!host.teamWeights) return `${side.name} needs one ball a team, so it cannot go beside ${host.name}.`;
    return side.teams === host.teams ? null : `${side.name} needs the same “teams” as the main game.`;
  }
  const isBallAgainstField = side.teams === 'none' && !side.isMatch && side.sizes.includes(1);
  if (!host.teamWeights || isBallAgainstField) return null;
  return `${side.name} needs everyone’s own ball, so it cannot go beside ${host.name}.`;
}

/** Why one of a round's games, the main one included, cannot be played in it. Null if it can. */
export function gameProblem(
  main: GameChoice,
  game: GameChoice,
  holeCount: number,
  foursomeSizes: number[],
): string | null {
  return (
    optionProblem(game, holeCount) ?? sideGameProblem(main, game) ?? foursomeProblem(game, foursomeSizes)
  );
}
