import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { administeredGroup, canSeeRound } from '@/contract/access';
import type { Effects } from '@/contract/apply/types';
import { roundScorer } from '@/contract/apply/who';
import { type Command, commandRules, type CommandType, parseCommand } from '@/contract/commands';
import { Refusal } from '@/contract/refusal';
import { uuid } from '@/contract/schemas/fields';
import { loadSession, type Session } from '../auth/sessions';
import { runCommand } from '../changes/commands';
import { checkAccess } from '../changes/records';
import type { Context } from '../context';
import { namesProtocol, refuseRecordsToFirstRelease } from '../protocol';
import { loadGroup } from '../store/groups';
import { decodeCursor, lossOf } from '../sync/cursor';
import { pull } from '../sync/pull';
import { nextPage } from '../sync/sharedPages';
import * as replies from './replies';
import { pathKey, queryText, type Route } from './route';

async function commandIn({ db }: Context, request: FastifyRequest, userId: string, type: CommandType) {
  const body = request.body ?? {};
  try {
    const targetId = commandRules[type].target === 'profile' ? userId : pathKey(request);
    return parseCommand(type, targetId, body);
  } catch (invalid) {
    const { groupId } = Object(body);
    if (type === 'createRound' && v.is(uuid, groupId)) {
      administeredGroup(await loadGroup(db, groupId.toLowerCase()), userId);
    }
    await checkAccess(db, userId, type, pathKey(request));
    throw invalid;
  }
}

/** A batch of scores needs no key: its entries' ids make a repeat harmless, and it owes their results. */
function changeKeyIn(request: FastifyRequest, { type }: Command): string | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined || type === 'enterScores') return undefined;
  if (typeof key === 'string' && /^[!-~]{1,100}$/.test(key)) return key;
  throw new Refusal('invalid', 'An Idempotency-Key is 1 to 100 characters, without spaces.');
}

function recordFor(userId: string, type: CommandType, outcome: Effects): object {
  const { group, round, results } = outcome;
  const { target } = commandRules[type];
  if (results) return { results };
  if (target === 'group' && !group?.memberIds.includes(userId)) return {};
  if (target === 'round' && !(round && canSeeRound(round, group, userId))) return {};
  return outcome[target] ?? {};
}

async function handle(context: Context, request: FastifyRequest, session: Session, type: CommandType) {
  const { userId } = session;
  const command = await commandIn(context, request, userId, type);
  const since = queryText(request, 'since');
  const forApp = namesProtocol(request);
  // An unreadable cursor is refused before anything is written.
  const cursor = decodeCursor(since ?? '', userId);
  // After a restore, a change waits until its phone has handed back those that it builds on.
  if (forApp && (await lossOf(context.db, cursor, session.latest)))
    return { sync: await pull(context, session, since!, forApp) };
  const outcome = await runCommand(context, userId, command, changeKeyIn(request, command));
  if (since === undefined) return recordFor(userId, type, outcome);

  refuseRecordsToFirstRelease(request);
  const current = await loadSession(context.db, session.tokenHash, context.now());
  const { page } = await nextPage(context, current, since, forApp);
  const { course, results } = outcome;
  if (!course || commandRules[type].target !== 'course') return { results, sync: page };
  const courses = [...page.changes.courses.filter(({ id }) => id !== course.id), course];
  return { results, sync: { ...page, changes: { ...page.changes, courses } } };
}

const results = v.array(replies.entryResult);
const withSync = v.object({ results: v.optional(results), sync: replies.syncPage });

function replyTo(type: CommandType): v.GenericSchema {
  if (type === 'enterScores') return v.union([v.object({ results }), withSync]);
  return v.union([replies[commandRules[type].target], replies.nothing, withSync]);
}

export const commandRoutes = (Object.keys(commandRules) as CommandType[]).map((type): Route => ({
  method: 'POST',
  path: commandRules[type].path,
  summary: commandRules[type].label,
  body: commandRules[type].schema,
  reply: replyTo(type),
  query: { since: 'A sync cursor, or empty. The reply then holds `sync` in place of the record.' },
  byLink: commandRules[type].who === roundScorer,
  handle: (context, request, session) => handle(context, request, session, type),
}));
