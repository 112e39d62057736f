import { Readable } from 'node:stream';
import * as v from 'valibot';
import { playedRounds } from '@/contract/history';
import { recordsOf } from '../db/prepared';
import type { Db } from '../db/tables';
import { entriesAsJson } from '../store/entries';
import { groupsOf } from '../store/groups';
import { roundsLeftBy, roundTexts, visiblePlaces } from '../store/roundLists';
import { loadProfile } from '../store/users';
import * as replies from './replies';
import type { Route } from './route';

async function accountOf(db: Db, userId: string): Promise<object> {
  const user = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  const courses = await db.selectFrom('courses').select('record').where('created_by', '=', userId).execute();
  return {
    email: user?.email ?? null,
    profile: await loadProfile(db, userId),
    groups: await groupsOf(db, userId),
    courses: recordsOf(courses),
    pastCards: playedRounds(await roundsLeftBy(db, userId), userId),
  };
}

/** The account, then each round that names the user, with its entries. */
async function* ownDataAsJson(db: Db, userId: string, account: object): AsyncGenerator<string> {
  let separator = '';
  yield `${JSON.stringify(account).slice(0, -1)},"rounds":[`;
  for await (const texts of roundTexts(db, await visiblePlaces(db, userId))) {
    let rounds = '';
    for (const text of texts.filter((each) => each.includes(userId))) {
      rounds += `${separator}${text.slice(0, -1)},"entries":${await entriesAsJson(db, JSON.parse(text).id)}}`;
      separator = ',';
    }
    yield rounds;
  }
  yield ']}';
}

export const ownDataRoute: Route = {
  method: 'GET',
  path: '/me/export',
  summary: 'All your own data: account, groups, courses, and rounds with their entries',
  reply: v.object({
    email: v.nullable(v.string()),
    profile: replies.profile,
    groups: v.array(replies.group),
    courses: v.array(replies.course),
    pastCards: v.array(replies.playedRound),
    rounds: v.array(v.object({ ...replies.round.entries, entries: v.array(replies.entry) })),
  }),
  handle: async ({ db }, _request, { userId }) =>
    Readable.from(ownDataAsJson(db, userId, await accountOf(db, userId)), { objectMode: false }),
};
