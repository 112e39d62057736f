import { createStore, del, get, getMany, keys, set, type UseStore } from 'idb-keyval';
import { journalled } from './journal';
import type { KeyValueStore } from './types';
import { isHistoryKey, isUsersWork } from './UserDisk';

const NAME = 'golf-tournament-tracker';
const channel = new BroadcastChannel(NAME);
const connect = (): UseStore => createStore(NAME, 'keyvaluepairs');
let connection = connect();

/** Safari drops its connection unannounced, as after time in a pocket. Every call here is safe to repeat. */
const table: UseStore = async (mode, work) => {
  const tried = connection;
  try {
    return await tried(mode, work);
  } catch (error) {
    if ((error as Error | null)?.name === 'QuotaExceededError') throw error;
    if (connection === tried) connection = connect();
    return connection(mode, work);
  }
};

let gathering: { wanted: string[]; values: Promise<(string | undefined)[]> } | undefined;

/** Reads that are asked for together share a transaction, which costs more than a read does. */
async function getTogether(key: string): Promise<string | undefined> {
  if (!gathering) {
    const wanted: string[] = [];
    const values = Promise.resolve().then(() => {
      gathering = undefined;
      return getMany<string>(wanted, table);
    });
    gathering = { wanted, values };
  }
  const place = gathering.wanted.push(key) - 1;
  return (await gathering.values)[place];
}

const indexed: KeyValueStore = {
  // Past rounds are slow to unpack, so they come a key at a time, and a tap can fall between.
  get: async (key) => (await (isHistoryKey(key) ? get<string>(key, table) : getTogether(key))) ?? null,
  set: (key, value) => set(key, value, table),
  remove: (key) => del(key, table),
  keys: () => keys<string>(table),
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
