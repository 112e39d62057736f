import type { Contest, Game } from '../contest';
import type { Leaderboard } from '../leaderboard';

export const STANDINGS = ['net', 'points'] as const;

export interface CupTeam {
  id: string;
  name: string;
  playerKeys: string[];
}

/** How a trip's rounds add up. */
export interface TripRules {
  standing: (typeof STANDINGS)[number];
  /** How many of each player's best rounds count. Null is all of them. */
  bestOf: number | null;
  /** Rounds are added a day at a time, and nobody has won while there are fewer than this. */
  plannedRounds: number | null;
  /** Two for a cup, and otherwise none. */
  teams: CupTeam[];
}

/** One person, under the key that they go by in all of the trip's rounds. */
export interface TripPlayer {
  playerKey: string;
  name: string;
  teamId: string | null;
}

export interface TripRound<Round extends Contest = Contest> {
  round: Round;
  /** Of the main game, unless another is given. */
  boardOf: (game?: Game) => Leaderboard;
  /** By their key in this round. */
  players: Map<string, TripPlayer>;
}
