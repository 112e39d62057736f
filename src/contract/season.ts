import { oncePer } from '@/golf/maps';
import type { Earned } from '@/golf/stats';
import {
  placePoints,
  type SeasonEntry,
  seasonRace,
  type SeasonRow,
  USUAL_SEASON_RULES,
} from '@/golf/stats/seasonRace';
import { countingRounds } from './groupRounds';
import { FORMER_PLAYER, keyToday, personKey, playersOf, refNamed } from './players';
import type { Group, PlayerRef, Round } from './records';

export interface Season {
  year: number;
  /** Oldest first, as each row's weeks are. */
  rounds: Round[];
  /** They go by `personKey`, and by today's names. */
  rows: SeasonRow[];
}

const yearOf = oncePer(({ teeTime }: Round): number => new Date(teeTime).getFullYear());

/** The year of the group's latest round to have begun. Its `seasonYear` stands in before that, or once it has a round. */
export function seasonInPlay({ id, seasonYear }: Group, rounds: readonly Round[]): number {
  const years = rounds
    .filter((round) => round.groupId === id && !round.void)
    .filter((round) => round.state !== 'upcoming' || yearOf(round) === seasonYear)
    .map(yearOf);
  return years.length > 0 ? Math.max(...new Set(years)) : seasonYear;
}

/** The season in play and every other that has a result, latest first. */
export const seasonsOf = (group: Group, rounds: readonly Round[]): number[] =>
  [...new Set([seasonInPlay(group, rounds), ...countingRounds(group, rounds).map(yearOf)])].sort(
    (a, b) => b - a,
  );

const seasonRounds = (group: Group, rounds: readonly Round[], year: number): Round[] =>
  countingRounds(
    group,
    rounds.filter((round) => yearOf(round) === year),
  );

/** Nobody earns twice in one round, so a regular who played after all leaves their substitute the points. */
function earnerOf(ref: PlayerRef, round: Round, group: Group): string {
  const regular = ref.substitute?.pointsTo === 'regular' && keyToday(group)(ref.substitute.forKey);
  return regular && !refNamed(round, regular) ? regular : personKey(ref);
}

/** For the few whose points go under another key than their own in this round. */
function otherEarners(round: Round, group: Group): Map<string, string> {
  const earners = new Map<string, string>();
  for (const { playerRefs } of round.foursomes) {
    for (const ref of playerRefs) {
      const earner = earnerOf(ref, round, group);
      if (earner !== ref.playerKey) earners.set(ref.playerKey, earner);
    }
  }
  return earners;
}

function lastNameOf(key: string, rounds: Round[]): string | undefined {
  const refIn = (round: Round) => playersOf(round).find((ref) => personKey(ref) === key);
  const last = rounds.findLast(refIn);
  return last && refIn(last)?.name;
}

/** One season of the group's, from any rounds. */
export function groupSeason(
  group: Group,
  anyRounds: readonly Round[],
  year = seasonInPlay(group, anyRounds),
): Season {
  const rules = group.season ?? USUAL_SEASON_RULES;
  const rounds = seasonRounds(group, anyRounds, year);
  const names = new Map(group.players.map(({ playerKey, name }) => [playerKey, name]));
  const entries = new Map<string, Required<SeasonEntry>>();

  function newEntry(playerKey: string): Required<SeasonEntry> {
    const name = names.get(playerKey) ?? lastNameOf(playerKey, rounds) ?? FORMER_PLAYER;
    const entry = { playerKey, name, weeks: rounds.map(() => null), wins: 0 };
    entries.set(playerKey, entry);
    return entry;
  }
  rounds.forEach((round, week) => {
    const { rows } = round.result!;
    const [earners, byRank] = [otherEarners(round, group), placePoints(rows)];
    for (const { playerKey, rank, points } of rows) {
      if (rank === null) continue;
      const earner = earners.get(playerKey) ?? playerKey;
      const entry = entries.get(earner) ?? newEntry(earner);
      entry.weeks[week] = rules.points === 'game' ? points : byRank[rank];
      if (rank === 1) entry.wins++;
    }
  });
  return { year, rounds, rows: seasonRace([...entries.values()], rules.bestOf) };
}

/** What each round of a year adds to a user's totals in these groups: the second input of `playerStats`. */
export const seasonEarnings =
  (groups: readonly Group[], anyRounds: readonly Round[], profileId: string) =>
  (year: number): Earned[] =>
    groups.flatMap((group) => {
      const { rounds, rows } = groupSeason(group, anyRounds, year);
      const { weeks = [], dropped = [] } = rows.find(({ playerKey }) => playerKey === profileId) ?? {};
      return weeks.flatMap((points, nth) =>
        points === null
          ? []
          : { roundId: rounds[nth].id, teeTime: rounds[nth].teeTime, points: dropped[nth] ? 0 : points },
      );
    });
