import type { KeyValueStore } from '../storage/types';
import type { Device } from '../store/StoredState';
import type { Platform } from './platform';

const KEY = 'deviceKey';
const ID_KEY = 'device';

/** This device, with one server's part of its storage. */
export async function deviceOn(part: KeyValueStore, { storage, newId, now }: Platform): Promise<Device> {
  const stored = await storage.get(ID_KEY);
  const id = stored ?? newId().slice(0, 8);
  if (!stored) await storage.set(ID_KEY, id);
  return { id, storage: part, newId, now };
}

/** The secret by which a server knows this device at a sign-in. Unlike the device's id, nobody else sees it. */
export async function deviceKeyIn(storage: KeyValueStore, newId: () => string): Promise<string> {
  const stored = await storage.get(KEY);
  if (stored) return stored;
  const key = newId();
  // Full storage must not stop a sign-in, which may be all that unsaved scores wait for.
  await storage.set(KEY, key).catch(console.warn);
  return key;
}
