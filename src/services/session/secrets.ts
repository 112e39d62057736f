import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../storage/types';

export const secrets: Pick<KeyValueStore, 'get' | 'set' | 'remove'> = {
  get: (key) => SecureStore.getItemAsync(key),
  // Readable while the phone is locked in a pocket, so that scores still go out.
  set: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
