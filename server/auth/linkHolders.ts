import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { hasLapsed, holderIdOf, LINK_ENDED } from '@/contract/links';
import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { roundsReachedBy } from '../store/links';
import { signedOut } from '../store/users';
import type { Cursor } from '../sync/cursor';

interface Holder {
  userId: string;
  roundIds: string[];
  latest: Cursor;
}

const selectLink = prepared((db, tokenHash: string) =>
  db
    .selectFrom('links')
    .innerJoin('scopes', 'scopes.id', 'scope_id')
    .select(['target_id', 'foursome_id', 'withdrawn', 'scope_id', 'version', 'tag'])
    .select((query) => query.selectFrom('meta').select('epoch').$asScalar().as('epoch'))
    .where('token_hash', '=', tokenHash),
);

type Reach = Pick<Round, 'id' | 'endedAt'>[];

/** By target and commit, since every call by every phone of an outing would otherwise parse its round. */
const reaches = new LRUCache<string, Reach>({ max: 1000 });

async function reachOf(db: Db, link: { target_id: string; scope_id: string; tag: string }): Promise<Reach> {
  const key = `${link.target_id} ${link.scope_id} ${link.tag}`;
  const reach =
    reaches.get(key) ?? (await roundsReachedBy(db, link)).map(({ id, endedAt }) => ({ id, endedAt }));
  reaches.set(key, reach);
  return reach;
}

/** Who has this link, and what it opens. */
export async function linkHolder(db: Db, tokenHash: string, now: number): Promise<Holder> {
  const [link] = await selectLink(db, tokenHash);
  if (!link) throw signedOut();
  const rounds = link.withdrawn ? [] : await reachOf(db, link);
  if (hasLapsed(rounds, now)) throw new Refusal('signed_out', LINK_ENDED);
  const roundIds = rounds.map(({ id }) => id).sort();
  return {
    userId: holderIdOf({ targetId: link.target_id, foursomeId: link.foursome_id }),
    roundIds,
    latest: {
      // A round that comes into reach may be older than the cursor, so another reach makes the phone pull afresh.
      epoch: `${link.epoch}-${hash('sha256', roundIds.join()).slice(0, 8)}`,
      positions: [{ scopeId: link.scope_id, version: link.version, tag: link.tag }],
    },
  };
}
