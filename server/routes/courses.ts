import * as v from 'valibot';
import type { FastifyRequest } from 'fastify';
import { knownCourse } from '@/contract/apply/courses';
import { Refusal } from '@/contract/refusal';
import type { Session } from '../auth/sessions';
import type { Context } from '../context';
import { loadCourse } from '../store/courses';
import { searchCourses } from '../store/courseSearch';
import * as replies from './replies';
import { pathKey, queryText, type Route } from './route';

const QUERY_CHARACTERS = 200;

async function search({ db }: Context, request: FastifyRequest, { userId }: Session): Promise<object> {
  const query = queryText(request, 'q') ?? '';
  if (query.length > QUERY_CHARACTERS) {
    throw new Refusal('invalid', `Keep the search to ${QUERY_CHARACTERS} characters.`);
  }
  return { courses: await searchCourses(db, query, userId) };
}

export const courseRoutes: Route[] = [
  {
    method: 'GET',
    path: '/courses',
    summary: 'Search courses: those that you have played, then the best matches',
    reply: v.object({ courses: v.array(replies.course) }),
    query: { q: 'Words of the name or town, in any order.' },
    handle: search,
  },
  {
    method: 'GET',
    path: '/courses/:id',
    summary: 'One course',
    reply: replies.course,
    handle: async ({ db }, request) => knownCourse(await loadCourse(db, pathKey(request))),
  },
];
