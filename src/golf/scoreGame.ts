import { awardsWon } from './awards';
import { type BallCard, ballCards, type Scoring } from './ballCards';
import { type Contest, type Game, holesOf, mainGameOf, rulesIn } from './contest';
import { countbackFigures, countbackStretches } from './countback';
import type { Earnings, Field } from './formats/format';
import { cached } from './maps';
import { playingOrder } from './order';
import { holesAllFinished } from './progress';
import type { GameResult, Result, ResultRow, RowDetail } from './result';
import type { Golfer, Scores, SkinsLeft } from './types';

/** One player's place in a game. */
export interface Finisher {
  player: Golfer;
  card: BallCard;
  row: ResultRow;
  detail: RowDetail;
}

interface Contender extends Finisher {
  /** What the rank goes by, and what breaks a tie. The lowest wins. */
  figure: number;
  tieBreaks: readonly number[];
}

const NO_TIE_BREAKS: readonly number[] = [];

function fieldOf({ contest, scores, holes }: Scoring, foursomes: BallCard[][], cards: BallCard[]): Field {
  const all = holesOf(contest);
  const orders = new Map<number, number[]>();
  return {
    holes,
    isOver: contest.state === 'completed',
    houseRules: contest.houseRules,
    awards: awardsWon(contest.awards, scores, holes),
    cards,
    foursomes: contest.foursomes.map(({ id, startHole }, nth) => {
      const order = cached(orders, startHole, () => playingOrder(all, startHole));
      return {
        order,
        counting: holes === all ? order : playingOrder(holes, startHole),
        picks: scores.picks[id],
        cards: foursomes[nth],
      };
    }),
  };
}

function contenderOf(
  { contest, rules, holes }: Scoring,
  player: Golfer,
  card: BallCard,
  earned?: Earnings,
): Contender {
  const { playerKey } = player;
  const points = earned?.points ?? 0;
  const row: ResultRow =
    card.gross > 0 && card.entrant.present.includes(player)
      ? { playerKey, gross: card.gross, net: card.net, points, rank: null }
      : { playerKey, gross: null, net: null, points: 0, rank: null };
  const detail: RowDetail = { playingHandicap: card.entrant.playingHandicap };
  if (earned) detail.holePoints = earned.holePoints;
  if (earned?.matchStatus) detail.matchStatus = earned.matchStatus;
  if (earned?.matchParts) detail.matchParts = earned.matchParts;
  const figure = rules.pointsLabel === null ? card.net - card.par : 0 - points;
  const breaksTies = rules.countback && contest.state === 'completed';
  return {
    player,
    card,
    row,
    detail,
    figure,
    tieBreaks: breaksTies ? countbackFigures(card, earned, holes) : NO_TIE_BREAKS,
  };
}

const tieBrokenAt = (a: Contender, b: Contender): number =>
  a.tieBreaks.findIndex((figure, step) => figure !== b.tieBreaks[step]);

function byFigures(a: Contender, b: Contender): number {
  if (a.figure !== b.figure) return a.figure - b.figure;
  const step = tieBrokenAt(a, b);
  return step < 0 ? 0 : a.tieBreaks[step] - b.tieBreaks[step];
}

/** Gives shared ranks: 1, T2, T2, 4. Players who tie stay in tee order, which keeps partners together. */
function ranked(contenders: Contender[], holes: readonly number[]): Finisher[] {
  const placed = contenders.filter(({ row }) => row.gross !== null).sort(byFigures);
  let tiedFrom = 0;
  placed.forEach((contender, nth) => {
    const ahead = placed[tiedFrom];
    if (byFigures(ahead, contender) !== 0) {
      const countback =
        ahead.figure === contender.figure && countbackStretches(holes)[tieBrokenAt(ahead, contender)];
      if (countback) for (const { detail } of placed.slice(tiedFrom, nth)) detail.countback = countback;
      tiedFrom = nth;
    }
    contender.row.rank = tiedFrom + 1;
  });
  return placed.concat(contenders.filter(({ row }) => row.gross === null));
}

/** Plays one game by today's rules. `waitingFor` holds the keys of those whose scores could still change a hole. */
export function scoreGame(scoring: Scoring): {
  finishers: Finisher[];
  skins?: SkinsLeft;
  waitingFor: string[];
} {
  const foursomes = ballCards(scoring);
  const cards = ([] as BallCard[]).concat(...foursomes);
  const field = fieldOf(scoring, foursomes, cards);
  const { earnings, skins, waitingFor = [] } = scoring.rules.score(field, scoring.rules);
  const contenders: Contender[] = [];
  for (const card of cards) {
    for (const player of card.entrant.ball.players)
      contenders.push(contenderOf(scoring, player, card, earnings[card.place]));
  }
  return {
    finishers: ranked(contenders, scoring.holes),
    skins,
    waitingFor: waitingFor.flatMap(({ playerKeys }) => playerKeys),
  };
}

export const winnersAmong = (rows: ResultRow[]): string[] =>
  rows.filter(({ rank }) => rank === 1).map(({ playerKey }) => playerKey);

/** What to store for a completed round. */
export function resultOf(ended: Contest, scores: Scores): Result {
  const contest = { ...ended, result: null };
  const finished = contest.shortened ? holesAllFinished(contest, scores) : [];
  const holes = finished.length > 0 ? finished : holesOf(contest);
  function play(game: Game): GameResult {
    const { finishers, skins } = scoreGame({ contest, scores, game, rules: rulesIn(contest, game), holes });
    const rows = finishers.map(({ row }) => row);
    return {
      rows,
      details: finishers.map(({ detail }) => detail),
      winners: winnersAmong(rows),
      ...(skins && { skins }),
    };
  }
  return {
    ...play(mainGameOf(contest)),
    scores,
    ...(holes.length < holesOf(contest).length && { holes: finished }),
    sideGames: contest.sideGames.map((game) => ({ id: game.id, ...play(game) })),
  };
}
