import type { JWTVerifyGetKey } from 'jose';
import type { AppleGrant } from './auth/appleRevocation';
import type { Db } from './db/tables';
import type { Mailer } from './mail';
import type { News } from './sync/News';

/** What every part of the server works with. */
export interface Context {
  db: Db;
  /** Milliseconds. */
  now: () => number;
  /** Absent on the command line, where no poll is held. */
  news?: News;
  /** Where invite links point. Without it they point to the address that the request came to. */
  publicUrl?: string;
  /** A new account needs a group's invite. */
  inviteOnly?: boolean;
  /** Whom users ask for what only the operator can do. */
  operatorContact?: string;
  mailer?: Mailer;
  checkHealth?: () => Promise<void>;
  apple?: { clientIds: string[]; keys: JWTVerifyGetKey; revoke: (grant: AppleGrant) => Promise<void> };
}
