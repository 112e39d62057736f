import type { AppSyncPage } from '@/contract/protocol';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { userScope } from '../store/scopes';
import { type Cursor, encodeCursor } from './cursor';
import { emptyPage, poll } from './pull';

const SHARED_FOR_MS = 1000;

/** Undefined where the first reader was given more than this news, or less. */
const pagesByNews = new Map<string, Promise<AppSyncPage | undefined>>();

/** Names the news if it lies in one group alone, and the reader is an account, who sees all of a group. */
function newsName(before: Cursor, { latest, userId }: Session): string | undefined {
  const own = userScope(userId);
  const tags = new Map(before.positions.map(({ scopeId, tag }) => [scopeId, tag]));
  const moved = latest.positions.filter(({ scopeId, tag }) => tags.get(scopeId) !== tag);
  const isSameReader =
    tags.has(own) && tags.size === latest.positions.length && before.epoch === latest.epoch;
  if (!isSameReader || moved.length !== 1) return undefined;
  const [{ scopeId, tag }] = moved;
  return scopeId !== own && tags.has(scopeId) ? `${scopeId} ${tags.get(scopeId)} ${tag}` : undefined;
}

/** The page for a poll that was held at `before`. The members whom one score wakes share one reading of it. */
export async function pageAfterHold(
  context: Context,
  before: Cursor,
  session: Session,
  forApp: boolean,
): Promise<AppSyncPage> {
  const { latest, userId } = session;
  const read = async (): Promise<AppSyncPage> => poll(context, session, encodeCursor(before, userId), forApp);
  const name = newsName(before, session);
  if (!name) return read();
  const [key, cursor] = [`${name} ${forApp}`, encodeCursor(latest, userId)];
  if (!pagesByNews.has(key)) {
    const reading = read();
    pagesByNews.set(
      key,
      reading.then(
        (page) => (page.cursor === cursor && !page.reset ? page : undefined),
        () => undefined,
      ),
    );
    setTimeout(() => pagesByNews.delete(key), SHARED_FOR_MS).unref();
    return reading;
  }
  const shared = await pagesByNews.get(key);
  if (!shared) return read();
  const { changes, receipts, playerUpdates } = shared;
  const groupIds = latest.positions.map(({ scopeId }) => scopeId).filter((id) => id !== userScope(userId));
  return { ...emptyPage(context, cursor), changes, groupIds: groupIds.sort(), receipts, playerUpdates };
}
