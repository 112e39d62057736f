import { sql } from 'kysely';
import type { Effects } from '@/contract/apply/types';
import { Refusal } from '@/contract/refusal';
import { commandIn } from '../changes/receipts';
import { loadEntries } from '../store/entries';
import { hasTombstone } from '../store/rounds';
import type { Write } from '../store/scopes';
import { addToJournal, applyAgain, type Change } from './journal';
import { rewind, type Undo, withUndo } from './undo';

export interface Applied {
  change: Change;
  /** The scope's version before it and after it. */
  follows: number;
  version: number;
  /** Null if it was refused. It stays in the journal, since what it needs may yet come from another phone. */
  undo: Undo[] | null;
}

/** The end of one scope's journal, which can be taken back and applied again in another order. */
export class JournalTail {
  /** The entries that stood before the first change was taken back. */
  private stoodIds?: Set<string>;
  private stoppedAt?: Change;

  constructor(
    private readonly write: Write,
    private readonly scopeId: string,
    private readonly start: number,
    private readonly applied: Applied[],
  ) {}

  /** Applies `order`, but stops at a change that `mustStand` and no longer does, and gives that one. */
  async reorder(order: Change[], mustStand: ReadonlySet<Change>): Promise<Change | undefined> {
    const { write, applied } = this;
    const differsAt = applied.findIndex(
      ({ change, undo }, nth) => change !== order[nth] || !undo || change === this.stoppedAt,
    );
    if (differsAt >= 0) {
      const undone = applied.splice(differsAt);
      const undos = undone.flatMap(({ undo }) => undo ?? []);
      const goneIds = await rewind(write, this.scopeId, undone[0].follows, undos);
      this.stoodIds ??= new Set(goneIds);
    }
    for (const change of order.slice(applied.length)) {
      const follows = applied.at(-1)?.version ?? this.start;
      const { undo, whole } = await this.attempt(change);
      applied.push({ change, follows, undo, version: await addToJournal(write, change, follows, undo) });
      if (!whole && mustStand.has(change) && (await this.isShutOut(change))) return (this.stoppedAt = change);
    }
    return undefined;
  }

  private async attempt(change: Change): Promise<{ undo: Undo[] | null; whole: boolean }> {
    const { db } = this.write;
    await sql`savepoint change`.execute(db);
    const attempt = await withUndo(this.write, (write) => applyAgain(write, change)).then(
      ({ outcome, undo }) => {
        const { results = [] }: Effects = Object(outcome);
        return { undo, whole: results.every(({ status }) => status !== 'rejected') };
      },
      async (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        await sql`rollback to savepoint change`.execute(db);
        return { undo: null, whole: false };
      },
    );
    await sql`release savepoint change`.execute(db);
    return attempt;
  }

  /** Whether an edit has lost its round, or a batch one of its scores. */
  private async isShutOut(change: Change): Promise<boolean> {
    const { db } = this.write;
    const command = commandIn(change);
    if (command?.type === 'editRound') return hasTombstone(db, command.targetId);
    if (command?.type !== 'enterScores') return false;
    const stored = new Set((await loadEntries(db, command.targetId)).map(({ id }) => id));
    const scores = (command.body.scores ?? []) as { id: string }[];
    return scores.some(({ id }) => this.stoodIds?.has(id) && !stored.has(id));
  }
}
