import type { Contest } from '@/golf/contest';
import type { Leaderboard, LeaderboardRow } from '@/golf/leaderboard';
import { sidesBy } from '@/golf/sides';
import { counted, firstFew, listed, someOf } from '@/golf/words';
import { countbackText, deadHeatOf } from './crowned';
import { namesOn } from './standings';
import { gameLabel } from './tables';

export interface Outcome {
  title: string;
  /** The winners, with partners joined, or why there are none. */
  names: string;
  /** Null where separate matches were won by different margins. */
  score: string | null;
  isWon: boolean;
}

const MOST_NAMED = 3;

/** "2 skins carried" or "1 skin unwon", or null with none. */
export function skinsLeft({ skins }: Leaderboard): string | null {
  if (skins?.carried) return `${counted(skins.carried, 'skin')} carried`;
  return skins?.unwon ? `${counted(skins.unwon, 'skin')} unwon` : null;
}

/** "Provisional: waiting for Ana and Ben", or null where no hole can change hands. */
export function waitingText({ rows, waitingFor }: Leaderboard): string | null {
  const names = rows.filter(({ playerKey }) => waitingFor.includes(playerKey)).map(({ name }) => name);
  return names.length > 0 ? `Provisional: waiting for ${someOf(names, MOST_NAMED)}` : null;
}

function scoreOf(row: LeaderboardRow, board: Leaderboard): string {
  const { pointsLabel, isMatch, status } = board.rules;
  const total = `${board.game.allowancePct === 0 ? 'Gross' : 'Net'} ${row.net}`;
  const score = pointsLabel ? status({ ...row, matchStatus: isMatch ? row.matchStatus : null }, null) : total;
  return row.countback ? `${score}, ${countbackText(row.countback, board)}` : score;
}

const unwon = (title: string, names: string): Outcome => ({ title, names, score: null, isWon: false });

/** Who won one game of a completed round. */
export function outcomeOf(contest: Contest, board: Leaderboard): Outcome {
  if (contest.void) return unwon('Void', 'This round counts for nothing');
  if (board.winners.length === 0) return unwon('No result', 'Nobody scored');
  const deadHeat = deadHeatOf(board);
  if (deadHeat) return unwon('Result', deadHeat);

  const winning = sidesBy(contest, board).filter(({ lead }) => lead.rank === 1);
  const scores = new Set(winning.map(({ lead }) => scoreOf(lead, board)));
  const names = winning.map(({ players }) => namesOn({ players: players.filter(({ rank }) => rank === 1) }));
  const several = winning.length > 1 && !board.rules.isMatch ? 'Joint winners' : 'Winners';
  return {
    title: board.winners.length > 1 ? several : board.rows.length > 1 ? 'Winner' : 'Round complete',
    // In "Ana & Ben and Cal & Dee", Ben and Cal would seem to be partners.
    names:
      board.winners.length > names.length
        ? firstFew(names, MOST_NAMED).join(', ')
        : someOf(names, MOST_NAMED),
    score: scores.size === 1 ? [...scores][0] : null,
    isWon: true,
  };
}

export const outcomeLine = (label: string, { names, score }: Outcome): string =>
  `${label}: ${names}${score ? ` (${score})` : ''}`;

/** "Gross Skins: Ana (3 skins)". */
export const sideGameLine = (contest: Contest, board: Leaderboard): string =>
  outcomeLine(gameLabel(contest, board.game), outcomeOf(contest, board));

export function shortenedText({ result }: Contest): string | null {
  return result?.holes ? `Shortened to ${counted(result.holes.length, 'hole')}` : null;
}

/** "Low gross: Ana, 74", or null with no field to be lowest of. */
export function lowestText({ rows }: Leaderboard, total: 'net' | 'gross'): string | null {
  const low = rows.filter((row) => row[`${total}Rank`] === 1);
  if (rows.length < 2 || low.length === 0) return null;
  const who = low.length > 4 ? counted(low.length, 'player') : listed(low.map(({ name }) => name));
  return `Low ${total}: ${who}, ${listed([...new Set(low.map((row) => row[total]!))])}`;
}
