import type { InferOutput } from 'valibot';
import { isFullyScored } from '@/golf/progress';
import {
  byStamp,
  cellHistories,
  cellKey,
  hasAnyScore,
  historyOf,
  newlyStanding,
  scoresOf,
  standingEntry,
  valueOf,
  withValues,
} from '../cells';
import { isSame } from '../isSame';
import { LIMITS } from '../limits';
import { confirmationBlock } from '../players';
import type { Entry, Round } from '../records';
import { Refusal } from '../refusal';
import { batchSchema, ENTRY_LISTS, type EntryList, type EntryResult } from '../schemas/entries';
import { lowered } from '../stamps';
import { asBegun } from './begunOffline';
import { command } from './command';
import { itemChecks } from './entryChecks';
import { isLate, judgeLateEntries } from './lateEntries';
import { withGuessesRevised } from './marks';
import { withCardOpen } from './openCards';
import { completed, settled } from './result';
import type { Effects } from './types';
import { roundScorer, type ScorerContext } from './who';

type Batch = InferOutput<typeof batchSchema>;

const isEntry = (each: Entry | EntryResult): each is Entry => 'roundId' in each;

const itemsIn = (batch: Batch): unknown[] => ENTRY_LISTS.flatMap((list) => batch[list] ?? []);

function idOf(given: unknown): string {
  const { id } = Object(given) as { id?: unknown };
  return typeof id === 'string' ? id : '';
}

/** The stored entries whose ids a batch uses again. */
function resentIn(batch: Batch, entries: Entry[]): Map<string, Entry> {
  const ids = new Set(itemsIn(batch).map((given) => idOf(given).toLowerCase()));
  return new Map(entries.filter(({ id }) => ids.has(id)).map((entry) => [entry.id, entry]));
}

/** Gives each item as an entry, new or already known, or its rejection. */
function admit(context: ScorerContext, batch: Batch, resent: Map<string, Entry>): (Entry | EntryResult)[] {
  const { actor, round, entries } = context;
  const scores = scoresOf(round, entries);
  const known = new Map(resent);
  const author = { enteredBy: actor.id, ...(batch.deviceId && { deviceId: batch.deviceId }) };

  function admitOne(list: EntryList, given: unknown): Entry | EntryResult {
    try {
      const item = itemChecks[list](given, context, scores);
      const entry = known.get(item.id) ?? { ...item, roundId: round.id, ...author };
      if (cellKey(entry) !== cellKey(item) || valueOf(entry) !== valueOf(item)) {
        throw new Refusal('taken', 'Another entry already has that id. A correction needs a new one.');
      }
      known.set(entry.id, entry);
      return entry;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { id: idOf(given), status: 'rejected', message: error.message };
    }
  }
  return ENTRY_LISTS.flatMap((list) => (batch[list] ?? []).map((given) => admitOne(list, given)));
}

/** The round once these entries are in: begun, completed, or with its result corrected. */
function withEntries(
  round: Round,
  { round: before, entries, now }: ScorerContext,
  added: Entry[],
  cardOpen?: boolean,
): Round {
  const standing = newlyStanding(entries, added);
  const scores = withValues(scoresOf(round, entries), standing, round.card.holes);
  if (round.result)
    return isSame(scores, round.result.scores)
      ? settled(before, round, scores, now)
      : completed(round, scores, now);
  const begun: Round =
    round.state === 'upcoming' && hasAnyScore(scores) ? { ...round, state: 'live' } : round;
  if (cardOpen) return withCardOpen(begun, scores, added, now);
  return isFullyScored(begun, scores) ? completed(begun, scores, now) : begun;
}

/** Says of each entry, new or stored, what became of it. */
function statusReader(round: Round, stored: Entry[], added: Entry[]): (entry: Entry) => EntryResult {
  const heldIds = new Set(round.heldIds);
  const standingIds = new Map<string, string | undefined>(
    newlyStanding(stored, added).map((entry) => [cellKey(entry), entry.id]),
  );
  return (entry) => {
    const { id } = entry;
    const key = cellKey(entry);
    if (!standingIds.has(key)) standingIds.set(key, standingEntry(historyOf(stored, entry))?.id);
    return { id, status: heldIds.has(id) ? 'held' : standingIds.get(key) === id ? 'applied' : 'superseded' };
  };
}

function apply(found: ScorerContext, batch: Batch): Effects {
  const items = itemsIn(batch);
  if (items.length > LIMITS.batchItems) {
    throw new Refusal('too_large', `Send at most ${LIMITS.batchItems} scores at a time.`);
  }
  const context = asBegun(found, items);
  const { round: before, entries, now } = context;
  const block = before.state !== 'completed' && confirmationBlock(before);
  if (block) throw new Refusal('unconfirmed', block);

  const resent = resentIn(batch, entries);
  const admitted = admit(context, batch, resent);
  const fresh = [...new Set(admitted.filter(isEntry))].filter(({ id }) => !resent.has(id));
  if (entries.length + fresh.length > LIMITS.entriesPerRound) {
    throw new Refusal('too_large', `A round holds at most ${LIMITS.entriesPerRound} scores and corrections.`);
  }
  const stamped = [...cellHistories(fresh).values()].flatMap((arrivals) =>
    lowered(arrivals, historyOf(entries, arrivals[0]), now),
  );
  const { newEntries, heldIds } = isLate(context)
    ? judgeLateEntries(context, stamped)
    : { newEntries: stamped, heldIds: before.heldIds };

  const holding = heldIds === before.heldIds ? before : { ...before, heldIds };
  const followed = withGuessesRevised({ ...context, round: holding }, newEntries);
  const round = withEntries(followed, context, newEntries, batch.cardOpen);
  const statusOf = statusReader(round, entries, newEntries);
  const results = admitted.map((each) => (isEntry(each) ? statusOf(each) : each));
  return {
    newEntries: [...newEntries].sort(byStamp),
    results,
    round: round === found.round ? undefined : round,
  };
}

export const enterScores = command({
  label: 'Send scores, Wolf picks and awards',
  target: 'round',
  path: '/rounds/:id/scores',
  schema: batchSchema,
  who: roundScorer,
  readsEntries: true,
  apply,
});
