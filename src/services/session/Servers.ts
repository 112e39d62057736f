import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from '@/contract/records';
import type { KeyValueStore } from '../storage/types';

export type Secrets = Pick<KeyValueStore, 'get' | 'set' | 'remove'>;

export interface Credentials {
  token: string;
  profile: Profile;
  hasPassword: boolean;
}

export interface ServerChoice {
  /** Only ever added to, since a server's place in it names its keys. */
  known: string[];
  chosen: string | undefined;
}

const SERVERS_KEY = 'servers';

/**
 * The servers that this device has used. Each has its own token and its own part of the storage, since two servers
 * can give out the same ids. The first has the plain keys, and so owns what was stored before there was a choice.
 */
export class Servers {
  readonly state: StoreApi<ServerChoice>;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly secrets: Secrets,
    private readonly standard: string | undefined,
  ) {
    this.state = createStore(() => this.withStandard({}));
  }

  get chosen(): string | undefined {
    return this.state.getState().chosen;
  }

  async load(): Promise<void> {
    const stored: Partial<ServerChoice> = JSON.parse((await this.storage.get(SERVERS_KEY)) ?? '{}');
    const choice = this.withStandard(stored);
    this.state.setState(choice);
    // A later build may have another default. Full storage must still open, and the next start tries again.
    if (choice.known.length > (stored.known?.length ?? 0)) void this.save(choice).catch(console.warn);
  }

  choose(server: string): Promise<void> {
    return this.add(server, server);
  }

  /** Gives a server its part of the storage. */
  async add(server: string, chosen = this.chosen): Promise<void> {
    const choice = { known: [...new Set([...this.state.getState().known, server])], chosen };
    await this.save(choice);
    this.state.setState(choice);
  }

  storageOf(server: string): KeyValueStore {
    const { storage } = this;
    const place = this.placeOf(server);
    if (place === 0) return storage;
    const prefix = `server/${place}/`;
    return {
      ...storage,
      get: (key) => storage.get(prefix + key),
      set: (key, value) => storage.set(prefix + key, value),
      remove: (key) => storage.remove(prefix + key),
      keys: async () =>
        (await storage.keys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    };
  }

  async credentialsFor(server: string): Promise<Credentials | null> {
    const stored = JSON.parse((await this.secrets.get(this.credentialsKey(server))) ?? 'null');
    // An iPhone's keychain outlives a reinstall, after which the place may be another server's.
    return stored && (stored.server ?? this.standard) === server ? stored : null;
  }

  keepCredentials(server: string, credentials: Credentials): Promise<void> {
    return this.secrets.set(this.credentialsKey(server), JSON.stringify({ ...credentials, server }));
  }

  dropCredentials(server: string): Promise<void> {
    return this.secrets.remove(this.credentialsKey(server));
  }

  private placeOf(server: string): number {
    return this.state.getState().known.indexOf(server);
  }

  private credentialsKey(server: string): string {
    return `credentials${this.placeOf(server) || ''}`;
  }

  private withStandard({ known = [], chosen = this.standard }: Partial<ServerChoice>): ServerChoice {
    return { known: [...new Set(known.concat(this.standard ?? []))], chosen };
  }

  private save({ known, chosen }: ServerChoice): Promise<void> {
    const stored = { known, chosen: chosen === this.standard ? undefined : chosen };
    return this.storage.set(SERVERS_KEY, JSON.stringify(stored));
  }
}
