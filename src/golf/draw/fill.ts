import { type GameChoice, rulesOf } from '../formats';
import { sidesOf } from '../formats/sides';
import { swapPlayers } from './edit';
import { cutInto, foursomeSizes } from './sizes';

export interface DrawPlayer {
  playerKey: string;
  indexUsed: number | null;
  /** Can keep the foursome's score on their own phone. */
  hasAccount: boolean;
}

export const hasScorer = (foursome: readonly DrawPlayer[]): boolean =>
  foursome.some((player) => player.hasAccount);

/** Gives each foursome someone to score, with one swap each, for as long as another has an account to spare. */
function spreadScorers<Player extends DrawPlayer>(draw: Player[][]): Player[][] {
  const lacking = draw.find((foursome) => !hasScorer(foursome));
  const spare = draw.flatMap((foursome) => foursome.filter((player) => player.hasAccount).slice(1)).pop();
  if (!lacking || !spare) return draw;
  return spreadScorers(swapPlayers(draw, spare.playerKey, lacking[lacking.length - 1].playerKey));
}

/** Foursomes in the order that the players are listed, but for the swaps that give each a scorer. */
export const drawFoursomes = <Player extends DrawPlayer>(
  game: GameChoice,
  players: readonly Player[],
): Player[][] => spreadScorers(cutInto(foursomeSizes(game, players.length), players));

/** The largest sizes go to the foursomes that keep the most players. Any that are not needed get 0. */
function sizesFor(game: GameChoice, playerCount: number, staying: number[]): number[] {
  const wanted = foursomeSizes(game, playerCount);
  const sizes = Array<number>(Math.max(wanted.length, staying.length)).fill(0);
  const fullestFirst = [...sizes.keys()].sort((a, b) => (staying[b] ?? 0) - (staying[a] ?? 0));
  wanted.forEach((size, nth) => (sizes[fullestFirst[nth]] = size));
  return sizes;
}

type Earlier = readonly (readonly string[])[];

/** An earlier draw's places, empty where their player is no longer in the field. */
function placesIn<Player extends DrawPlayer>(
  earlier: Earlier,
  players: readonly Player[],
): (Player | undefined)[][] {
  const byKey = new Map(players.map((player) => [player.playerKey, player]));
  return earlier.map((keys) => keys.map((key) => byKey.get(key)));
}

/** Closes a foursome's gaps without parting a pair, or the two players of a match. */
function closeGaps<Player>(game: GameChoice, row: (Player | undefined)[]): Player[] {
  const rules = rulesOf(game);
  const present = (some: (Player | undefined)[]): Player[] => some.filter((player) => player !== undefined);
  if (rules.isMatch && rules.teams === 'none' && present(row).length === 3) {
    // Opponents are two places apart, and stay so when the row is turned until its gap comes last.
    const next = row.indexOf(undefined) + 1;
    return present([...row.slice(next), ...row.slice(0, next)]);
  }
  const sides = rules.teams === 'none' ? [row] : sidesOf(rules, row);
  return sides
    .map(present)
    .sort((a, b) => b.length - a.length)
    .flat();
}

/**
 * Gives an earlier draw, as player keys, today's players and moves nobody. Newcomers take the places of those who
 * left, then the last open ones, then start foursomes of their own. A foursome that everyone left comes back empty.
 */
export function patchFoursomes<Player extends DrawPlayer>(
  game: GameChoice,
  earlier: Earlier,
  players: readonly Player[],
): Player[][] {
  const drawn = new Set(earlier.flat());
  const waiting = players.filter(({ playerKey }) => !drawn.has(playerKey));
  const draw = placesIn(earlier, players).map((row) =>
    closeGaps(
      game,
      row.map((player) => player ?? waiting.shift()),
    ),
  );
  const largest = rulesOf(game).sizes.at(-1)!;
  for (const foursome of [...draw].reverse()) foursome.push(...waiting.splice(0, largest - foursome.length));
  return [...draw, ...drawFoursomes(game, waiting)];
}

/**
 * Fits an earlier draw, given as player keys, to today's players and format. Newcomers take the empty places,
 * and those who stay move only to even the sizes or to give a foursome a scorer.
 */
export function refitFoursomes<Player extends DrawPlayer>(
  game: GameChoice,
  earlier: Earlier,
  players: readonly Player[],
): Player[][] {
  const places = placesIn(earlier, players);
  const staying = places.map((row) => closeGaps(game, row));
  const sizes = sizesFor(
    game,
    players.length,
    staying.map((foursome) => foursome.length),
  );
  const kept = new Set(staying.flatMap((foursome, nth) => foursome.slice(0, sizes[nth])));
  const waiting = [...new Set([...staying.flat(), ...players])].filter((player) => !kept.has(player));

  const refitted = sizes.map((size, nth) => {
    const row = (places[nth] ?? []).map((player) => (player && kept.has(player) ? player : undefined));
    const joining = waiting.splice(0, size - row.filter(Boolean).length);
    return [
      ...closeGaps(
        game,
        row.map((player) => player ?? joining.shift()),
      ),
      ...joining,
    ];
  });
  return spreadScorers(refitted.filter((foursome) => foursome.length > 0));
}
