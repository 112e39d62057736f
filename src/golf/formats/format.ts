import type { AwardWon } from '../awards';
import { formatPoints, formatToPar } from '../notation';
import type { Golfer, HouseRules, Scores, SkinsLeft } from '../types';
import type { Option } from './options';

/** A hole that was `pickedUp` or is `missing` counts as net double bogey. */
export type HoleMark = 'holed' | 'pickedUp' | 'missing';

/** One ball as a format sees it. Arrays run from hole 1, and are null where there is nothing to count. */
export interface NetCard extends Pick<Golfer, 'playerKey' | 'out' | 'satOut'> {
  /** Among the field's cards, from 0. */
  place: number;
  /** Of those who play it. */
  playerKeys: string[];
  hasPlayed: boolean;
  /** False once the ball is out or the round is over. */
  isAwaited: boolean;
  /** Gross as entered, with 0 for none, also on holes that a shortened round leaves out. */
  entered: readonly number[];
  marks: (HoleMark | null)[];
  /** Against the ball's own par, so that mixed tees compare. */
  netsToPar: (number | null)[];
}

export interface FoursomeCards {
  /** All the round's holes, as this foursome plays them. */
  order: readonly number[];
  /** Those of them that count. */
  counting: readonly number[];
  /** In tee order. */
  cards: NetCard[];
  picks: Scores['picks'][string] | undefined;
}

export interface Field {
  /** Those that count, in card order. */
  holes: readonly number[];
  isOver: boolean;
  cards: NetCard[];
  foursomes: FoursomeCards[];
  houseRules: HouseRules | null;
  awards: AwardWon[];
}

export interface Earnings {
  points: number;
  /** From hole 1; null until the hole counts. In a match: 1 won, 0 halved, −1 lost. */
  holePoints: (number | null)[];
  matchStatus?: string;
  matchParts?: string;
}

export interface Outcome {
  /** One for each of the field's cards, or none where the game is ranked by net. */
  earnings: Earnings[];
  skins?: SkinsLeft;
  waitingFor?: NetCard[];
}

export interface Standing {
  points: number;
  netToPar: number | null;
  matchStatus: string | null;
}

/** How a format plays with one choice of its options. */
export interface Rules {
  name: string;
  /** How many players a foursome may hold, in rising order. */
  sizes: readonly number[];
  /** Pairs are players 1 and 2, and 3 and 4. */
  teams: 'none' | 'pairs' | 'foursome';
  /** Set where a team plays one ball: for each size of team, the percentages of its handicaps, lowest first. */
  teamWeights?: readonly (readonly number[])[];
  /** Each side plays one other, in its own foursome. */
  isMatch: boolean;
  /** The points that the two sides of a match over this many holes share. */
  matchWorth(holeCount: number): number;
  /** What a side can close out over these holes, such as "the match" and "the front nine", the longest first. */
  stretches(holes: readonly number[]): { name: string; holes: readonly number[] }[];
  /** Its points say only who leads a match, so the match status is shown in their place. */
  showsMatchStatus: boolean;
  /** Each hole is contested by the whole field. */
  acrossField: boolean;
  offLowPlayer: boolean;
  countback: boolean;
  usesPicks: boolean;
  usesHouseRules: boolean;
  /** How a pot is split. */
  paysBy: 'place' | 'points';
  /** The heading of its column on the leaderboard; null where players are ranked by net instead. */
  pointsLabel: string | null;
  /** In short: "5 pts" or "2 skins". */
  pointsText(points: number): string;
  /** Why these options do not go together, or with a round of this many holes. */
  problem(holeCount: number): string | null;
  score(field: Field, rules: Rules): Outcome;
  /** One line on how the game stands for one player. */
  status(standing: Standing, skins: SkinsLeft | null): string;
}

export type GameOptions = Record<string, unknown>;

export interface Format<Options = GameOptions, Given = Rules> {
  name: string;
  summary: string;
  /** What the form suggests. The default stays 100. */
  usualAllowancePct?: number;
  options: { [Key in keyof Options]: Option<Options[Key]> };
  /** `chosen` has only those that the organiser gave. */
  rules(options: Options, chosen?: GameOptions): Given;
}

const pointsAs = (points: number, unit: string): string =>
  `${formatPoints(points)} ${points > 0 && points <= 1 ? unit : `${unit}s`}`;

export const pointsStatus = ({ points }: Pick<Standing, 'points'>): string => pointsAs(points, 'point');

/** The rules that a game ranked by its points has in common with others. */
export const BY_POINTS = { pointsLabel: 'Points', status: pointsStatus };

/** Everyone for themselves, by net: what a format's own rules are laid over. */
const BY_NET: Omit<Rules, 'name'> = {
  sizes: [1, 2, 3, 4],
  teams: 'none',
  isMatch: false,
  matchWorth: () => 0,
  stretches: () => [],
  showsMatchStatus: false,
  acrossField: false,
  offLowPlayer: false,
  countback: false,
  usesPicks: false,
  usesHouseRules: false,
  paysBy: 'place',
  pointsLabel: null,
  pointsText: (points) => pointsAs(points, 'pt'),
  problem: () => null,
  score: () => ({ earnings: [] }),
  status: ({ netToPar }) => (netToPar === null ? 'No score yet' : `Net ${formatToPar(netToPar)}`),
};

export function defineFormat<Options>(format: Format<Options, Partial<Rules>>): Format {
  const options: Record<string, Option> = format.options;
  const standard = Object.fromEntries(Object.entries(options).map(([key, option]) => [key, option.standard]));
  return {
    ...format,
    options,
    rules: (chosen) => ({
      ...BY_NET,
      name: format.name,
      ...format.rules({ ...standard, ...chosen } as Options, chosen),
    }),
  };
}
