import { coursePar } from '../card';
import { oldestFirst } from '../inTime';
import { groupedBy } from '../maps';
import { mean } from '../numbers';
import { countsForIndex, estimatedIndex } from './estimatedIndex';
import type { PlayedRound } from './playedRound';

/** What one round adds to a season's total. */
export interface Earned {
  roundId: string;
  teeTime: string;
  points: number;
}

export interface SeasonStep extends Earned {
  /** Null unless the player has a whole card of 18 holes. */
  netToPar: number | null;
  nineHoleNetToPar: number | null;
  /** Season points so far. */
  total: number;
}

export interface MonthFigures {
  /** Such as "2026-05", in local time. */
  month: string;
  rounds: number;
  /** The mean. */
  netToPar: number;
}

export interface Records {
  bestGross: PlayedRound | null;
  bestNet: PlayedRound | null;
}

export interface CourseFigures extends Records {
  courseId: string;
  courseName: string;
  holes: 9 | 18;
  rounds: number;
  averageGross: number;
  averageNet: number;
}

export interface PlayerStats {
  rounds: number;
  /** How many of the rounds count towards the index. */
  indexRounds: number;
  estimatedIndex: number | null;
  /** Each round of the season year, oldest first. One outside a group earns no points. */
  trajectory: SeasonStep[];
  /** Of 18-hole cards, oldest first. */
  months: MonthFigures[];
  nineHoleMonths: MonthFigures[];
  /** Most played first. */
  courses: CourseFigures[];
  records: { eighteen: Records; nine: Records };
}

const netToPar = ({ net, card }: PlayedRound): number => net - coursePar(card);

const wholeCards = (rounds: PlayedRound[], holes: 9 | 18): PlayedRound[] =>
  rounds.filter(({ scoredEveryHole, card }) => scoredEveryHole && card.holes === holes);

function monthOf({ teeTime }: PlayedRound): string {
  const date = new Date(teeTime);
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

/** A record stays with the round that first set it. */
function records(rounds: PlayedRound[]): Records {
  const lowest = (total: 'gross' | 'net'): PlayedRound | null =>
    rounds.reduce<PlayedRound | null>(
      (best, round) => (best && best[total] <= round[total] ? best : round),
      null,
    );
  return { bestGross: lowest('gross'), bestNet: lowest('net') };
}

function trajectory(rounds: PlayedRound[], earnings: Earned[]): SeasonStep[] {
  const [eighteens, nines] = [wholeCards(rounds, 18), wholeCards(rounds, 9)].map(
    (cards) => new Map(cards.map((round) => [round.roundId, netToPar(round)])),
  );
  const played = rounds.map(({ roundId, teeTime }) => ({ roundId, teeTime, points: 0 }));
  const steps = new Map([...played, ...earnings].map((step) => [step.roundId, step]));
  let total = 0;
  return oldestFirst([...steps.values()]).map((step) => ({
    ...step,
    netToPar: eighteens.get(step.roundId) ?? null,
    nineHoleNetToPar: nines.get(step.roundId) ?? null,
    total: (total += step.points),
  }));
}

function monthly(rounds: PlayedRound[]): MonthFigures[] {
  return [...groupedBy(rounds, monthOf)].map(([month, played]) => ({
    month,
    rounds: played.length,
    netToPar: mean(played.map(netToPar)),
  }));
}

function courseFigures(rounds: PlayedRound[]): CourseFigures {
  const { courseId, courseName, card } = rounds[rounds.length - 1];
  return {
    courseId,
    courseName,
    holes: card.holes,
    rounds: rounds.length,
    averageGross: mean(rounds.map((round) => round.gross)),
    averageNet: mean(rounds.map((round) => round.net)),
    ...records(rounds),
  };
}

/** The season is that of the latest round. Only whole cards count towards averages, trends and records. */
export function playerStats(
  playedRounds: readonly PlayedRound[],
  earnedIn: (year: number) => Earned[] = () => [],
): PlayerStats {
  const rounds = oldestFirst(playedRounds);
  const yearOf = (round: PlayedRound): number => new Date(round.teeTime).getFullYear();
  const year = rounds.slice(-1).map(yearOf).at(0);
  const [eighteens, nines] = [wholeCards(rounds, 18), wholeCards(rounds, 9)];
  return {
    rounds: rounds.length,
    indexRounds: rounds.filter(countsForIndex).length,
    estimatedIndex: estimatedIndex(rounds),
    trajectory: year
      ? trajectory(rounds.slice(rounds.findLastIndex((round) => yearOf(round) !== year) + 1), earnedIn(year))
      : [],
    months: monthly(eighteens),
    nineHoleMonths: monthly(nines),
    courses: [...groupedBy([...eighteens, ...nines], (round) => `${round.courseId} ${round.card.holes}`)]
      .map(([, played]) => courseFigures(played))
      .sort((a, b) => b.rounds - a.rounds),
    records: { eighteen: records(eighteens), nine: records(nines) },
  };
}
