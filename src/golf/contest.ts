import { type GameChoice, rulesOf } from './formats';
import type { Rules } from './formats/format';
import { cardForNine } from './nines';
import { oneTo } from './numbers';
import type { Result } from './result';
import type { Award, Card, Foursome, Golfer, HouseRules, Nine, RoundState } from './types';

export const MAIN_GAME = 'main';

/** What each player puts into a game's pot, and the percentage of it that each place takes. */
export interface Stake {
  cents: number;
  places: number[];
}

export interface Game extends GameChoice {
  id: string;
  allowancePct: number;
  stake?: Stake | null;
}

export interface TeeCard {
  teeName: string;
  /** Of the whole course, whichever holes are played. */
  card: Card;
}

/** All that the rules need to know of a round. Its own format, options and allowance are the main game's. */
export interface Contest extends Omit<Game, 'id'>, TeeCard {
  state: RoundState;
  nine: Nine | null;
  /** By id: the tees of players who have their own. */
  otherTees: Record<string, TeeCard>;
  sideGames: Game[];
  houseRules: HouseRules | null;
  awards: Award[];
  foursomes: Foursome[];
  /** It was ended on the holes that everyone who played has finished. */
  shortened: boolean;
  /** It keeps its scores and counts for nothing. */
  void: boolean;
  result: Result | null;
}

const [EIGHTEEN, FRONT] = [oneTo(18), oneTo(9)];
const BACK = EIGHTEEN.slice(9);

/** The numbers of the holes played, in card order. */
export function holesOf({ nine, card }: { nine: Nine | null; card: Pick<Card, 'holes'> }): readonly number[] {
  if (nine === 'back') return BACK;
  return nine === 'front' || card.holes === 9 ? FRONT : EIGHTEEN;
}

type Venue = Pick<Contest, 'teeName' | 'card' | 'otherTees'>;

export const teesOf = (venue: Venue, { teeId }: Pick<Golfer, 'teeId'>): TeeCard =>
  (teeId && venue.otherTees[teeId]) || venue;

/** The card that a player's handicap is worked out on: their own tees, over the holes played. */
export const playedCardOf = (venue: Venue & Pick<Contest, 'nine'>, player: Pick<Golfer, 'teeId'>): Card =>
  cardForNine(teesOf(venue, player).card, venue.nine);

export function mainGameOf({ format, options, allowancePct, stake }: Omit<Game, 'id'>): Game {
  return { id: MAIN_GAME, format, options, allowancePct, stake };
}

type Games = Omit<Game, 'id'> & Pick<Contest, 'sideGames'>;

/** The main game first. */
export const gamesOf = (contest: Games): Game[] => [mainGameOf(contest), ...contest.sideGames];

export const usesPicks = (contest: Games): boolean =>
  gamesOf(contest).some((game) => rulesOf(game).usesPicks);

export const usesHouseRules = (contest: Games): boolean =>
  gamesOf(contest).some((game) => rulesOf(game).usesHouseRules);

/** A game's rules beside this main game: where that has one ball a team, every game is between the teams. */
export function rulesIn(main: GameChoice, game: GameChoice): Rules {
  const rules = rulesOf(game);
  const { teams, teamWeights } = rulesOf(main);
  return teamWeights && !rules.teamWeights ? { ...rules, teams, teamWeights } : rules;
}
