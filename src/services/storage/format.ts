import type { KeyValueStore } from './types';
import { upgradeRecords } from './upgradeRecords';

export type Migration = (store: KeyValueStore) => Promise<void>;

/** Entry n turns format n + 1 into n + 2. One may be cut short and run again, so each must be safe to repeat. */
const MIGRATIONS: Migration[] = [upgradeRecords];

const FORMAT_KEY = 'format';

export async function upgradeStore(store: KeyValueStore, migrations = MIGRATIONS): Promise<void> {
  const latest = migrations.length + 1;
  const stored = await store.get(FORMAT_KEY);
  if (stored === null) return store.set(FORMAT_KEY, String(latest));
  if (Number(stored) > latest) {
    throw new Error(
      'This phone holds scores saved by a newer version of the app. Update the app to open them.',
    );
  }
  for (let format = Number(stored); format < latest; format++) {
    await migrations[format - 1](store);
    await store.set(FORMAT_KEY, String(format + 1));
  }
}
