import { FOURSOME_SIZE } from '../types';

interface Keyed {
  playerKey: string;
}

/**
 * Moves a player to a place in a foursome, which may be their own, or one past the last to start another.
 * A full foursome takes nobody: the same draw comes back. A foursome left empty is dropped.
 */
export function movePlayer<Player extends Keyed>(
  draw: Player[][],
  playerKey: string,
  toFoursome: number,
  position = FOURSOME_SIZE,
): Player[][] {
  const player = draw.flat().find((candidate) => candidate.playerKey === playerKey);
  const moved = [...draw, []].map((foursome) => foursome.filter((other) => other !== player));
  const target = moved[toFoursome];
  if (!player || !target || target.length >= FOURSOME_SIZE) return draw;
  target.splice(position, 0, player);
  return moved.filter((foursome) => foursome.length > 0);
}

/** Each takes the other's place, in the same foursome or another. */
export function swapPlayers<Player extends Keyed>(
  draw: Player[][],
  oneKey: string,
  otherKey: string,
): Player[][] {
  const [one, other] = [oneKey, otherKey].map((key) =>
    draw.flat().find((player) => player.playerKey === key),
  );
  if (!one || !other) return draw;
  return draw.map((foursome) =>
    foursome.map((player) => (player === one ? other : player === other ? one : player)),
  );
}

/** Everyone starts at once, and not all on one hole. */
export const isShotgun = (round: {
  teeIntervalMinutes: number;
  foursomes: { startHole?: number }[];
}): boolean =>
  round.teeIntervalMinutes === 0 &&
  new Set(round.foursomes.flatMap(({ startHole }) => startHole ?? [])).size > 1;

/** `foursome` counts from 0. */
export const foursomeTeeTime = (
  firstTeeTime: Date | string,
  foursome: number,
  intervalMinutes: number,
): Date => new Date(new Date(firstTeeTime).getTime() + foursome * intervalMinutes * 60_000);
