export const FOURSOME_SIZE = 4;
export const MAX_STROKES = 15;

export const NINES = ['front', 'back'] as const;
export type Nine = (typeof NINES)[number];

/** Who is drawn together: those who have played together least, the players who have met least, or the pairs who have. */
export const ROTATIONS = ['company', 'opponents', 'pairs'] as const;
export type Rotation = (typeof ROTATIONS)[number];

export interface Rating {
  rating: number;
  slope: number;
}

/** A course as played from one set of tees. Arrays run from its first hole. */
export interface Card extends Rating, Partial<Record<Nine, Rating>> {
  holes: 9 | 18;
  par: number[];
  strokeIndex: number[];
  /** Par and a slope of 113 stand in for its rating. */
  unrated?: true;
}

export interface HouseRules {
  holeWinPts: number;
  birdiePts: number;
}

/** Something that a group gives on a hole, such as closest to the pin. */
export interface Award {
  id: string;
  name: string;
  points: number;
  /** How many of the field can hold it on one hole. */
  holders: 'one' | 'any';
  /** Where it can be won. Empty is every hole. */
  holes: number[];
}

export interface AwardGiven {
  awardId: string;
  hole: number;
  holderKey: string;
  updatedAt: string;
}

export interface Golfer {
  playerKey: string;
  name: string;
  /** A plus index is negative. */
  indexUsed: number | null;
  /** Strokes for the holes played, given in place of an index. */
  courseHandicap?: number | null;
  /** Their own tees, where these are not the round's. */
  teeId?: string | null;
  /** A no-show, or gone home: nothing waits for them. */
  out?: boolean;
  /** The holes played while they were out. A score of theirs on one shows that they were there after all. */
  satOut?: number[];
}

export interface Foursome<Player = Golfer> {
  id: string;
  startHole: number;
  /** In tee order. */
  playerRefs: Player[];
}

export type RoundState = 'upcoming' | 'live' | 'completed';

/** What a round's entries come to. A ball's key is its player's, or in a one-ball game its team's. */
export interface Scores {
  /** By ball, then from hole 1, on the back nine too. An unscored hole is 0, and a ball with none may be absent. */
  strokes: Record<string, number[]>;
  /** By ball: the holes on which it was picked up. */
  pickedUp?: Record<string, number[]>;
  /** By foursome id, then hole number: the Wolf's partner, or null for a lone Wolf. */
  picks: Record<string, Record<number, string | null>>;
  /** By cell. Where only one can hold an award, the latest given does. */
  awards?: Record<string, AwardGiven>;
}

/** Skins that nobody has won: carried while holes remain, and unwon after the last. */
export interface SkinsLeft {
  carried: number;
  unwon: number;
}
