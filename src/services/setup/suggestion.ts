import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { asUsualPlayer, usualPlayers } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { DEFAULT_TEE_INTERVAL } from '@/contract/schemas/round';
import { nextName, nextTeeTime } from '@/golf/series';
import { oldestFirst } from '@/golf/stats/playedRound';
import type { Records } from '../store/records';
import { DEFAULT_HOUSE_RULES, draftToRepeat, type Draft } from './draft';
import { refitted } from './seating';

const DAYLIGHT = { from: 6, to: 19 };
const MORNING = { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 };
const RECENT_ROUNDS = 6;

/** Latest first. */
const roundsWhere = ({ rounds }: Records, wanted: (round: Round) => boolean): Round[] =>
  oldestFirst(Object.values(rounds).filter(wanted)).reverse();

export const roundsOfGroup = (records: Records, groupId: string | null): Round[] =>
  roundsWhere(records, (round) => groupId !== null && round.groupId === groupId);

export const recentOf = (latestFirst: readonly Round[]): Round[] => latestFirst.slice(0, RECENT_ROUNDS);

/** The groups that the user may create a tournament in, the one that played last first. */
export function groupsRunBy(records: Records): Group[] {
  const latest = (group: Group): string => roundsOfGroup(records, group.id)[0]?.teeTime ?? '';
  return Object.values(records.groups)
    .filter(({ adminIds }) => adminIds.includes(records.profile.id))
    .map((group) => ({ group, teeTime: latest(group) }))
    .sort((a, b) => b.teeTime.localeCompare(a.teeTime))
    .map(({ group }) => group);
}

/** Where the user last played, by the rounds that `preferred` picks if there are any. */
export function lastVenue(
  records: Records,
  preferred: (round: Round) => boolean = () => true,
): Pick<Draft, 'courseId' | 'teeId'> {
  const rounds = roundsWhere(records, () => true);
  const last: Round | undefined = rounds.find(preferred) ?? rounds[0];
  return { courseId: last?.courseId ?? null, teeId: last?.teeId ?? null };
}

/** The next half hour, for an organiser at the course; after dark, the next morning. */
function firstTeeTime(now: Date): Date {
  const soon = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  if (soon.getHours() < DAYLIGHT.from) return set(soon, MORNING);
  return soon.getHours() > DAYLIGHT.to ? set(addDays(soon, 1), MORNING) : soon;
}

function firstDraft(records: Records, group: Group | undefined, teeTime: string): Draft {
  const usual = group ? usualPlayers(group) : [asUsualPlayer(records.profile)];
  const players = usual.map(({ playerKey, kind }) => ({
    playerKey,
    indexUsed: null,
    hasAccount: kind === 'member',
  }));
  return {
    name: `${group?.name ?? `${format(teeTime, 'EEEE')} Golf`} 1`,
    teeTime,
    interval: String(DEFAULT_TEE_INTERVAL),
    ...lastVenue(records),
    format: 'stroke',
    allowance: '100',
    holeWinPts: String(DEFAULT_HOUSE_RULES.holeWinPts),
    birdiePts: String(DEFAULT_HOUSE_RULES.birdiePts),
    foursomes: refitted([], 'stroke', players),
    newGuests: {},
    indexes: {},
  };
}

/** Skips the names in use, which "Play again" on an old round would run into. */
function unusedNextName(name: string, history: readonly Round[]): string {
  const used = new Set(history.map((round) => round.name));
  let next = nextName(name);
  // A series that starts again, such as "Day 3 of 3", has no unused name.
  for (const tried = new Set<string>(); used.has(next); next = nextName(next)) {
    if (tried.has(next)) return nextName(name);
    tried.add(next);
  }
  return next;
}

export interface Origin {
  group: Group | undefined;
  /** The group's rounds, latest first. */
  history: Round[];
  /** The round to fill in from. */
  source: Round | undefined;
}

/** The next tournament as the group usually plays it, with the organiser's own changes on top. */
export function suggestedDraft(
  records: Records,
  { group, history, source }: Origin,
  changes: Partial<Draft>,
  now: Date,
): Draft {
  const teeTimes = history.map((round) => round.teeTime);
  const teeTime = changes.teeTime ?? (nextTeeTime(teeTimes, now) ?? firstTeeTime(now)).toISOString();
  if (!source) return { ...firstDraft(records, group, teeTime), ...changes };
  return { ...draftToRepeat(source), name: unusedNextName(source.name, history), teeTime, ...changes };
}

/** "Tuesday League 1" makes the group "Tuesday League". */
export const groupNameFrom = (roundName: string): string =>
  roundName.trim().replace(/[\s,–-]+(?:(?:week|round|day) |#)?\d+$/i, '');
