import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { type AppSyncPage, RECEIPTS_PER_CALL } from '@/contract/protocol';
import { Refusal } from '@/contract/refusal';
import { parseOrRefuse } from '@/contract/schemas/parse';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { missingIds, replay } from '../journal/replay';
import { namesProtocol, refuseRecordsToFirstRelease } from '../protocol';
import { encodeCursor } from '../sync/cursor';
import { hold } from '../sync/hold';
import { nextPage } from '../sync/sharedPages';
import * as replies from './replies';
import { queryText, type Route } from './route';

const LONGEST_WAIT_SECONDS = 30;

const tokens = v.pipe(
  v.array(v.pipe(v.string(), v.regex(/^[!-~]+$/))),
  v.maxLength(RECEIPTS_PER_CALL, `Send at most ${RECEIPTS_PER_CALL} receipts at a time.`),
);
const idsSchema = v.object({ ids: tokens });
const receiptsSchema = v.object({ receipts: tokens });

function secondsToWait(request: FastifyRequest): number {
  const wait = queryText(request, 'wait') ?? '';
  if (!/^(\d+(\.\d+)?)?$/.test(wait)) throw new Refusal('invalid', '“wait” must be a number of seconds.');
  return Math.min(Number(wait), LONGEST_WAIT_SECONDS);
}

async function sync(
  context: Context,
  request: FastifyRequest,
  session: Session,
  reply: FastifyReply,
): Promise<AppSyncPage | Buffer | undefined> {
  refuseRecordsToFirstRelease(request);
  const { news } = context;
  const { raw: response } = reply;
  const since = queryText(request, 'since') ?? '';
  const seconds = secondsToWait(request);
  const isQuiet = ({ latest, userId }: Session): boolean => since === encodeCursor(latest, userId);
  const recheck = (): Promise<Session> => request.server.authenticate(request.headers.authorization);
  const waits = news && (seconds > 0 || !isQuiet(session));
  const current = waits ? await hold(session, { news, seconds, response, isQuiet, recheck }) : session;
  if (response.destroyed) return undefined;
  const { page, gzipped } = await nextPage(context, current, since, namesProtocol(request));
  if (!gzipped || !negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return page;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return gzipped();
}

export const syncRoutes: Route[] = [
  {
    method: 'GET',
    path: '/sync',
    summary: 'A page of what has changed',
    reply: replies.syncPage,
    query: {
      since: 'The cursor of the last reply. Leave it out the first time.',
      wait: `Seconds to hold the call until something changes, ${LONGEST_WAIT_SECONDS} at most.`,
    },
    byLink: true,
    handle: sync,
  },
  {
    method: 'POST',
    path: '/receipts/missing',
    summary: 'Which of these receipts’ changes the server lacks',
    reply: idsSchema,
    body: idsSchema,
    byLink: true,
    handle: async ({ db }, { body }) => ({ ids: await missingIds(db, parseOrRefuse(idsSchema, body).ids) }),
  },
  {
    method: 'POST',
    path: '/receipts',
    summary: 'Hand back changes that a restore lost',
    reply: replies.nothing,
    body: receiptsSchema,
    byLink: true,
    handle: (context, { body }, { userId }) =>
      replay(context, userId, parseOrRefuse(receiptsSchema, body).receipts),
  },
];
