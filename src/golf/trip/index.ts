import { winnersAmong } from '../scoreGame';
import { type CupMatch, cupMatches, type CupScore, cupScores, worthOf } from './cup';
import { type TripRow, tripRows } from './standings';
import type { TripRound, TripRules } from './types';

export interface TripBoard {
  /** In rank order. */
  rows: TripRow[];
  teams: CupScore[];
  /** For each of a cup's rounds. */
  matches: CupMatch[][];
  /** Planned, and not yet set up. */
  roundsToAdd: number;
  /** It has all of its rounds, and every one is completed. */
  isOver: boolean;
  /** Player keys; empty until it is over. */
  winners: string[];
  /** Null until it is over, and for a cup that is tied. */
  winningTeamId: string | null;
}

export function buildTripBoard(rules: TripRules, rounds: readonly TripRound[]): TripBoard {
  const rows = tripRows(rules, rounds);
  const matches = rounds.map((round) => (rules.teams.length > 0 ? cupMatches(round) : []));
  const roundsToAdd = Math.max(0, (rules.plannedRounds ?? 1) - rounds.length);
  const latestWorth = matches.map(worthOf).filter(Boolean).pop() ?? 0;
  const teams = cupScores(rules.teams, matches.flat(), roundsToAdd * latestWorth);
  const isOver = roundsToAdd === 0 && rounds.every(({ round }) => round.state === 'completed');
  return {
    rows,
    teams,
    matches,
    roundsToAdd,
    isOver,
    winners: isOver ? winnersAmong(rows) : [],
    winningTeamId: teams.find(({ needed }) => isOver && needed === 0)?.id ?? null,
  };
}
