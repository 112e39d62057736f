import type { Course, Entry, Group, Profile, Round } from '@/contract/records';
import { byId, emptyRecords, type Records } from '../store/records';
import { type CompletedRound, packHistory, unpackHistory } from './history';

/** The records under each storage key. Lists are compared by identity to tell which keys need writing. */
export type Layout = Map<string, unknown[]>;

const ENTRIES_PER_KEY = 250;
/** Past rounds share 16 keys, and 256 once they hold more foursomes than this. */
const FOURSOMES_IN_16_KEYS = 25_000;

/** No key grows with the whole history, so a change rewrites little and none nears Android's 2 MB. */
export function layOut(records: Records): Layout {
  const layout: Layout = new Map();
  const history: Layout = new Map();
  const add = (to: Layout, key: string, record: unknown): void => {
    const list = to.get(key);
    if (list) list.push(record);
    else to.set(key, [record]);
  };
  add(layout, 'profile', records.profile);
  for (const course of Object.values(records.courses)) add(layout, 'courses', course);
  for (const group of Object.values(records.groups)) add(layout, `group/${group.id}`, group);
  // Entries are written before their round, so that it is never stored with only some of its scores.
  for (const [roundId, entries] of Object.entries(records.entries)) {
    for (let start = 0; start < entries.length; start += ENTRIES_PER_KEY) {
      const part = String(start / ENTRIES_PER_KEY).padStart(3, '0');
      layout.set(`entries/${roundId}/${part}`, entries.slice(start, start + ENTRIES_PER_KEY));
    }
  }
  const rounds = Object.values(records.rounds);
  const digits =
    rounds.reduce((sum, { foursomes }) => sum + foursomes.length, 0) > FOURSOMES_IN_16_KEYS ? 2 : 1;
  for (const round of rounds) {
    if (round.result && !records.entries[round.id])
      add(history, `history/${round.id.slice(0, digits)}`, round);
    else add(layout, `round/${round.id}`, round);
  }
  // History is written last: a round leaving it must first be safe under its own key.
  return new Map([...layout, ...history]);
}

const kindOf = (key: string): string => key.split('/')[0];

export const isEntriesKey = (key: string): boolean => kindOf(key) === 'entries';

export function isRecordKey(key: string): boolean {
  return ['profile', 'courses', 'group', 'round', 'entries', 'history'].includes(kindOf(key));
}

/** The keys that a start can do without at first: past rounds, unless they are all that there is to show. */
export function keysThatCanWait(keys: string[]): string[] {
  const hasCurrentRound = keys.some((key) => kindOf(key) === 'round');
  return hasCurrentRound ? keys.filter((key) => kindOf(key) === 'history') : [];
}

export function encodeList(key: string, list: unknown[]): string {
  return kindOf(key) === 'history' ? packHistory(list as CompletedRound[]) : JSON.stringify(list);
}

export function decodeList(key: string, stored: string): unknown[] {
  return kindOf(key) === 'history' ? unpackHistory(stored) : JSON.parse(stored);
}

/** Takes a layout in key order. After a write that was cut short, a record may be in it twice. */
export function gather(layout: Layout, profile: Profile): Records {
  const all = <T>(kind: string): T[] =>
    [...layout].flatMap(([key, list]) => (kindOf(key) === kind ? (list as T[]) : []));
  const entries: Records['entries'] = {};
  for (const [key, list] of layout) {
    const [kind, roundId] = key.split('/');
    if (kind === 'entries' && list.length > 0)
      entries[roundId] = (entries[roundId] ?? []).concat(list as Entry[]);
  }
  for (const [roundId, list] of Object.entries(entries)) {
    const seen = new Set<string>();
    entries[roundId] = list.filter(({ id }) => seen.size < seen.add(id).size);
  }
  return {
    ...emptyRecords(all<Profile>('profile')[0] ?? profile),
    courses: byId(all<Course>('courses')),
    groups: byId(all<Group>('group')),
    rounds: byId([...all<Round>('history'), ...all<Round>('round')]),
    entries,
  };
}
