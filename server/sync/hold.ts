import type { ServerResponse } from 'node:http';
import type { Session } from '../auth/sessions';
import type { News } from './News';

interface Hold {
  news: News;
  seconds: number;
  response: ServerResponse;
  isQuiet: (session: Session) => boolean;
  /** Checks the token afresh, so that nothing goes to someone signed out or removed meanwhile. */
  recheck: () => Promise<Session>;
}

/**
 * Waits, with no database connection, for news or the time to run out, and then for a lull. Gives the session as it
 * then stands.
 */
export async function hold(
  session: Session,
  { news, seconds, response, isQuiet, recheck }: Hold,
): Promise<Session> {
  let over = false;
  let wake = (): void => {};
  const end = (): void => {
    over = true;
    wake();
  };
  const scopeIds = session.latest.positions.map(({ scopeId }) => scopeId);
  const stopListening = news.listen(scopeIds, () => wake());
  const timer = setTimeout(end, seconds * 1000);
  response.once('close', end);
  try {
    // Listening starts before each look, so no commit falls between the two.
    const nextWake = (): Promise<void> => new Promise((resolve) => (wake = resolve));
    let woken = isQuiet(session) && session.newsCount === news.count ? nextWake() : undefined;
    while (!news.closed) {
      await woken;
      await news.lulls.next();
      if (response.destroyed || (news.closed && isQuiet(session))) break;
      woken = nextWake();
      const current = await recheck();
      if (over || !isQuiet(current)) return current;
    }
    return session;
  } finally {
    stopListening();
    clearTimeout(timer);
    // A stopping server would otherwise wait for this connection to time out.
    if (news.closed) response.setHeader('connection', 'close');
  }
}
