import { Lulls } from './Lulls';

type Wake = () => void;

/** Tells held polls of commits. It carries no data: whoever is woken reads the database as themselves. */
export class News {
  /** Passes commits on to the other processes. */
  relay?: (scopeIds: string[]) => void;
  closed = false;
  /** Rises with all news, so that a poll can tell whether any came before it began to listen. */
  count = 0;
  readonly lulls = new Lulls();
  private readonly listeners = new Map<string, Set<Wake>>();

  /** Returns the function that stops listening. */
  listen(scopeIds: string[], wake: Wake): () => void {
    for (const id of scopeIds) this.listeners.set(id, (this.listeners.get(id) ?? new Set()).add(wake));
    return () => {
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
    this.count++;
    for (const id of scopeIds) for (const wake of this.listeners.get(id) ?? []) wake();
  }

  close(): void {
    this.closed = true;
    this.wake();
  }
}
