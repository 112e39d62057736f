import { appended, cellKey } from '@/contract/cells';
import { isSame } from '@/contract/isSame';
import { ENTRIES_SENT_FOR_MS } from '@/contract/limits';
import { withRefs } from '@/contract/players';
import type { AppSyncPage, PlayerUpdate } from '@/contract/protocol';
import type { Course, Entry, Group, Profile, Round } from '@/contract/records';
import { oldestFirst } from '@/golf/inTime';
import { oncePer } from '@/golf/maps';

/** All that a phone knows for one user. A record keeps its identity until it changes. */
export interface Records {
  profile: Profile;
  groups: Record<string, Group>;
  courses: Record<string, Course>;
  rounds: Record<string, Round>;
  /** By round id. Absent for a round completed a while ago, which is whole without them. */
  entries: Record<string, Entry[]>;
}

export const NO_ENTRIES: Entry[] = [];

export function emptyRecords(profile: Profile): Records {
  return { profile, groups: {}, courses: {}, rounds: {}, entries: {} };
}

/** Oldest first, and sorted once for all the screens that ask. */
export const roundList = oncePer((rounds: Records['rounds']): Round[] => oldestFirst(Object.values(rounds)));

export function byId<T extends { id: string }>(list: T[]): Record<string, T> {
  return Object.fromEntries(list.map((record) => [record.id, record]));
}

export function including<T extends { id: string }>(table: Record<string, T>, list: T[]): Record<string, T> {
  return list.length === 0 ? table : { ...table, ...byId(list) };
}

function excluding<T>(table: Record<string, T>, ids: string[]): Record<string, T> {
  if (!ids.some((id) => id in table)) return table;
  const rest = { ...table };
  for (const id of ids) delete rest[id];
  return rest;
}

export function withoutRounds<R extends Records>(records: R, ids: string[]): R {
  return { ...records, rounds: excluding(records.rounds, ids), entries: excluding(records.entries, ids) };
}

/** Drops groups together with their rounds. */
export function withoutGroups<R extends Records>(records: R, ids: string[]): R {
  if (ids.length === 0) return records;
  const rounds = Object.values(records.rounds).filter(({ groupId }) => groupId && ids.includes(groupId));
  const roundIds = rounds.map(({ id }) => id);
  return { ...withoutRounds(records, roundIds), groups: excluding(records.groups, ids) };
}

function withEntries(table: Records['entries'], arrivals: Entry[]): Records['entries'] {
  if (arrivals.length === 0) return table;
  const merged = { ...table };
  for (const roundId of new Set(arrivals.map((entry) => entry.roundId))) {
    const stored = table[roundId] ?? NO_ENTRIES;
    const known = new Set(stored.map(({ id }) => id));
    const fresh = arrivals.filter((entry) => entry.roundId === roundId && !known.has(entry.id));
    if (fresh.length > 0) merged[roundId] = appended(stored, fresh);
  }
  return merged;
}

function updatedRounds({ rounds }: Records, updates: PlayerUpdate[]): Round[] {
  return updates
    .filter(({ roundId }) => rounds[roundId])
    .map(({ roundId, refs }) => {
      const byKey = new Map(refs.map((ref) => [ref.playerKey, ref]));
      return withRefs(rounds[roundId], (ref) => byKey.get(ref.playerKey) ?? ref);
    });
}

/** Rounds that were scored on while this phone was away so long that those entries will never come. */
function roundsWithGaps({ rounds }: Records, { changes, serverTime }: AppSyncPage): string[] {
  const withArrivals = new Set(changes.entries.map(({ roundId }) => roundId));
  return changes.rounds
    .filter(({ id, endedAt, heldIds }) => endedAt && heldIds.length === 0 && !withArrivals.has(id))
    .filter(({ endedAt }) => Date.parse(endedAt!) + ENTRIES_SENT_FOR_MS <= Date.parse(serverTime))
    .filter(({ id, result }) => !isSame(rounds[id]?.result?.scores, result?.scores))
    .map(({ id }) => id);
}

export function withPage(records: Records, page: AppSyncPage): Records {
  const { changes, groupIds, playerUpdates = [] } = page;
  // Kept with gaps, an old entry would stand in place of a final score if its round were reopened.
  const whole = excluding(records.entries, roundsWithGaps(records, page));
  const merged: Records = {
    profile: changes.profile ?? records.profile,
    groups: including(records.groups, changes.groups),
    courses: including(records.courses, changes.courses),
    rounds: including(records.rounds, [...updatedRounds(records, playerUpdates), ...changes.rounds]),
    entries: withEntries(whole, changes.entries),
  };
  const left = groupIds ? Object.keys(merged.groups).filter((id) => !groupIds.includes(id)) : [];
  return withoutGroups(withoutRounds(merged, changes.deletedRoundIds), left);
}

const LOGS_KEPT = { rounds: 3, entries: 3000 };

/** What an admin needs to decide on held entries: they and the others for the same scores. */
function aroundHeld(entries: Entry[], { heldIds }: Round): Entry[] {
  const held = new Set(heldIds);
  const cells = new Set(entries.filter(({ id }) => held.has(id)).map(cellKey));
  const kept = entries.filter((entry) => cells.has(cellKey(entry)));
  return kept.length < entries.length ? kept : entries;
}

/** Keeps who entered what only for the last few completed rounds. The server has the rest. */
export function withOldEntriesDropped(records: Records, queuedRoundIds: Set<string>): Records {
  const finished = Object.keys(records.entries)
    .map((id) => records.rounds[id])
    .filter((round) => round?.endedAt && !queuedRoundIds.has(round.id))
    .sort((a, b) => (a.endedAt! < b.endedAt! ? 1 : -1));
  let total = 0;
  const old = finished.filter(({ id }, position) => {
    total += records.entries[id].length;
    return position >= LOGS_KEPT.rounds || (position > 0 && total > LOGS_KEPT.entries);
  });
  let { entries } = records;
  for (const round of old) {
    const kept = aroundHeld(entries[round.id], round);
    if (kept.length === 0) entries = excluding(entries, [round.id]);
    else if (kept !== entries[round.id]) entries = { ...entries, [round.id]: kept };
  }
  return { ...records, entries };
}
