import { movePlayer, patchFoursomes, refitFoursomes, swapPlayers, type DrawPlayer } from '@/golf/draw';
import type { GameChoice } from '@/golf/formats';
import type { DraftFoursome } from './draft';

/** Both count from 0. A foursome one past the last is a new one. */
export interface Place {
  foursome: number;
  position: number;
}

type Draw = { playerKey: string }[][];

const keysOf = (players: Draw[number]): string[] => players.map(({ playerKey }) => playerKey);

export const keysIn = (foursomes: readonly DraftFoursome[]): string[] =>
  foursomes.flatMap(({ playerKeys }) => playerKeys);

export const sizesOf = (foursomes: readonly DraftFoursome[]): number[] =>
  foursomes.map(({ playerKeys }) => playerKeys.length);

/** For a draw of the same shape: ids and starting holes stay where they are. */
export const redrawn = (foursomes: readonly DraftFoursome[], draw: Draw): DraftFoursome[] =>
  draw.map((players, nth) => ({ ...foursomes[nth], playerKeys: keysOf(players) }));

/** For a draw that may gain or lose foursomes: each id and starting hole follows most of its players. */
function followed(foursomes: readonly DraftFoursome[], draw: Draw): DraftFoursome[] {
  const before = new Map(foursomes.flatMap((each) => each.playerKeys.map((key) => [key, each] as const)));
  const claims = draw.flatMap((players, nth) => {
    const origins = players.flatMap(({ playerKey }) => before.get(playerKey) ?? []);
    return origins.map((origin) => ({ nth, origin, shared: origins.filter((o) => o === origin).length }));
  });
  const heirs = new Map<number, DraftFoursome>();
  const taken = new Set<DraftFoursome>();
  for (const { nth, origin } of claims.sort((a, b) => b.shared - a.shared)) {
    if (heirs.has(nth) || taken.has(origin)) continue;
    heirs.set(nth, origin);
    taken.add(origin);
  }
  return draw.map((players, nth) => ({ ...heirs.get(nth), playerKeys: keysOf(players) }));
}

/** Fits the foursomes to these players and this format, moving as few as it can. */
export function refitted(
  foursomes: readonly DraftFoursome[],
  game: GameChoice,
  players: readonly DrawPlayer[],
): DraftFoursome[] {
  const earlier = foursomes.map(({ playerKeys }) => playerKeys);
  return followed(foursomes, refitFoursomes(game, earlier, players));
}

/** Gives the foursomes these players, and moves nobody who stays. */
export function patched(
  foursomes: readonly DraftFoursome[],
  game: GameChoice,
  players: readonly DrawPlayer[],
): DraftFoursome[] {
  const earlier = foursomes.map(({ playerKeys }) => playerKeys);
  return redrawn(foursomes, patchFoursomes(game, earlier, players)).filter(
    ({ playerKeys }) => playerKeys.length > 0,
  );
}

/** Swaps the player with whoever has the place, or moves them to it if it is free. */
export function placed(
  foursomes: readonly DraftFoursome[],
  playerKey: string,
  place: Place,
): DraftFoursome[] {
  const draw = foursomes.map(({ playerKeys }) => playerKeys.map((key) => ({ playerKey: key })));
  const occupant = draw[place.foursome]?.[place.position];
  if (occupant) return redrawn(foursomes, swapPlayers(draw, playerKey, occupant.playerKey));
  const moved = movePlayer(draw, playerKey, place.foursome);
  const emptiesOne = foursomes.some(({ playerKeys }) => playerKeys.join() === playerKey);
  return emptiesOne ? followed(foursomes, moved) : redrawn(foursomes, moved);
}

/** Where none is chosen, or it is not played: the first, or in a shotgun start the least crowded hole. */
export function startHoles(
  foursomes: readonly DraftFoursome[],
  holes: readonly number[],
  shotgun: boolean,
): number[] {
  const chosen = foursomes.map(({ startHole }) => holes.find((hole) => hole === startHole));
  const crowds = holes.map((hole) => chosen.filter((each) => each === hole).length);
  return chosen.map((hole) => {
    if (hole || !shotgun) return hole ?? holes[0];
    const quietest = crowds.indexOf(Math.min(...crowds));
    crowds[quietest]++;
    return holes[quietest];
  });
}
