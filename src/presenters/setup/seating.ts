import { movePlayer, refitFoursomes, swapPlayers, type DrawPlayer } from '@/golf/draw';
import type { FormatId } from '@/golf/formats';
import { oneTo } from '@/golf/numbers';
import { FOURSOME_SIZE } from '@/golf/types';
import type { DraftFoursome } from './draft';

/** Both count from 0. A foursome one past the last is a new one. */
export interface Seat {
  foursome: number;
  position: number;
}

type Draw = { playerKey: string }[][];

const keysOf = (players: Draw[number]): string[] => players.map(({ playerKey }) => playerKey);

export const keysIn = (foursomes: readonly DraftFoursome[]): string[] =>
  foursomes.flatMap(({ playerKeys }) => playerKeys);

/** For a draw of the same shape: ids and starting holes stay where they are. */
export const reseated = (foursomes: readonly DraftFoursome[], draw: Draw): DraftFoursome[] =>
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
  format: FormatId,
  players: readonly DrawPlayer[],
): DraftFoursome[] {
  const earlier = foursomes.map(({ playerKeys }) => playerKeys);
  return followed(foursomes, refitFoursomes({ format }, earlier, players));
}

/** For a round under way, where nobody is moved unasked: a latecomer takes the last open place. */
export function patched(
  foursomes: readonly DraftFoursome[],
  playerKeys: readonly string[],
  fixedIds: ReadonlySet<string | undefined>,
): DraftFoursome[] {
  const playing = new Set(playerKeys);
  const seated = new Set(keysIn(foursomes));
  const next = foursomes.map((each) => ({
    ...each,
    playerKeys: each.playerKeys.filter((key) => playing.has(key)),
  }));
  for (const key of playerKeys.filter((each) => !seated.has(each))) {
    const open = next
      .filter((each) => each.playerKeys.length < FOURSOME_SIZE && !fixedIds.has(each.id))
      .pop();
    if (open) open.playerKeys.push(key);
    else next.push({ playerKeys: [key] });
  }
  return next.filter((each) => each.playerKeys.length > 0);
}

/** Swaps the player with whoever has the seat, or moves them to it if it is free. */
export function placed(foursomes: readonly DraftFoursome[], playerKey: string, seat: Seat): DraftFoursome[] {
  const draw = foursomes.map(({ playerKeys }) => playerKeys.map((key) => ({ playerKey: key })));
  const occupant = draw[seat.foursome]?.[seat.position];
  if (occupant) return reseated(foursomes, swapPlayers(draw, playerKey, occupant.playerKey));
  const moved = movePlayer(draw, playerKey, seat.foursome);
  const emptiesOne = foursomes.some(({ playerKeys }) => playerKeys.join() === playerKey);
  return emptiesOne ? followed(foursomes, moved) : reseated(foursomes, moved);
}

/** Where none is chosen, or the course lacks it: the 1st, or in a shotgun start the least crowded hole. */
export function startHoles(foursomes: readonly DraftFoursome[], holes: number, shotgun: boolean): number[] {
  const chosen = foursomes.map(({ startHole }) => (startHole && startHole <= holes ? startHole : undefined));
  const crowds = oneTo(holes).map((hole) => chosen.filter((each) => each === hole).length);
  return chosen.map((hole) => {
    if (hole || !shotgun) return hole ?? 1;
    const quietest = crowds.indexOf(Math.min(...crowds));
    crowds[quietest]++;
    return quietest + 1;
  });
}
