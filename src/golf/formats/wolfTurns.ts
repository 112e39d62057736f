import type { Golfer, Scores } from '../types';

export interface WolfTurn<Player> {
  hole: number;
  wolf: Player;
  /** Null for a lone Wolf, and undefined with no pick. */
  partner: Player | null | undefined;
  /** Those whom the Wolf can pick. */
  others: Player[];
}

/** In playing order. The Wolf goes round in tee order, passing over anyone who sat the hole out. */
export function wolfTurns<Player extends Pick<Golfer, 'playerKey' | 'satOut'>>(
  order: readonly number[],
  players: readonly Player[],
  picks: Scores['picks'][string] | undefined,
  hasScore: (player: Player, hole: number) => boolean,
): WolfTurn<Player>[] {
  const turns: WolfTurn<Player>[] = [];
  const matesOf = players.map((wolf) => players.filter((player) => player !== wolf));
  const hasAbsence = players.some(({ satOut }) => satOut?.length);
  let next = 0;
  for (const hole of order) {
    const isPresent = (player: Player): boolean => !player.satOut?.includes(hole) || hasScore(player, hole);
    if ((hasAbsence ? players.filter(isPresent) : players).length < 2) continue;
    while (!isPresent(players[next % players.length])) next++;
    const nth = next++ % players.length;
    const others = hasAbsence ? matesOf[nth].filter(isPresent) : matesOf[nth];
    const pick = picks?.[hole];
    const partner = pick === null ? null : others.find(({ playerKey }) => playerKey === pick);
    turns.push({ hole, wolf: players[nth], partner, others });
  }
  return turns;
}
