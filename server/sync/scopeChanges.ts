import { playersOf } from '@/contract/players';
import type { PlayerUpdate, Receipt } from '@/contract/protocol';
import type { SyncChanges } from '@/contract/records';
import { groupWithOnly, tripIn } from '@/contract/trips';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { updatedPlayers } from '../store/playerUpdates';
import { RECEIPTS_PER_QUERY, selectReceipts, sharedBeyond } from './receipts';

const PAGE_CHARACTERS = 1_000_000;
const ROUNDS_PER_QUERY = 50;
const ENTRIES_PER_QUERY = 2000;

const selectProfile = prepared((db, id: string, after: number) =>
  db.selectFrom('users').select('record').where('id', '=', id).where('version', '>', after),
);
const selectGroup = prepared((db, id: string, after: number) =>
  db.selectFrom('groups').select('record').where('id', '=', id).where('version', '>', after),
);
const roundsAfter = (db: Db, scopeId: string, after: number) =>
  db
    .selectFrom('rounds')
    .select(['id', 'version', 'record'])
    .where('scope_id', '=', scopeId)
    .where('version', '>', after)
    .orderBy('version')
    .limit(ROUNDS_PER_QUERY);
const entriesAfter = (db: Db, scopeId: string, after: number, upTo: number, now: string) =>
  db
    .selectFrom('rounds')
    .innerJoin('entries', 'round_id', 'rounds.id')
    .select(['entries.version', 'entries.record'])
    .where('scope_id', '=', scopeId)
    .where('entries_until', '>', now)
    .where('entries.version', '>', after)
    .where('entries.version', '<=', upTo)
    .orderBy('entries.version')
    .limit(ENTRIES_PER_QUERY);

const WHOLE_SCOPE = { rounds: prepared(roundsAfter), entries: prepared(entriesAfter) };

const only = (roundIds: string[]): typeof WHOLE_SCOPE => ({
  rounds: (...args) =>
    roundsAfter(...args)
      .where('id', 'in', roundIds)
      .execute(),
  entries: (...args) =>
    entriesAfter(...args)
      .where('rounds.id', 'in', roundIds)
      .execute(),
});

export function noChanges(): SyncChanges {
  return { groups: [], courses: [], rounds: [], entries: [], deletedRoundIds: [] };
}

/** Gathers one page of changes from a snapshot of the database. */
export class PageFiller {
  readonly changes = noChanges();
  readonly receipts: Receipt[] = [];
  readonly playerUpdates: PlayerUpdate[] = [];
  private size = 0;

  constructor(
    private readonly db: Db,
    private readonly now: string,
    /** Set for the app, which alone takes receipts and player updates. */
    private readonly appUserId?: string,
    /** Set for the holder of a link, who gets only these rounds, and only their own receipts. */
    private readonly roundIds?: string[],
  ) {}

  get isFull(): boolean {
    return this.size >= PAGE_CHARACTERS;
  }

  async addProfile(userId: string, after: number): Promise<void> {
    for (const { record } of await selectProfile(this.db, userId, after)) {
      this.changes.profile = this.take(record);
    }
  }

  /** Sent ahead of its turn, so that no round arrives before its group. */
  async addGroup(groupId: string, after: number): Promise<void> {
    for (const { record } of await selectGroup(this.db, groupId, after)) {
      this.changes.groups.push(this.take(record));
    }
  }

  /** In place of the group, for the holder of a link: the trip that it watches, if it watches one. */
  async addTrip(groupId: string, after: number, targetId: string): Promise<void> {
    for (const { record } of await selectGroup(this.db, groupId, after)) {
      const trip = tripIn(JSON.parse(record), targetId);
      if (trip) this.changes.groups.push(groupWithOnly(trip));
    }
  }

  async addPlayerUpdates(scopeId: string, after: number): Promise<void> {
    for (const [round, keys] of after > 0 ? await updatedPlayers(this.db, scopeId, after) : []) {
      if (this.roundIds?.includes(round.id) === false) continue;
      const refs = playersOf(round).filter(({ playerKey }) => keys.has(playerKey));
      if (this.appUserId) this.playerUpdates.push({ roundId: round.id, refs });
      else this.changes.rounds.push(round);
    }
  }

  /** Adds rounds, entries and receipts in version order, and gives the version that the page has reached. */
  async addRounds(scopeId: string, after: number, latest: number): Promise<number> {
    const select = this.roundIds ? only(this.roundIds) : WHOLE_SCOPE;
    let reached = after;
    while (reached < latest) {
      // A list that was cut short says nothing of the versions beyond its end.
      const rounds = await select.rounds(this.db, scopeId, reached);
      const roundsEnd = rounds[ROUNDS_PER_QUERY - 1]?.version ?? latest;
      // A first pull is spared the receipts of its user's older scores.
      const receipts = this.appUserId
        ? await selectReceipts(
            this.db,
            scopeId,
            reached,
            roundsEnd,
            sharedBeyond(this.now, this.roundIds),
            after > 0 ? this.appUserId : '',
          )
        : [];
      const receiptsEnd = receipts[RECEIPTS_PER_QUERY - 1]?.version ?? roundsEnd;
      const entries = await select.entries(this.db, scopeId, reached, receiptsEnd, this.now);
      const end = entries[ENTRIES_PER_QUERY - 1]?.version ?? receiptsEnd;
      const rows = [...rounds, ...receipts, ...entries].filter(({ version }) => version <= end);
      for (const row of rows.sort((a, b) => a.version - b.version)) {
        if ('sealed' in row) this.addReceipt(row);
        else if (!('id' in row)) this.changes.entries.push(this.take(row.record));
        else if (row.record !== null) this.changes.rounds.push(this.take(row.record));
        else this.changes.deletedRoundIds.push(this.take(JSON.stringify(row.id)));
        if (this.isFull) return row.version;
      }
      reached = end;
    }
    return reached;
  }

  private addReceipt({ id, sealed }: Receipt): void {
    this.size += sealed.length;
    this.receipts.push({ id, sealed });
  }

  private take<T>(json: string): T {
    this.size += json.length;
    return JSON.parse(json);
  }
}
