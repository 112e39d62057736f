class Killed extends Error {}

/** A phone's storage, on a Map or an `androidDisk`. It outlives the app, which reaches it through `open`. */
export class MemoryStorage {
  full = false;
  writtenKeys: string[] = [];
  private lastTurn = Promise.resolve();

  constructor(public data = new Map<string, string>()) {}

  get bytes() {
    return [...this.data.keys()].reduce(
      (total, key) => total + Buffer.byteLength(key + this.data.get(key)),
      0,
    );
  }

  /** `life.writesLeft` counts down to the app's death, after which nothing more is written. */
  open(life = { writesLeft: Infinity }, { shared = false } = {}) {
    const write = async (change) => {
      if (life.writesLeft-- <= 0) throw new Killed();
      change();
    };
    return {
      get: async (key) => this.data.get(key) ?? null,
      keys: async () => [...this.data.keys()],
      remove: (key) => write(() => this.data.delete(key)),
      set: (key, value) =>
        write(() => {
          if (this.full) throw new Error('Disk is full');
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
