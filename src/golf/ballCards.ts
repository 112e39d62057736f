import { emptyRow } from './card';
import type { Contest, Game } from './contest';
import { type Entrant, entrantsOf } from './entrants';
import type { HoleMark, NetCard, Rules } from './formats/format';
import { netDoubleBogey, parOn, strokesOn } from './handicap';
import type { GameResult } from './result';
import type { Scores } from './types';

/** One ball's card in one game. Arrays run from hole 1. */
export interface BallCard extends NetCard {
  entrant: Entrant;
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

function blankCard({ contest, scores }: Scoring, entrant: Entrant, place: number): BallCard {
  const { ball } = entrant;
  const { holes } = contest.card;
  const entered = scores.strokes[ball.playerKey] ?? NONE;
  return {
    entrant,
    place,
    playerKey: ball.playerKey,
    playerKeys: entrant.playerKeys,
    out: ball.out,
    satOut: ball.satOut,
    hasPlayed: entered.some(Boolean),
    isAwaited: contest.state !== 'completed' && !ball.out,
    entered,
    marks: emptyRow(holes),
    netsToPar: emptyRow(holes),
    holeStrokes: emptyRow(holes),
    holeNets: emptyRow(holes),
    filledHoles: [],
    pickedUpHoles: scores.pickedUp?.[ball.playerKey] ?? NONE,
    thru: 0,
    gross: 0,
    net: 0,
    par: 0,
  };
}

function markOn({ entered, pickedUpHoles, hasPlayed, isAwaited }: BallCard, hole: number): HoleMark | null {
  if (entered[hole - 1]) return pickedUpHoles.includes(hole) ? 'pickedUp' : 'holed';
  return hasPlayed && !isAwaited ? 'missing' : null;
}

function fillIn(each: BallCard, { contest, holes }: Scoring): void {
  const { card, playingHandicap, gameHandicap } = each.entrant;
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

// A score replaces one ball's strokes and leaves the rest as they are, so only that ball's card is made again.
const lastCards = new WeakMap<Entrant, BallCard>();

const isCurrent = ({ playerKey, entered, pickedUpHoles }: BallCard, { strokes, pickedUp }: Scores): boolean =>
  entered === (strokes[playerKey] ?? NONE) && pickedUpHoles === (pickedUp?.[playerKey] ?? NONE);

/** Each foursome's cards, in tee order. A stored result has the last word on who played. */
export function ballCards(scoring: Scoring): BallCard[][] {
  const { contest, game, rules, stored } = scoring;
  const totalled = new Set(stored?.rows.filter(({ gross }) => gross).map(({ playerKey }) => playerKey));
  let place = -1;
  return entrantsOf(contest, game, rules).map((entrants) =>
    entrants.map((entrant) => {
      place++;
      const last = lastCards.get(entrant);
      if (last && isCurrent(last, scoring.scores)) return last;
      const card = blankCard(scoring, entrant, place);
      card.hasPlayed ||= totalled.has(card.playerKey);
      fillIn(card, scoring);
      lastCards.set(entrant, card);
      return card;
    }),
  );
}
