const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

class Killed extends Error {}

/** A phone's storage, with Android's limits. It outlives the app, which reaches it through `open`. */
export class MemoryStorage {
  data = new Map<string, string>();
  full = false;
  writtenKeys: string[] = [];
  private lastTurn = Promise.resolve();

  get bytes() {
    return [...this.data].reduce((total, [key, value]) => total + key.length + Buffer.byteLength(value), 0);
  }

  /** `life.writesLeft` counts down to the app's death, after which nothing more is written. */
  open(life = { writesLeft: Infinity }, { shared = false } = {}) {
    const write = async (change) => {
      if (life.writesLeft-- <= 0) throw new Killed();
      change();
    };
    return {
      get: async (key) => {
        const value = this.data.get(key) ?? null;
        if (value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) throw new Error('Row too big');
        return value;
      },
      keys: async () => [...this.data.keys()],
      remove: (key) => write(() => this.data.delete(key)),
      set: (key, value) =>
        write(() => {
          const grows = value.length > 10_000 && value.length - (this.data.get(key)?.length ?? 0);
          if (this.full || (grows && this.bytes + grows > ANDROID_TOTAL_BYTES))
            throw new Error('Disk is full');
          this.data.set(key, value);
          this.writtenKeys.push(key);
        }),
      ...(shared && {
        tabs: {
          exclusively: (work) => (this.lastTurn = this.lastTurn.then(work, work)),
          announceWrite() {},
          onWrite: () => () => {},
        },
      }),
    };
  }
}
