import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Command,
  type CommandBody,
  type CommandType,
  isCreate,
  parseCommand,
} from '@/contract/commands';
import { PROTOCOL, type Receipt } from '@/contract/protocol';
import type { Course, Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { ReceiptLog } from '../storage/ReceiptLog';
import type { KeyValueStore } from '../storage/types';
import { isPulled, type Snapshot, UserDisk } from '../storage/UserDisk';
import { type Change, itemOf } from './changes';
import { labelOf } from './labels';
import { emptyRecords, including } from './records';
import { StoredQueue } from './StoredQueue';
import { DAYS_STORED, trimmedTo } from './trimming';
import { project, type View, withRun } from './view';

export interface Device {
  id: string;
  storage: KeyValueStore;
  newId: () => string;
  now: () => number;
}

export interface LocalState {
  view: View;
  /** False until the first pull has finished. */
  pulled: boolean;
  /** True from opening until the first `refresh`, which brings in past rounds. */
  lacksHistory: boolean;
  /** The app started from storage that had no room for past rounds, and has yet to pull them again. */
  trimmed: boolean;
  queue: Change[];
  /** Changes that the device's storage refused: they are lost if the app closes before they are sent. */
  unsavedIds: ReadonlySet<string>;
  storageFailed: boolean;
  /** Small things that stay on this phone, such as a draft. */
  deviceValues: Record<string, unknown>;
}

/** What a reply from the server does to the store. */
export interface Update {
  snapshot: Snapshot;
  answeredIds: string[];
  /** Added to the queue, or replacing the change with the same id. */
  changes: Change[];
  receipts?: Receipt[];
  /** The changes are all that is left of records which this snapshot drops, so they must reach the disk first. */
  replacesRecords?: true;
}

/** One user's data on this device. Every change shows at once and is written straight after. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  /** What the server has confirmed. */
  snapshot: Snapshot;
  /** Milliseconds that the server's clock is ahead of this device's. */
  clockOffset = 0;
  readonly receipts: ReceiptLog;
  private unwrittenReceipts: Receipt[] = [];
  private replacementIds: string[] = [];
  private writtenSnapshot: Snapshot | undefined;
  private readonly disk: UserDisk;
  private readonly queue: StoredQueue;
  private readonly daysStored = [...DAYS_STORED];
  private lastTurn: Promise<unknown> = Promise.resolve();

  private constructor(
    readonly device: Device,
    profile: Profile,
  ) {
    this.disk = new UserDisk(device.storage, profile);
    this.receipts = new ReceiptLog(device.storage, `user/${profile.id}/receipts/`);
    this.queue = new StoredQueue(this.disk);
    this.writtenSnapshot = this.snapshot = { records: emptyRecords(profile), cursor: null };
    const view = project(this.snapshot.records, [], device.id);
    const { changes, unsavedIds } = this.queue;
    this.state = createStore<LocalState>(() => ({
      view,
      pulled: false,
      lacksHistory: false,
      trimmed: false,
      queue: changes,
      unsavedIds,
      storageFailed: false,
      deviceValues: {},
    }));
  }

  /** Reads only what the first screen needs. Call `refresh` next. */
  static async open(device: Device, profile: Profile): Promise<LocalStore> {
    const store = new LocalStore(device, profile);
    const [deviceValues] = await Promise.all([
      store.disk.readDeviceValues(),
      store.inTurn(() => store.readDisk(true)),
    ]);
    store.state.setState({ deviceValues });
    store.clockOffset = (deviceValues.clockOffset as number | undefined) ?? 0;
    return store;
  }

  get view(): View {
    return this.state.getState().view;
  }

  get holdsNewerChanges(): boolean {
    return this.queue.holdsNewer;
  }

  /** The server's time, as best this device knows it. */
  now(): number {
    return this.device.now() + this.clockOffset;
  }

  /** Makes a change, or throws the `Refusal` that says why not. */
  submit<Type extends CommandType>(type: Type, targetId: string, body: CommandBody<Type>): void {
    const command = parseCommand(type, targetId, body);
    const run = [this.changeFor(command)];
    const { effects } = withRun(this.view, run, this.device.id);
    // A second tap on Create finds its record already there.
    if (isCreate(type) && Object.keys(effects).length === 0) return;
    this.edit(run);
  }

  /** The path of every tap on the scorecard: it builds on the view instead of replaying the queue. */
  submitEntries(commands: Command[]): void {
    const run = commands.map((command, position) => this.changeFor(command, position));
    const { view, effects } = withRun(this.view, run, this.device.id);
    const rejected = effects.results?.find(({ status }) => status === 'rejected');
    if (rejected) throw new Refusal('invalid', rejected.message!);
    this.edit(run, view);
  }

  retry(ids: string[]): void {
    const refused = this.queue.changes.filter(({ id }) => ids.includes(id));
    this.edit(refused.map(({ refusal, ...change }) => change));
  }

  async discard(ids: string[]): Promise<void> {
    this.queue.finish(ids);
    this.publish();
    await this.guarded(() => this.queue.removeFinished(ids));
    this.device.storage.tabs?.announceWrite();
  }

  /** Undefined removes the value. */
  setDeviceValue(name: string, value: unknown): void {
    this.state.setState(({ deviceValues }) => ({ deviceValues: { ...deviceValues, [name]: value } }));
    void this.guarded(() => this.disk.writeDeviceValue(name, value));
  }

  /** Keeps courses from a search, so that they can be chosen with no signal. */
  async rememberCourses(courses: Course[]): Promise<void> {
    await this.update(({ records, ...reached }) => ({
      snapshot: { ...reached, records: { ...records, courses: including(records.courses, courses) } },
      answeredIds: [],
      changes: [],
    }));
  }

  /** Runs `decide` on the newest state that any tab has stored. Resolves to false if it declines. */
  update(decide: (snapshot: Snapshot, queue: Change[]) => Update | undefined): Promise<boolean> {
    return this.inTurn(async () => {
      const mayBeStale = this.device.storage.tabs || this.disk.lacksHistory;
      if (mayBeStale && (await this.disk.isSnapshotStale())) await this.readDisk();
      const update = decide(this.snapshot, this.queue.changes);
      if (!update) return false;
      // Whoever has seen Home can count on it with no signal, so the first pull is stored before it is shown.
      const isFirstPull = !isPulled(this.snapshot);
      this.snapshot = update.snapshot;
      this.unwrittenReceipts = this.unwrittenReceipts.concat(update.receipts ?? []);
      if (update.replacesRecords)
        this.replacementIds = this.replacementIds.concat(update.changes.map(({ id }) => id));
      this.queue.put(update.changes);
      this.queue.finish(update.answeredIds);
      if (!isFirstPull) this.publish();
      await this.writeMakingRoom();
      if (isFirstPull) this.publish();
      return true;
    });
  }

  /** Takes in past rounds, and what another tab has stored. */
  refresh(): Promise<void> {
    return this.inTurn(() => this.readDisk());
  }

  /** Tries again to write whatever the storage refused. */
  async flush(): Promise<void> {
    await this.update((snapshot) => ({ snapshot, answeredIds: [], changes: [] }));
  }

  erase(): Promise<void> {
    return this.inTurn(() => this.disk.erase());
  }

  changeFor(command: Command, position = 0): Change {
    const last = this.queue.changes.at(-1)?.sequence ?? 0;
    return {
      id: itemOf({ command })?.id ?? this.device.newId(),
      sequence: Math.max(this.device.now(), last + 1) + position,
      madeAt: this.now(),
      protocol: PROTOCOL,
      command,
      label: labelOf(command, this.view),
    };
  }

  private edit(changes: Change[], view?: View): void {
    if (changes.length === 0) return;
    this.queue.put(changes);
    // The write starts before the screen redraws, since the app may be killed at any moment.
    void this.writeQueue().then(() => (this.disk.isFull ? this.flush() : undefined));
    this.publish(view);
  }

  private publish(view = project(this.snapshot.records, this.queue.changes, this.device.id)): void {
    const { changes: queue, unsavedIds } = this.queue;
    const { lacksHistory } = this.disk;
    const { trimmed = false } = this.snapshot;
    this.state.setState({ view, queue, unsavedIds, lacksHistory, trimmed, pulled: isPulled(this.snapshot) });
  }

  private async readDisk(hurried = false): Promise<void> {
    // The queue is read first: a change that has left it is by then in the snapshot.
    await this.queue.read();
    if (await this.disk.isSnapshotStale())
      this.writtenSnapshot = this.snapshot = await this.disk.readSnapshot(hurried);
    this.publish();
  }

  private async writeQueue(): Promise<void> {
    if (await this.queue.write()) this.device.storage.tabs?.announceWrite();
    const { unsavedIds } = this.queue;
    if (unsavedIds !== this.state.getState().unsavedIds) this.state.setState({ unsavedIds });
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
    await this.receipts.add(this.unwrittenReceipts, this.now()).then(
      () => (this.unwrittenReceipts = []),
      () => undefined,
    );
    if (this.snapshot === this.writtenSnapshot && !this.queue.hasFinished) return;
    await this.guarded(async () => {
      const { snapshot } = this;
      const stored = trimmedTo(this.daysStored[0], snapshot, this.queue.changes, this.now());
      await this.disk.writeSnapshot(stored, this.device.newId());
      this.writtenSnapshot = snapshot;
      await this.queue.removeFinished();
    });
    this.device.storage.tabs?.announceWrite();
  }

  private async guarded(write: () => Promise<void>): Promise<void> {
    const storageFailed = await write().then(
      () => this.state.getState().storageFailed && this.snapshot !== this.writtenSnapshot,
      () => true,
    );
    if (storageFailed !== this.state.getState().storageFailed) this.state.setState({ storageFailed });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const { tabs } = this.device.storage;
    const turn = this.lastTurn.then(() => (tabs ? tabs.exclusively(work) : work()));
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
