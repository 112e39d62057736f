import type { Contest } from '@/golf/contest';
import type { Leaderboard } from '@/golf/leaderboard';
import { sidesBy } from '@/golf/sides';
import { counted, listed } from '@/golf/words';
import { type Line, namesOn, ordersOf, type Standings, standingsOf } from './standings';

export interface Outcome {
  title: string;
  /** Every winner, with partners joined. */
  names: string;
  /** Null where separate matches were won by different margins. */
  score: string | null;
  /** The low net and gross, and any skins that nobody won. */
  notes: string[];
}

export const FILLED_NOTE = '* Holes with no score count as net double bogey.';

/** "2 skins carried" or "1 skin unwon", or null with none. */
export function skinsLeft({ skins }: Leaderboard): string | null {
  if (skins?.carried) return `${counted(skins.carried, 'skin')} carried`;
  return skins?.unwon ? `${counted(skins.unwon, 'skin')} unwon` : null;
}

function lowest({ rows }: Leaderboard, total: 'net' | 'gross'): string {
  const low = rows.filter((row) => row[`${total}Rank`] === 1);
  const who = low.length > 3 ? counted(low.length, 'player') : listed(low.map(({ name }) => name));
  return `Low ${total}: ${who}, ${low[0][total]}`;
}

/** Who won a completed round. */
export function outcomeOf(contest: Contest, board: Leaderboard): Outcome {
  const { teams, isMatch, pointsLabel, status } = board.rules;
  const sides = teams !== 'none' ? sidesBy(contest, board) : board.rows.map((row) => ({ players: [row] }));
  const winning = sides.filter(({ players }) => players[0].rank === 1);
  const scores = new Set(
    winning.map(({ players: [row] }) =>
      pointsLabel
        ? status({ ...row, matchStatus: isMatch ? row.matchStatus : null }, null)
        : `Net ${row.net}`,
    ),
  );
  const hasField = board.rows.length > 1;
  const notes = [
    hasField && pointsLabel && lowest(board, 'net'),
    hasField && lowest(board, 'gross'),
    skinsLeft(board),
  ];
  const several = winning.length > 1 && !isMatch ? 'Joint winners' : 'Winners';
  return {
    title: board.winners.length > 1 ? several : hasField ? 'Winner' : 'Round complete',
    names: listed(winning.map(namesOn)),
    score: scores.size === 1 ? [...scores][0] : null,
    notes: notes.filter((note) => typeof note === 'string'),
  };
}

export const hasFilledHoles = (lines: Line[]): boolean =>
  lines.some(({ players }) => players.some(({ filled }) => filled > 0));

function tableText(title: string, { lines }: Standings, showsTotal: boolean): string {
  const texts = lines.map(({ rank, opens, players, result }) => {
    const names = players.map(({ name, filled }) => (filled > 0 ? `${name}*` : name)).join(' & ');
    const score = showsTotal ? `${players[0].figures[1]} (${result})` : result;
    return `${opens ? `${opens}\n` : ''}${rank && `${rank}. `}${names}: ${score}`;
  });
  return [title, ...texts].join('\n');
}

/** The whole result as a message: the winners, then everyone in each order. */
export function recapText(heading: string, contest: Contest, board: Leaderboard): string {
  const { title, names, score } = outcomeOf(contest, board);
  const tables = ordersOf(contest).map(({ value, label }) =>
    tableText(label, standingsOf(contest, board, value), value !== 'format'),
  );
  const isFilled = board.rows.some((row) => row.filledHoles.length > 0);
  const winners = `${title}: ${names}${score ? ` (${score})` : ''}`;
  return [heading, winners, skinsLeft(board), ...tables, isFilled && FILLED_NOTE]
    .filter(Boolean)
    .join('\n\n');
}
