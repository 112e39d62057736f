import type { Trip } from '@/contract/records';
import { Unreachable } from '../api/client';
import type { Session } from '../session/Sessions';

/** Whoever follows a link must find things as they stand on this phone. */
async function sendChangesTo({ store, sync }: Session, targetId: string): Promise<void> {
  if (!store.state.getState().queue.some(({ command }) => command.targetId === targetId)) return;
  await sync.syncNow();
  if (sync.status.getState().problem) throw new Unreachable();
}

export async function tripLink(
  session: Session,
  { id, groupId }: Pick<Trip, 'id' | 'groupId'>,
): Promise<string> {
  await sendChangesTo(session, groupId);
  return (await session.api.post<{ url: string }>(`/trips/${id}/links`)).url;
}

/** The scoring link of each foursome, or for null the watch link. They are the same each time, until withdrawn. */
export async function roundLinks(
  session: Session,
  roundId: string,
  foursomeIds: (string | null)[],
): Promise<string[]> {
  await sendChangesTo(session, roundId);
  const links = foursomeIds.map((foursomeId) =>
    session.api.post<{ url: string }>(`/rounds/${roundId}/links`, { foursomeId }),
  );
  return (await Promise.all(links)).map(({ url }) => url);
}
