import type { KeyValueStore } from './types';

const PREFIX = 'journal/';
const REMOVED = '';
/** With the write safe in the journal, IndexedDB's slower work can wait until the tap is on screen. */
const AFTER_PAINT_MS = 50;

/**
 * A browser abandons the IndexedDB writes of a page that closes. So a write to a key that `covers` accepts is first
 * noted in localStorage, which takes it before the call returns, and is read from there until `store` has it.
 */
export function journalled(store: KeyValueStore, covers: (key: string) => boolean): KeyValueStore {
  const noted = (key: string): string | null => localStorage.getItem(PREFIX + key);

  async function write(key: string, value: string, toStore: () => Promise<void>): Promise<void> {
    if (!covers(key)) return toStore();
    try {
      localStorage.setItem(PREFIX + key, value);
    } catch {
      // A full journal must neither stop the write nor hide it behind an older one.
      localStorage.removeItem(PREFIX + key);
    }
    await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
    await toStore();
    if (noted(key) === value) localStorage.removeItem(PREFIX + key);
  }

  return {
    ...store,
    set: (key, value) => write(key, value, () => store.set(key, value)),
    remove: (key) => write(key, REMOVED, () => store.remove(key)),
    async get(key) {
      const value = noted(key);
      return value === null ? store.get(key) : value || null;
    },
    async keys() {
      const names = Object.keys(localStorage).filter((name) => name.startsWith(PREFIX));
      const keys = new Set([...names.map((name) => name.slice(PREFIX.length)), ...(await store.keys())]);
      return [...keys].filter((key) => noted(key) !== REMOVED);
    },
  };
}
