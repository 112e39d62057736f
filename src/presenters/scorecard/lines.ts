import { strokesIn } from '@/contract/cells';
import type { PlayerRef, Round } from '@/contract/records';
import type { Ball } from '@/golf/balls';
import { teesOf } from '@/golf/contest';
import type { HoleMark } from '@/golf/formats/format';
import { foursomeBoard, needsField } from '@/golf/foursomeBoard';
import { parOn, strokesOn } from '@/golf/handicap';
import type { Leaderboard, LeaderboardRow } from '@/golf/leaderboard';
import type { Scores } from '@/golf/types';
import { leaderboardOf, type RoundData } from '../roundData';
import type { ScorersCard } from './scorersCard';

/** One ball's line of the card, with its figures in the main game. Its ranks mean nothing. */
export interface CardLine {
  ball: Ball<PlayerRef>;
  row: LeaderboardRow;
  isOwn: boolean;
}

export interface LineCell {
  strokes: number | null;
  mark: HoleMark | null;
  par: number;
  /** The handicap strokes that count in the main game. Negative where one is given back. */
  received: number;
}

/** In tee order. */
export function linesOf(data: RoundData, card: ScorersCard): { board: Leaderboard; lines: CardLine[] } {
  const { round, scores, me } = data;
  const board = needsField(round) ? leaderboardOf(data) : foursomeBoard(round, scores, card.foursome);
  const lines = card.balls.map((ball) => {
    const rows = board.rows.filter(({ ballKey }) => ballKey === ball.playerKey);
    // A team's no-show has none of its figures.
    const row = rows.find(({ gross }) => gross !== null) ?? rows[0];
    return { ball, row, isOwn: !!me && ball.players.includes(me) };
  });
  return { board, lines };
}

/** `scores` may hold some that do not count yet, and so are not in the row. */
export function cellOn({ ball: { playerKey }, row }: CardLine, scores: Scores, hole: number): LineCell {
  const entered = strokesIn(scores, { playerKey, hole }) ?? null;
  const counted = row.holeStrokes[hole - 1];
  const given = { par: parOn(row.card, hole), received: strokesOn(row.gameHandicap, row.card, hole) };
  if (scores.pickedUp?.[playerKey]?.includes(hole))
    return { ...given, strokes: counted ?? entered, mark: 'pickedUp' };
  if (row.filledHoles.includes(hole)) return { ...given, strokes: counted, mark: 'missing' };
  return { ...given, strokes: entered, mark: entered ? 'holed' : null };
}

/** A hole as it is printed for a ball's own tees. */
export function printedHole(
  round: Round,
  { ball }: CardLine,
  hole: number,
): { par: number; strokeIndex: number } {
  const { par, strokeIndex } = teesOf(round, ball).card;
  return { par: par[hole - 1], strokeIndex: strokeIndex[hole - 1] };
}

/** The line whose par and stroke index head the card. */
export const leadingLine = (lines: CardLine[]): CardLine => lines.find(({ isOwn }) => isOwn) ?? lines[0];
