import { formats } from './formats';
import type { Entrant, Field } from './formats/format';
import { netDoubleBogey, playingHandicap, strokesReceived } from './handicap';
import { POINT_PARTS } from './notation';
import { compareRanks, places } from './ranking';
import type { Contest, Golfer, Scores } from './types';

/** Totals and ranks are null for a player with no score. Arrays run from hole 1. */
export interface LeaderboardRow extends Entrant {
  name: string;
  foursomeId: string;
  playingHandicap: number;
  /** Holes really scored. */
  thru: number;
  gross: number | null;
  net: number | null;
  /** Against the par of the holes that count. */
  grossToPar: number | null;
  netToPar: number | null;
  points: number;
  rank: number | null;
  tied: boolean;
  netRank: number | null;
  grossRank: number | null;
  holeStrokes: (number | null)[];
  /** The holes of a completed round that were never scored, and so count as net double bogey. */
  filledHoles: number[];
}

export interface Leaderboard {
  /** In rank order. */
  rows: LeaderboardRow[];
  /** Player keys; empty until the round completes. */
  winners: string[];
  skins: Field['skins'];
}

function unrankedRow(contest: Contest, player: Golfer, foursomeId: string, scores: Scores): LeaderboardRow {
  const { card } = contest;
  const handicap = playingHandicap(player.indexUsed, card, contest.allowancePct);
  const entered = scores.strokes[player.playerKey] ?? [];
  const holeStrokes: (number | null)[] = [];
  const holeNets: (number | null)[] = [];
  const holePoints: null[] = [];
  const filledHoles: number[] = [];
  let thru = 0;
  let gross = 0;
  let net = 0;
  let par = 0;

  for (let i = 0; i < card.holes; i++) {
    let strokes = entered[i] || null;
    if (strokes !== null) thru++;
    else if (contest.state === 'completed') {
      strokes = netDoubleBogey(handicap, card, i + 1);
      filledHoles.push(i + 1);
    }
    let holeNet: number | null = null;
    if (strokes !== null) {
      holeNet = strokes - strokesReceived(handicap, card.strokeIndex[i], card.holes);
      gross += strokes;
      net += holeNet;
      par += card.par[i];
    }
    holeStrokes.push(strokes);
    holeNets.push(holeNet);
    holePoints.push(null);
  }

  const hasTotals = gross > 0;
  return {
    playerKey: player.playerKey,
    name: player.name,
    foursomeId,
    playingHandicap: handicap,
    thru,
    gross: hasTotals ? gross : null,
    net: hasTotals ? net : null,
    grossToPar: hasTotals ? gross - par : null,
    netToPar: hasTotals ? net - par : null,
    points: 0,
    matchPoints: null,
    matchStatus: null,
    rank: null,
    tied: false,
    netRank: null,
    grossRank: null,
    holeStrokes,
    holeNets,
    holePoints,
    filledHoles,
  };
}

/** Added in whole parts, so that three thirds tie with one. */
function totalPoints(holePoints: readonly (number | null)[]): number {
  let parts = 0;
  for (const points of holePoints) if (points) parts += Math.round(points * POINT_PARTS);
  return parts / POINT_PARTS;
}

export function buildLeaderboard(contest: Contest, scores: Scores): Leaderboard {
  const format = formats[contest.format];
  const foursomes = contest.foursomes.map(({ id, startHole, playerRefs }) => ({
    startHole,
    picks: scores.picks[id],
    playerRefs: playerRefs.map((player) => unrankedRow(contest, player, id, scores)),
  }));
  const field: Field = { card: contest.card, houseRules: contest.houseRules, foursomes, skins: null };
  format.score(field);

  const rows = foursomes.flatMap((foursome) => foursome.playerRefs);
  for (const row of rows) {
    if (row.gross !== null) row.points = row.matchPoints ?? totalPoints(row.holePoints);
  }

  const byNet = places(rows.map((row) => row.netToPar));
  const byGross = places(rows.map((row) => row.grossToPar));
  const byFormat =
    format.pointsLabel === null
      ? byNet
      : places(rows.map((row) => (row.gross === null ? null : -row.points)));
  rows.forEach((row, i) => {
    row.rank = byFormat[i].rank;
    row.tied = byFormat[i].tied;
    row.netRank = byNet[i].rank;
    row.grossRank = byGross[i].rank;
  });
  // Players who tie stay in tee order, which keeps partners together.
  rows.sort((a, b) => compareRanks(a.rank, b.rank));

  const winners = contest.state === 'completed' ? rows.filter((row) => row.rank === 1) : [];
  return { rows, winners: winners.map((row) => row.playerKey), skins: field.skins };
}

/** The rows in net or gross order, with `rank` and `tied` for that order. */
export function rowsBy(board: Leaderboard, total: 'net' | 'gross'): LeaderboardRow[] {
  const placed = places(board.rows.map((row) => (total === 'net' ? row.netToPar : row.grossToPar)));
  return board.rows.map((row, i) => ({ ...row, ...placed[i] })).sort((a, b) => compareRanks(a.rank, b.rank));
}

/** How the game stands for one player, such as "2 UP" or "3 skins · 2 carried". Null if they are not playing. */
export function gameStatus(contest: Contest, board: Leaderboard, playerKey: string): string | null {
  const row = board.rows.find((candidate) => candidate.playerKey === playerKey);
  return row ? formats[contest.format].status(row, board.skins) : null;
}
