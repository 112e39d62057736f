import localforage from 'localforage';
import { journalled } from './journal';
import type { KeyValueStore } from './types';
import { isUsersWork } from './UserDisk';

const NAME = 'golf-tournament-tracker';
const database = localforage.createInstance({ name: NAME, driver: localforage.INDEXEDDB });
const channel = new BroadcastChannel(NAME);

const indexed: KeyValueStore = {
  get: (key) => database.getItem<string>(key),
  set: async (key, value) => void (await database.setItem(key, value)),
  remove: (key) => database.removeItem(key),
  keys: () => database.keys(),
  tabs: {
    // Browsers offer locks only on HTTPS and localhost.
    exclusively: async (work) => await (isSecureContext ? navigator.locks.request(NAME, work) : work()),
    announceWrite: () => channel.postMessage(null),
    onWrite(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  },
};

export const deviceStore = journalled(indexed, isUsersWork);
