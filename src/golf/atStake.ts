import { isOfferedOn } from './awards';
import { type Ball, ballsIn, ballsOf, hasScore } from './balls';
import { type Contest, type Game, gamesOf, holesOf, MAIN_GAME, rulesIn } from './contest';
import { rulesOf } from './formats';
import { WHOLE_MATCH } from './formats/matchPlay';
import { matchesOf } from './formats/sides';
import { foursomeBoard } from './foursomeBoard';
import type { LeaderboardRow } from './leaderboard';
import { groupedBy } from './maps';
import { oneTo, sum } from './numbers';
import { type Foursome, MAX_STROKES, type Scores } from './types';
import { dotted, listed } from './words';

/** A foursome on a hole. */
export interface OnHole {
  contest: Contest;
  scores: Scores;
  foursome: Foursome;
  hole: number;
}

/** A ball's row if these balls made these scores on the hole. Asking the game keeps its rules in one place. */
function rowIf(
  { contest, scores, foursome, hole }: OnHole,
  game: Game,
  ball: Ball,
  made: [Ball, number][],
): LeaderboardRow {
  const strokes = { ...scores.strokes };
  const pickedUp = { ...scores.pickedUp };
  for (const [{ playerKey }, score] of made) {
    strokes[playerKey] = Object.assign([], strokes[playerKey], { [hole - 1]: score });
    pickedUp[playerKey] &&= pickedUp[playerKey].filter((each) => each !== hole);
  }
  const { rows } = foursomeBoard(contest, { ...scores, strokes, pickedUp }, foursome, game);
  return rows.find(({ ballKey }) => ballKey === ball.playerKey)!;
}

const yetToScore = ({ scores, hole }: OnHole, balls: Ball[]): Ball[] =>
  balls.filter(({ playerKey, out }) => !out && !hasScore(scores, playerKey, hole));

/** What a ball that beat the whole field here would win. */
function prizeAtStake(on: OnHole, game: Game, winner: Ball): string | null {
  const made = ballsIn(on.contest).map((ball): [Ball, number] => [
    ball,
    ball.playerKey === winner.playerKey ? 1 : MAX_STROKES,
  ]);
  const prize = rowIf(
    on,
    game,
    winner,
    made.filter(([{ out }]) => !out),
  ).holePoints[on.hole - 1];
  return prize ? `${rulesIn(on.contest, game).pointsText(prize)} on this hole` : null;
}

/** A match, or a Nassau's nine, that this hole is part of. `lead` is the first side's, and `left` counts this hole. */
interface Stretch {
  name: string;
  lead: number;
  left: number;
}

function undecidedStretches(on: OnHole, game: Game, first: Ball): Stretch[] {
  const all = rulesIn(on.contest, game).stretches(holesOf(on.contest));
  // A match for points by the hole is never closed out.
  if (all.length === 0) return [{ name: '', lead: 0, left: Infinity }];
  const { holePoints } = rowIf(on, game, first, []);
  return all
    .filter(({ holes }) => holes.includes(on.hole))
    .map(({ name, holes }) => {
      const results = holes.flatMap((hole) => (hole === on.hole ? [] : (holePoints[hole - 1] ?? [])));
      return { name, lead: sum(results), left: holes.length - results.length };
    })
    .filter(({ lead, left }) => Math.abs(lead) <= left);
}

/** What a hole's result does for a side that was `lead` up. */
function effectOf(result: number, { name, lead, left }: Stretch): string | null {
  const after = lead + result;
  if (result < 0 || -after >= left) return null;
  if (after >= left) return `wins ${name}`;
  if (1 - after >= left) return left === 1 ? `halves ${name}` : `keeps ${name} alive`;
  return result > 0 ? 'wins the hole' : 'halves the hole';
}

/** The one ball of a match that is yet to score, and its side's result for each score from 1 up. */
interface LastBall {
  ball: Ball;
  results: number[];
}

