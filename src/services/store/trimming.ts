import { millisecondsInDay } from 'date-fns/constants';
import type { Round } from '@/contract/records';
import type { Snapshot } from '../storage/UserDisk';
import { type Change, targetsOf } from './changes';
import { type Records, withoutRounds } from './records';

/** How far back rounds are stored. Each time that the storage is full, the phone moves on a step. */
export const DAYS_STORED = [Infinity, 8, 1];

const idsOf = (rounds: Round[]): string[] => rounds.map(({ id }) => id);

/** Leaves out the rounds played over `days` ago, each one whole, unless a change to it is waiting. */
export function trimmedTo(days: number, snapshot: Snapshot, queue: Change[], now: number): Snapshot {
  if (days === Infinity) return snapshot;
  const queued = targetsOf(queue);
  const past = Object.values(snapshot.records.rounds).filter(
    ({ id, teeTime }) => !queued.has(id) && now - Date.parse(teeTime) > days * millisecondsInDay,
  );
  if (past.length === 0) return snapshot;
  return { ...snapshot, records: withoutRounds(snapshot.records, idsOf(past)), trimmed: true };
}

/** News of a round that was left out lacks its earlier scores, so it waits for the fresh pull. */
export function withoutUnknownRounds(merged: Records, before: Records, queue: Change[]): Records {
  const made = queue.flatMap(({ command }) => (command.type === 'createRound' ? command.targetId : []));
  const unknown = Object.values(merged.rounds).filter(({ id }) => !before.rounds[id] && !made.includes(id));
  return withoutRounds(merged, idsOf(unknown));
}
