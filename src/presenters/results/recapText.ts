import type { Contest } from '@/golf/contest';
import type { Leaderboard } from '@/golf/leaderboard';
import type { Scores } from '@/golf/types';
import { awardLines, paymentLines } from './extras';
import { outcomeLine, outcomeOf, shortenedText, sideGameLine, skinsLeft } from './outcome';
import { BLANK, FILLED_NOTE, type Standings, standingsOf } from './standings';
import { tablesOf } from './tables';

export function tableLines({ lines }: Standings, showsTotal: boolean): string[] {
  return lines.map(({ rank, opens, players, result, note }) => {
    const names = players.map(({ name, filled }) => (filled > 0 ? `${name}*` : name)).join(' & ');
    const score = showsTotal ? `${players[0].figures[1]} (${result})` : result;
    const line =
      result === BLANK
        ? `${names}: did not play`
        : `${rank && `${rank}. `}${names}: ${score}${note ? `, ${note}` : ''}`;
    return opens ? `${opens}\n${line}` : line;
  });
}

export const section = (title: string, lines: string[]): string | null =>
  lines.length > 0 ? [title, ...lines].join('\n') : null;

/** The whole result as a message: each game's winners, then every table. `boards` has the main game's first. */
export function recapText(heading: string, contest: Contest, scores: Scores, boards: Leaderboard[]): string {
  const [main, ...sides] = boards;
  const outcome = outcomeOf(contest, main);
  const tables = tablesOf(contest).map(({ label, game, order }) => {
    const board = boards.find((each) => each.game.id === game.id)!;
    return section(label, tableLines(standingsOf(contest, board, order), order !== 'format'));
  });
  return [
    heading,
    [outcomeLine(outcome.title, outcome), ...sides.map((board) => sideGameLine(contest, board))].join('\n'),
    shortenedText(contest),
    skinsLeft(main),
    section(
      'Awards',
      awardLines(contest, scores).map(({ name, holders }) => `${name}: ${holders}`),
    ),
    section(
      'Settle up',
      paymentLines(contest, boards).map(({ who, amount }) => `${who} ${amount}`),
    ),
    ...tables,
    main.rows.some((row) => row.filledHoles.length > 0) && FILLED_NOTE,
  ]
    .filter(Boolean)
    .join('\n\n');
}
