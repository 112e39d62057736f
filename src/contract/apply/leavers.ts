import { ballsOf } from '@/golf/balls';
import { gamesOf, holesOf } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { sidesOf } from '@/golf/formats/sides';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { foursomeOf, keysOf, personKey, playersOf, withRefs } from '../players';
import type { Foursome, Leaver, PlayerRef, Round } from '../records';
import { refOfPerson } from './identity';

const suitsGames = (round: Round, { length }: PlayerRef[]): boolean =>
  gamesOf(round).every((game) => rulesOf(game).sizes.includes(length));

/** For each of `players`: the ball that they play, and which of them are on their side in each game. */
function tiesAmong(players: PlayerRef[], round: Round, foursome: Foursome): unknown {
  const balls = ballsOf(round, foursome);
  const sides = gamesOf(round).flatMap((game) => sidesOf(rulesOf(game), foursome.playerRefs));
  return players.map((ref) => [
    balls.find((ball) => ball.players.includes(ref))?.playerKey,
    sides.filter((side) => side.includes(ref)).map((side) => players.map((other) => side.includes(other))),
  ]);
}

/** The tee order of those who stay, if there is one that suits the games and gives nobody another partner. */
function orderWithout(ref: PlayerRef, round: Round, foursome: Foursome): PlayerRef[] | undefined {
  const rest = foursome.playerRefs.filter((other) => other !== ref);
  if (rest.length === 0) return playersOf(round).length > 1 ? rest : undefined;
  if (!suitsGames(round, rest)) return undefined;
  const ties = tiesAmong(rest, round, foursome);
  return [rest, [...rest.slice(1), rest[0]]].find((playerRefs) =>
    isSame(ties, tiesAmong(rest, round, { ...foursome, playerRefs })),
  );
}

export function withNoShow(round: Round, ref: PlayerRef): Round {
  return withRefs(round, (each) =>
    each === ref ? { ...ref, out: true, satOut: [...holesOf(round)] } : each,
  );
}

/** Takes a player out of an upcoming round and moves nobody else. Where a game needs their place, it is marked as out. */
export function withoutPlayer(round: Round, ref: PlayerRef): Round {
  const foursome = foursomeOf(round, ref.playerKey)!;
  const playerRefs = orderWithout(ref, round, foursome);
  if (!playerRefs) return withNoShow(round, ref);
  const { id: foursomeId, startHole } = foursome;
  const order = foursome.playerRefs.map(({ playerKey }) => playerKey);
  const earlier = (round.leavers ?? []).filter((leaver) => leaver.ref.playerKey !== ref.playerKey);
  return {
    ...round,
    foursomes: round.foursomes
      .map((each) => (each === foursome ? { ...each, playerRefs } : each))
      .filter((each) => each.playerRefs.length > 0),
    pastFoursomes: [...round.pastFoursomes, [...new Set([...order, personKey(ref), foursomeId])]].slice(
      -LIMITS.playersPerRound,
    ),
    leavers: [...earlier, { ref, foursomeId, startHole, order }].slice(-LIMITS.playersPerRound),
  };
}

/** Latest first, which is the order in which their leaving can be undone. */
export const leaversNamed = ({ leavers = [] }: Round, keys: ReadonlySet<unknown>): Leaver[] =>
  leavers.filter(({ ref }) => keysOf(ref).some((key) => keys.has(key))).reverse();

/** Gives a leaver their place again, unless it has been taken. */
export function withLeaverBack(round: Round, leaver: Leaver): Round {
  const { ref, foursomeId: id, startHole, order } = leaver;
  const foursome = round.foursomes.find((each) => each.id === id);
  const turnOf = ({ playerKey }: PlayerRef): number => [...order, playerKey].indexOf(playerKey);
  const { awaitsAdmin, ...listed } = ref;
  const playerRefs = [...(foursome?.playerRefs ?? []), { ...listed, confirmed: true }].sort(
    (a, b) => turnOf(a) - turnOf(b),
  );
  if (refOfPerson(round, personKey(ref)) || !suitsGames(round, playerRefs)) return round;
  return {
    ...round,
    foursomes: foursome
      ? round.foursomes.map((each) => (each === foursome ? { ...each, playerRefs } : each))
      : [...round.foursomes, { id, startHole, playerRefs }],
    leavers: round.leavers?.filter((each) => each !== leaver),
  };
}