function stretchAtStake({ name, lead, left }: Stretch, sides: Ball[][], last?: LastBall): string | null {
  if (last) {
    const own = { name, left, lead: sides[0].includes(last.ball) ? lead : -lead };
    const effects = last.results.map((result) => effectOf(result, own));
    // Nobody plays for a hole in one, and nothing is at stake if any score will do.
    const [, best] = effects;
    const needed = effects.lastIndexOf(best) + 1;
    if (best && needed < MAX_STROKES) return `${last.ball.name}'s ${needed} ${best}`;
  }
  if (Math.abs(lead) === left) return name === WHOLE_MATCH ? 'Dormie' : `Dormie in ${name}`;
  if (Math.abs(lead) < left - 1) return null;
  if (lead === 0) return `This hole decides ${name}`;
  const leaders = sides[lead > 0 ? 0 : 1].map((ball) => ball.name);
  return `${listed(leaders, '&')} can win ${name} here`;
}

function matchAtStake(on: OnHole, game: Game, sides: Ball[][]): string | null {
  const [ball, ...rest] = yetToScore(on, sides.flat());
  const undecided = ball ? undecidedStretches(on, game, sides[0][0]) : [];
  if (undecided.length === 0) return null;
  const resultOf = (strokes: number): number =>
    rowIf(on, game, ball, [[ball, strokes]]).holePoints[on.hole - 1] ?? -1;
  const last = rest.length === 0 ? { ball, results: oneTo(MAX_STROKES).map(resultOf) } : undefined;
  const lineOn = (stretch: Stretch, name: string) => stretchAtStake({ ...stretch, name }, sides, last);
  const closing = undecided.filter(({ lead, left }) => Math.abs(lead) >= left - 1);
  // Those of which the same is true share a sentence.
  const alike = groupedBy(closing.length > 0 ? closing : undecided, (stretch) => lineOn(stretch, ''));
  return (
    dotted([...alike.values()].map((all) => lineOn(all[0], listed(all.map(({ name }) => name))))) || null
  );
}

function inGame(on: OnHole, game: Game, balls: Ball[], viewerKey?: string): string | null {
  const rules = rulesIn(on.contest, game);
  if (rules.paysBy === 'points') return prizeAtStake(on, game, yetToScore(on, balls)[0]);
  if (!rules.isMatch) return null;
  const matches = matchesOf(rules, balls);
  const own = matches.find((sides) => sides.flat().some(({ playerKey }) => playerKey === viewerKey));
  for (const sides of new Set(own ? [own, ...matches] : matches)) {
    const stake = matchAtStake(on, game, sides);
    const whose =
      matches.length > 1 && sides !== own
        ? sides.map(([{ name }]) => name).join(' v ')
        : game.id !== MAIN_GAME && rules.name;
    if (stake) return whose ? `${whose}: ${stake}` : stake;
  }
  return null;
}

/**
 * One line on what a hole still in play is worth: "3 skins on this hole", "Dormie", "Ben's 5 wins the match". It is of
 * the first game that has something to say, and of the viewer's own match first. Null where there is nothing.
 */
export function atStake(on: OnHole, viewerKey?: string): string | null {
  const { contest, foursome, hole } = on;
  const balls = ballsOf(contest, foursome);
  if (contest.state === 'completed' || contest.void || yetToScore(on, balls).length === 0) return null;
  const stake = gamesOf(contest).reduce<string | null>(
    (found, game) => found ?? inGame(on, game, balls, viewerKey),
    null,
  );
  const awards = contest.awards.filter((award) => award.holes.length > 0 && isOfferedOn(award, hole));
  return dotted([stake, ...awards.map(({ name }) => name)]) || null;
}

/** Whether a game of this round can have anything at stake on one hole. */
export const hasStakes = (contest: Contest): boolean =>
  gamesOf(contest)
    .map(rulesOf)
    .some(({ isMatch, paysBy }) => isMatch || paysBy === 'points');
