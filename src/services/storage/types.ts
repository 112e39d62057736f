/** What the app needs of a device's storage. Every method rejects on failure. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Browser tabs share one store; a phone app has it to itself. */
  tabs?: {
    exclusively<T>(work: () => Promise<T>): Promise<T>;
    announceWrite(): void;
    onWrite(listener: () => void): () => void;
  };
}
