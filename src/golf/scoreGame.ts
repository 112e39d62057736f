import { awardsWon } from './awards';
import { type BallCard, ballCards, type Scoring } from './ballCards';
import { playersPresent } from './balls';
import { type Contest, type Game, holesOf, mainGameOf, rulesIn } from './contest';
import { countbackFigures, countbackStretches } from './countback';
import type { Field, Outcome } from './formats/format';
import { playingOrder } from './order';
import { holesAllFinished } from './progress';
import type { GameResult, Result, ResultRow, RowDetail } from './result';
import type { Scores } from './types';

interface Finisher {
  row: ResultRow;
  detail: RowDetail;
  /** What the rank goes by and then what breaks a tie, lowest first. */
  figures: number[];
}

function fieldOf({ contest, scores, holes }: Scoring, foursomes: BallCard[][]): Field {
  return {
    holes,
    isOver: contest.state === 'completed',
    houseRules: contest.houseRules,
    awards: awardsWon(contest.awards, scores, holes),
    cards: foursomes.flat(),
    foursomes: contest.foursomes.map(({ id, startHole }, nth) => ({
      order: playingOrder(holesOf(contest), startHole),
      picks: scores.picks[id],
      cards: foursomes[nth],
    })),
  };
}

function finishersOf({ contest, rules, holes }: Scoring, card: BallCard, { earnings }: Outcome): Finisher[] {
  const earned = earnings.get(card);
  const points = earned?.points ?? 0;
  const figures = [rules.pointsLabel === null ? card.net - card.par : -points];
  if (rules.countback && contest.state === 'completed')
    figures.push(...countbackFigures(card, earned, holes));
  const present = playersPresent(contest, card.ball);
  return card.ball.players.map((player) => {
    const { playerKey } = player;
    const row: ResultRow =
      card.gross > 0 && present.includes(player)
        ? { playerKey, gross: card.gross, net: card.net, points, rank: null }
        : { playerKey, gross: null, net: null, points: 0, rank: null };
    const detail: RowDetail = { playingHandicap: card.playingHandicap };
    if (earned) detail.holePoints = earned.holePoints;
    if (earned?.matchStatus) detail.matchStatus = earned.matchStatus;
    if (earned?.matchParts) detail.matchParts = earned.matchParts;
    return { row, detail, figures };
  });
}

const firstDifference = (a: Finisher, b: Finisher): number =>
  a.figures.findIndex((figure, step) => figure !== b.figures[step]);

function byFigures(a: Finisher, b: Finisher): number {
  const step = firstDifference(a, b);
  return step < 0 ? 0 : a.figures[step] - b.figures[step];
}

/** Gives shared ranks: 1, T2, T2, 4. Players who tie stay in tee order, which keeps partners together. */
function ranked(finishers: Finisher[], holes: readonly number[]): Finisher[] {
  const placed = finishers.filter(({ row }) => row.gross !== null).sort(byFigures);
  let tiedFrom = 0;
  placed.forEach((finisher, nth) => {
    const step = firstDifference(placed[tiedFrom], finisher);
    if (step > 0) {
      for (const { detail } of placed.slice(tiedFrom, nth))
        detail.countback = countbackStretches(holes)[step - 1];
    }
    if (step >= 0) tiedFrom = nth;
    finisher.row.rank = tiedFrom + 1;
  });
  return placed.concat(finishers.filter(({ row }) => row.gross === null));
}

/** Plays one game by today's rules. `waitingFor` holds the keys of those whose scores could still change a hole. */
export function scoreGame(
  scoring: Scoring,
  foursomes: BallCard[][],
): { result: GameResult; waitingFor: string[] } {
  const outcome = scoring.rules.score(fieldOf(scoring, foursomes), scoring.rules);
  const finishers = foursomes.flat().flatMap((card) => finishersOf(scoring, card, outcome));
  const inOrder = ranked(finishers, scoring.holes);
  const rows = inOrder.map(({ row }) => row);
  const winners = scoring.contest.state === 'completed' ? rows.filter(({ rank }) => rank === 1) : [];
  return {
    result: {
      rows,
      details: inOrder.map(({ detail }) => detail),
      winners: winners.map(({ playerKey }) => playerKey),
      ...(outcome.skins && { skins: outcome.skins }),
    },
    waitingFor: outcome.waitingFor?.flatMap(({ playerKeys }) => playerKeys) ?? [],
  };
}

/** What to store for a completed round. */
export function resultOf(contest: Contest, scores: Scores): Result {
  const finished = contest.shortened ? holesAllFinished(contest, scores) : [];
  const holes = finished.length > 0 ? finished : holesOf(contest);
  function play(game: Game): GameResult {
    const scoring = { contest, scores, game, rules: rulesIn(contest, game), holes };
    return scoreGame(scoring, ballCards(scoring)).result;
  }
  return {
    ...play(mainGameOf(contest)),
    scores,
    ...(holes.length < holesOf(contest).length && { holes: finished }),
    sideGames: contest.sideGames.map((game) => ({ id: game.id, ...play(game) })),
  };
}
