import { holderProfile, linkHeldBy } from '@/contract/links';
import type { AppSyncPage } from '@/contract/protocol';
import { iso } from '@/contract/stamps';
import { loadSession, type Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { loadCourses } from '../store/courses';
import { reading, userScope } from '../store/scopes';
import { decodeCursor, encodeCursor, lossOf, type Position, tagAt } from './cursor';
import { noChanges, PageFiller } from './scopeChanges';

export function emptyPage({ now }: Context, cursor: string): AppSyncPage {
  return { cursor, hasMore: false, serverTime: iso(now()), changes: noChanges() };
}

/** Leaves out the groups that the user has left, to which they have nothing more to send. */
async function lostIdsOf(db: Db, userId: string, scopeIds: string[]): Promise<string[]> {
  const left = await db
    .selectFrom('memberships')
    .select('scope_id')
    .where('user_id', '=', userId)
    .where('active', '=', 0)
    .execute();
  return scopeIds
    .filter((id) => !left.some(({ scope_id }) => scope_id === id))
    .map((id) => id.replace(userScope(''), ''));
}

/** The holder of a link has none. */
export function groupIdsOf({ latest, userId, roundIds }: Session): string[] | undefined {
  const scopeIds = latest.positions.map(({ scopeId }) => scopeId);
  return roundIds ? undefined : scopeIds.filter((id) => id !== userScope(userId)).sort();
}

/** The next page of changes, read from one snapshot so that its counters and rows agree. */
export function pull(
  context: Context,
  { tokenHash, userId }: Session,
  since: string,
  forApp: boolean,
): Promise<AppSyncPage> {
  const cursor = decodeCursor(since, userId);
  const serverTime = iso(context.now());
  return reading(context, async (db) => {
    const session = await loadSession(db, tokenHash, context.now());
    const { latest, roundIds } = session;
    const reset = await lossOf(db, cursor, latest);
    const loss = reset && { reset: true as const, lostIds: await lostIdsOf(db, userId, reset) };
    // The app hands back its receipts before it pulls afresh.
    if (loss && forApp) return { ...emptyPage(context, since), ...loss };
    const known = new Map(reset ? [] : cursor?.positions.map((position) => [position.scopeId, position]));
    const own = userScope(userId);
    const groupHeads = latest.positions.filter(({ scopeId }) => scopeId !== own);
    const ownHead = latest.positions.filter(({ scopeId }) => scopeId === own);

    const page = new PageFiller(db, serverTime, forApp ? userId : undefined, roundIds);
    if (roundIds && known.size === 0) page.changes.profile = holderProfile(userId);
    const positions: Position[] = [];
    for (const head of [...ownHead, ...groupHeads]) {
      const { scopeId } = head;
      const before = known.get(scopeId);
      const after = before?.version ?? 0;
      if (after === head.version || page.isFull) {
        if (before) positions.push(before);
        continue;
      }
      if (roundIds) await page.addTrip(scopeId, after, linkHeldBy(userId)!.targetId);
      else await (scopeId === own ? page.addProfile(userId, after) : page.addGroup(scopeId, after));
      await page.addPlayerUpdates(scopeId, after);
      const version = await page.addRounds(scopeId, after, head.version);
      const tag = version === head.version ? head.tag : await tagAt(db, scopeId, version);
      positions.push({ scopeId, version, tag });
    }

    const { changes, receipts, playerUpdates } = page;
    if (!roundIds)
      changes.courses = await loadCourses(db, [...new Set(changes.rounds.map(({ courseId }) => courseId))]);
    const reached = encodeCursor({ epoch: latest.epoch, positions }, userId);
    return {
      cursor: reached,
      hasMore: reached !== encodeCursor(latest, userId),
      serverTime,
      changes,
      ...(reached !== since && { groupIds: groupIdsOf(session) }),
      ...loss,
      ...(receipts.length > 0 && { receipts }),
      ...(playerUpdates.length > 0 && { playerUpdates }),
    };
  });
}
