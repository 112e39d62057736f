import { type Contest, type Game, mainGameOf, rulesIn } from './contest';
import { buildLeaderboard, type Leaderboard } from './leaderboard';
import type { Foursome, Scores } from './types';

/** Kept, since handicaps are worked out once for each contest. */
const narrowed = new WeakMap<Contest, Contest>();

function withOnly(contest: Contest, foursome: Foursome): Contest {
  if (narrowed.get(contest)?.foursomes[0] !== foursome)
    narrowed.set(contest, { ...contest, foursomes: [foursome] });
  return narrowed.get(contest)!;
}

export const needsField = (contest: Contest, game: Game = mainGameOf(contest)): boolean =>
  Boolean(contest.result || rulesIn(contest, game).acrossField);

/**
 * A leaderboard that has one foursome's strokes, points and matches right, but not its ranks. The rest of the field is
 * left out unless the game is played across it.
 */
export function foursomeBoard(
  contest: Contest,
  scores: Scores,
  foursome: Foursome,
  game: Game = mainGameOf(contest),
): Leaderboard {
  return buildLeaderboard(needsField(contest, game) ? contest : withOnly(contest, foursome), scores, game);
}
