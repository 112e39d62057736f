import type { Contest } from '@/golf/contest';
import { type Leaderboard, type LeaderboardRow, rowsBy } from '@/golf/leaderboard';
import { formatHandicap, formatPoints, formatRank, formatToPar } from '@/golf/notation';
import { type Side, sidesBy } from '@/golf/sides';
import { countbackText, crownedIn } from './crowned';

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

/** A player or a side, as plain text, so that two lines are easily compared. */
export interface Line {
  key: string;
  /** Empty in a match. */
  rank: string;
  playerKeys: string[];
  /** A team with one ball is listed as one. */
  players: LinePlayer[];
  /** Under the last heading: what the order goes by. */
  result: string;
  /** How a side's match stands, where the result is something else. */
  aside: string | null;
  /** Such as "out", or why a tie was won. */
  note: string | null;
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
export const FILLED_NOTE = '* Holes with no score count as net double bogey.';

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

function columnsFor({ state }: Contest, { game, rules }: Leaderboard, order: Order): Column[] {
  const isOver = state === 'completed';
  if (order === 'format') {
    const heading = rules.pointsLabel!;
    const result: Column = rules.showsMatchStatus
      ? { heading, text: (row) => row.matchStatus ?? BLANK }
      : column(heading, (row) => row.points, formatPoints);
    if (game.allowancePct === 0) return [THRU, isOver ? GROSS : GROSS_TO_PAR, result];
    return isOver ? [GROSS, NET, result] : [THRU, NET_TO_PAR, result];
  }
  const [total, other, toPar] = order === 'net' ? [NET, GROSS, NET_TO_PAR] : [GROSS, NET, GROSS_TO_PAR];
  return isOver ? [other, total, { ...toPar, heading: 'To par' }] : [THRU, other, toPar];
}

/** By the game's own points the lines are its sides. By net or gross they are its balls. */
function sidesIn(contest: Contest, board: Leaderboard, order: Order): Side[] {
  if (order === 'format') return sidesBy(contest, board);
  const teams = board.rules.teamWeights ? board.rules.teams : 'none';
  return sidesBy(contest, {
    ...board,
    rows: rowsBy(board, order),
    rules: { ...board.rules, teams, isMatch: false, pointsLabel: null },
  });
}

function noteOn(
  { players, lead }: Side,
  { state }: Contest,
  board: Leaderboard,
  order: Order,
): string | null {
  if (state === 'completed' && lead.rank === null) return 'did not play';
  if (state !== 'completed' && players.every(({ out }) => out)) return 'out';
  const decides = order === (board.rules.pointsLabel ? 'format' : 'net');
  if (!decides) return null;
  if (lead.countback) return countbackText(lead.countback, board);
  return lead.matchParts && `${lead.matchParts} · Overall: ${lead.matchStatus}`;
}

export function standingsOf(contest: Contest, board: Leaderboard, order: Order): Standings {
  const { rules } = board;
  const columns = columnsFor(contest, board, order);
  const crowned = crownedIn(board);
  const isMatch = order === 'format' && rules.isMatch;
  const sides = sidesIn(contest, board, order);

  const playerOf = (row: LeaderboardRow): LinePlayer => ({
    playerKey: row.playerKey,
    name: row.name,
    handicap: formatHandicap(row.playingHandicap),
    figures: [columns[0].text(row), columns[1].text(row)],
    filled: row.filledHoles.length,
  });

  const lines = sides.map((side, nth): Line => {
    const { players, lead, hasBegun } = side;
    const playerKeys = players.map(({ playerKey }) => playerKey);
    return {
      key: playerKeys.join(),
      rank: isMatch ? '' : formatRank(side.rank, side.tied),
      playerKeys,
      players: rules.teamWeights
        ? [{ ...playerOf(lead), playerKey: lead.ballKey, name: namesOn(side) }]
        : players.map(playerOf),
      result: hasBegun ? columns[2].text(lead) : BLANK,
      aside:
        hasBegun && order === 'format' && !rules.showsMatchStatus && !lead.matchParts
          ? lead.matchStatus
          : null,
      note: noteOn(side, contest, board, order),
      opens: isMatch && sides.length > 2 && nth % 2 === 0 ? `Match ${nth / 2 + 1}` : null,
      underPar: order !== 'format' && (lead[`${order}ToPar`] ?? 0) < 0,
      winner: crowned.has(lead.playerKey),
    };
  });
  return { headings: columns.map(({ heading }) => heading), isMatch, lines };
}

export const holds = (line: Line, playerKey = ''): boolean => line.playerKeys.includes(playerKey);

export const namesOn = (line: { players: { name: string }[] }): string =>
  line.players.map(({ name }) => name).join(' & ');

export const hasFilledHoles = (lines: Line[]): boolean =>
  lines.some(({ players }) => players.some(({ filled }) => filled > 0));

/** The first lines of a long table, and the viewer's own line, or match, wherever it stands. */
export function shortened({ lines, isMatch }: Standings, mostPlayers: number, viewerKey?: string): Line[] {
  const most = mostPlayers / Math.max(...lines.map((line) => line.players.length));
  const block = (nth: number): number => (isMatch ? Math.floor(nth / 2) : nth);
  const own = block(lines.findIndex((line) => holds(line, viewerKey)));
  return lines.filter((_, nth) => nth < most || block(nth) === own);
}
