import type { Round } from '@/contract/records';
import { tripIn } from '@/contract/trips';
import type { Db, Tables } from '../db/tables';
import { loadGroup } from './groups';
import { loadRound } from './rounds';
import { roundScope } from './scopes';
import { loadTripRounds } from './trips';

export type LinkRow = Tables['links'];

/** The rounds that a link opens. */
export async function roundsReachedBy(
  db: Db,
  link: Pick<LinkRow, 'target_id' | 'scope_id'>,
): Promise<Round[]> {
  const round = await loadRound(db, link.target_id);
  if (round && roundScope(round) === link.scope_id) return [round];
  const trip = tripIn(await loadGroup(db, link.scope_id), link.target_id);
  return trip ? loadTripRounds(db, trip) : [];
}

/** Once withdrawn, a link stays so, in whatever order a restore and its replay bring word of it. */
export async function saveLinks(db: Db, links: LinkRow[]): Promise<void> {
  for (const link of links) {
    await db
      .insertInto('links')
      .values(link)
      .onConflict((conflict) =>
        link.withdrawn ? conflict.column('token_hash').doUpdateSet({ withdrawn: 1 }) : conflict.doNothing(),
      )
      .execute();
  }
}

/** Oldest first: after a restore a foursome may have two, of which the older is the printed one. */
export function standingLinks(db: Db, scopeId: string, targetId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('target_id', '=', targetId)
    .where('scope_id', '=', scopeId)
    .where('withdrawn', '=', 0)
    .orderBy('created_at')
    .execute();
}
