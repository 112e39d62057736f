import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';

/** Follows async-storage's AsyncStorageModule.java and RNCAsyncStorage.mm: calls run in order, off the app's thread. */
export function asyncStorage({ device: { disk }, method }) {
  const read = (key) => disk.get(key) ?? null;
  return {
    getItem: method(read),
    setItem: method((key, value) => void disk.set(key, value)),
    removeItem: method((key) => void disk.delete(key)),
    getAllKeys: method(() => [...disk.keys()]),
  };
}

/** Follows expo-secure-store's SecureStore.ts, SecureStoreModule.kt and SecureStoreModule.swift. */
export function secureStore({ device: { keychain }, method }) {
  function checked(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  }
  return {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: method((key) => keychain.get(checked(key)) ?? null),
    setItemAsync: method((key, value) => void keychain.set(checked(key), value)),
    deleteItemAsync: method((key) => void keychain.delete(checked(key))),
  };
}

/** Follows expo-file-system's pathUtilities, FileSystemFile.kt and FileSystemFile.swift. */
export const fileSystem = ({ device: { files }, method }) => ({
  Paths: { cache: 'file:///cache' },
  File: function File(base, ...names) {
    const uri = [base, ...names.map(encodeURIComponent)].join('/');
    return {
      uri,
      write: (content) => void files.set(uri, Buffer.from(content)),
      bytes: method(() => new Uint8Array(files.get(uri))),
    };
  },
});

/** Follows expo-document-picker's DocumentPickerModule.kt and DocumentPickerModule.swift, which copy under a new name. */
export const documentPicker = ({ device, method }) => ({
  getDocumentAsync: method(() => {
    if (!device.document) return { canceled: true, assets: null };
    const { name, content } = device.document;
    const uri = `file:///cache/DocumentPicker/${randomUUID()}${extname(name)}`;
    device.files.set(uri, Buffer.from(content));
    return { canceled: false, assets: [{ name, uri, size: Buffer.byteLength(content) }] };
  }),
});
