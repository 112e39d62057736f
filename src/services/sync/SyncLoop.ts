import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, ServerRefusal } from '../api/client';
import type { LocalState, LocalStore } from '../store/LocalStore';
import { exchange, isSignedOut } from './exchange';

export interface SyncStatus {
  /** When the phone last had all that the server had, on the server's clock. */
  syncedAt: number | null;
  /** Why the last try failed. */
  problem: string | null;
  /** Rounds brought so far by a first pull. */
  pulledRounds: number;
}

const DELAYS_MS = {
  /** Lets a run of taps paint, and travel together. */
  afterChange: 250,
  livePoll: 2000,
  idlePoll: 6000,
  firstRetry: 500,
  longestLiveRetry: 4000,
  longestRetry: 30_000,
  storeSyncTime: 30_000,
};
const TIMEOUTS_MS = { usual: 7000, patient: 45_000 };

/** Decides when to talk to the server. */
export class SyncLoop {
  readonly status: StoreApi<SyncStatus>;
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private running?: { done: Promise<void>; abort: AbortController };
  private runAgain = false;
  private failures = 0;
  private watchers = 0;
  private foreground = true;
  private connected = true;
  private stopped = false;
  private readonly unsubscribe: (() => void)[];

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
    private readonly onSignedOut: () => void,
  ) {
    const syncedAt = (store.state.getState().deviceValues.syncedAt as number | undefined) ?? null;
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
    this.failures = 0;
    await this.run();
  }

  /** Polls quickly until the returned function is called. */
  watchRound(): () => void {
    this.watchers++;
    if (this.connected) this.schedule(0);
    return () => void this.watchers--;
  }

  setConnected(connected: boolean): void {
    const regained = connected && !this.connected;
    this.connected = connected;
    if (regained) void this.syncNow();
    else if (!connected) this.status.setState({ problem: 'No connection.' });
  }

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    if (this.connected && (foreground || this.hasUnsent())) void this.syncNow();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribe) unsubscribe();
    this.running?.abort.abort();
    await this.running?.done;
  }

  private hasUnsent(): boolean {
    return this.store.state.getState().queue.some(({ refusal }) => !refusal);
  }

  private onChange({ queue }: LocalState, before: LocalState): void {
    if (queue === before.queue) return;
    const known = new Map(before.queue.map((change) => [change.id, change]));
    const sendable = queue.some((change) => {
      const was = known.get(change.id);
      return !change.refusal && (!was || was.refusal);
    });
    if (sendable && this.connected) this.schedule(DELAYS_MS.afterChange);
  }

  /** Brings the next try forward, and never puts it off. */
  private schedule(delay: number): void {
    const dueAt = performance.now() + delay;
    if (this.stopped || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => {
      this.dueAt = Infinity;
      if (this.running) this.runAgain = true;
      else if (this.foreground || this.hasUnsent()) void this.run();
    }, delay);
  }

  private run(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    if (this.running) return this.running.done;
    clearTimeout(this.timer);
    this.dueAt = Infinity;
    this.runAgain = false;
    const abort = new AbortController();
    const done = this.attempt(abort.signal).then(() => {
      this.running = undefined;
      this.schedule(this.nextDelay());
    });
    this.running = { done, abort };
    return done;
  }

  private async attempt(signal: AbortSignal): Promise<void> {
    const { store, api, status } = this;
    // Most tries give up early, since a hanging request is the usual fault; some wait for a slow, large reply.
    const patient = store.snapshot.cursor === null || this.failures % 4 === 3;
    const options = { signal, timeout: patient ? TIMEOUTS_MS.patient : TIMEOUTS_MS.usual };
    try {
      const { unsavedIds, storageFailed } = store.state.getState();
      if (storageFailed || unsavedIds.size > 0) await store.flush();
      await exchange({
        store,
        api,
        options,
        onProgress: (pulledRounds) => status.setState({ pulledRounds }),
      });
      this.failures = 0;
      const syncedAt = store.now();
      status.setState({ syncedAt, problem: null });
      const stored = (store.state.getState().deviceValues.syncedAt as number | undefined) ?? 0;
      if (syncedAt - stored > DELAYS_MS.storeSyncTime) store.setDeviceValue('syncedAt', syncedAt);
    } catch (error) {
      if (signal.aborted) return;
      if (isSignedOut(error)) return this.onSignedOut();
      this.failures++;
      status.setState({
        problem: error instanceof ServerRefusal ? error.message : 'The server cannot be reached.',
      });
    }
  }

  private nextDelay(): number {
    // A device that reports no network may still reach a server of its own, so it keeps trying, slowly.
    if (!this.connected && this.failures > 0) return DELAYS_MS.longestRetry;
    if (this.failures === 0) {
      if (this.runAgain) return 0;
      return this.watchers > 0 ? DELAYS_MS.livePoll : DELAYS_MS.idlePoll;
    }
    const longest = this.watchers > 0 ? DELAYS_MS.longestLiveRetry : DELAYS_MS.longestRetry;
    return Math.min(longest, DELAYS_MS.firstRetry * 2 ** this.failures) * (0.5 + Math.random() / 2);
  }
}
