import type { Group } from '@/contract/records';
import { type Api, Unreachable } from '../api/client';
import type { Session } from '../session/Sessions';

/** The group's link. One made for a round lands on that round. */
export async function inviteLink(
  { api, store, sync }: Session,
  groupId: string,
  roundId?: string,
): Promise<string> {
  // The server must first hear of a new group or round, and of a removal, which would end this link.
  const isWaiting = store.state.getState().queue.some(({ command }) => command.targetId === groupId);
  if (isWaiting || (roundId && !store.snapshot.records.rounds[roundId])) await sync.syncNow();
  const { url } = await api.post<{ url: string }>(`/groups/${groupId}/invites`);
  return roundId ? `${url}?roundId=${roundId}` : url;
}

const invitePath = (code: string): string => `/invites/${encodeURIComponent(code)}`;

export async function invitingGroupName(api: Api, code: string): Promise<string> {
  return (await api.get<{ groupName: string }>(invitePath(code))).groupName;
}

export interface Joined {
  groupId: string;
  wasMember: boolean;
}

/** Joins the group and brings its rounds to this phone. A member's link to a round needs no server. */
export async function acceptInvite(
  { api, store, sync }: Session,
  code: string,
  roundId?: string,
): Promise<Joined> {
  const { groups, rounds } = store.view;
  const knownGroupId = rounds[roundId ?? '']?.groupId;
  if (knownGroupId) return { groupId: knownGroupId, wasMember: true };
  const { id } = await api.post<Group>(`${invitePath(code)}/accept`);
  await sync.syncNow();
  if (!store.view.groups[id] || sync.status.getState().problem) throw new Unreachable();
  return { groupId: id, wasMember: id in groups };
}
