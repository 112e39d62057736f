import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { deviceStore } from '../storage/deviceStore';
import type { Secrets } from './Servers';

const keychain: Secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  // Readable while the phone is locked in a pocket, so that scores still go out.
  set: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

export const secrets: Secrets = Platform.OS === 'web' ? deviceStore : keychain;
