import { gamesOf } from '@/golf/contest';
import { dotted } from '@/golf/words';
import { awardLines } from '../results/extras';
import { shortenedText, skinsLeft, waitingText } from '../results/outcome';
import { FILLED_NOTE, hasFilledHoles, type Line, namesOn, standingsOf } from '../results/standings';
import { gameLabel, type Table, tablesOf } from '../results/tables';
import { leaderboardOf, type RoundData } from '../roundData';

/** A line of standings where there is width to spare: one row, whatever the size of the side. */
export interface WideLine extends Pick<Line, 'key' | 'rank' | 'underPar' | 'winner'> {
  names: string;
  note: string;
  /** One under each heading. The last is what the order goes by. */
  figures: string[];
}

export interface WideTable {
  title: string;
  headings: string[];
  lines: WideLine[];
  isMatch: boolean;
  footnote: string;
}

export function wideTable(data: RoundData, { game, order }: Table, title: string): WideTable {
  const board = leaderboardOf(data, game);
  const { headings, lines, isMatch } = standingsOf(data.round, board, order);
  // Partners' own totals would not fit, but how far they have played does.
  const hasSides = lines.some(({ players }) => players.length > 1);
  const shown = !hasSides ? 2 : data.round.result ? 0 : 1;
  const lineOf = (line: Line, nth: number): WideLine => {
    const { key, players, underPar, winner } = line;
    const [furthest] = [...players].sort((a, b) => (Number(b.figures[0]) || 0) - (Number(a.figures[0]) || 0));
    return {
      key,
      underPar,
      winner,
      rank: isMatch && nth % 2 === 1 ? 'v' : line.rank,
      names: namesOn(line) + (hasFilledHoles([line]) ? '*' : ''),
      note: dotted([line.aside, line.note]),
      figures: [...furthest.figures.slice(0, shown), line.result],
    };
  };
  const isGame = order === 'format';
  return {
    title,
    isMatch,
    headings: [...headings.slice(0, shown), headings[2]],
    lines: lines.map(lineOf),
    footnote: dotted([
      isGame && skinsLeft(board),
      isGame && waitingText(board),
      shortenedText(data.round),
      hasFilledHoles(lines) && FILLED_NOTE,
    ]),
  };
}

/** The table of each game, and then the awards. */
export function gameTables(data: RoundData): WideTable[] {
  const { round, scores } = data;
  const games = tablesOf(round)
    .slice(0, gamesOf(round).length)
    .map((table) => wideTable(data, table, gameLabel(round, table.game)));
  const lines = awardLines(round, scores).map(({ id, name, holders }): WideLine => {
    return {
      key: id,
      rank: '',
      names: `${name}: ${holders}`,
      note: '',
      figures: [],
      underPar: false,
      winner: false,
    };
  });
  return lines.length > 0
    ? [...games, { title: 'Awards', headings: [], lines, isMatch: false, footnote: '' }]
    : games;
}

/** Even, so that no page parts the two sides of a match. */
export const LINES_PER_PAGE = 10;

/** What the clubhouse board shows in turn. */
export function clubhousePages(data: RoundData): WideTable[] {
  return gameTables(data).flatMap((table) =>
    Array.from({ length: Math.ceil(table.lines.length / LINES_PER_PAGE) }, (_, page) => ({
      ...table,
      lines: table.lines.slice(page * LINES_PER_PAGE, (page + 1) * LINES_PER_PAGE),
    })),
  );
}

/** How far the standings can be relied on. */
export function standingText({ round }: RoundData): string {
  if (round.void) return 'Void';
  if (round.heldIds.length > 0) return 'Provisional';
  return { upcoming: 'Not started', live: 'In play', completed: 'Final' }[round.state];
}
