import * as v from 'valibot';
import type { FastifyRequest } from 'fastify';
import { administeredGroup, visibleGroup } from '@/contract/access';
import { mergeSchema, playerChoiceSchema } from '@/contract/schemas/group';
import { parseOrRefuse } from '@/contract/schemas/parse';
import type { Session } from '../auth/sessions';
import {
  acceptInvite,
  changeClaim,
  type ClaimChange,
  closeInvite,
  inviteCode,
  invitingGroup,
} from '../changes/joining';
import type { Context } from '../context';
import { groupsOf, loadGroup } from '../store/groups';
import * as replies from './replies';
import { pathKey, publicOrigin, type Route } from './route';

const claimRoute = (
  path: string,
  summary: string,
  checkAccess: typeof visibleGroup,
  change: ClaimChange['change'],
  body: typeof playerChoiceSchema | typeof mergeSchema = playerChoiceSchema,
): Route => ({
  method: 'POST',
  path,
  summary,
  body,
  reply: replies.group,
  async handle(context, request, { userId }) {
    const group = checkAccess(await loadGroup(context.db, pathKey(request)), userId);
    return changeClaim(context, group.id, { change, userId, ...parseOrRefuse(body, request.body) });
  },
});

async function invite(context: Context, request: FastifyRequest, { userId }: Session): Promise<object> {
  const code = await inviteCode(context, userId, pathKey(request));
  return { code, url: `${publicOrigin(context, request)}/join/${code}` };
}

export const groupRoutes: Route[] = [
  {
    method: 'GET',
    path: '/groups',
    summary: 'Your groups',
    reply: v.object({ groups: v.array(replies.group) }),
    handle: async ({ db }, _request, { userId }) => ({ groups: await groupsOf(db, userId) }),
  },
  {
    method: 'GET',
    path: '/groups/:id',
    summary: 'One group',
    reply: replies.group,
    handle: async ({ db }, request, { userId }) =>
      visibleGroup(await loadGroup(db, pathKey(request)), userId),
  },
  {
    method: 'POST',
    path: '/groups/:id/invites',
    summary: 'The group’s invite link',
    reply: v.object({ code: v.string(), url: v.string() }),
    handle: invite,
  },
  {
    method: 'POST',
    path: '/groups/:id/invites/withdraw',
    summary: 'Withdraw the group’s invite link',
    reply: replies.nothing,
    handle: (context, request, { userId }) => closeInvite(context, userId, pathKey(request)),
  },
  {
    method: 'GET',
    path: '/invites/:code',
    summary: 'The name of the group that a link leads to',
    reply: v.object({ groupName: v.string() }),
    open: true,
    handle: async ({ db }, request) => ({ groupName: (await invitingGroup(db, pathKey(request))).name }),
  },
  {
    method: 'POST',
    path: '/invites/:code/accept',
    summary: 'Join a group',
    reply: replies.group,
    handle: (context, request, { userId }) => acceptInvite(context, userId, pathKey(request)),
  },
  claimRoute(
    '/groups/:id/claims',
    'Take over a name-only player and their rounds',
    visibleGroup,
    'claimGuest',
  ),
  claimRoute('/groups/:id/claims/undo', 'Undo the taking over of a player', administeredGroup, 'undoClaim'),
  claimRoute(
    '/groups/:id/merges',
    'Merge two name-only players who are one person',
    administeredGroup,
    'mergeGuests',
    mergeSchema,
  ),
];
