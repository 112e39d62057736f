import type { Golfer, Scores } from '../types';

export interface WolfTurn<Player> {
  wolf: Player;
  /** Null for a lone Wolf, and undefined with no pick. */
  partner: Player | null | undefined;
  /** Those whom the Wolf can pick. */
  others: Player[];
}

/** By hole. The Wolf goes round in tee order, passing over anyone who sat the hole out. */
export function wolfTurns<Player extends Pick<Golfer, 'playerKey' | 'satOut'>>(
  order: readonly number[],
  players: readonly Player[],
  picks: Scores['picks'][string] | undefined,
  hasScore: (player: Player, hole: number) => boolean,
): Map<number, WolfTurn<Player>> {
  const turns = new Map<number, WolfTurn<Player>>();
  let last = -1;
  for (const hole of order) {
    const present = players.filter((player) => !player.satOut?.includes(hole) || hasScore(player, hole));
    if (present.length < 2) continue;
    const wolf = present.find((player) => players.indexOf(player) > last) ?? present[0];
    last = players.indexOf(wolf);
    const others = present.filter((player) => player !== wolf);
    const pick = picks?.[hole];
    turns.set(hole, {
      wolf,
      others,
      partner: pick === null ? null : others.find(({ playerKey }) => playerKey === pick),
    });
  }
  return turns;
}
