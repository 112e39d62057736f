import type { SyncPage } from '@/contract/records';
import { loadSession, type Session } from '../auth/sessions';
import { type Context, isoTime } from '../context';
import { loadCourses } from '../store/courses';
import { reading, userScope } from '../store/scopes';
import { decodeCursor, encodeCursor, lostScopes, type Position, tagAt } from './cursor';
import { noChanges, PageFiller } from './scopeChanges';

/** The next page of changes, read from one snapshot so that its counters and rows agree. */
export function pull(context: Context, { tokenHash, userId }: Session, since: string): Promise<SyncPage> {
  const cursor = decodeCursor(since, userId);
  const serverTime = isoTime(context.now());
  return reading(context, async (db) => {
    const { latest } = await loadSession(db, tokenHash);
    const lost = cursor ? await lostScopes(db, cursor, latest) : [];
    const reset = !!cursor && (cursor.epoch !== latest.epoch || lost.length > 0);
    const known = new Map(reset ? [] : cursor?.positions.map((position) => [position.scopeId, position]));
    const own = userScope(userId);
    const groupHeads = latest.positions.filter(({ scopeId }) => scopeId !== own);
    const ownHead = latest.positions.filter(({ scopeId }) => scopeId === own);

    const page = new PageFiller(db, serverTime);
    const positions: Position[] = [];
    for (const head of [...ownHead, ...groupHeads]) {
      const { scopeId } = head;
      const before = known.get(scopeId);
      const after = before?.version ?? 0;
      if (after === head.version || page.isFull) {
        if (before) positions.push(before);
        continue;
      }
      await (scopeId === own ? page.addProfile(userId, after) : page.addGroup(scopeId, after));
      const version = await page.addRounds(scopeId, after, head.version);
      const tag = version === head.version ? head.tag : await tagAt(db, scopeId, version);
      positions.push({ scopeId, version, tag });
    }

    const { changes } = page;
    changes.courses = await loadCourses(db, [...new Set(changes.rounds.map(({ courseId }) => courseId))]);
    const reached = encodeCursor({ epoch: latest.epoch, positions }, userId);
    return {
      cursor: reached,
      hasMore: reached !== encodeCursor(latest, userId),
      serverTime,
      changes,
      ...(reached !== since && { groupIds: groupHeads.map(({ scopeId }) => scopeId).sort() }),
      ...(reset && { reset, lostIds: lost.map((scopeId) => (scopeId === own ? userId : scopeId)) }),
    };
  });
}

export const isUpToDate = ({ latest, userId }: Session, since: string): boolean =>
  since === encodeCursor(latest, userId);

/** Like `pull`, but when nothing has changed the query that checked the token is the only one. */
export function poll(context: Context, session: Session, since: string): SyncPage | Promise<SyncPage> {
  if (!isUpToDate(session, since)) return pull(context, session, since);
  return { cursor: since, hasMore: false, serverTime: isoTime(context.now()), changes: noChanges() };
}
