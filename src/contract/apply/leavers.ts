import { ballPlayedBy, ballsOf } from '@/golf/balls';
import { gamesOf, holesOf } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { sidesOf } from '@/golf/formats/sides';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { foursomeOf, keysIn, keysOf, personKey, playersOf, withRefs } from '../players';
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
  const foursomes = round.foursomes
    .map((each) => (each === foursome ? { ...each, playerRefs } : each))
    .filter((each) => each.playerRefs.length > 0);
  return withLeaversNoted(round, { ...round, foursomes });
}

/** Notes those who were in `before` and are not in `round`. */
export function withLeaversNoted(before: Round, round: Round): Round {
  const staying = new Set(round.foursomes.flatMap((each) => [each.id, ...keysIn(round, each)]));
  const gone = playersOf(before)
    .filter(({ playerKey }) => !staying.has(playerKey))
    .map((ref): Leaver => {
      const { id: foursomeId, startHole, playerRefs } = foursomeOf(before, ref.playerKey)!;
      const shared = [foursomeId, ballPlayedBy(before, ref.playerKey)!.playerKey];
      const lostKeys = shared.filter((key) => key !== ref.playerKey && !staying.has(key));
      const order = playerRefs.map(({ playerKey }) => playerKey);
      return { ref, foursomeId, startHole, order, ...(lostKeys.length > 0 && { lostKeys }) };
    });
  if (gone.length === 0) return round;
  const earlier = (round.leavers ?? []).filter(({ ref }) => !foursomeOf(before, ref.playerKey));
  return { ...round, leavers: [...earlier, ...gone].slice(-LIMITS.playersPerRound) };
}

/** Latest first, which is the order in which their leaving can be undone. */
export const leaversNamed = ({ leavers = [] }: Round, keys: ReadonlySet<unknown>): Leaver[] =>
  leavers
    .filter(({ ref, lostKeys = [] }) => [...keysOf(ref), ...lostKeys].some((key) => keys.has(key)))
    .reverse();

/** Gives a leaver, and any mates who went with them, their place again, unless it has been taken. */
export function withLeaverBack(round: Round, leaver: Leaver): Round {
  const { foursomeId: id, startHole, order } = leaver;
  const isAway = ({ ref }: Leaver): boolean => !refOfPerson(round, personKey(ref));
  const party = (round.leavers ?? []).filter((each) => isSame(each.order, order) && isAway(each));
  const foursome = round.foursomes.find((each) => each.id === id);
  const turnOf = ({ playerKey }: PlayerRef): number => [...order, playerKey].indexOf(playerKey);
  const back = party.map(({ ref: { awaitsAdmin, ...listed } }) => ({ ...listed, confirmed: true }));
  const playerRefs = [...(foursome?.playerRefs ?? []), ...back].sort((a, b) => turnOf(a) - turnOf(b));
  if (!isAway(leaver) || !suitsGames(round, playerRefs)) return round;
  return {
    ...round,
    foursomes: foursome
      ? round.foursomes.map((each) => (each === foursome ? { ...each, playerRefs } : each))
      : [...round.foursomes, { id, startHole, playerRefs }],
    leavers: round.leavers?.filter((each) => !party.includes(each)),
  };
}
