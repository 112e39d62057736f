import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Command,
  type CommandBody,
  type CommandType,
  isCreate,
  parseCommand,
} from '@/contract/commands';
import { PROTOCOL } from '@/contract/protocol';
import type { Course, Profile } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { ReceiptLog } from '../storage/ReceiptLog';
import { isPulled, type Snapshot } from '../storage/UserDisk';
import { type Change, itemOf, unrefused } from './changes';
import { labelOf } from './labels';
import { including } from './records';
import { type Device, StoredState, type Update } from './StoredState';
import { project, type View, withRun } from './view';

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

/** One user's data on this device. Every change shows at once and is written straight after. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  /** Milliseconds that the server's clock is ahead of this device's. */
  clockOffset = 0;
  private readonly stored: StoredState;

  private constructor(
    readonly device: Device,
    profile: Profile,
  ) {
    this.stored = new StoredState(device, profile, {
      now: () => this.now(),
      onChange: () => this.publish(),
      onWritten: () => this.publishFailures(),
    });
    const view = project(this.snapshot.records, [], device.id);
    const { changes, unsavedIds } = this.stored.queue;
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
    const [deviceValues] = await Promise.all([store.stored.disk.readDeviceValues(), store.stored.read(true)]);
    store.state.setState({ deviceValues });
    store.clockOffset = store.deviceValue<number>('clockOffset') ?? 0;
    return store;
  }

  get view(): View {
    return this.state.getState().view;
  }

  /** What the server has confirmed. */
  get snapshot(): Snapshot {
    return this.stored.snapshot;
  }

  get receipts(): ReceiptLog {
    return this.stored.receipts;
  }

  get holdsNewerChanges(): boolean {
    return this.stored.queue.holdsNewer;
  }

  /** The server's time, as best this device knows it. */
  now(): number {
    return this.device.now() + this.clockOffset;
  }

  /** Makes a change, or throws the `Refusal` that says why not. */
  submit<Type extends CommandType>(type: Type, targetId: string, body: CommandBody<Type>): void {
    const command = parseCommand(type, targetId, body);
    const run = [this.changeFor(command)];
    const { view, effects } = withRun(this.view, run, this.device.id);
    // A second tap on Create finds its record already there.
    if (isCreate(type) && Object.keys(effects).length === 0) return;
    // Scores that are kept back may count after this change, which only a replay of the queue shows.
    this.edit(run, Object.keys(view.keptEntries).length === 0 ? view : undefined);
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
    const refused = this.stored.queue.changes.filter(({ id }) => ids.includes(id));
    this.edit(refused.map(unrefused));
  }

  discard(ids: string[]): Promise<void> {
    return this.stored.discard(ids);
  }

  deviceValue<Value>(name: string): Value | undefined {
    return this.state.getState().deviceValues[name] as Value | undefined;
  }

  /** Undefined removes the value. */
  setDeviceValue(name: string, value: unknown): void {
    this.state.setState(({ deviceValues }) => ({ deviceValues: { ...deviceValues, [name]: value } }));
    void this.stored.writeDeviceValue(name, value);
  }

  /** Keeps courses from a search, so that they can be chosen with no signal. */
  async rememberCourses(courses: Course[]): Promise<void> {
    await this.update(({ records, ...reached }) => ({
      snapshot: { ...reached, records: { ...records, courses: including(records.courses, courses) } },
    }));
  }

  /** Takes in what the server has said. Resolves to false if `decide` declines. */
  update(decide: (snapshot: Snapshot, queue: Change[]) => Update | undefined): Promise<boolean> {
    return this.stored.update(decide);
  }

  /** Takes in past rounds, and what another tab has stored. */
  refresh(): Promise<void> {
    return this.stored.read();
  }

  flush(): Promise<void> {
    return this.stored.flush();
  }

  erase(): Promise<void> {
    return this.stored.erase();
  }

  changeFor(command: Command, position = 0): Change {
    const last = this.stored.queue.changes.at(-1)?.sequence ?? 0;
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
    this.stored.enqueue(changes);
    this.publish(view);
  }

  private publish(view = project(this.snapshot.records, this.stored.queue.changes, this.device.id)): void {
    const { changes: queue, unsavedIds } = this.stored.queue;
    const { lacksHistory } = this.stored.disk;
    const { trimmed = false } = this.snapshot;
    this.state.setState({ view, queue, unsavedIds, lacksHistory, trimmed, pulled: isPulled(this.snapshot) });
  }

  private publishFailures(): void {
    const { hasFailed: storageFailed, queue } = this.stored;
    const shown = this.state.getState();
    if (queue.unsavedIds === shown.unsavedIds && storageFailed === shown.storageFailed) return;
    this.state.setState({ unsavedIds: queue.unsavedIds, storageFailed });
  }
}
