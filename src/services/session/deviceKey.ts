import type { KeyValueStore } from '../storage/types';

const KEY = 'deviceKey';

/** The secret by which a server knows this device at a sign-in. Unlike the device's id, nobody else sees it. */
export async function deviceKeyIn(storage: KeyValueStore, newId: () => string): Promise<string> {
  const stored = await storage.get(KEY);
  if (stored) return stored;
  const key = newId();
  // Full storage must not stop a sign-in, which may be all that unsaved scores wait for.
  await storage.set(KEY, key).catch(console.warn);
  return key;
}
