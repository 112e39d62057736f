import { PROTOCOL } from '@/contract/protocol';
import { upgradedCommand } from '@/contract/upgrade';
import type { UserDisk } from '../storage/UserDisk';
import { type Change, inQueueOrder } from './changes';

/** On each read, not once in a migration, since an open tab of an older release may still be adding to the queue. */
const upgradedChange = (change: Change): Change =>
  change.protocol === PROTOCOL
    ? change
    : { ...change, protocol: PROTOCOL, command: upgradedCommand(change.command) };

/** The queue in memory and on disk. Memory leads; whatever the disk refuses is reported and tried again. */
export class StoredQueue {
  changes: Change[] = [];
  /** Ids of changes that exist only in memory, because writing them failed. */
  unsavedIds: ReadonlySet<string> = new Set();
  /** A newer release, in another tab, has queued changes that this one must leave alone. */
  holdsNewer = false;
  private readonly unwritten = new Set<Change>();
  /** A run of taps must not write again what is still on its way to the disk. */
  private readonly underWay = new Map<Change, Promise<void>>();
  /** Answered or discarded, but still on disk. */
  private readonly finishedIds = new Set<string>();

  constructor(private readonly disk: UserDisk) {}

  /** Adds changes or replaces them by id. */
  put(changes: Change[]): void {
    if (changes.length === 0) return;
    const ids = new Set(changes.map(({ id }) => id));
    this.changes = inQueueOrder([...this.changes.filter(({ id }) => !ids.has(id)), ...changes]);
    for (const change of this.unwritten) if (ids.has(change.id)) this.unwritten.delete(change);
    for (const change of changes) this.unwritten.add(change);
  }

  finish(ids: string[]): void {
    if (ids.length === 0) return;
    for (const id of ids) this.finishedIds.add(id);
    this.changes = this.changes.filter(({ id }) => !this.finishedIds.has(id));
    for (const change of this.unwritten) if (this.finishedIds.has(change.id)) this.unwritten.delete(change);
    this.noteUnsaved([...this.unsavedIds].filter((id) => !this.finishedIds.has(id)));
  }

  /** Resolves to whether there was anything to write. */
  async write(): Promise<boolean> {
    const writing = [...this.unwritten];
    const outcomes = await Promise.allSettled(writing.map((change) => this.writeOnce(change)));
    writing.forEach(
      (change, position) => outcomes[position].status === 'fulfilled' && this.unwritten.delete(change),
    );
    const tried = new Set(writing);
    const failed = [...this.unwritten].filter(
      (change) => tried.has(change) || this.unsavedIds.has(change.id),
    );
    this.noteUnsaved(failed.map(({ id }) => id));
    return writing.length > 0;
  }

  /** Call it only once the server's answer to each is stored. */
  async removeFinished(ids = [...this.finishedIds]): Promise<void> {
    await Promise.all(ids.map((id) => this.disk.removeChange(id)));
    for (const id of ids) this.finishedIds.delete(id);
  }

  get hasFinished(): boolean {
    return this.finishedIds.size > 0;
  }

  /** Takes in what is on disk, where another tab may have changed it, and keeps what is newer in memory. */
  async read(): Promise<void> {
    const written = new Set(this.changes.filter((change) => !this.unwritten.has(change)));
    const all = await this.disk.readQueue();
    const stored = all.filter(({ protocol = 1 }) => protocol <= PROTOCOL).map(upgradedChange);
    this.holdsNewer = stored.length < all.length;
    const newer = this.changes.filter((change) => !written.has(change));
    const current = new Set(this.changes);
    const replaced = [...written].filter((change) => !current.has(change));
    const ignored = new Set([...[...newer, ...replaced].map(({ id }) => id), ...this.finishedIds]);
    this.changes = inQueueOrder([...stored.filter(({ id }) => !ignored.has(id)), ...newer]);
  }

  private writeOnce(change: Change): Promise<void> {
    const write =
      this.underWay.get(change) ?? this.disk.writeChange(change).finally(() => this.underWay.delete(change));
    this.underWay.set(change, write);
    return write;
  }

  private noteUnsaved(ids: string[]): void {
    if (ids.length > 0 || this.unsavedIds.size > 0) this.unsavedIds = new Set(ids);
  }
}
