import type { Card, HouseRules, Scores } from '../types';

/** One player as a format sees them: it reads their net scores and writes what they earn. */
export interface Entrant {
  readonly playerKey: string;
  /** From hole 1; null where unscored. */
  readonly holeNets: readonly (number | null)[];
  /** From hole 1; null until the hole counts. In a Best Ball match: 1 won, 0 halved, −1 lost. */
  holePoints: (number | null)[];
  /** Where a match decides the points, these stand in place of the sum of the holes. */
  matchPoints: number | null;
  matchStatus: string | null;
}

export interface Flight {
  startHole: number;
  /** In tee order. */
  playerRefs: Entrant[];
  picks: Scores['picks'][string] | undefined;
}

export interface Field {
  card: Card;
  houseRules: HouseRules | null;
  foursomes: Flight[];
  /** Skins that nobody has won: carried while holes remain, unwon after the last. Null in other formats. */
  skins: { carried: number; unwon: number } | null;
}

export interface Standing {
  points: number;
  netToPar: number | null;
  matchStatus: string | null;
}

export interface Format {
  name: string;
  summary: string;
  /** How many players a foursome may hold, in rising order. */
  sizes: readonly number[];
  /** It has sides, a rotation or a fixed size, so a foursome's first score fixes its line-up. */
  fixedLineup: boolean;
  /** Players 1 and 2 are a side, as are 3 and 4. */
  hasPairs: boolean;
  /** Its points say only who leads a match, so the match status is shown in their place. */
  isMatch?: true;
  usesPicks: boolean;
  /** The heading of its column on the leaderboard; null where players are ranked by net instead. */
  pointsLabel: string | null;
  score(field: Field): void;
  /** One line on how the game stands for one player. */
  status(standing: Standing, skins: Field['skins']): string;
}
