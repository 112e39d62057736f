import type { AxiosRequestConfig } from 'axios';
import type { Api } from '../api/client';
import type { LocalStore } from '../store/LocalStore';
import type { Device } from '../store/StoredState';
import type { SyncLoop } from '../sync/SyncLoop';
import type { Secrets } from './Servers';

/** The store of an account or a link, its line to the server, and the loop that joins the two. */
export interface Session {
  store: LocalStore;
  api: Api;
  sync: SyncLoop;
  /** False for an account made with Apple. */
  hasPassword: boolean;
}

export interface Platform extends Omit<Device, 'id'> {
  secrets: Secrets;
  /** Its `baseURL` is the server to use until another is chosen. */
  http: AxiosRequestConfig;
  /** Lets the first screen be drawn before past rounds are unpacked. */
  nextFrame?: () => Promise<unknown>;
  /** Returns the function that stops following. */
  followDevice: (loop: SyncLoop) => () => void;
}
