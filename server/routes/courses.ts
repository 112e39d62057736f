import type { FastifyRequest } from 'fastify';
import { knownCourse } from '@/contract/apply/courses';
import { Refusal } from '@/contract/refusal';
import type { Context } from '../context';
import { loadCourse, searchCourses } from '../store/courses';
import { pathKey, queryText, type Route } from './route';

const QUERY_CHARACTERS = 200;

async function search({ db }: Context, request: FastifyRequest): Promise<object> {
  const query = queryText(request, 'q') ?? '';
  if (query.length > QUERY_CHARACTERS) {
    throw new Refusal('invalid', `Keep the search to ${QUERY_CHARACTERS} characters.`);
  }
  return { courses: await searchCourses(db, query) };
}

export const courseRoutes: Route[] = [
  {
    method: 'GET',
    path: '/courses',
    summary: 'Search courses, best match first',
    query: { q: 'Words of the name or town, in any order.' },
    handle: search,
  },
  {
    method: 'GET',
    path: '/courses/:id',
    summary: 'One course',
    handle: async ({ db }, request) => knownCourse(await loadCourse(db, pathKey(request))),
  },
];
