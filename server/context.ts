import type { JWTVerifyGetKey } from 'jose';
import type { Db } from './db/tables';

/** What every part of the server works with. */
export interface Context {
  db: Db;
  /** Milliseconds. */
  now: () => number;
  /** Where invite links point. Without it they point to the address that the request came to. */
  publicUrl?: string;
  apple?: { clientIds: string[]; keys: JWTVerifyGetKey };
}

export const isoTime = (ms: number): string => new Date(ms).toISOString();
