import { type Ball, ballHandicap, ballsOf, hasScored } from './balls';
import { type Contest, type Game, playedCardOf } from './contest';
import type { Mark, NetCard, Rules } from './formats/format';
import { matchesOf } from './formats/sides';
import { netDoubleBogey, parOn, strokesOn } from './handicap';
import type { GameResult } from './result';
import type { Card, Scores } from './types';

/** One ball's card in one game. Arrays run from hole 1. */
export interface BallCard extends NetCard {
  ball: Ball;
  /** Of the holes played, from the ball's own tees. */
  card: Card;
  playingHandicap: number;
  /** The strokes dealt in this game: fewer than the playing handicap when they come off the low player. */
  gameHandicap: number;
  holeStrokes: (number | null)[];
  /** After the game's strokes. */
  holeNets: (number | null)[];
  filledHoles: number[];
  pickedUpHoles: readonly number[];
  thru: number;
  /** Over the holes that count so far. `net` is after the full playing handicap. */
  gross: number;
  net: number;
  par: number;
}

/** One game of a round, and the holes that count in it. */
export interface Scoring {
  contest: Contest;
  scores: Scores;
  game: Game;
  rules: Rules;
  holes: readonly number[];
  stored?: GameResult;
}

const NONE: readonly number[] = [];
const EMPTY_ROW: null[] = Array.from({ length: 18 }, () => null);

function blankCard({ contest, scores }: Scoring, ball: Ball, handicap: number, hasPlayed: boolean): BallCard {
  const emptyRow = (): null[] => EMPTY_ROW.slice(0, contest.card.holes);
  return {
    ball,
    playerKey: ball.playerKey,
    playerKeys: ball.players.map(({ playerKey }) => playerKey),
    out: ball.out,
    satOut: ball.satOut,
    hasPlayed,
    isAwaited: contest.state !== 'completed' && !ball.out,
    card: playedCardOf(contest, ball),
    playingHandicap: handicap,
    gameHandicap: handicap,
    entered: scores.strokes[ball.playerKey] ?? NONE,
    marks: emptyRow(),
    netsToPar: emptyRow(),
    holeStrokes: emptyRow(),
    holeNets: emptyRow(),
    filledHoles: [],
    pickedUpHoles: scores.pickedUp?.[ball.playerKey] ?? NONE,
    thru: 0,
    gross: 0,
    net: 0,
    par: 0,
  };
}

function markOn({ entered, pickedUpHoles, hasPlayed, isAwaited }: BallCard, hole: number): Mark | null {
  if (entered[hole - 1]) return pickedUpHoles.includes(hole) ? 'pickedUp' : 'holed';
  return hasPlayed && !isAwaited ? 'missing' : null;
}

function fillIn(each: BallCard, { contest, holes }: Scoring): void {
  const { card, playingHandicap, gameHandicap } = each;
  for (const hole of holes) {
    const mark = markOn(each, hole);
    if (!mark) continue;
    const strokes = mark === 'holed' ? each.entered[hole - 1] : netDoubleBogey(playingHandicap, card, hole);
    const par = parOn(card, hole);
    const net = strokes - strokesOn(gameHandicap, card, hole);
    each.marks[hole - 1] = mark;
    each.netsToPar[hole - 1] = net - par;
    // A live game goes on without someone who is out, but their card stays blank until the end.
    if (mark === 'missing' && contest.state !== 'completed') continue;
    if (mark === 'missing') each.filledHoles.push(hole);
    else each.thru++;
    each.holeStrokes[hole - 1] = strokes;
    each.holeNets[hole - 1] = net;
    each.gross += strokes;
    each.net += gameHandicap === playingHandicap ? net : strokes - strokesOn(playingHandicap, card, hole);
    each.par += par;
  }
}

/** Those among whom the low player is found. */
function strokeGroups(rules: Rules, foursomes: BallCard[][]): BallCard[][] {
  if (!rules.offLowPlayer) return [];
  if (rules.acrossField) return [foursomes.flat()];
  if (!rules.isMatch) return foursomes;
  return foursomes.flatMap((cards) => matchesOf(rules, cards).map((sides) => sides.flat()));
}

/** Each foursome's cards, in tee order. A stored result has the last word on handicaps, and on who played. */
export function ballCards(scoring: Scoring): BallCard[][] {
  const { contest, scores, game, rules, stored } = scoring;
  const storedAt = new Map(stored?.rows.map(({ playerKey }, nth) => [playerKey, nth]));
  const foursomes = contest.foursomes.map((foursome) =>
    ballsOf(contest, foursome).map((ball) => {
      const nth = storedAt.get(ball.players[0].playerKey) ?? -1;
      const handicap = stored?.details[nth]?.playingHandicap ?? ballHandicap(contest, ball, game, rules);
      return blankCard(
        scoring,
        ball,
        handicap,
        hasScored(scores, ball.playerKey) || !!stored?.rows[nth]?.gross,
      );
    }),
  );
  for (const cards of strokeGroups(rules, foursomes)) {
    const low = Math.min(...cards.map(({ playingHandicap }) => playingHandicap));
    for (const card of cards) card.gameHandicap -= low;
  }
  for (const cards of foursomes) for (const card of cards) fillIn(card, scoring);
  return foursomes;
}
