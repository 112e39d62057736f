import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { groupIndexes } from '@/contract/groupHandicaps';
import { may } from '@/contract/may';
import { asUsualPlayer, usualPlayers } from '@/contract/players';
import type { Group, Round } from '@/contract/records';
import { oncePer } from '@/golf/maps';
import { nextName, nextTeeTime, seriesName } from '@/golf/series';
import { type Records, roundList } from '@/services/store/records';
import { blankDraft, type Draft, type Venue } from './draft';
import { refitted } from './foursomes';
import { nextDraftOf } from './nextDraw';

const DAYLIGHT = { from: 6, to: 19 };
const MORNING = { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 };
const RECENT_ROUNDS = 6;

type Rounds = Records['rounds'];

/** Latest first. */
const roundsWhere = (rounds: Rounds, wanted: (round: Round) => boolean): Round[] =>
  roundList(rounds).filter(wanted).reverse();

/** Latest first, without the round that is being set up. */
export const roundsOfGroup = (rounds: Rounds, groupId: string | null, exceptId?: string): Round[] =>
  roundsWhere(rounds, (round) => groupId !== null && round.groupId === groupId && round.id !== exceptId);

export const recentOf = (latestFirst: readonly Round[]): Round[] => latestFirst.slice(0, RECENT_ROUNDS);

/** The groups that the user may create a tournament in, the one that played last first. */
export function groupsRunBy({
  groups,
  rounds,
  profile,
}: Pick<Records, 'groups' | 'rounds' | 'profile'>): Group[] {
  const own = Object.values(groups).filter((group) => may('createTournament', { actor: profile, group }));
  if (own.length < 2) return own;
  const played = roundsWhere(rounds, () => true).flatMap(({ groupId }) => groups[groupId ?? ''] ?? []);
  return [...new Set([...played, ...own])].filter((group) => own.includes(group));
}

/** Where the user last played, by the rounds that `preferred` picks if there are any. */
export function lastVenue(
  { rounds }: Pick<Records, 'rounds'>,
  preferred: (round: Round) => boolean = () => true,
): Venue {
  const all = roundsWhere(rounds, () => true);
  const last: Round | undefined = all.find(preferred) ?? all[0];
  return { courseId: last?.courseId ?? null, teeId: last?.teeId ?? null };
}

/** The next half hour, for an organiser at the course; after dark, the next morning. */
function firstTeeTime(now: Date): Date {
  const soon = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  if (soon.getHours() < DAYLIGHT.from) return set(soon, MORNING);
  return soon.getHours() > DAYLIGHT.to ? set(addDays(soon, 1), MORNING) : soon;
}

const weekdayGolf = (teeTime: string): string => `${format(teeTime, 'EEEE')} Golf`;

function firstDraft(
  records: Pick<Records, 'rounds' | 'profile'>,
  group: Group | undefined,
  teeTime: string,
): Draft {
  const usual = group ? usualPlayers(group) : [asUsualPlayer(records.profile)];
  const players = usual.map(({ playerKey, kind }) => ({
    playerKey,
    indexUsed: null,
    hasAccount: kind === 'member',
  }));
  const name = `${group?.name ?? weekdayGolf(teeTime)} 1`;
  const blank = blankDraft({ name, teeTime, ...lastVenue(records) });
  return { ...blank, foursomes: refitted([], blank, players) };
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

const usualTeeTime = oncePer((history: readonly Round[]) =>
  oncePer((now: Date): string => {
    const teeTimes = history.map((round) => round.teeTime);
    return (nextTeeTime(teeTimes, now) ?? firstTeeTime(now)).toISOString();
  }),
);

/** Latest first: the rounds that the next one follows, which leaves out any booked beyond it. */
export function roundsSoFar(history: readonly Round[], now: Date): Round[] {
  const next = usualTeeTime(history)(now);
  const soFar = history.filter(({ teeTime, state }) => teeTime < next || state !== 'upcoming');
  return soFar.length > 0 ? soFar : history.slice(-1);
}

/** A group whose last two nines on this course were different ones alternates them. */
function nextNine(source: Round, soFar: readonly Round[]): Round['nine'] {
  const [last, before] = soFar.filter(
    (round) => round.nine && round.courseId === source.courseId && !round.void,
  );
  return source.nine && before && before.nine !== last.nine ? before.nine : source.nine;
}

/** A draft whose day has passed moves on to the same time of a coming week. */
export function withComingDate(changes: Partial<Draft>, now: Date): Partial<Draft> {
  const { teeTime } = changes;
  if (!teeTime || new Date(teeTime) >= startOfDay(now)) return changes;
  return { ...changes, teeTime: nextTeeTime([teeTime], now)!.toISOString() };
}

/** A large field is slow to draw, and the draft is suggested again at every keystroke. */
const repeats = new WeakMap<Origin, Draft>();

/** The next tournament as the group usually plays it, with the organiser's own changes on top. */
export function suggestedDraft(
  records: Pick<Records, 'rounds' | 'profile'>,
  origin: Origin,
  changes: Partial<Draft>,
  now: Date,
): Draft {
  const { group, history, source } = origin;
  if (source && !repeats.has(origin)) {
    repeats.set(origin, nextDraftOf(source, origin, groupIndexes(group, roundList(records.rounds)), now));
  }
  const teeTime = changes.teeTime ?? usualTeeTime(history)(now);
  const usual = source
    ? {
        ...repeats.get(origin)!,
        name: unusedNextName(source.name, history),
        teeTime,
        nine: nextNine(source, roundsSoFar(history, now)),
      }
    : firstDraft(records, group, teeTime);
  return {
    ...usual,
    ...changes,
    houseRules: usual.houseRules && { ...usual.houseRules, ...changes.houseRules },
  };
}

/** "Tuesday League 1" starts the group "Tuesday League", and "Week 1" on a Friday starts "Friday Golf". */
export const groupNameFor = ({ groupName, name, teeTime }: Draft): string =>
  groupName?.trim() || (seriesName(name) ?? weekdayGolf(teeTime));
