/** So few that a write which arrives meanwhile hardly waits. Under load, news gathers behind them. */
const WAKES_PER_TURN = 20;

type Wake = () => void;

/** Tells held polls of commits. It carries no data: whoever is woken reads the database as themselves. */
export class News {
  /** Passes commits on to the other processes. */
  relay?: (scopeIds: string[]) => void;
  closed = false;
  private readonly listeners = new Map<string, Set<Wake>>();
  private readonly due = new Set<Wake>();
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
    if (this.due.size > 0) this.turn ??= setImmediate(() => this.wakeSome());
  }

  close(): void {
    this.closed = true;
    this.wake();
  }

  private wakeSome(): void {
    let woken = 0;
    for (const wake of this.due) {
      if (woken++ === WAKES_PER_TURN) break;
      this.due.delete(wake);
      wake();
    }
    this.turn = this.due.size > 0 ? setImmediate(() => this.wakeSome()) : undefined;
  }
}
