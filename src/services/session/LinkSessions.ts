import { LINK_ENDED, holderProfile, linkHeldBy } from '@/contract/links';
import type { AppSyncPage } from '@/contract/protocol';
import { type Api, createApi } from '../api/client';
import { upgradeStore } from '../storage/format';
import { LocalStore } from '../store/LocalStore';
import { isSignedOut } from '../sync/exchange';
import { received } from '../sync/line';
import { takeIn } from '../sync/pages';
import { SyncLoop } from '../sync/SyncLoop';
import { deviceOn } from './deviceKey';
import { type KeptLink, KeptLinks, keyOf } from './KeptLinks';
import type { Platform, Session } from './platform';
import type { Servers } from './Servers';

/** What a link's address says. A device that has opened it before needs no token. */
export interface LinkAddress {
  server: string;
  name: string;
  token?: string;
}

interface OpenLink {
  link: KeptLink;
  session: Session;
}

const INCOMPLETE = 'Part of this link is missing. Scan the code again, or copy the whole link.';

/** Gives each link a store, queue and sync loop of its own, beside those of any account. */
export class LinkSessions {
  readonly kept: KeptLinks;
  private readonly running = new Map<string, Promise<Session>>();

  constructor(
    private readonly platform: Platform,
    private readonly servers: Servers,
  ) {
    this.kept = new KeptLinks(platform, servers);
  }

  /** Unsent scores go out whether or not their link is opened again. */
  async resume(): Promise<void> {
    await this.kept.read();
    for (const link of await this.kept.tidy()) await this.sessionOf(link);
  }

  /** Only the first opening of a link needs the server. */
  async open(address: LinkAddress): Promise<OpenLink> {
    await this.kept.read();
    const known = this.kept.at(address);
    if (known) return { link: known, session: await this.sessionOf(known) };

    const { server, name, token = '' } = address;
    const page = await this.firstPage(server, token);
    const holderId = page.changes.profile!.id;
    // The group that comes with a trip's link has the trip's name.
    const [subject] = [...page.changes.groups, ...page.changes.rounds];
    const link = await this.kept.add({ server, holderId, name, token }, subject?.name);
    const session = await this.sessionOf(link);
    if (session.store.snapshot.cursor === null) await takeIn(session, received(session.store, page), null);
    // It replaces a link that was withdrawn, whose queue can now be sent.
    else void session.sync.syncNow();
    return { link, session };
  }

  /** Keeps a link live while it is on the screen. Returns the function for when it no longer is. */
  show({ link, session }: OpenLink): () => void {
    const stopWatching = session.sync.watchRound();
    this.kept.setInFront(link, true);
    return () => {
      stopWatching();
      this.kept.setInFront(link, false);
    };
  }

  private apiOf(server: string, token: string): Api {
    return createApi({ ...this.platform.http, baseURL: server }, token);
  }

  private async firstPage(server: string, token: string): Promise<AppSyncPage> {
    if (!/^[\da-f]{32}$/.test(token)) throw new Error(INCOMPLETE);
    const page = await this.apiOf(server, token)
      .get<AppSyncPage>('/sync')
      .catch((error: unknown) => Promise.reject(isSignedOut(error) ? new Error(LINK_ENDED) : error));
    // The id names a part of the storage, which must never be an account's.
    if (!linkHeldBy(page.changes?.profile?.id ?? '')) throw new Error(LINK_ENDED);
    return page;
  }

  private sessionOf(link: KeptLink): Promise<Session> {
    const key = keyOf(link);
    const session = this.running.get(key) ?? this.start(link);
    this.running.set(key, session);
    session.catch(() => this.running.delete(key));
    return session;
  }

  private async start(link: KeptLink): Promise<Session> {
    const { platform, kept } = this;
    const storage = this.servers.storageOf(link.server);
    const [device] = await Promise.all([deviceOn(storage, platform), upgradeStore(storage)]);
    const store = await LocalStore.open(device, holderProfile(link.holderId));
    if (store.state.getState().lacksHistory) await store.refresh();
    const latest = (): Api => this.apiOf(link.server, kept.latest(link).token);
    const api: Api = { get: (...call) => latest().get(...call), post: (...call) => latest().post(...call) };
    // The loop goes on: another tab may open a replacement, and a reopened round revives a lapsed link.
    const sync: SyncLoop = new SyncLoop(store, api, () => {
      sync.status.setState({ problem: LINK_ENDED });
      kept.read().catch(console.warn);
    });
    sync.restWhileUnwatched();
    platform.followDevice(sync);
    return { store, api, sync, hasPassword: false };
  }
}
