import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './Servers';

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  // Readable while the phone is locked in a pocket, so that scores still go out.
  set: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};
