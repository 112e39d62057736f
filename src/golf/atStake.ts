import { isOfferedOn } from './awards';
import { type Ball, ballsIn, ballsOf, hasScore } from './balls';
import { type Contest, type Game, gamesOf, holesOf, MAIN_GAME, rulesIn } from './contest';
import { rulesOf } from './formats';
import { matchesOf } from './formats/sides';
import { foursomeBoard } from './foursomeBoard';
import type { LeaderboardRow } from './leaderboard';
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

/** What a hole's result, 1 or 0, does for a side that was `lead` up with `left` to play. */
function effectOf(result: number, lead: number, left: number): string | null {
  const after = lead + result;
  if (after >= left) return 'wins the match';
  if (-after >= left) return null;
  if (1 - after >= left) return left === 1 ? 'halves the match' : 'keeps the match alive';
  return result > 0 ? 'wins the hole' : 'halves the hole';
}

function matchAtStake(on: OnHole, game: Game, sides: Ball[][]): string | null {
  const { holePoints, matchParts } = rowIf(on, game, sides[0][0], []);
  const others = holesOf(on.contest).flatMap((hole) => (hole === on.hole ? [] : [holePoints[hole - 1]]));
  const lead = sum(others.map((result) => result ?? 0));
  // A match for points by the hole is never closed out.
  const canClose = rulesIn(on.contest, game).showsMatchStatus || !!matchParts;
  const left = canClose ? 1 + others.filter((result) => result === null).length : Infinity;
  if (Math.abs(lead) > left) return null;

  const [last, ...rest] = yetToScore(on, sides.flat());
  if (!last) return null;
  if (rest.length === 0) {
    const ownLead = sides[0].includes(last) ? lead : -lead;
    const effects = oneTo(MAX_STROKES).map((strokes) => {
      const result = rowIf(on, game, last, [[last, strokes]]).holePoints[on.hole - 1] ?? -1;
      return result < 0 ? null : effectOf(result, ownLead, left);
    });
    // Nobody plays for a hole in one, and nothing is at stake if any score will do.
    const [, best] = effects;
    const needed = effects.lastIndexOf(best) + 1;
    if (best && needed < MAX_STROKES) return `${last.name}'s ${needed} ${best}`;
  }
  if (Math.abs(lead) === left) return 'Dormie';
  if (Math.abs(lead) < left - 1) return null;
  if (lead === 0) return 'This hole decides the match';
  return `${listed(
    sides[lead > 0 ? 0 : 1].map(({ name }) => name),
    '&',
  )} can win the match here`;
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
