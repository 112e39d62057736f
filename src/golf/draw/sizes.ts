import { type GameChoice, rulesOf } from '../formats';
import { oneTo } from '../numbers';

/** As few foursomes as will hold the field, largest first, with nobody alone who need not be. */
export function foursomeSizes(game: GameChoice, count: number): number[] {
  const { sizes, teams, isMatch } = rulesOf(game);
  const largest = sizes[sizes.length - 1];
  const foursomes = Math.ceil(count / largest);
  if (teams !== 'pairs' && !isMatch)
    return oneTo(foursomes).map((nth) => Math.floor((count + foursomes - nth) / foursomes));

  // Full foursomes keep pairs and matches whole, so that at most one player in the field has no partner.
  const filled = oneTo(foursomes).map((nth) => Math.min(largest, count - (nth - 1) * largest));
  return foursomes > 1 && filled[foursomes - 1] === 1 ? [...filled.slice(0, -2), largest - 1, 2] : filled;
}

/** Cuts a list of players into foursomes of these sizes. */
export function cutInto<Player>(sizes: readonly number[], players: readonly Player[]): Player[][] {
  const waiting = [...players];
  return sizes.map((size) => waiting.splice(0, size));
}
