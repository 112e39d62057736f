import { type Contest, type Game, gamesOf } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { gameName } from '@/golf/gameName';
import type { Order } from './standings';

/** One way to rank a round's field. */
export interface Table {
  value: string;
  label: string;
  game: Game;
  order: Order;
}

/** Tells a round's games apart: "Skins", "Gross Skins", "Skins 2". */
export function gameLabel(contest: Contest, game: Game): string {
  const namesakes = gamesOf(contest).filter((other) => gameName(other) === gameName(game));
  const nth = namesakes.findIndex(({ id }) => id === game.id);
  return nth > 0 ? `${gameName(game)} ${nth + 1}` : gameName(game);
}

/** The table that decides each game, the main game's first, and then the field by net and by gross. */
export function tablesOf(contest: Contest): Table[] {
  const games = gamesOf(contest);
  const deciding = games.map((game): Table => {
    const { pointsLabel } = rulesOf(game);
    const label = games.length > 1 ? gameLabel(contest, game) : (pointsLabel ?? 'Net');
    return { value: `game ${game.id}`, label, game, order: pointsLabel ? 'format' : 'net' };
  });
  const byTotal = (order: Order, label: string): Table => ({ value: order, label, game: games[0], order });
  return [
    ...deciding,
    ...(deciding[0].order === 'net' ? [] : [byTotal('net', 'Net')]),
    byTotal('gross', 'Gross'),
  ];
}
