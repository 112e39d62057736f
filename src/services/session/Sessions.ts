import type { AxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from '@/contract/records';
import { type Api, createApi, Unreachable } from '../api/client';
import { upgradeStore } from '../storage/format';
import type { KeyValueStore } from '../storage/types';
import { type Device, LocalStore } from '../store/LocalStore';
import { SyncLoop } from '../sync/SyncLoop';

/** The signed-in user's store, their line to the server, and the loop that joins the two. */
export interface Session {
  store: LocalStore;
  api: Api;
  sync: SyncLoop;
  /** False for an account made with Apple. */
  hasPassword: boolean;
}

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'failed'; message: string }
  | { phase: 'signedOut'; expired: boolean; holdsUnsaved: boolean }
  | { phase: 'signedIn'; session: Session };

export interface Platform extends Omit<Device, 'id'> {
  secrets: Pick<KeyValueStore, 'get' | 'set' | 'remove'>;
  http: AxiosRequestConfig;
  /** Lets the first screen be drawn before past rounds are unpacked. */
  nextFrame?: () => Promise<unknown>;
  /** Returns the function that stops following. */
  followDevice: (loop: SyncLoop) => () => void;
}

interface Credentials {
  token: string;
  profile: Profile;
  hasPassword: boolean;
}

const CREDENTIALS_KEY = 'credentials';
const DEVICE_KEY = 'device';

export class Sessions {
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({ phase: 'starting' }));
  /** For the calls that need no account. */
  readonly publicApi: Api;
  private current?: { session: Session; token: string; stops: ((() => void) | undefined)[] };
  /** By profile id: the stores of signed-out users who have changes that the device's storage refused. */
  private readonly unsaved = new Map<string, LocalStore>();

  constructor(private readonly platform: Platform) {
    this.publicApi = createApi(platform.http);
  }

  /** Reopens the last session from the device alone. */
  async resume(): Promise<void> {
    try {
      const [credentials] = await Promise.all([
        this.storedCredentials(),
        upgradeStore(this.platform.storage),
      ]);
      if (credentials) await this.open(credentials);
      else this.showSignedOut(false);
    } catch (error) {
      this.state.setState({ phase: 'failed', message: (error as Error).message }, true);
    }
  }

  async signIn(route: 'login' | 'register' | 'apple', body: object): Promise<void> {
    const { token, profile } = await this.publicApi.post<Credentials>(`/auth/${route}`, body);
    if (!token) throw new Unreachable();
    const credentials = { token, profile, hasPassword: route !== 'apple' };
    await this.platform.secrets.set(CREDENTIALS_KEY, JSON.stringify(credentials)).catch((cause: unknown) => {
      // Storage that is still full must not keep unsaved scores from the server too.
      if (this.unsaved.has(profile.id)) return;
      throw new Error('This phone’s storage is full or failing. Free some space, and sign in again.', {
        cause,
      });
    });
    await this.open(credentials);
  }

  /** Unsent changes stay on the phone for when this user returns. With none, nothing of theirs does. */
  async signOut(): Promise<void> {
    const session = await this.close(false);
    if (!session) return;
    // With no signal the token cannot be revoked, but no copy of it is left to use.
    session.api.post('/auth/logout').catch(() => undefined);
    await session.store.refresh();
    if (session.store.state.getState().queue.length === 0) await session.store.erase();
  }

  async deleteAccount(): Promise<void> {
    const session = this.current?.session;
    await session?.api.post('/me/delete');
    // Or they would be kept for a return that cannot come.
    await session?.store.discard([...session.store.state.getState().unsavedIds]);
    await this.close(false);
    await session?.store.erase();
  }

  private async storedCredentials(): Promise<Credentials | null> {
    return JSON.parse((await this.platform.secrets.get(CREDENTIALS_KEY)) ?? 'null');
  }

  private async deviceId(): Promise<string> {
    const { storage, newId } = this.platform;
    const stored = await storage.get(DEVICE_KEY);
    if (stored) return stored;
    const id = newId().slice(0, 8);
    await storage.set(DEVICE_KEY, id);
    return id;
  }

  private async open({ token, profile, hasPassword }: Credentials): Promise<void> {
    const { storage, newId, now, http, followDevice } = this.platform;
    const kept = this.unsaved.get(profile.id);
    this.unsaved.delete(profile.id);
    const store =
      kept ?? (await LocalStore.open({ id: await this.deviceId(), storage, newId, now }, profile));
    const api = createApi(http, token);
    const sync = new SyncLoop(store, api, () => void this.close(true));
    const session = { store, api, sync, hasPassword };
    const stops = [followDevice(sync), storage.tabs?.onWrite(() => void this.followOtherTab(token))];
    this.current = { session, token, stops };
    this.state.setState({ phase: 'signedIn', session }, true);
    if (!kept && !store.state.getState().lacksHistory) return;
    await this.platform.nextFrame?.();
    await store.refresh();
  }

  /** Signing out, or in as someone else, holds for every tab. */
  private async followOtherTab(token: string): Promise<void> {
    const isOutdated = (await this.storedCredentials())?.token !== token && this.current?.token === token;
    if (isOutdated && (await this.close(false))) await this.resume();
  }

  private showSignedOut(expired: boolean): void {
    this.state.setState({ phase: 'signedOut', expired, holdsUnsaved: this.unsaved.size > 0 }, true);
  }

  private async close(expired: boolean): Promise<Session | undefined> {
    const closing = this.current;
    if (!closing) return undefined;
    this.current = undefined;
    const { store, sync } = closing.session;
    for (const stop of closing.stops) stop?.();
    await sync.stop();
    await store.flush();
    if (store.state.getState().unsavedIds.size > 0) this.unsaved.set(store.view.profile.id, store);
    // Another tab may have signed in since.
    if ((await this.storedCredentials())?.token === closing.token) {
      await this.platform.secrets.remove(CREDENTIALS_KEY);
      this.platform.storage.tabs?.announceWrite();
    }
    this.showSignedOut(expired);
    return closing.session;
  }
}
