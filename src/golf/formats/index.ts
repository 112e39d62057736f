import { counted, listed } from '../words';
import { bestBall } from './bestBall';
import { bestNetBall } from './bestNetBall';
import type { Format } from './format';
import { house } from './house';
import { niners } from './niners';
import { sixes } from './sixes';
import { skins } from './skins';
import { stroke } from './stroke';
import { wolf } from './wolf';

export { sidesOf } from './match';

/** A new format is a module beside this one, listed here. */
export const formats = { stroke, wolf, bestNetBall, bestBall, niners, sixes, skins, house };

export type FormatId = keyof typeof formats;
export const FORMAT_IDS = Object.keys(formats) as FormatId[];

function needs({ name, sizes }: Format): string {
  const range = sizes.length > 2 ? `${sizes[0]} to ${sizes[sizes.length - 1]}` : listed(sizes, 'or');
  return `${name} needs ${sizes.length === 1 ? 'exactly ' : ''}${range} players in each foursome`;
}

/** Why the format cannot be played by foursomes of these sizes, or null if it can. */
export function lineupProblem(format: FormatId, foursomeSizes: number[]): string | null {
  if (foursomeSizes.length === 0) return fieldProblem(format, 0);
  const misfit = foursomeSizes.findIndex((size) => !formats[format].sizes.includes(size));
  if (misfit < 0) return null;
  const which = foursomeSizes.length === 1 ? 'this one' : `foursome ${misfit + 1}`;
  return `${needs(formats[format])}, and ${which} has ${foursomeSizes[misfit]}.`;
}

/** Why no draw of this many players suits the format, or null if one does. */
export function fieldProblem(format: FormatId, playerCount: number): string | null {
  if (playerCount < 1) return 'Add at least one player.';
  const { sizes } = formats[format];
  const fits = (count: number): boolean => Math.ceil(count / sizes[sizes.length - 1]) * sizes[0] <= count;
  if (fits(playerCount)) return null;

  let more = 1;
  while (!fits(playerCount + more)) more++;
  let fewer = 1;
  while (!fits(playerCount - fewer)) fewer++;
  const remedy = fewer < playerCount ? `add ${more} or take out ${fewer}` : `add ${more}`;
  return `${needs(formats[format])}. You have ${counted(playerCount, 'player')}: ${remedy}.`;
}
