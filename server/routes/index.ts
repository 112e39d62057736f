import * as v from 'valibot';
import type { Context } from '../context';
import { accountRoutes } from './account';
import { commandRoutes } from './commands';
import { courseRoutes } from './courses';
import { groupRoutes } from './groups';
import { leagueRoutes } from './league';
import { linkRoutes } from './links';
import { ownDataRoute } from './ownData';
import { roundRoutes } from './rounds';
import type { Route } from './route';
import { syncRoutes } from './sync';
import { tripRoutes } from './trips';

async function health({ checkHealth }: Context): Promise<object> {
  await checkHealth?.();
  return { status: 'ok' };
}

let description: object | undefined;

export const routes: Route[] = [
  {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can store a score',
    reply: v.object({ status: v.literal('ok') }),
    open: true,
    handle: health,
  },
  {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    reply: v.record(v.string(), v.unknown()),
    open: true,
    handle: async () => (description ??= (await import('./openapi')).describeApi(routes)),
  },
  ...syncRoutes,
  ...accountRoutes,
  ownDataRoute,
  ...courseRoutes,
  ...groupRoutes,
  ...leagueRoutes,
  ...roundRoutes,
  ...linkRoutes,
  ...tripRoutes,
  ...commandRoutes,
];
