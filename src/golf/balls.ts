import { type Contest, type Game, holesOf, playedCardOf, rulesIn } from './contest';
import { derivedId } from './derivedId';
import { type GameChoice, rulesOf } from './formats';
import type { Rules } from './formats/format';
import { sidesOf } from './formats/sides';
import { courseHandicapOf, withAllowance } from './handicap';
import type { Foursome, Golfer, Scores } from './types';

/** What gets one score a hole: a player, or in a one-ball game a team. Its scores go by its `playerKey`. */
export interface Ball<Player = Golfer> extends Pick<
  Golfer,
  'playerKey' | 'name' | 'teeId' | 'out' | 'satOut'
> {
  players: Player[];
}

export const hasScore = (scores: Scores, playerKey: string, hole: number): boolean =>
  Boolean(scores.strokes[playerKey]?.[hole - 1]);

export const hasScored = (scores: Scores, playerKey: string): boolean =>
  !!scores.strokes[playerKey]?.some(Boolean);

function ownBall<Player extends Golfer>(player: Player): Ball<Player> {
  const { playerKey, name, teeId, out, satOut } = player;
  return { playerKey, name, teeId, out, satOut, players: [player] };
}

function teamBall<Player extends Golfer>(playerKey: string, players: Player[]): Ball<Player> {
  const out = players.every((player) => player.out);
  return {
    playerKey,
    name: players.map(({ name }) => name).join(' & '),
    // A team from mixed tees plays to the round's own card.
    teeId: players.every(({ teeId }) => teeId === players[0].teeId) ? players[0].teeId : null,
    out,
    satOut: out ? players[0].satOut : undefined,
    players,
  };
}

/** In tee order. A team's key comes from its foursome's, so its card stays when its players are swapped. */
export function ballsOf<Player extends Golfer>(main: GameChoice, foursome: Foursome<Player>): Ball<Player>[] {
  const rules = rulesOf(main);
  if (!rules.teamWeights) return foursome.playerRefs.map(ownBall);
  const first = rules.teams === 'foursome' ? 1 : 2;
  return sidesOf(rules, foursome.playerRefs).map((players, nth) =>
    teamBall(derivedId(foursome.id, first + nth), players),
  );
}

type Drawn<Player> = GameChoice & { foursomes: Foursome<Player>[] };

export const ballsIn = <Player extends Golfer>(contest: Drawn<Player>): Ball<Player>[] =>
  contest.foursomes.flatMap((foursome) => ballsOf(contest, foursome));

export const ballPlayedBy = <Player extends Golfer>(
  contest: Drawn<Player>,
  playerKey: string,
): Ball<Player> | undefined =>
  ballsIn(contest).find(({ players }) => players.some((player) => player.playerKey === playerKey));

/** A team less its no-shows. One that was all marked out may only have had no signal. */
export function playersPresent(contest: Contest, { players, out }: Ball): Golfer[] {
  if (out || players.length === 1) return players;
  const holeCount = holesOf(contest).length;
  return players.filter((player) => !player.out || (player.satOut?.length ?? holeCount) < holeCount);
}

/** A ball's playing handicap in a game, by default the main one. */
export function ballHandicap(
  contest: Contest,
  ball: Ball,
  game: Omit<Game, 'id'> = contest,
  { teamWeights }: Rules = rulesIn(contest, game),
): number {
  const handicaps = playersPresent(contest, ball).map((player) =>
    courseHandicapOf(player, playedCardOf(contest, player)),
  );
  const weights = teamWeights?.find(({ length }) => length === handicaps.length);
  return withAllowance(handicaps, game.allowancePct, weights);
}
