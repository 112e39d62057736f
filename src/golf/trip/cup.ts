import { type Game, gamesOf } from '../contest';
import { rulesOf } from '../formats';
import type { Leaderboard } from '../leaderboard';
import { sumOfPoints } from '../numbers';
import { type Side, sidesBy } from '../sides';
import type { CupTeam, TripRound } from './types';

export interface CupMatch {
  sides: Side[];
  /** The team that each side plays for. */
  teamIds: (string | null)[];
  /** The points that are played for. */
  worth: number;
  isOver: boolean;
}

export interface CupScore extends Pick<CupTeam, 'id' | 'name'> {
  /** From the matches that are over. */
  points: number;
  /** If those under way ended as they stand. */
  projected: number;
  /** How many more would put it out of reach. */
  needed: number;
}

/** The game whose matches count for a cup: the main one, or else the first such side game. */
export const cupGameOf = (round: Parameters<typeof gamesOf>[0]): Game | undefined =>
  gamesOf(round).find((game) => rulesOf(game).isMatch);

/**
 * Whom a match's two sides play for, from their players' teams. A stand-in with no team plays for their partner's.
 * A match against a team-mate is for nobody, or the larger team would have points for nothing.
 */
export function teamsPlayedFor(sides: (string | null)[][]): (string | null)[] {
  const [home, away] = sides.map((side) => [...new Set(side.filter((teamId) => teamId !== null))]);
  const isInternal = home.some((teamId) => away.includes(teamId));
  return [home, away].map((teamIds) => (teamIds.length === 1 && !isInternal ? teamIds[0] : null));
}

function isDecided(sides: Side[], { holes, rules }: Leaderboard): boolean {
  const hasFinished = ({ players }: Side): boolean =>
    players.every(({ out, thru }) => out || thru === holes.length);
  const results = sides[0].lead.holePoints.filter((result) => result !== null);
  const isOutOfReach = Math.abs(sumOfPoints(results)) > holes.length - results.length;
  return (
    results.length === holes.length || sides.every(hasFinished) || (rules.showsMatchStatus && isOutOfReach)
  );
}

export function cupMatches({ round, boardOf, players }: TripRound): CupMatch[] {
  const game = cupGameOf(round);
  if (!game) return [];
  const board = boardOf(game);
  const all = sidesBy(round, board);
  return Array.from({ length: all.length / 2 }, (_, nth) => {
    const sides = all.slice(2 * nth, 2 * nth + 2);
    return {
      sides,
      teamIds: teamsPlayedFor(
        sides.map((side) => side.players.map(({ playerKey }) => players.get(playerKey)!.teamId)),
      ),
      worth: board.rules.matchWorth(board.holes.length),
      isOver: round.state === 'completed' || isDecided(sides, board),
    };
  });
}

export const worthOf = (matches: readonly CupMatch[]): number =>
  sumOfPoints(matches.map(({ teamIds, worth }) => (teamIds.some(Boolean) ? worth : 0)));

/** Each player of a side has the side's points, and its team has them once. */
const pointsFor = (teamId: string, matches: readonly CupMatch[]): number =>
  sumOfPoints(matches.map(({ sides, teamIds }) => sides[teamIds.indexOf(teamId)]?.lead.points ?? 0));

/** `undrawn` is a guess at the points of the rounds that are still to be set up. */
export function cupScores(teams: readonly CupTeam[], matches: readonly CupMatch[], undrawn = 0): CupScore[] {
  const over = matches.filter(({ isOver }) => isOver);
  const open = matches.filter(({ isOver }) => !isOver);
  const underWay = open.filter(({ sides }) => sides.some(({ hasBegun }) => hasBegun));
  const total = sumOfPoints([...teams.map(({ id }) => pointsFor(id, over)), worthOf(open), undrawn]);
  const toWin = (Math.floor(total) + 1) / 2;
  return teams.map(({ id, name }) => {
    const points = pointsFor(id, over);
    const hasWon = points > total / 2 && undrawn === 0;
    const needed = hasWon ? 0 : Math.max(0.5, sumOfPoints([toWin, -points]));
    return { id, name, points, projected: pointsFor(id, [...over, ...underWay]), needed };
  });
}
