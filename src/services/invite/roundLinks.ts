import { Unreachable } from '../api/client';
import type { Session } from '../session/Sessions';

/** The scoring link of each foursome, or for null the watch link. They are the same each time, until withdrawn. */
export async function roundLinks(
  { api, store, sync }: Session,
  roundId: string,
  foursomeIds: (string | null)[],
): Promise<string[]> {
  // Whoever follows a link must find the round as it stands on this phone.
  if (store.state.getState().queue.some(({ command }) => command.targetId === roundId)) {
    await sync.syncNow();
    if (sync.status.getState().problem) throw new Unreachable();
  }
  const links = foursomeIds.map((foursomeId) =>
    api.post<{ url: string }>(`/rounds/${roundId}/links`, { foursomeId }),
  );
  return (await Promise.all(links)).map(({ url }) => url);
}
