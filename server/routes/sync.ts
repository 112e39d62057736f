import type { FastifyReply, FastifyRequest } from 'fastify';
import type { SyncPage } from '@/contract/records';
import { Refusal } from '@/contract/refusal';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { hold } from '../sync/hold';
import { isUpToDate, poll } from '../sync/pull';
import { queryText, type Route } from './route';

const LONGEST_WAIT_SECONDS = 30;

function secondsToWait(request: FastifyRequest): number {
  const wait = queryText(request, 'wait') ?? '';
  if (!/^(\d+(\.\d+)?)?$/.test(wait)) throw new Refusal('invalid', '“wait” must be a number of seconds.');
  return Math.min(Number(wait), LONGEST_WAIT_SECONDS);
}

async function sync(
  context: Context,
  request: FastifyRequest,
  session: Session,
  { raw: response }: FastifyReply,
): Promise<SyncPage> {
  const { news } = context;
  const since = queryText(request, 'since') ?? '';
  const seconds = secondsToWait(request);
  const isQuiet = (current: Session): boolean => isUpToDate(current, since);
  const recheck = (): Promise<Session> => request.server.authenticate(request.headers.authorization);
  const waits = news && seconds > 0 && isQuiet(session);
  const current = waits ? await hold(session, { news, seconds, response, isQuiet, recheck }) : session;
  return poll(context, current, since);
}

export const syncRoutes: Route[] = [
  {
    method: 'GET',
    path: '/sync',
    summary: 'A page of what has changed',
    query: {
      since: 'The cursor of the last reply. Leave it out the first time.',
      wait: `Seconds to hold the call until something changes, ${LONGEST_WAIT_SECONDS} at most.`,
    },
    handle: sync,
  },
];
