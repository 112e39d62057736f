import type { Round } from '@/contract/records';
import { rulesOf } from '@/golf/formats';
import { gameStatus, type LeaderboardRow } from '@/golf/leaderboard';
import { formatToPar } from '@/golf/notation';
import { counted } from '@/golf/words';
import { leaderboardOf, type RoundData } from '@/services/store/roundData';
import type { Seat } from './seat';

/** "Best Ball · 2 UP", from the viewer's side. In another foursome it names whose side that is. */
export function gameLine(data: RoundData, { foursome }: Seat): string {
  const { round, me } = data;
  const own = foursome.playerRefs.find(({ playerKey }) => playerKey === me?.playerKey);
  const { playerKey, name } = own ?? foursome.playerRefs[0];
  const status = gameStatus(leaderboardOf(data), playerKey);
  return `${rulesOf(round).name} · ${own ? '' : `${name}: `}${status}`;
}

/** "36 · +8", with the player's points where each has their own. */
export function totalsLine(round: Round, row: LeaderboardRow): string {
  if (row.gross === null) return 'No score yet';
  const { pointsLabel, teams, pointsText } = rulesOf(round);
  const totals = `${row.gross} · ${formatToPar(row.grossToPar ?? 0)}`;
  return pointsLabel && teams === 'none' ? `${totals} · ${pointsText(row.points)}` : totals;
}

/** What the hole gave a player, such as "5 pts", "2 skins" or "Won". Null where there is nothing to say. */
export function holeAward(round: Round, row: LeaderboardRow, hole: number): string | null {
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

/** The foursome's rows of the leaderboard, in tee order. */
export function rowsOf(data: RoundData, { foursome }: Seat): LeaderboardRow[] {
  const rows = leaderboardOf(data).rows.filter(({ foursomeId }) => foursomeId === foursome.id);
  return foursome.playerRefs.flatMap(({ playerKey }) => rows.filter((row) => row.playerKey === playerKey));
}
