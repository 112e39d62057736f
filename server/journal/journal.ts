import { randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { RECEIPT_DAYS } from '@/contract/protocol';
import { iso } from '@/contract/stamps';
import { prepared } from '../db/prepared';
import type { Write } from '../store/scopes';
import { plainPart, seal, sealKeys, unseal } from './seals';
import { type Undo, withUndo } from './undo';

/** All that is needed to make a change to one scope again. Sealed, it is the receipt that phones keep. */
export interface Change<Args = unknown> {
  id: string;
  kind: string;
  scopeId: string;
  /** When it was made, and so the time at which a replay is judged. */
  at: number;
  /** Orders a scope's changes: microseconds on the clock, raised where the clock has not moved on. */
  place: number;
  args: Args;
  /** Their phones get the receipt whenever they sync. */
  authorId?: string;
  /** For how long the other phones of the scope get it too, if not for as long as it is kept. */
  sharedDays?: number;
  /** An argument that is left readable, since the same page repeats it and gzip then all but removes it. */
  plainArg?: string;
}

type Apply<Args, Outcome> = (write: Write, scopeId: string, args: Args) => Promise<Outcome>;
export type Kept<Args> = Pick<Change<Args>, 'args' | 'authorId' | 'sharedDays' | 'plainArg'>;

const kinds = new Map<string, Apply<never, unknown>>();

const selectLastPlace = prepared((db, scopeId: string) =>
  db
    .selectFrom('journal')
    .select('place')
    .where('scope_id', '=', scopeId)
    .orderBy('version', 'desc')
    .limit(1),
);
const insertChange = prepared(
  (
    db,
    id: string,
    scope_id: string,
    follows: number,
    version: number,
    place: number,
    author_id: string | null,
    shared_until: string,
    sealed: string,
    undo: string | null,
  ) =>
    db
      .insertInto('journal')
      .values({ id, scope_id, follows, version, place, author_id, shared_until, sealed, undo }),
);

function receiptFor(keys: Buffer[], change: Change): string {
  const { args, plainArg } = change;
  if (!plainArg) return seal(keys, change);
  const { [plainArg]: plain, ...secret } = args as Record<string, unknown>;
  return seal(keys, { ...change, args: secret }, JSON.stringify({ [plainArg]: plain }));
}

/** Undefined unless this server gave the receipt. */
export function changeIn(keys: Buffer[], receipt: string): Change | undefined {
  const change = unseal<Change<object>>(keys, receipt);
  return change?.plainArg
    ? { ...change, args: { ...change.args, ...JSON.parse(plainPart(receipt)) } }
    : change;
}

/** `undo` is null for a change that could not be applied. Gives the version that the next change follows. */
export async function addToJournal(
  write: Write,
  change: Change,
  follows: number,
  undo: Undo[] | null,
): Promise<number> {
  const { id, scopeId, at, place, authorId = null, sharedDays = RECEIPT_DAYS } = change;
  const keys = await sealKeys(write.db);
  const version = write.nextVersion(scopeId);
  const sharedUntil = iso(at + sharedDays * millisecondsInDay);
  const sealedUndo = undo && (undo.length > 0 ? seal(keys, undo) : '');
  await insertChange(
    write.db,
    id,
    scopeId,
    follows,
    version,
    place,
    authorId,
    sharedUntil,
    receiptFor(keys, change),
    sealedUndo,
  );
  return version;
}

/**
 * Declares a kind of change to one scope's group and rounds, which a restore then does not lose. `apply` is run
 * again in a replay, so it may use only `args`, which are JSON, `write.now` and the database. `keep` trims what is
 * written down, or gives undefined if nothing need be.
 */
export function journalled<Args, Outcome>(
  kind: string,
  apply: Apply<Args, Outcome>,
  keep: (args: Args, outcome: Outcome) => Kept<Args> | undefined = (args) => ({ args }),
): Apply<Args, Outcome> {
  kinds.set(kind, apply);
  return async (write, scopeId, args) => {
    const { db, now: at } = write;
    const follows = write.versionOf(scopeId);
    const { outcome, undo } = await withUndo(write, (noting) => apply(noting, scopeId, args));
    const kept = keep(args, outcome);
    if (!kept) return outcome;
    const [last] = await selectLastPlace(db, scopeId);
    const place = Math.max(at * 1000, (last?.place ?? 0) + 1);
    const id = randomBytes(9).toString('base64url');
    await addToJournal(write, { id, kind, scopeId, at, place, ...kept }, follows, undo);
    return outcome;
  };
}

export function applyAgain(write: Write, { kind, scopeId, at, args }: Change): Promise<unknown> {
  return kinds.get(kind)!({ ...write, now: at }, scopeId, args as never);
}
