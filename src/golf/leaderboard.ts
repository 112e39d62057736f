import { type BallCard, ballCards, type Scoring } from './ballCards';
import { ballsIn } from './balls';
import { type Contest, type Game, holesOf, mainGameOf, rulesIn } from './contest';
import { type Entrant, storedResultOf } from './entrants';
import { rulesOf } from './formats';
import type { Rules } from './formats/format';
import { compareRanks, places } from './ranking';
import type { GameResult, ResultRow } from './result';
import { type Finisher, scoreGame, winnersAmong } from './scoreGame';
import type { Scores, SkinsLeft } from './types';

type CardFigures = Pick<Entrant, 'card' | 'playingHandicap' | 'gameHandicap'> &
  Pick<BallCard, 'holeStrokes' | 'holeNets' | 'pickedUpHoles'>;

/** Totals and ranks are null for a player with no score. Each of a one-ball team has the team's figures. */
export interface LeaderboardRow extends ResultRow, CardFigures {
  name: string;
  foursomeId: string;
  /** The key that their scores go by. */
  ballKey: string;
  out: boolean;
  /** Holes really scored. */
  thru: number;
  /** Against the player's own par for the holes that count. */
  grossToPar: number | null;
  netToPar: number | null;
  tied: boolean;
  netRank: number | null;
  grossRank: number | null;
  matchStatus: string | null;
  matchParts: string | null;
  countback: number | null;
  holePoints: readonly (number | null)[];
  /** The holes of a completed round that were never scored, and so count as net double bogey. */
  filledHoles: number[];
}

export interface Leaderboard {
  game: Game;
  rules: Rules;
  /** Those that count: fewer than the round's where it was shortened. */
  holes: readonly number[];
  /** In rank order. */
  rows: LeaderboardRow[];
  /** Player keys; empty until the round completes, and while it is void. */
  winners: string[];
  skins: SkinsLeft | null;
  /** Player keys. While there are any, who holds each hole is provisional. */
  waitingFor: string[];
}

export type Placing = ResultRow &
  Pick<LeaderboardRow, 'name' | 'ballKey' | 'matchStatus'> &
  Partial<Pick<LeaderboardRow, 'netToPar'>>;

/** Who came where, which is all of a leaderboard that a list of rounds shows. */
export interface Placings extends Pick<Leaderboard, 'rules' | 'winners'> {
  rows: Placing[];
}

const NO_POINTS = Array<null>(18).fill(null);

function rowOf({ player, card, row, detail }: Finisher): LeaderboardRow {
  const { playerKey, gross, net, points, rank } = row;
  return {
    playerKey,
    name: player.name,
    foursomeId: card.entrant.foursomeId,
    ballKey: card.playerKey,
    out: !!player.out,
    card: card.entrant.card,
    playingHandicap: detail.playingHandicap,
    gameHandicap: card.entrant.gameHandicap,
    thru: gross === null ? 0 : card.thru,
    gross,
    net,
    grossToPar: gross === null ? null : gross - card.par,
    netToPar: net === null ? null : net - card.par,
    points,
    rank,
    tied: false,
    netRank: null,
    grossRank: null,
    matchStatus: detail.matchStatus ?? null,
    matchParts: detail.matchParts ?? null,
    countback: detail.countback ?? null,
    holeStrokes: card.holeStrokes,
    holeNets: card.holeNets,
    holePoints: detail.holePoints ?? NO_POINTS,
    filledHoles: card.filledHoles,
    pickedUpHoles: card.pickedUpHoles,
  };
}

function readStored(scoring: Scoring, { rows, details, skins }: GameResult): ReturnType<typeof scoreGame> {
  const cards = ballCards(scoring).flat();
  const byKey = new Map(
    cards.flatMap((card) => card.entrant.ball.players.map((player) => [player.playerKey, { player, card }])),
  );
  const finishers = rows.map((row, nth) => ({ ...byKey.get(row.playerKey)!, row, detail: details[nth] }));
  return { finishers, skins, waitingFor: [] };
}

const winnersOf = (contest: Contest, rows: ResultRow[]): string[] =>
  contest.state === 'completed' && !contest.void ? winnersAmong(rows) : [];

/** The standings in one of a round's games. Those of a completed round are read from its stored result. */
export function buildLeaderboard(
  contest: Contest,
  scores: Scores,
  game: Game = mainGameOf(contest),
): Leaderboard {
  const stored = storedResultOf(contest, game);
  const rules = rulesIn(contest, game);
  const holes = contest.result?.holes ?? holesOf(contest);
  const scoring = { contest, scores, game, rules, holes, stored };
  const { finishers, skins = null, waitingFor } = stored ? readStored(scoring, stored) : scoreGame(scoring);
  const rows = finishers.map(rowOf);
  const byNet = places(rows.map((row) => row.netToPar));
  const byGross = places(rows.map((row) => row.grossToPar));
  rows.forEach((row, nth) => {
    row.tied = row.rank !== null && (row.rank <= nth || rows[nth + 1]?.rank === row.rank);
    row.netRank = byNet[nth].rank;
    row.grossRank = byGross[nth].rank;
  });
  return { game, rules, holes, rows, winners: winnersOf(contest, rows), skins, waitingFor };
}

/** Of a completed round's main game. It makes no cards, so a large field costs little. */
export function storedPlacings(contest: Contest, result: GameResult): Placings {
  const balls = new Map(
    ballsIn(contest).flatMap((ball) =>
      ball.players.map(({ playerKey, name }) => [playerKey, { name, ballKey: ball.playerKey }]),
    ),
  );
  const rows = result.rows.map((row, nth) => ({
    ...row,
    ...balls.get(row.playerKey)!,
    matchStatus: result.details[nth].matchStatus ?? null,
  }));
  return { rules: rulesOf(contest), rows, winners: winnersOf(contest, rows) };
}

/** The rows in net or gross order, with `rank` and `tied` for that order. */
export function rowsBy(board: Leaderboard, total: 'net' | 'gross'): LeaderboardRow[] {
  // A game that is ranked by net has that order already, with any countback.
  if (total === 'net' && board.rules.pointsLabel === null) return board.rows;
  const placed = places(board.rows.map((row) => (total === 'net' ? row.netToPar : row.grossToPar)));
  return board.rows.map((row, i) => ({ ...row, ...placed[i] })).sort((a, b) => compareRanks(a.rank, b.rank));
}

/** How the game stands for one player, such as "2 UP" or "3 skins · 2 carried". Null if they are not playing. */
export function gameStatus({ rows, rules, skins }: Leaderboard, playerKey: string): string | null {
  const row = rows.find((candidate) => candidate.playerKey === playerKey);
  return row ? rules.status(row, skins) : null;
}
