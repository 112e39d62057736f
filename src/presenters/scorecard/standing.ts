import { isSame } from '@/contract/isSame';
import type { Round } from '@/contract/records';
import { holesOf } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { gameStatus, type Leaderboard, type LeaderboardRow } from '@/golf/leaderboard';
import { distinctName } from '@/golf/names';
import { formatToPar } from '@/golf/notation';
import { counted, dotted, holesText } from '@/golf/words';
import { type CardLine, leadingLine } from './lines';

/** "Best Ball · 2 UP", from the viewer's side. In another foursome it names whose side that is. */
export function gameLine(board: Leaderboard, lines: CardLine[]): string {
  const line = leadingLine(lines);
  const whose = line.ball.players.length > 1 ? shortName(line, lines) : line.row.name;
  return `${board.rules.name} · ${line.isOwn ? '' : `${whose}: `}${gameStatus(board, line.row.playerKey)}`;
}

/** What fits beside the steppers: "You", "Ben", "Your team" or "Team 2". */
export function shortName(line: CardLine, lines: CardLine[]): string {
  const { ball, isOwn } = line;
  const others = lines.filter((other) => other !== line).map((other) => other.ball.name);
  if (ball.players.length === 1) return isOwn ? 'You' : distinctName(ball.name, others);
  if (isOwn) return 'Your team';
  return others.length > 0 ? `Team ${lines.indexOf(line) + 1}` : 'Team';
}

/** "36 · +8", with the player's points where each has their own. A narrow line has them in place of the "+8". */
export function totalsLine(round: Round, row: LeaderboardRow, narrow = false): string {
  if (row.gross === null) return row.out ? 'Not playing' : 'No score yet';
  const { pointsLabel, teams, pointsText } = rulesOf(round);
  const toPar = formatToPar(row.grossToPar ?? 0);
  if (!pointsLabel || teams !== 'none') return `${row.gross} · ${toPar}`;
  return dotted([String(row.gross), !narrow && toPar, pointsText(row.points)]);
}

/** What the hole gave a player, such as "5 pts", "2 skins" or "Won". Null where there is nothing to say. */
export function holeEarnings(round: Round, row: LeaderboardRow, hole: number): string | null {
  const points = row.holePoints[hole - 1];
  if (points === null) return null;
  const { isMatch, paysBy, pointsText } = rulesOf(round);
  if (isMatch) return ['Lost', 'Halved', 'Won'][points + 1];
  return paysBy === 'points' && points === 0 ? null : pointsText(points);
}

export function strokesLine(received: number): string {
  if (received === 0) return 'No stroke';
  return received > 0 ? counted(received, 'stroke') : `Gives ${-received} back`;
}

/** Explains the marks that this card has. */
export function cardKey(round: Round, board: Leaderboard, lines: CardLine[]): string {
  const rows = lines.map(({ row }) => row);
  const sentences = [
    `A dot is a stroke received${board.rules.offLowPlayer ? ', off the low player' : ''}.`,
    'An amber score is not on the server yet.',
    rows.some(({ card }) => !isSame(card.par, rows[0].card.par)) &&
      'A small figure is the par from that player’s tees.',
    rows.some(({ pickedUpHoles }) => pickedUpHoles.length > 0) && 'A score with a cross was picked up.',
    rows.some(({ filledHoles }) => filledHoles.length > 0) &&
      'A dashed score is net double bogey, for a hole not played.',
    board.holes.length < holesOf(round).length && `The round was shortened to ${holesText(board.holes)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
