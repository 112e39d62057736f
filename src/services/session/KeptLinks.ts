import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { holderProfile } from '@/contract/links';
import { RECEIPT_DAYS } from '@/contract/protocol';
import { UserDisk } from '../storage/UserDisk';
import type { Platform } from './platform';
import type { Servers } from './Servers';

/** A link that this device has opened, with those that it replaces. */
export interface KeptLink {
  server: string;
  holderId: string;
  /** The last part of its path. */
  name: string;
  token: string;
  /** By name. The address of a withdrawn link leads to its replacement. */
  tokens: Record<string, string>;
  title: string;
  shownAt: number;
  /** It was on the screen when the app last ran. */
  isInFront: boolean;
}

type Identity = Pick<KeptLink, 'server' | 'holderId'>;

const PREFIX = 'link/';
const GOLF_DAY_MS = 12 * millisecondsInHour;

export const keyOf = ({ server, holderId }: Identity): string => `${PREFIX}${holderId}/${server}`;

/** Another tab may have opened a replacement. */
function upToDate(own: KeptLink, stored: KeptLink | null): KeptLink {
  const isReplaced = stored && Object.keys(stored.tokens).length > Object.keys(own.tokens).length;
  return isReplaced ? { ...stored, shownAt: own.shownAt, isInFront: own.isInFront } : own;
}

/** Each link has a storage key of its own, so that two tabs never write over each other's. */
export class KeptLinks {
  /** By key. */
  readonly state: StoreApi<Record<string, KeptLink>> = createStore(() => ({}));

  constructor(
    private readonly platform: Platform,
    private readonly servers: Servers,
  ) {}

  private get all(): KeptLink[] {
    return Object.values(this.state.getState());
  }

  async read(): Promise<void> {
    const keys = await this.platform.storage.keys();
    for (const key of keys.filter((each) => each.startsWith(PREFIX))) await this.readOne(key);
  }

  at({ server, name, token }: Pick<KeptLink, 'server' | 'name'> & { token?: string }): KeptLink | undefined {
    const isIt = ([known, its]: [string, string]): boolean => known === name && its === (token || its);
    return this.all.find((link) => link.server === server && Object.entries(link.tokens).some(isIt));
  }

  latest(link: KeptLink): KeptLink {
    return this.state.getState()[keyOf(link)] ?? link;
  }

  isRecent({ shownAt }: KeptLink): boolean {
    return this.platform.now() - shownAt < GOLF_DAY_MS;
  }

  /** The one to go back to, if the app was closed in the middle of today's round. */
  async toResume(): Promise<KeptLink | undefined> {
    await this.read();
    return this.all.find((link) => link.isInFront && this.isRecent(link));
  }

  add(opened: Identity & Pick<KeptLink, 'name' | 'token'>, title = 'Round'): Promise<KeptLink> {
    const tokens = { ...this.state.getState()[keyOf(opened)]?.tokens, [opened.name]: opened.token };
    return this.save({ ...opened, tokens, title, isInFront: false });
  }

  setInFront(link: KeptLink, isInFront: boolean): void {
    void this.save({ ...this.latest(link), isInFront });
  }

  /** Forgets the links long unused, with their rounds. Gives those with unsent changes, which are never forgotten. */
  async tidy(): Promise<KeptLink[]> {
    const unsent: KeptLink[] = [];
    for (const link of this.all) {
      const disk = new UserDisk(this.servers.storageOf(link.server), holderProfile(link.holderId));
      if ((await disk.readQueue()).length > 0) unsent.push(link);
      else if (this.platform.now() - this.latest(link).shownAt > RECEIPT_DAYS * millisecondsInDay) {
        const { [keyOf(link)]: forgotten, ...rest } = this.state.getState();
        this.state.setState(rest, true);
        await disk.erase();
        await this.platform.storage.remove(keyOf(link));
      }
    }
    // Brings them back into sight.
    for (const link of unsent) if (!this.isRecent(this.latest(link))) this.setInFront(link, false);
    return unsent;
  }

  private async readOne(key: string): Promise<KeptLink | null> {
    const stored: KeptLink | null = JSON.parse((await this.platform.storage.get(key)) ?? 'null');
    const own: KeptLink | undefined = this.state.getState()[key];
    const link = own ? upToDate(own, stored) : stored;
    if (link && link !== own) this.state.setState({ [key]: link });
    return link;
  }

  private async save(changed: Omit<KeptLink, 'shownAt'>): Promise<KeptLink> {
    const { storage, now } = this.platform;
    const [key, link] = [keyOf(changed), { ...changed, shownAt: now() }];
    this.state.setState({ [key]: link });
    // Full storage must not stop the scoring, which says so itself.
    await this.readOne(key)
      .then((latest) => storage.set(key, JSON.stringify(latest)))
      .catch(console.warn);
    return link;
  }
}
