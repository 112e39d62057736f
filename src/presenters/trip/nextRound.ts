import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { LIMITS } from '@/contract/limits';
import { personKey } from '@/contract/players';
import type { Group, Round, Trip } from '@/contract/records';
import { teamIdOf } from '@/contract/trips';
import { type DrawPlayer, type EarlierDraw, rotateFoursomes } from '@/golf/draw';
import { drawCup, playersByMatch } from '@/golf/draw/cupDraw';
import { FORMAT_IDS, rulesOf } from '@/golf/formats';
import { fieldProblem } from '@/golf/gameFit';
import { cached, oncePer } from '@/golf/maps';
import { cupGameOf, teamsPlayedFor } from '@/golf/trip/cup';
import { type Draft, type DraftFoursome, PLAIN_GAME } from '../setup/draft';
import { redrawn, refitted } from '../setup/foursomes';
import { evenedUp, type Plan } from '../setup/plan';

const FIRST = ' Round 1';

/** A cup opens with its two teams, in the first kind of match that their number suits. */
function cupOpening({ teams }: Trip): Partial<Draft> {
  const players = teams
    .flatMap(({ playerKeys }) => playerKeys)
    .map((playerKey) => ({ playerKey, indexUsed: null, hasAccount: false }));
  if (players.length === 0) return {};
  const games = FORMAT_IDS.map((format) => ({ format, options: {} }));
  const game =
    games.find((each) => rulesOf(each).isMatch && !fieldProblem(each, players.length)) ?? PLAIN_GAME;
  return { ...game, foursomes: refitted([], game, players) };
}

/** How a trip's next round differs from a league's: it is the next day, not the next week. */
export function tripDefaults(trip: Trip, last: Round | undefined, now: Date): Partial<Draft> {
  if (!last) {
    const name = [...trip.name].slice(0, LIMITS.name - FIRST.length - 1).join('') + FIRST;
    return { name, ...cupOpening(trip) };
  }
  return {
    teeTime: addDays(last.teeTime, Math.max(1, differenceInCalendarDays(now, last.teeTime))).toISOString(),
  };
}

const drawOf = (round: Round): EarlierDraw => ({
  ...(cupGameOf(round) ?? round),
  foursomes: round.foursomes.map(({ playerRefs }) => playerRefs.map(personKey)),
});

/** A large field is slow to draw, and the form asks at every keystroke. Each draw is kept by all that it depends on. */
const drawsAfter = oncePer<readonly Round[], Map<string, DrawPlayer[][]>>(() => new Map());

/** New company after the trip's rounds in `history`, latest first. A cup's matches set its teams against each other. */
export function tripFoursomes(trip: Trip, plan: Plan, history: readonly Round[]): DraftFoursome[] {
  const foursomes = evenedUp(plan);
  const draw = foursomes.map(({ playerKeys }) =>
    playerKeys.map((playerKey): DrawPlayer => {
      const { indexUsed, hasAccount } = plan.roster.get(playerKey)!;
      return { playerKey, indexUsed, hasAccount };
    }),
  );
  const match = trip.teams.length > 0 && cupGameOf(plan.draft);
  const { format, options } = match || plan.draft;
  const game = { format, options };
  const teams = match && trip.teams.map(({ playerKeys }) => playerKeys);
  const drawn = cached(drawsAfter(history), JSON.stringify([game, draw, teams]), () => {
    const earlier = history.map(drawOf);
    return teams ? drawCup(game, draw, teams, earlier) : rotateFoursomes(game, 'company', draw, earlier);
  });
  return redrawn(foursomes, drawn);
}

/** How many of a cup's matches are not one team against the other. */
export function strayMatches(trip: Trip, draft: Draft): number {
  const game = trip.teams.length > 0 && cupGameOf(draft);
  if (!game) return 0;
  return draft.foursomes
    .flatMap(({ playerKeys }) =>
      playersByMatch(
        game,
        playerKeys.map((key) => teamIdOf(trip, key)),
      ),
    )
    .filter((sides) => teamsPlayedFor(sides).includes(null)).length;
}

/** What a group's next week follows: not its trips, unless they are all it has or add up its usual series. */
export function roundsAtHome(history: Round[], group: Group | undefined): Round[] {
  const away = new Set(group?.trips?.flatMap(({ roundIds }) => roundIds));
  const usual = history.find(({ id }) => !away.has(id));
  if (!usual) return history;
  const seriesOf = ({ name }: Round): string => name.replace(/\d/g, '');
  return history.filter((round) => !away.has(round.id) || seriesOf(round) === seriesOf(usual));
}
