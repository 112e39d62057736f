import { type Ball, ballHandicap, ballsOf, playersPresent } from './balls';
import { type Contest, type Game, MAIN_GAME, playedCardOf } from './contest';
import type { Rules } from './formats/format';
import { matchesOf } from './formats/sides';
import { cached } from './maps';
import type { GameResult } from './result';
import type { Card, Golfer } from './types';

/** A ball in one game, before any score. */
export interface Entrant {
  ball: Ball;
  foursomeId: string;
  playerKeys: string[];
  /** A team less its no-shows. */
  present: Golfer[];
  /** Of the holes played, from the ball's own tees. */
  card: Card;
  playingHandicap: number;
  /** The strokes dealt in this game: fewer than the playing handicap when they come off the low player. */
  gameHandicap: number;
}

export function storedResultOf({ result }: Contest, game: Game): GameResult | undefined {
  return game.id === MAIN_GAME ? (result ?? undefined) : result?.sideGames.find(({ id }) => id === game.id);
}

/** Those among whom the low player is found. */
function strokeGroups(rules: Rules, foursomes: Entrant[][]): Entrant[][] {
  if (!rules.offLowPlayer) return [];
  if (rules.acrossField) return [foursomes.flat()];
  if (!rules.isMatch) return foursomes;
  return foursomes.flatMap((entrants) => matchesOf(rules, entrants).map((sides) => sides.flat()));
}

function enter(contest: Contest, game: Game, rules: Rules): Entrant[][] {
  const stored = storedResultOf(contest, game);
  const storedHandicaps = new Map(
    stored?.rows.map(({ playerKey }, nth) => [playerKey, stored.details[nth].playingHandicap]),
  );
  const foursomes = contest.foursomes.map((foursome) =>
    ballsOf(contest, foursome).map((ball): Entrant => {
      const playerKeys = ball.players.map(({ playerKey }) => playerKey);
      const handicap = storedHandicaps.get(playerKeys[0]) ?? ballHandicap(contest, ball, game, rules);
      return {
        ball,
        foursomeId: foursome.id,
        playerKeys,
        present: playersPresent(contest, ball),
        card: playedCardOf(contest, ball),
        playingHandicap: handicap,
        gameHandicap: handicap,
      };
    }),
  );
  for (const entrants of strokeGroups(rules, foursomes)) {
    const low = Math.min(...entrants.map(({ playingHandicap }) => playingHandicap));
    for (const entrant of entrants) entrant.gameHandicap -= low;
  }
  return foursomes;
}

const known = new WeakMap<Contest, Map<string, Entrant[][]>>();

/** Each foursome's entrants in one of the round's games, in tee order. Scores come and go while these stand. */
export function entrantsOf(contest: Contest, game: Game, rules: Rules): Entrant[][] {
  const byGame = cached(known, contest, () => new Map());
  return cached(byGame, game.id, () => enter(contest, game, rules));
}
