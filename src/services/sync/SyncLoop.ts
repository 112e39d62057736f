import { createStore, type StoreApi } from 'zustand/vanilla';
import { playersOf } from '@/contract/players';
import { LARGE_FIELD, OUTDATED } from '@/contract/protocol';
import { type Api, ServerRefusal, Unreachable } from '../api/client';
import type { LocalState, LocalStore } from '../store/LocalStore';
import { exchange, isSignedOut } from './exchange';
import { insisting } from './insist';
import { fetchPage } from './line';
import { nextRun } from './nextRun';
import { HOLD_SECONDS, Pace } from './Pace';
import { takeIn } from './pages';

export interface SyncStatus {
  /** When the phone last had all that the server had, on the server's clock. */
  syncedAt: number | null;
  /** Why the last try failed. */
  problem: string | null;
  /** The problem is that the app or the server needs an update. */
  outdated?: boolean;
  /** Rounds brought so far by a first pull. */
  pulledRounds: number;
}

/** Lets the tap paint first. Taps made while a request is out travel together in the next. */
const AFTER_CHANGE_MS = 100;
const STORE_SYNC_TIME_EVERY_MS = 30_000;
const HELD_POLL_TIMEOUT_MS = (HOLD_SECONDS + 4) * 1000;
const UNREACHABLE = 'The server cannot be reached.';

function problemIn(error: unknown): Partial<SyncStatus> {
  if (!(error instanceof ServerRefusal)) return { problem: UNREACHABLE, outdated: false };
  return { problem: error.message, outdated: error.code === OUTDATED.code };
}

/** Decides when to talk to the server. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus>;
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running?: { done: Promise<void>; abort: AbortController; held: boolean };
  private runAgain = false;
  private readonly pace = new Pace();
  private watchers = 0;
  private restsUnwatched = false;
  private foreground = true;
  private connected = true;
  private stopped = false;
  private readonly unsubscribe: (() => void)[];

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
    private readonly onSignedOut: () => void,
  ) {
    const syncedAt = store.deviceValue<number>('syncedAt') ?? null;
    this.status = createStore<SyncStatus>(() => ({ syncedAt, problem: null, pulledRounds: 0 }));
    this.unsubscribe = [store.state.subscribe((state, before) => this.onChange(state, before))];
    const { tabs } = store.device.storage;
    if (tabs) this.unsubscribe.push(tabs.onWrite(() => void store.refresh()));
    this.schedule(0);
  }

  /** Starts a fresh try, giving up on one that may be hanging. Never rejects: see `status`. */
  async syncNow(): Promise<void> {
    this.running?.abort.abort();
    await this.running?.done;
    this.pace.forgetLine();
    await this.run();
  }

  /** Wants news at once until the returned function is called. */
  watchRound(): () => void {
    this.watchers++;
    if (this.connected && !this.running) this.schedule(0);
    return () => void this.watchers--;
  }

  /** From now on it asks for news only while a round is watched. It still sends its queue. */
  restWhileUnwatched(): void {
    this.restsUnwatched = true;
  }

  setConnected(connected: boolean): void {
    const regained = connected && !this.connected;
    this.connected = connected;
    if (regained) void this.syncNow();
    if (connected) return;
    this.endHold();
    this.pace.forgetLine();
    this.status.setState({ problem: 'No connection.' });
  }

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    if (this.connected && (this.wantsNews || this.hasUnsent())) void this.syncNow();
    else this.endHold();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribe) unsubscribe();
    this.running?.abort.abort();
    await this.running?.done;
  }

  private get wantsNews(): boolean {
    return this.foreground && (this.watchers > 0 || !this.restsUnwatched);
  }

  private hasUnsent(): boolean {
    return this.store.state.getState().queue.some(({ refusal }) => !refusal);
  }

  private onChange({ queue }: LocalState, before: LocalState): void {
    if (queue === before.queue || !this.connected) return;
    const known = new Map(before.queue.map((change) => [change.id, change]));
    const sendable = queue.some((change) => {
      const was = known.get(change.id);
      return !change.refusal && (!was || was.refusal);
    });
    if (sendable) this.schedule(AFTER_CHANGE_MS);
  }

  /** Brings the next try forward, and never puts it off. */
  private schedule(delay: number): void {
    const dueAt = performance.now() + delay;
    if (this.stopped || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => {
      this.dueAt = Infinity;
      this.endHold();
      if (this.running) this.runAgain = true;
      else if (this.wantsNews || this.hasUnsent()) void this.run();
    }, delay);
  }

  private endHold(): void {
    if (this.running?.held) this.running.abort.abort();
  }

  private canSend(): boolean {
    return !!nextRun(this.store.state.getState().queue, this.store.snapshot.records, new Set());
  }

  private run(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.running) return this.running.done;
    clearTimeout(this.timer);
    this.dueAt = Infinity;
    this.runAgain = false;
    const abort = new AbortController();
    const held = this.pace.mayHold && !this.store.holdsNewerChanges && this.wantsNews && !this.canSend();
    const done = this.attempt(held, abort.signal).then((worked) => {
      this.running = undefined;
      // News may have freed scores that were waiting for a confirmation.
      const isDue = held ? this.runAgain || this.canSend() : worked && this.runAgain;
      this.schedule(isDue ? 0 : this.nextDelay());
    });
    this.running = { done, abort, held };
    return done;
  }

  private async talk(held: boolean, signal: AbortSignal): Promise<void> {
    const { store, api, status } = this;
    const line = {
      store,
      api: insisting(api, { signal, onSilence: () => status.setState(problemIn(new Unreachable())) }),
      onProgress: (pulledRounds: number) => status.setState({ pulledRounds }),
    };
    const { unsavedIds, storageFailed } = store.state.getState();
    if (storageFailed || unsavedIds.size > 0) await store.flush();
    if (!held) return exchange(line);
    const since = store.snapshot.cursor;
    const hold = { signal, timeout: HELD_POLL_TIMEOUT_MS, params: { wait: HOLD_SECONDS } };
    await takeIn(line, await fetchPage({ store, api }, since, hold), since);
  }

  /** Resolves to whether it worked. */
  private async attempt(held: boolean, signal: AbortSignal): Promise<boolean> {
    const { store, status, pace } = this;
    const { cursor } = store.snapshot;
    pace.started(held);
    try {
      await this.talk(held, signal);
    } catch (error) {
      if (signal.aborted) return false;
      if (isSignedOut(error)) this.onSignedOut();
      else if (!held) status.setState(problemIn(error));
      pace.failed(error);
      return false;
    }
    pace.succeeded(store.snapshot.cursor !== cursor);
    const syncedAt = store.now();
    status.setState({ syncedAt, problem: null, outdated: false });
    const stored = store.deviceValue<number>('syncedAt') ?? 0;
    if (syncedAt - stored > STORE_SYNC_TIME_EVERY_MS) store.setDeviceValue('syncedAt', syncedAt);
    return true;
  }

  private nextDelay(): number {
    const live = Object.values(this.store.view.rounds).filter(({ state }) => state === 'live');
    const crowded = live.some((round) => playersOf(round).length >= LARGE_FIELD);
    return this.pace.nextDelay({ watching: this.watchers > 0, crowded, connected: this.connected });
  }
}
