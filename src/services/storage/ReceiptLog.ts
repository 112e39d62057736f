import { millisecondsInDay } from 'date-fns/constants';
import { type Receipt, RECEIPT_DAYS } from '@/contract/protocol';
import type { KeyValueStore } from './types';

/** Small, since a full phone does not give receipts up. */
export const RECEIPT_CHARACTERS = { inAll: 750_000, perKey: 24_000 };
const OPEN = 'open';

/**
 * The latest receipts, for the day that the server is restored from a backup. New ones join one open key. When
 * that is full it is named for its time and size, so the oldest can be dropped without being read.
 */
export class ReceiptLog {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  async add(receipts: Receipt[], now: number): Promise<void> {
    if (receipts.length === 0) return;
    const { store, prefix } = this;
    const text = JSON.stringify([...(await this.read(OPEN)), ...receipts]);
    if (text.length < RECEIPT_CHARACTERS.perKey) return store.set(prefix + OPEN, text);
    const full = `${Math.round(now)} ${text.length} ${receipts[0].id}`;
    let total = RECEIPT_CHARACTERS.perKey;
    for (const name of [full, ...(await this.names()).filter((name) => name !== OPEN).reverse()]) {
      const [closedAt, size] = name.split(' ').map(Number);
      const stays =
        total + size <= RECEIPT_CHARACTERS.inAll && now - closedAt < RECEIPT_DAYS * millisecondsInDay;
      if (stays) total += size;
      if (!stays) await store.remove(prefix + name);
      else if (name === full) await store.set(prefix + name, text);
    }
    await store.remove(prefix + OPEN);
  }

  /** Oldest first. */
  async all(): Promise<Receipt[]> {
    return (await Promise.all((await this.names()).map((name) => this.read(name)))).flat();
  }

  private async names(): Promise<string[]> {
    const keys = (await this.store.keys()).filter((key) => key.startsWith(this.prefix));
    return keys.map((key) => key.slice(this.prefix.length)).sort();
  }

  private async read(name: string): Promise<Receipt[]> {
    return JSON.parse((await this.store.get(this.prefix + name)) ?? '[]');
  }
}
