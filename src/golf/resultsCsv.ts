import { type Contest, holesOf, teesOf } from './contest';
import { type CsvCell, csvText } from './csv';
import { buildLeaderboard, type LeaderboardRow } from './leaderboard';
import type { Scores } from './types';

export const PICKED_UP_HEADING = 'Picked up on';

type Column = [heading: string, cellOf: (row: LeaderboardRow) => CsvCell];

/**
 * The main game's standings, a row a player with every hole. A hole that was never scored is empty, and a plus
 * handicap is negative, so that a spreadsheet can reckon with it.
 */
export function resultsCsv(round: Contest, scores: Scores): string {
  const { rows, rules } = buildLeaderboard(round, scores);
  const players = new Map(
    round.foursomes.flatMap(({ playerRefs }, nth) =>
      playerRefs.map((ref) => [ref.playerKey, { ...ref, foursome: nth + 1 }]),
    ),
  );
  const playerOf = ({ playerKey }: LeaderboardRow) => players.get(playerKey)!;
  const holeColumn = (hole: number): Column => [
    `${hole}`,
    (row) => (row.filledHoles.includes(hole) ? null : row.holeStrokes[hole - 1]),
  ];

  const columns: Column[] = [
    ['Rank', (row) => row.rank],
    ['Player', (row) => row.name],
    ['Foursome', (row) => playerOf(row).foursome],
    ['Tees', (row) => teesOf(round, playerOf(row)).teeName],
    ['Index', (row) => playerOf(row).indexUsed],
    ['Playing handicap', (row) => row.playingHandicap],
    ...holesOf(round).map(holeColumn),
    ['Gross', (row) => row.gross],
    ['Net', (row) => row.net],
  ];
  if (rules.pointsLabel) columns.push([rules.pointsLabel, (row) => Number(row.points.toFixed(2))]);
  if (rows.some((row) => row.pickedUpHoles.length > 0)) {
    columns.push([PICKED_UP_HEADING, (row) => row.pickedUpHoles.join(' ')]);
  }
  return csvText([
    columns.map(([heading]) => heading),
    ...rows.map((row) => columns.map(([, cellOf]) => cellOf(row))),
  ]);
}
