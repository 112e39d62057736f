import type { Context } from '../context';
import { poll } from '../sync/pull';
import { accountRoutes } from './account';
import { commandRoutes } from './commands';
import { courseRoutes } from './courses';
import { groupRoutes } from './groups';
import { roundRoutes } from './rounds';
import { queryText, type Route } from './route';

async function health({ db }: Context): Promise<object> {
  await db.selectFrom('meta').select('epoch').execute();
  return { status: 'ok' };
}

export const routes: Route[] = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database are ready',
    open: true,
    handle: health,
  },
  {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    open: true,
    handle: async () => (await import('./openapi')).describeApi(routes),
  },
  {
    method: 'GET',
    path: '/sync',
    summary: 'A page of what has changed',
    query: { since: 'The cursor of the last reply. Leave it out the first time.' },
    handle: (context, request, session) => poll(context, session, queryText(request, 'since') ?? ''),
  },
  ...accountRoutes,
  ...courseRoutes,
  ...groupRoutes,
  ...roundRoutes,
  ...commandRoutes,
];
