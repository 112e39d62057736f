/** Polls are woken a few at a time, when nothing else is being done. So under load news gathers, and writes do not wait. */
const WAKES_PER_TURN = 10;
const TURN_MS = { idle: 0.3, longestPutOff: 50 };

type Wake = () => void;

/** Tells held polls of commits. It carries no data: whoever is woken reads the database as themselves. */
export class News {
  /** Passes commits on to the other processes. */
  relay?: (scopeIds: string[]) => void;
  closed = false;
  private readonly listeners = new Map<string, Set<Wake>>();
  private readonly due = new Set<Wake>();
  private wokeAt = -Infinity;
  private turn?: NodeJS.Immediate;

  /** Returns the function that stops listening. */
  listen(scopeIds: string[], wake: Wake): () => void {
    for (const id of scopeIds) this.listeners.set(id, (this.listeners.get(id) ?? new Set()).add(wake));
    return () => {
      this.due.delete(wake);
      for (const id of scopeIds) {
        const wakes = this.listeners.get(id);
        if (wakes?.delete(wake) && wakes.size === 0) this.listeners.delete(id);
      }
    };
  }

  announce(scopeIds: string[]): void {
    if (scopeIds.length === 0) return;
    this.wake(scopeIds);
    this.relay?.(scopeIds);
  }

  wake(scopeIds: Iterable<string> = this.listeners.keys()): void {
    for (const id of scopeIds) for (const wake of this.listeners.get(id) ?? []) this.due.add(wake);
    if (this.due.size > 0) this.turn ??= setImmediate(() => this.wakeSome(0));
  }

  close(): void {
    this.closed = true;
    this.wake();
  }

  private wakeSome(lastTurnAt: number): void {
    const now = performance.now();
    if (this.closed || now - lastTurnAt < TURN_MS.idle || now - this.wokeAt > TURN_MS.longestPutOff) {
      this.wokeAt = now;
      let woken = 0;
      for (const wake of this.due) {
        if (woken++ === WAKES_PER_TURN) break;
        this.due.delete(wake);
        wake();
      }
    }
    this.turn = this.due.size > 0 ? setImmediate(() => this.wakeSome(now)) : undefined;
  }
}
