import { millisecondsInDay } from 'date-fns/constants';
import { RECEIPT_DAYS } from '@/contract/protocol';
import { retireMembersWithoutAccounts } from '../changes/account';
import { isRepeat } from '../changes/commands';
import { commandIn, givenIn } from '../changes/receipts';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { userScope, type Write, writing } from '../store/scopes';
import { type Change, changeIn, journalled } from './journal';
import { type Applied, JournalTail } from './JournalTail';
import { sealKeys, unseal } from './seals';
import type { Undo } from './undo';

const SUSPECTS_TRIED_ALONE = 20;
/** Keeps a dropped change's id in the journal, so that no other phone hands it back. */
const DROPPED = 'dropped';
journalled(DROPPED, async () => {});

export async function missingIds(db: Db, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('journal').select('id').where('id', 'in', ids).execute();
  const known = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !known.has(id));
}

/** The changes after `place`, or from an earlier one that was refused, as far back as they can be undone. */
async function tailFrom(write: Write, scopeId: string, place: number): Promise<Applied[]> {
  const journal = write.db.selectFrom('journal').where('scope_id', '=', scopeId);
  const first = journal
    .select((row) => row.fn.min('version').as('first'))
    .where((row) => row('place', '>', place).or('undo', 'is', null));
  const rows = await journal.selectAll().where('version', '>=', first).orderBy('version').execute();
  // A gap in the versions is a write from outside the journal, which could not be made again.
  const gap = rows.findLastIndex(
    ({ version }, nth) => version !== (rows[nth + 1]?.follows ?? write.versionOf(scopeId)),
  );
  const keys = await sealKeys(write.db);
  return rows.slice(gap + 1).map(({ sealed, follows, version, undo }) => ({
    change: changeIn(keys, sealed)!,
    follows,
    version,
    undo: undo === null ? null : undo ? unseal<Undo[]>(keys, undo)! : [],
  }));
}

/** A phone that never heard the answer sends its change again, perhaps before another hands back the receipt. */
function withRepeatsDropped(order: Change[]): Change[] {
  const seen = new Set<string>();
  return order.map((change) => {
    const given = givenIn(change);
    if (!given?.changeKey) return change;
    const key = [given.actor.id, given.command.type, given.command.targetId, given.changeKey].join();
    if (seen.has(key)) return { ...change, kind: DROPPED };
    seen.add(key);
    return change;
  });
}

/** Orders in which a late arrival gives way to a newer change, as if it had come from a phone with no signal. */
function* ordersThatSpare(newer: Change, order: Change[], stood: ReadonlySet<Change>): Generator<Change[]> {
  const position = order.indexOf(newer);
  const before = order.slice(0, position);
  const targets = [commandIn(newer)?.targetId, newer.scopeId];
  const suspects = before.filter((change) => {
    const command = commandIn(change);
    return (
      command && command.type !== 'enterScores' && targets.includes(command.targetId) && !stood.has(change)
    );
  });
  const alone = suspects.slice(-SUSPECTS_TRIED_ALONE).map((suspect) => [suspect]);
  for (const moved of [...alone.reverse(), suspects]) {
    const late = moved.map((change) => ({
      ...change,
      place: newer.place,
      ...(commandIn(change)?.type === 'deleteRound' && { kind: DROPPED }),
    }));
    yield [
      ...before.filter((change) => !moved.includes(change)),
      newer,
      ...late,
      ...order.slice(position + 1),
    ];
  }
}

/** Puts changes in their places, and makes all later ones again on top, so the order of arrival does not matter. */
async function putBack(write: Write, scopeId: string, arrivals: Change[]): Promise<void> {
  const applied = await tailFrom(write, scopeId, Math.min(...arrivals.map(({ place }) => place)));
  const stood = new Set(applied.flatMap(({ change, undo }) => (undo ? change : [])));
  const mustStand = new Set(stood);
  let order = withRepeatsDropped(
    [...applied.map(({ change }) => change), ...arrivals].sort((a, b) => a.place - b.place),
  );
  const tail = new JournalTail(write, scopeId, applied[0]?.follows ?? write.versionOf(scopeId), applied);

  /** Gives the next change that is shut out, once this one has been let in or given up. */
  async function spare(newer: Change): Promise<Change | undefined> {
    for (const other of ordersThatSpare(newer, order, stood)) {
      const next = await tail.reorder(other, mustStand);
      if (next && other.indexOf(next) <= other.indexOf(newer)) continue;
      order = other;
      return next;
    }
    mustStand.delete(newer);
    return tail.reorder(order, mustStand);
  }

  let shutOut = await tail.reorder(order, mustStand);
  while (shutOut) shutOut = await spare(shutOut);
  for (const given of arrivals.flatMap((change) => givenIn(change) ?? [])) await isRepeat(write.db, given);
  await retireMembersWithoutAccounts(write, scopeId);
}

/** Makes again the changes that a restore lost. A receipt proves its change, whichever phone hands it back. */
export async function replay(context: Context, userId: string, receipts: string[]): Promise<void> {
  const keys = await sealKeys(context.db);
  const oldest = context.now() - RECEIPT_DAYS * millisecondsInDay;
  const byScope = new Map<string, Map<string, Change>>();
  for (const change of receipts.flatMap((sealed) => changeIn(keys, sealed) ?? [])) {
    const { id, scopeId, at } = change;
    const isAnothers = scopeId.startsWith(userScope('')) && scopeId !== userScope(userId);
    if (at > oldest && !isAnothers) byScope.set(scopeId, (byScope.get(scopeId) ?? new Map()).set(id, change));
  }
  for (const [scopeId, changes] of byScope) {
    await writing(context, [scopeId], async (write) => {
      const arrivals = (await missingIds(write.db, [...changes.keys()])).map((id) => changes.get(id)!);
      if (arrivals.length > 0) await putBack(write, scopeId, arrivals);
    });
  }
}
