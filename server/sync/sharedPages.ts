import { linkHeldBy } from '@/contract/links';
import type { AppSyncPage } from '@/contract/protocol';
import { iso } from '@/contract/stamps';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { userScope } from '../store/scopes';
import { decodeCursor, encodeCursor, type Position } from './cursor';
import { gzippedStart } from './gzippedStart';
import { emptyPage, groupIdsOf, pull } from './pull';
import { authorsOfOwnReceipts } from './receipts';

const SHARED_FOR_MS = 1000;

/** What is alike in every reader's page. */
interface Common {
  fields: Pick<AppSyncPage, 'hasMore' | 'changes' | 'receipts' | 'playerUpdates'>;
  gzipWith?: (own: object) => Buffer;
}

interface Reading {
  /** Those whose pages hold receipts that nobody else is given. */
  authorIds: Promise<Set<string>>;
  /** Resolves to undefined where the first reader was given more than this news, or less. */
  common?: Promise<Common | undefined>;
}

const readings = new Map<string, Reading>();

/** Where the reader stands and where the news ends, if it lies in one group alone. */
function newsSince(since: string, { latest, userId }: Session): [Position, Position] | undefined {
  const cursor = decodeCursor(since, userId);
  if (cursor?.epoch !== latest.epoch || cursor.positions.length !== latest.positions.length) return undefined;
  const moves = latest.positions
    .map((head) => [cursor.positions.find(({ scopeId }) => scopeId === head.scopeId), head] as const)
    .filter(([from, head]) => from?.version !== head.version || from.tag !== head.tag);
  const [from, head] = moves.length === 1 ? moves[0] : [];
  return from && head && head.scopeId !== userScope(userId) ? [from, head] : undefined;
}

function readingFor(context: Context, session: Session, since: string, forApp: boolean): Reading | undefined {
  const news = newsSince(since, session);
  if (!news) return undefined;
  const [from, head] = news;
  // Members see all of a group. Links see alike if they have one target, and their epoch names the rounds in reach.
  const view = `${linkHeldBy(session.userId)?.targetId} ${session.latest.epoch} ${forApp}`;
  const name = `${head.scopeId} ${from.version} ${from.tag} ${head.tag} ${view}`;
  let reading = readings.get(name);
  if (!reading) {
    reading = { authorIds: authorsOfOwnReceipts(context.db, from, head, iso(context.now()), session) };
    readings.set(name, reading);
    setTimeout(() => readings.delete(name), SHARED_FOR_MS).unref();
  }
  return reading;
}

/**
 * The next page for a session that has just been checked. With no news that check is the only query, and the
 * readers of one score, its sender included, share one reading of it.
 */
export async function nextPage(
  context: Context,
  session: Session,
  since: string,
  forApp: boolean,
): Promise<{ page: AppSyncPage; gzipped?: () => Buffer }> {
  const cursor = encodeCursor(session.latest, session.userId);
  if (cursor === since) return { page: emptyPage(context, since) };
  const read = (): Promise<AppSyncPage> => pull(context, session, since, forApp);
  const reading = readingFor(context, session, since, forApp);
  if (!reading || (await reading.authorIds).has(session.userId)) return { page: await read() };
  if (!reading.common) {
    const first = read();
    reading.common = first.then(
      ({ hasMore, changes, receipts, playerUpdates, ...page }) =>
        page.cursor === cursor && !page.reset
          ? { fields: { hasMore, changes, receipts, playerUpdates } }
          : undefined,
      () => undefined,
    );
    return { page: await first };
  }
  const common = await reading.common;
  if (!common) return { page: await read() };
  const own = { cursor, serverTime: iso(context.now()), groupIds: groupIdsOf(session) };
  return {
    page: { ...common.fields, ...own },
    gzipped: () => (common.gzipWith ??= gzippedStart(common.fields))(own),
  };
}
