import type { Contest } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { type Leaderboard, type LeaderboardRow, rowsBy } from '@/golf/leaderboard';
import { formatHandicap, formatPoints, formatRank, formatToPar } from '@/golf/notation';
import { sidesBy } from '@/golf/sides';

export type Order = 'format' | 'net' | 'gross';

export interface LinePlayer {
  playerKey: string;
  name: string;
  handicap: string;
  /** Under the first two headings. */
  figures: string[];
  /** How many holes count as net double bogey. */
  filled: number;
}

/** A player or a pair, as plain text, so that two lines are easily compared. */
export interface Line {
  key: string;
  /** Empty in a match. */
  rank: string;
  players: LinePlayer[];
  /** Under the last heading: what the order goes by. */
  result: string;
  /** A pair's match within its foursome, where the field decides the result. */
  aside: string | null;
  /** Names the match that this line opens. */
  opens: string | null;
  underPar: boolean;
  winner: boolean;
}

export interface Standings {
  headings: string[];
  lines: Line[];
  isMatch: boolean;
}

interface Column {
  heading: string;
  text: (row: LeaderboardRow) => string;
}

export const BLANK = '–';

const column = (
  heading: string,
  value: (row: LeaderboardRow) => number | null,
  write: (value: number) => string = String,
): Column => ({ heading, text: (row) => (row.gross === null ? BLANK : write(value(row) ?? 0)) });

const THRU = column('Thru', (row) => row.thru);
const GROSS = column('Gross', (row) => row.gross);
const NET = column('Net', (row) => row.net);
const NET_TO_PAR = column('Net', (row) => row.netToPar, formatToPar);
const GROSS_TO_PAR = column('Gross', (row) => row.grossToPar, formatToPar);

function columnsFor(contest: Contest, order: Order): Column[] {
  const isOver = contest.state === 'completed';
  if (order === 'format') {
    const { pointsLabel, isMatch } = rulesOf(contest);
    const result: Column = isMatch
      ? { heading: pointsLabel!, text: (row) => row.matchStatus ?? BLANK }
      : column(pointsLabel!, (row) => row.points, formatPoints);
    return isOver ? [GROSS, NET, result] : [THRU, NET_TO_PAR, result];
  }
  const [total, other, toPar] = order === 'net' ? [NET, GROSS, NET_TO_PAR] : [GROSS, NET, GROSS_TO_PAR];
  return isOver ? [other, total, { ...toPar, heading: 'To par' }] : [THRU, other, toPar];
}

/** The orders that a round can be shown in, starting with the one that decides it. */
export function ordersOf(contest: Contest): { value: Order; label: string }[] {
  const { pointsLabel } = rulesOf(contest);
  return [
    ...(pointsLabel ? [{ value: 'format' as const, label: pointsLabel }] : []),
    { value: 'net', label: 'Net' },
    { value: 'gross', label: 'Gross' },
  ];
}

export function standingsOf(contest: Contest, board: Leaderboard, order: Order): Standings {
  const { teams, isMatch } = board.rules;
  const columns = columnsFor(contest, order);
  const headings = columns.map(({ heading }) => heading);
  const winners = new Set(board.winners);

  const lineOf = (rows: LeaderboardRow[], rank: string): Line => ({
    key: rows.map((row) => row.playerKey).join(),
    rank,
    players: rows.map((row) => ({
      playerKey: row.playerKey,
      name: row.name,
      handicap: formatHandicap(row.playingHandicap),
      figures: [columns[0].text(row), columns[1].text(row)],
      filled: row.filledHoles.length,
    })),
    result: columns[2].text(rows[0]),
    aside: null,
    opens: null,
    underPar: order !== 'format' && (rows[0][`${order}ToPar`] ?? 0) < 0,
    winner: winners.has(rows[0].playerKey),
  });

  if (order !== 'format' || teams === 'none') {
    const rows = order === 'format' ? board.rows : rowsBy(board, order);
    return {
      headings,
      isMatch: false,
      lines: rows.map((row) => lineOf([row], formatRank(row.rank, row.tied))),
    };
  }

  const sides = sidesBy(contest, board);
  const lines = sides.map(({ players, rank, tied, foursome, hasBegun }, nth): Line => {
    const line = lineOf(players, isMatch ? '' : formatRank(rank, tied));
    const opensMatch = isMatch && sides.length > 2 && sides[nth - 1]?.foursome !== foursome;
    return {
      ...line,
      result: hasBegun ? line.result : BLANK,
      aside: hasBegun && !isMatch ? players[0].matchStatus : null,
      opens: opensMatch ? `Match ${foursome}` : null,
    };
  });
  return { headings, isMatch, lines };
}

export const holds = (line: Line, playerKey: string | undefined): boolean =>
  line.players.some((player) => player.playerKey === playerKey);

export const namesOn = (line: { players: { name: string }[] }): string =>
  line.players.map(({ name }) => name).join(' & ');

/** The first lines of a long table, and the viewer's own line, or match, wherever it stands. */
export function shortened({ lines, isMatch }: Standings, mostPlayers: number, viewerKey?: string): Line[] {
  const most = mostPlayers / Math.max(...lines.map((line) => line.players.length));
  const block = (nth: number): number => (isMatch ? Math.floor(nth / 2) : nth);
  const own = block(lines.findIndex((line) => holds(line, viewerKey)));
  return lines.filter((_, nth) => nth < most || block(nth) === own);
}
