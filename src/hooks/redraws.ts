import type { LocalStore } from '@/services/store/LocalStore';

let waiting: Set<() => void> | undefined;

/** Calls `redraw` on every change to the store, until the returned function is called. */
export function redrawOnChange(store: LocalStore, redraw: () => void): () => void {
  return store.state.subscribe(() => (waiting ? waiting.add(redraw) : redraw()));
}

/** The change is made and stored at once, but only `LiveWords` show it in the next frame. Screens follow after that. */
export function redrawingAfterPaint(change: () => void): void {
  const redraws = (waiting = new Set<() => void>());
  try {
    change();
  } finally {
    waiting = undefined;
    requestAnimationFrame(() => setTimeout(() => redraws.forEach((redraw) => redraw())));
  }
}
