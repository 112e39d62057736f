import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { administeredRound, noSuchRound } from '@/contract/access';
import type { Round } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import { uuid } from '@/contract/schemas/fields';
import { parseOrRefuse } from '@/contract/schemas/parse';
import type { Session } from '../auth/sessions';
import { linkTo, withdrawLinks } from '../changes/links';
import { loadRecords } from '../changes/records';
import type { Context } from '../context';
import type { LinkRow } from '../store/links';
import { scopeOfRound } from '../store/rounds';
import { roundScope, type Write, writing } from '../store/scopes';
import * as replies from './replies';
import { pathKey, publicOrigin, type Route } from './route';

const linkSchema = v.object({ foursomeId: v.nullish(uuid) });

/**
 * The token is in the fragment, which a browser sends to nobody. The path only tells links apart, since a browser
 * does not load a page again for another fragment.
 */
export const linkPath = (link: LinkRow): string =>
  `/${link.foursome_id ? 'score' : 'watch'}/${link.token_hash.slice(0, 6)}#${link.token}`;

export function linkReply(context: Context, request: FastifyRequest, link: LinkRow): object {
  return { url: publicOrigin(context, request) + linkPath(link), token: link.token };
}

async function asRoundAdmin<T>(
  context: Context,
  request: FastifyRequest,
  { userId }: Session,
  work: (write: Write, round: Round) => Promise<T>,
): Promise<T> {
  const roundId = pathKey(request);
  const scopeId = await scopeOfRound(context.db, roundId);
  if (!scopeId) throw noSuchRound();
  return writing(context, [scopeId], async (write) => {
    const { round, group } = await loadRecords(write.db, { roundId });
    return work(write, administeredRound(round, group, userId));
  });
}

export const linkRoutes: Route[] = [
  {
    method: 'POST',
    path: '/rounds/:id/links',
    summary: 'The link that scores a foursome, or that watches the round',
    reply: replies.link,
    body: linkSchema,
    handle: (context, request, session) =>
      asRoundAdmin(context, request, session, async (write, round) => {
        const { foursomeId } = parseOrRefuse(linkSchema, request.body ?? {});
        if (foursomeId && !round.foursomes.some(({ id }) => id === foursomeId)) {
          throw new Refusal('invalid', 'That foursome is not in this round.');
        }
        return linkReply(
          context,
          request,
          await linkTo(write, roundScope(round), { targetId: round.id, foursomeId }),
        );
      }),
  },
  {
    method: 'POST',
    path: '/rounds/:id/links/withdraw',
    summary: 'Withdraw all of the round’s links',
    reply: replies.nothing,
    handle: (context, request, session) =>
      asRoundAdmin(context, request, session, (write, round) =>
        withdrawLinks(write, roundScope(round), round.id),
      ),
  },
];
