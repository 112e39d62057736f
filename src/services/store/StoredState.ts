import type { Receipt } from '@/contract/protocol';
import type { Profile } from '@/contract/records';
import { ReceiptLog } from '../storage/ReceiptLog';
import type { KeyValueStore } from '../storage/types';
import { isPulled, type Snapshot, UserDisk } from '../storage/UserDisk';
import type { Change } from './changes';
import { emptyRecords } from './records';
import { StoredQueue } from './StoredQueue';
import { DAYS_STORED, trimmedTo } from './trimming';

export interface Device {
  id: string;
  storage: KeyValueStore;
  newId: () => string;
  now: () => number;
}

/** What a reply from the server does to the store. */
export interface Update {
  snapshot: Snapshot;
  answeredIds?: string[];
  /** Added to the queue, or replacing the change with the same id. */
  changes?: Change[];
  receipts?: Receipt[];
  /** The changes are all that is left of records which this snapshot drops, so they must reach the disk first. */
  replacesRecords?: true;
}

interface Owner {
  /** The server's time. */
  now: () => number;
  /** The snapshot or the queue is another. */
  onChange: () => void;
  /** A write has ended, well or badly. */
  onWritten: () => void;
}

/** One user's snapshot, queue and receipts, in memory and on disk. They are written in an order that a crash cannot spoil. */
export class StoredState {
  snapshot: Snapshot;
  /** Something other than a queued change could not be written. */
  hasFailed = false;
  readonly disk: UserDisk;
  readonly queue: StoredQueue;
  readonly receipts: ReceiptLog;
  private unwrittenReceipts: Receipt[] = [];
  private replacementIds: string[] = [];
  private writtenSnapshot: Snapshot | undefined;
  private readonly daysStored = [...DAYS_STORED];
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: Device,
    profile: Profile,
    private readonly owner: Owner,
  ) {
    this.disk = new UserDisk(device.storage, profile);
    this.receipts = new ReceiptLog(device.storage, `user/${profile.id}/receipts/`);
    this.queue = new StoredQueue(this.disk);
    this.writtenSnapshot = this.snapshot = { records: emptyRecords(profile), cursor: null };
  }

  /** The first read is `hurried`, and leaves past rounds for the next. */
  read(hurried = false): Promise<void> {
    return this.inTurn(() => this.readDisk(hurried));
  }

  /** The write starts at once, since the app may be killed at any moment. */
  enqueue(changes: Change[]): void {
    this.queue.put(changes);
    void this.writeQueue().then(() => (this.disk.isFull ? this.flush() : undefined));
  }

  async discard(ids: string[]): Promise<void> {
    this.queue.finish(ids);
    this.owner.onChange();
    await this.guarded(() => this.queue.removeFinished(ids));
    this.device.storage.tabs?.announceWrite();
  }

  writeDeviceValue(name: string, value: unknown): Promise<void> {
    return this.guarded(() => this.disk.writeDeviceValue(name, value));
  }

  /** Runs `decide` on the newest state that any tab has stored. Resolves to false if it declines. */
  update(decide: (snapshot: Snapshot, queue: Change[]) => Update | undefined): Promise<boolean> {
    return this.inTurn(async () => {
      const mayBeStale = this.device.storage.tabs || this.disk.lacksHistory;
      if (mayBeStale && (await this.disk.isSnapshotStale())) await this.readDisk();
      const update = decide(this.snapshot, this.queue.changes);
      if (!update) return false;
      const { changes = [], answeredIds = [], receipts = [] } = update;
      // Whoever has seen Home can count on it with no signal, so the first pull is stored before it is shown.
      const isFirstPull = !isPulled(this.snapshot);
      this.snapshot = update.snapshot;
      this.unwrittenReceipts = this.unwrittenReceipts.concat(receipts);
      if (update.replacesRecords)
        this.replacementIds = this.replacementIds.concat(changes.map(({ id }) => id));
      this.queue.put(changes);
      this.queue.finish(answeredIds);
      if (!isFirstPull) this.owner.onChange();
      await this.writeMakingRoom();
      if (isFirstPull) this.owner.onChange();
      return true;
    });
  }

  /** Tries again to write whatever the storage refused. */
  async flush(): Promise<void> {
    await this.update((snapshot) => ({ snapshot }));
  }

  erase(): Promise<void> {
    return this.inTurn(() => this.disk.erase());
  }

  private async readDisk(hurried = false): Promise<void> {
    // The queue is read first: a change that has left it is by then in the snapshot.
    await this.queue.read();
    if (hurried || (await this.disk.isSnapshotStale()))
      this.writtenSnapshot = this.snapshot = await this.disk.readSnapshot(hurried);
    this.owner.onChange();
  }

  private async writeQueue(): Promise<void> {
    if (await this.queue.write()) this.device.storage.tabs?.announceWrite();
    this.owner.onWritten();
  }

  /** On a full phone, what the server can give back makes room for what it cannot. Memory keeps it all. */
  private async writeMakingRoom(): Promise<void> {
    await this.writeAll();
    while (this.disk.isFull && this.daysStored.length > 1) {
      this.daysStored.shift();
      this.disk.isFull = false;
      this.writtenSnapshot = undefined;
      await this.writeAll();
      await this.writeQueue();
    }
  }

  private async writeAll(): Promise<void> {
    await this.writeQueue();
    if (this.replacementIds.some((id) => this.queue.unsavedIds.has(id))) return;
    this.replacementIds = [];
    // Before the cursor, which would not bring them again. On a full phone they wait, and the records go on.
    await this.receipts.add(this.unwrittenReceipts, this.owner.now()).then(
      () => (this.unwrittenReceipts = []),
      () => undefined,
    );
    if (this.snapshot === this.writtenSnapshot && !this.queue.hasFinished) return;
    await this.guarded(async () => {
      const { snapshot } = this;
      const stored = trimmedTo(this.daysStored[0], snapshot, this.queue.changes, this.owner.now());
      await this.disk.writeSnapshot(stored, this.device.newId());
      this.writtenSnapshot = snapshot;
      await this.queue.removeFinished();
    });
    this.device.storage.tabs?.announceWrite();
  }

  private async guarded(write: () => Promise<void>): Promise<void> {
    this.hasFailed = await write().then(
      () => this.hasFailed && this.snapshot !== this.writtenSnapshot,
      () => true,
    );
    this.owner.onWritten();
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const { tabs } = this.device.storage;
    const turn = this.lastTurn.then(() => (tabs ? tabs.exclusively(work) : work()));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
