import type { InferOutput } from 'valibot';
import { isRoundAdmin, scorableKeys, visibleRound } from '../access';
import {
  byStamp,
  cellHistories,
  cellKey,
  hasAnyScore,
  scoresOf,
  standingEntry,
  valueOf,
  withValues,
} from '../cells';
import { LIMITS } from '../limits';
import { confirmationBlock } from '../players';
import type { Entry, Round } from '../records';
import { Refusal } from '../refusal';
import type { batchSchema, EntryItem, EntryResult } from '../schemas/entries';
import { lowered } from '../stamps';
import { itemChecks } from './entryChecks';
import { judgeLateEntries } from './lateEntries';
import { settled } from './result';
import type { Effects, CommandContext } from './types';

type Batch = InferOutput<typeof batchSchema>;

function idOf(given: unknown): string {
  const { id } = Object(given) as { id?: unknown };
  return typeof id === 'string' ? id : '';
}

/** The stored entries whose ids a batch uses again. */
function resentIn({ scores = [], wolfPicks = [] }: Batch, entries: Entry[]): Map<string, Entry> {
  const ids = new Set([...scores, ...wolfPicks].map((given) => idOf(given).toLowerCase()));
  return new Map(entries.filter(({ id }) => ids.has(id)).map((entry) => [entry.id, entry]));
}

/** Gives each item as an entry, new or already known, or its rejection. */
function admit(
  batch: Batch,
  round: Round,
  scorable: Set<string>,
  resent: Map<string, Entry>,
  { actor }: CommandContext,
): (Entry | EntryResult)[] {
  const checks = itemChecks(round, scorable);
  const known = new Map(resent);
  const author = { enteredBy: actor.id, ...(batch.deviceId && { deviceId: batch.deviceId }) };

  const admitBy =
    (check: (given: unknown) => EntryItem) =>
    (given: unknown): Entry | EntryResult => {
      try {
        const item = check(given);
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
    };
  return [
    ...(batch.scores ?? []).map(admitBy(checks.score)),
    ...(batch.wolfPicks ?? []).map(admitBy(checks.pick)),
  ];
}

/** In stamp order, so that lowered stamps keep their order. */
function withStampsLowered(fresh: Entry[], { entries, now }: CommandContext): Entry[] {
  const histories = new Map<string, Entry[]>();
  return [...fresh].sort(byStamp).map((sent) => {
    const key = cellKey(sent);
    const history = histories.get(key) ?? cellHistories(entries).get(key) ?? [];
    const entry = lowered(sent, history, now);
    histories.set(key, [...history, entry].sort(byStamp));
    return entry;
  });
}

function statusOf(entry: Entry, history: Entry[] | undefined, round: Round): EntryResult['status'] {
  if (round.heldIds.includes(entry.id)) return 'held';
  return standingEntry(history) === entry ? 'applied' : 'superseded';
}

/** `mayComplete` is false while a phone keeps back the hole that finishes a card. */
export function enterScores(context: CommandContext, batch: Batch, mayComplete = true): Effects {
  const { actor, group, entries, now } = context;
  const before = visibleRound(context.round, group, actor.id);
  const scorable = scorableKeys(before, group, actor.id);
  if (scorable.size === 0)
    throw new Refusal('not_allowed', 'Only this round’s players and admins can score it.');
  if ((batch.scores?.length ?? 0) + (batch.wolfPicks?.length ?? 0) > LIMITS.batchItems) {
    throw new Refusal('too_large', `Send at most ${LIMITS.batchItems} scores at a time.`);
  }
  const block = before.state !== 'completed' && confirmationBlock(before);
  if (block) throw new Refusal('unconfirmed', block);

  const resent = resentIn(batch, entries);
  const admitted = admit(batch, before, scorable, resent, context);
  const fresh = new Set(admitted.filter((each): each is Entry => 'roundId' in each && !resent.has(each.id)));
  if (entries.length + fresh.size > LIMITS.entriesPerRound) {
    throw new Refusal('too_large', `A round holds at most ${LIMITS.entriesPerRound} scores and corrections.`);
  }
  const stamped = withStampsLowered([...fresh], context);
  const late = before.state === 'completed' && !isRoundAdmin(before, group, actor.id);
  const { newEntries, heldIds } = late
    ? judgeLateEntries(before, entries, stamped)
    : { newEntries: stamped, heldIds: before.heldIds };

  const histories = cellHistories(touching(entries, admitted).concat(newEntries));
  const winners = newEntries.filter((entry) => standingEntry(histories.get(cellKey(entry))) === entry);
  const scores = withValues(scoresOf(before, entries), winners, before.card.holes);

  let round = heldIds === before.heldIds ? before : { ...before, heldIds };
  if (round.state === 'upcoming' && hasAnyScore(scores)) round = { ...round, state: 'live' };
  if (round.state === 'completed' ? winners.length > 0 : mayComplete) round = settled(round, scores, now);

  const saved = new Map(newEntries.map((entry) => [entry.id, entry]));
  const results = admitted.map((each): EntryResult => {
    if (!('roundId' in each)) return each;
    const entry = saved.get(each.id) ?? each;
    return { id: entry.id, status: statusOf(entry, histories.get(cellKey(entry)), round) };
  });
  return { newEntries, results, round: round === before ? undefined : round };
}

/** The stored entries of the cells that a batch names. */
function touching(entries: Entry[], admitted: (Entry | EntryResult)[]): Entry[] {
  const keys = new Set(admitted.filter((each) => 'roundId' in each).map(cellKey));
  return [...keys].flatMap((key) => cellHistories(entries).get(key) ?? []);
}
