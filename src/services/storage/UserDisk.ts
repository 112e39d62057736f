import type { Profile } from '@/contract/records';
import type { Change } from '../store/changes';
import type { Records } from '../store/records';
import {
  decodeList,
  encodeList,
  gather,
  isEntriesKey,
  isRecordKey,
  keysThatCanWait,
  type Layout,
  layOut,
} from './recordKeys';
import type { KeyValueStore } from './types';

/** The server's state as far as `cursor`, which is null before the first pull. */
export interface Snapshot {
  records: Records;
  cursor: string | null;
  /** The first pull has got only this far. */
  partial?: true;
  /** Past rounds were left out for want of room, so nothing may be totalled over them until they are pulled again. */
  trimmed?: true;
}

export const isPulled = ({ cursor, partial }: Snapshot): boolean => cursor !== null && !partial;

interface Head extends Omit<Snapshot, 'records'> {
  /** New on every write, so that another tab can tell that its copy is stale. */
  revision: string;
}

const sameItems = (a: unknown[], b: unknown[] | undefined): boolean =>
  a.length === b?.length && a.every((item, position) => item === b[position]);

/** In the words of Android's SQLite, of iOS's file system and of browsers. */
const OUT_OF_ROOM = /disk is full|no space|out of space|quota/i;

/** Changes and device values, which the server cannot give back. */
export const isUsersWork = (key: string): boolean => /^user\/[^/]+\/(queue|note)\//.test(key);

export const isHistoryKey = (key: string): boolean => key.includes('/history/');

/** One user's corner of the device's storage. */
export class UserDisk {
  /** True while past rounds are still unread. No snapshot may be written until they are read. */
  lacksHistory = false;
  /** Set when a write fails for want of room, and cleared by whoever makes some. */
  isFull = false;
  private layout: Layout = new Map();
  private revision: string | undefined;
  private readonly prefix: string;

  constructor(
    private readonly store: KeyValueStore,
    private readonly profile: Profile,
  ) {
    this.prefix = `user/${profile.id}/`;
  }

  /** `hurried` leaves past rounds for the next read. */
  async readSnapshot(hurried = false): Promise<Snapshot> {
    // The head is read first and written last, so the records are never older than its cursor.
    const head = await this.readHead();
    const keys = (await this.ownKeys()).filter(isRecordKey);
    const skipped = hurried ? keysThatCanWait(keys) : [];
    const known = head?.revision === this.revision ? this.layout : undefined;
    const lists = await Promise.all(
      keys
        .filter((key) => !skipped.includes(key))
        .map(async (key) => [key, known?.get(key) ?? (await this.readList(key))] as const),
    );
    this.layout = new Map(lists);
    this.lacksHistory = skipped.length > 0;
    this.revision = head?.revision;
    return {
      records: gather(this.layout, this.profile),
      cursor: head?.cursor ?? null,
      partial: head?.partial,
      trimmed: head?.trimmed,
    };
  }

  async isSnapshotStale(): Promise<boolean> {
    return this.lacksHistory || (await this.readHead())?.revision !== this.revision;
  }

  /** Writes only the keys whose records changed. Cut short, it leaves the old cursor, so the pull is repeated. */
  async writeSnapshot({ records, ...reached }: Snapshot, revision: string): Promise<void> {
    const layout = layOut(records);
    const unwanted = [...this.layout.keys()].filter((stored) => !layout.has(stored));
    if (reached.trimmed && unwanted.length > 0) {
      await this.markTrimmed(revision);
      await this.removeLists(unwanted.splice(0));
    }
    for (const [key, list] of layout) {
      if (sameItems(list, this.layout.get(key))) continue;
      await this.write(key, encodeList(key, list));
      this.layout.set(key, list);
    }
    await this.removeLists(unwanted);
    await this.write('head', JSON.stringify({ ...reached, revision } satisfies Head));
    this.revision = revision;
  }

  async readQueue(): Promise<Change[]> {
    const stored = await this.readAll((key) => key.startsWith('queue/'));
    return stored.map(([, value]) => JSON.parse(value) as Change);
  }

  writeChange(change: Change): Promise<void> {
    return this.write(`queue/${change.id}`, JSON.stringify(change));
  }

  removeChange(id: string): Promise<void> {
    return this.store.remove(`${this.prefix}queue/${id}`);
  }

  async readDeviceValues(): Promise<Record<string, unknown>> {
    const stored = await this.readAll((key) => key.startsWith('note/'));
    return Object.fromEntries(stored.map(([key, value]) => [key.slice('note/'.length), JSON.parse(value)]));
  }

  writeDeviceValue(name: string, value: unknown): Promise<void> {
    const key = `note/${name}`;
    return value === undefined
      ? this.store.remove(this.prefix + key)
      : this.write(key, JSON.stringify(value));
  }

  async erase(): Promise<void> {
    await this.store.remove(`${this.prefix}head`);
    await Promise.all((await this.ownKeys()).map((key) => this.store.remove(this.prefix + key)));
  }

  private write(key: string, value: string): Promise<void> {
    return this.store.set(this.prefix + key, value).catch((error: unknown) => {
      this.isFull ||= OUT_OF_ROOM.test(String(error));
      throw error;
    });
  }

  /** Comes before any round is removed. With no room even for the mark, the cursor goes, to the same effect. */
  private async markTrimmed(revision: string): Promise<void> {
    const head: Head = { cursor: null, ...(await this.readHead()), trimmed: true, revision };
    await this.write('head', JSON.stringify(head)).catch(() => this.store.remove(`${this.prefix}head`));
    this.revision = revision;
  }

  /** A round goes before its entries, so that it is never left with only some of its scores. */
  private async removeLists(keys: string[]): Promise<void> {
    for (const key of keys.sort((a, b) => Number(isEntriesKey(a)) - Number(isEntriesKey(b)))) {
      await this.store.remove(this.prefix + key);
      this.layout.delete(key);
    }
  }

  private async readHead(): Promise<Head | null> {
    return JSON.parse((await this.store.get(`${this.prefix}head`)) ?? 'null');
  }

  private async readList(key: string): Promise<unknown[]> {
    const stored = await this.store.get(this.prefix + key);
    return stored === null ? [] : decodeList(key, stored);
  }

  private async ownKeys(): Promise<string[]> {
    const own = (await this.store.keys()).filter((key) => key.startsWith(this.prefix));
    return own.map((key) => key.slice(this.prefix.length)).sort();
  }

  private async readAll(wanted: (key: string) => boolean): Promise<[string, string][]> {
    const keys = (await this.ownKeys()).filter(wanted);
    const values = await Promise.all(keys.map((key) => this.store.get(this.prefix + key)));
    return values.flatMap((value, position): [string, string][] =>
      value === null ? [] : [[keys[position], value]],
    );
  }
}
