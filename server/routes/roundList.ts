import { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { parseOrRefuse } from '@/contract/schemas/parse';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { type Place, roundTexts, visiblePlaces } from '../store/roundLists';
import * as replies from './replies';
import type { Route } from './route';

const LARGEST_PAGE = 500;
const LIMIT_MESSAGE = `“limit” must be a whole number from 1 to ${LARGEST_PAGE}.`;

const pageSchema = v.object({
  limit: v.optional(
    v.pipe(
      v.string(),
      v.digits(LIMIT_MESSAGE),
      v.transform(Number),
      v.check((limit) => limit >= 1 && limit <= LARGEST_PAGE, LIMIT_MESSAGE),
    ),
  ),
  after: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/, '“after” must be the “next” of an earlier reply.'),
      v.transform((text): Place => ({ teeTime: text.split('_')[0], id: text.split('_')[1] })),
    ),
  ),
});

async function* listAsJson(db: Db, places: Place[], hasMore: boolean): AsyncGenerator<string> {
  let separator = '';
  yield '{"rounds":[';
  for await (const texts of roundTexts(db, places)) {
    yield separator + texts.join();
    separator = ',';
  }
  const last = hasMore && places.at(-1);
  yield last ? `],"next":"${last.teeTime}_${last.id}"}` : ']}';
}

/** Streamed at the caller's pace, so that a long history is never in memory whole. */
async function list({ db }: Context, request: FastifyRequest, { userId }: Session): Promise<Readable> {
  const { limit, after } = parseOrRefuse(pageSchema, request.query);
  const found = await visiblePlaces(db, userId, after, limit && limit + 1);
  const page = found.slice(0, limit);
  return Readable.from(listAsJson(db, page, found.length > page.length), { objectMode: false });
}

export const roundListRoute: Route = {
  method: 'GET',
  path: '/rounds',
  summary: 'Your solo rounds and your groups’ rounds, latest first',
  reply: v.object({ rounds: v.array(replies.round), next: v.optional(v.string()) }),
  query: {
    limit: `The size of a page, up to ${LARGEST_PAGE}. Leave it out for every round.`,
    after: 'The `next` of the page before.',
  },
  handle: list,
};
