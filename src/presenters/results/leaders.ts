import { type Placing, type Placings, storedPlacings } from '@/golf/leaderboard';
import { formatPoints, formatToPar } from '@/golf/notation';
import { leaderboardOf, type RoundData } from '../roundData';
import { crownedIn } from './crowned';

export interface Leader {
  name: string;
  score: string;
  winner: boolean;
}

const matchOutcome = (points: number): string => (points === 1 ? 'won' : points === 0 ? 'lost' : 'halved');

function scoreOf(row: Placing, { rules }: Placings, isOver: boolean): string {
  if (rules.showsMatchStatus) return isOver ? matchOutcome(row.points) : (row.matchStatus ?? '');
  if (rules.pointsLabel) return formatPoints(row.points);
  return isOver ? String(row.net) : formatToPar(row.netToPar!);
}

/** The players, or one-ball teams, that have scored, in rank order. */
export function leadersOf(data: RoundData): Leader[] {
  const { round } = data;
  const board = round.result ? storedPlacings(round, round.result) : leaderboardOf(data);
  const crowned = crownedIn(board);
  const byBall = new Map<string, Leader>();
  for (const row of board.rows.filter(({ rank }) => rank !== null)) {
    const names = [byBall.get(row.ballKey)?.name, row.playerKey === data.me?.playerKey ? 'You' : row.name];
    byBall.set(row.ballKey, {
      name: names.filter(Boolean).join(' & '),
      score: scoreOf(row, board, !!round.result),
      winner: crowned.has(row.playerKey),
    });
  }
  return [...byBall.values()];
}
