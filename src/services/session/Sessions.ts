import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, createApi, Unreachable } from '../api/client';
import { serverName } from '../api/serverAddress';
import { upgradeStore } from '../storage/format';
import { LocalStore } from '../store/LocalStore';
import { SyncLoop } from '../sync/SyncLoop';
import { deviceKeyIn, deviceOn } from './deviceKey';
import { LinkSessions } from './LinkSessions';
import type { Platform, Session } from './platform';
import { type Credentials, Servers } from './Servers';

export type { Session };

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'failed'; message: string }
  | { phase: 'signedOut'; expired: boolean; holdsUnsaved: boolean }
  | { phase: 'signedIn'; session: Session };

export class Sessions {
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({ phase: 'starting' }));
  readonly servers: Servers;
  readonly links: LinkSessions;
  private current?: { session: Session; server: string; token: string; stops: ((() => void) | undefined)[] };
  /** By server and profile id: the stores of signed-out users who have changes that the storage refused. */
  private readonly unsaved = new Map<string, LocalStore>();

  constructor(private readonly platform: Platform) {
    this.servers = new Servers(platform.storage, platform.secrets, platform.http.baseURL);
    this.links = new LinkSessions(platform, this.servers);
  }

  /** For the calls that need no account. */
  get publicApi(): Api {
    return this.apiOf(this.servers.chosen!);
  }

  apiOf(server: string, token?: string): Api {
    return createApi({ ...this.platform.http, baseURL: server }, token);
  }

  /** Reopens the last session from the device alone. */
  async resume(): Promise<void> {
    try {
      await this.servers.load();
      this.links.resume().catch(console.warn);
      const server = this.servers.chosen;
      if (!server) return this.showSignedOut(false);
      const [credentials] = await Promise.all([
        this.servers.credentialsFor(server),
        upgradeStore(this.servers.storageOf(server)),
      ]);
      if (credentials) await this.open(server, credentials);
      else this.showSignedOut(false);
    } catch (error) {
      this.state.setState({ phase: 'failed', message: (error as Error).message }, true);
    }
  }

  /** The last server's token, data and queue wait on the device. Going back to a known server needs no connection. */
  async chooseServer(server: string): Promise<void> {
    if (server === this.servers.chosen) return;
    if (!this.servers.state.getState().known.includes(server)) await this.checkAnswers(server);
    await this.servers.choose(server);
    if (await this.suspend()) this.showSignedOut(false);
    await this.resume();
  }

  async signIn(route: 'login' | 'register' | 'apple' | 'reset', body: object): Promise<void> {
    const server = this.servers.chosen!;
    const deviceKey = await deviceKeyIn(this.servers.storageOf(server), this.platform.newId);
    const { token, profile } = await this.apiOf(server).post<Credentials>(`/auth/${route}`, {
      ...body,
      deviceKey,
    });
    if (!token) throw new Unreachable();
    // A reset link may be opened where someone is signed in.
    if (this.current?.server === server) await this.close(false);
    const credentials = { token, profile, hasPassword: route !== 'apple' };
    await this.servers.keepCredentials(server, credentials).catch((cause: unknown) => {
      // Storage that is still full must not keep unsaved scores from the server too.
      if (this.unsaved.has(`${server} ${profile.id}`)) return;
      throw new Error('This phone’s storage is full or failing. Free some space, and sign in again.', {
        cause,
      });
    });
    if (server === this.servers.chosen) await this.open(server, credentials);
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

  async deleteAccount(proof: object): Promise<void> {
    const session = this.current?.session;
    await session?.api.post('/me/delete', proof);
    // Or they would be kept for a return that cannot come.
    await session?.store.discard([...session.store.state.getState().unsavedIds]);
    await this.close(false);
    await session?.store.erase();
  }

  private async checkAnswers(server: string): Promise<void> {
    const health = await this.apiOf(server)
      .get<{ status?: string }>('/health')
      .catch(() => undefined);
    if (health?.status === 'ok') return;
    throw new Error(
      `No golf server answers at ${serverName(server)}. Check the address and your connection.`,
    );
  }

  private async open(server: string, { token, profile, hasPassword }: Credentials): Promise<void> {
    const storage = this.servers.storageOf(server);
    const kept = this.unsaved.get(`${server} ${profile.id}`);
    this.unsaved.delete(`${server} ${profile.id}`);
    const store = kept ?? (await LocalStore.open(await deviceOn(storage, this.platform), profile));
    const api = this.apiOf(server, token);
    const sync = new SyncLoop(store, api, () => void this.close(true));
    const session = { store, api, sync, hasPassword };
    const stops = [
      this.platform.followDevice(sync),
      storage.tabs?.onWrite(() => void this.followOtherTab(server, token)),
    ];
    this.current = { session, server, token, stops };
    this.state.setState({ phase: 'signedIn', session }, true);
    if (!kept && !store.state.getState().lacksHistory) return;
    await this.platform.nextFrame?.();
    await store.refresh();
  }

  /** Signing out, or in as someone else, holds for every tab. */
  private async followOtherTab(server: string, token: string): Promise<void> {
    const stored = await this.servers.credentialsFor(server);
    const isOutdated = stored?.token !== token && this.current?.token === token;
    if (isOutdated && (await this.close(false))) await this.resume();
  }

  private showSignedOut(expired: boolean): void {
    this.state.setState({ phase: 'signedOut', expired, holdsUnsaved: this.unsaved.size > 0 }, true);
  }

  /** Stops the session and stores what it holds. Its token is kept. */
  private async suspend(): Promise<typeof this.current> {
    const closing = this.current;
    if (!closing) return undefined;
    this.current = undefined;
    const { store, sync } = closing.session;
    for (const stop of closing.stops) stop?.();
    await sync.stop();
    await store.flush();
    const hasUnsaved = store.state.getState().unsavedIds.size > 0;
    if (hasUnsaved) this.unsaved.set(`${closing.server} ${store.view.profile.id}`, store);
    return closing;
  }

  private async close(expired: boolean): Promise<Session | undefined> {
    const closing = await this.suspend();
    if (!closing) return undefined;
    // Another tab may have signed in since.
    if ((await this.servers.credentialsFor(closing.server))?.token === closing.token) {
      await this.servers.dropCredentials(closing.server);
      this.platform.storage.tabs?.announceWrite();
    }
    this.showSignedOut(expired);
    return closing.session;
  }
}
