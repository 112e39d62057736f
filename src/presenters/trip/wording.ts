import { listNames } from '@/contract/players';
import type { Round } from '@/contract/records';
import { rulesOf } from '@/golf/formats';
import { pointsStatus } from '@/golf/formats/format';
import { formatPoints } from '@/golf/notation';
import { cupGameOf, type CupScore, cupScores, worthOf } from '@/golf/trip/cup';
import type { TripRules } from '@/golf/trip/types';
import { counted } from '@/golf/words';
import { dayText } from '../agenda/times';
import { type Outcome, outcomeLine, outcomeOf } from '../results/outcome';
import { section, tableLines } from '../results/recapText';
import { tripStandings } from './standings';
import type { TripData } from './tripData';

/** "3 rounds · 9 May to 11 May". The rounds come oldest first. */
export function tripSummary(rounds: readonly Round[]): string {
  if (rounds.length === 0) return 'No rounds yet';
  const days = new Set([rounds[0], rounds[rounds.length - 1]].map(({ teeTime }) => dayText(teeTime)));
  return `${counted(rounds.length, 'round')} · ${[...days].join(' to ')}`;
}

export const summaryOf = ({ rounds }: TripData): string => tripSummary(rounds.map(({ round }) => round));

/** "Total net", or "Points, best 2 rounds". */
export function standingText({ standing, bestOf }: TripRules): string {
  if (!bestOf) return `Total ${standing}`;
  return `${standing === 'net' ? 'Net' : 'Points'}, best ${bestOf === 1 ? 'round' : `${bestOf} rounds`}`;
}

const scoreText = (teams: readonly CupScore[]): string =>
  teams.map(({ name, points }) => `${name} ${formatPoints(points)}`).join(', ');

/** "Red 2½, Blue 1½" in the trip's `nth` round. Null until one of its matches is over. */
export function roundScoreText({ trip, board }: TripData, nth: number): string | null {
  const matches = board.matches[nth];
  return matches.some(({ isOver }) => isOver) ? scoreText(cupScores(trip.teams, matches)) : null;
}

/** How a cup stands, in a few words. */
export function cupHeadline({ board: { teams, isOver, matches } }: TripData): string {
  const [ahead, behind] = [...teams].sort((a, b) => b.points - a.points);
  if (!matches.flat().some(({ teamIds }) => teamIds.some(Boolean))) return 'No matches yet';
  if (ahead.needed === 0) return `${ahead.name} won the cup`;
  if (ahead.points > behind.points) return `${ahead.name} in the lead`;
  return isOver ? 'The cup is tied' : 'All square';
}

/** What is still to be said of one team while the cup is open. */
export function cupNotes({ board: { teams, matches, roundsToAdd } }: TripData, team: CupScore): string[] {
  const isUnderWay = teams.some(({ points, projected }) => points !== projected);
  const notes = isUnderWay ? [`Projected ${formatPoints(team.projected)}`] : [];
  const needed = formatPoints(team.needed);
  if (roundsToAdd > 0) return worthOf(matches.flat()) > 0 ? [...notes, `Needs about ${needed} more`] : notes;
  const left = worthOf(matches.flat().filter(({ isOver }) => !isOver));
  if (left === 0 || teams.some((each) => each.needed === 0)) return notes;
  return [...notes, team.needed > left ? 'Can only tie' : `Needs ${needed} more`];
}

/** Null until every round is over. */
export function tripOutcome({ trip, board }: TripData): Outcome | null {
  const winners = board.rows.filter(({ playerKey }) => board.winners.includes(playerKey));
  if (winners.length === 0) return null;
  const [one, several] =
    trip.teams.length > 0 ? ['Best player', 'Best players'] : ['Winner', 'Joint winners'];
  const scores = new Set(
    winners.map((row) => (trip.standing === 'net' ? `Net ${row.net}` : pointsStatus(row))),
  );
  return {
    title: winners.length > 1 ? several : one,
    names: listNames(winners, 3),
    score: scores.size === 1 ? [...scores][0] : null,
    isWon: true,
  };
}

export const isProvisional = ({ rounds }: TripData): boolean =>
  rounds.some(({ round }) => round.heldIds.length > 0);

/** Why a round with these games adds less to the trip than one might think. */
export function countingNotes(
  { standing, teams }: TripRules,
  games: Parameters<typeof cupGameOf>[0],
): string[] {
  const { name, teamWeights, pointsLabel } = rulesOf(games);
  return [
    teams.length > 0 &&
      !cupGameOf(games) &&
      'Only matches, such as Best Ball or Singles, earn points for the cup.',
    !!teamWeights && 'With one ball a team, the players’ own standings stay as they are.',
    standing === 'points' &&
      !teamWeights &&
      !pointsLabel &&
      `${name} gives no points, and this trip goes by points.`,
  ].filter((note) => note !== false);
}

export const straysText = (count: number): string =>
  `${count === 1 ? '1 match is' : `${count} matches are`} not one team against the other.`;

/** The standings as a message. */
export function tripText(data: TripData): string {
  const { trip, rounds, board } = data;
  const outcome = tripOutcome(data);
  const results = rounds.flatMap(({ round, boardOf }, nth) => {
    const score = roundScoreText(data, nth);
    if (score) return `${round.name}: ${score}`;
    return round.result ? outcomeLine(round.name, outcomeOf(round, boardOf())) : [];
  });
  return [
    `${trip.name}\n${summaryOf(data)}`,
    board.isOver ? isProvisional(data) && 'Provisional' : 'Still being played',
    board.teams.length > 0 && `${cupHeadline(data)}: ${scoreText(board.teams)}`,
    outcome && outcomeLine(outcome.title, outcome),
    section(standingText(trip), tableLines(tripStandings(data), trip.standing === 'net')),
    section('Rounds', results),
  ]
    .filter(Boolean)
    .join('\n\n');
}
